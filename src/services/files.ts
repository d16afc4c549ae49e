import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discard, newExport, sweep } from './cache';
import type { Files, OutgoingFile, PickedFile } from './files.types';

export const files = {
  async pick<Result>(read: (file: PickedFile) => Promise<Result>): Promise<Result | null> {
    // Android greys out real CSV and JSON files under any narrower type.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    try {
      // The picker's own `size` may be null or 0.
      return await read({
        name: asset.name,
        size: copy.size,
        bytes: () => copy.bytes(),
        text: () => copy.text(),
      });
    } finally {
      discard(copy.uri);
    }
  },

  async share({ name, type, content }: OutgoingFile): Promise<void> {
    const file = newExport(name);
    file.create();
    if (typeof content === 'string' || content instanceof Uint8Array) file.write(content);
    else file.write(content.base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
  },

  discard,
  sweep,
} satisfies Files;
