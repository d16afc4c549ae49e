import { getDocumentAsync } from 'expo-document-picker';
import type { Files, OutgoingFile, PickedFile } from './files.types';

export const files = {
  async pick<Result>(read: (file: PickedFile) => Promise<Result>): Promise<Result | null> {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return read({
      name: file.name,
      size: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      text: () => file.text(),
    });
  },

  async share({ name, type, content }: OutgoingFile): Promise<void> {
    const link = document.createElement('a');
    link.download = name;
    link.href =
      typeof content === 'string' || content instanceof Uint8Array
        ? URL.createObjectURL(new Blob([content.slice()], { type }))
        : `data:${type};base64,${content.base64}`;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  },

  discard: (uri: string): void => URL.revokeObjectURL(uri),

  sweep(): void {
    // Downloads belong to the browser, so the app has no copies to remove.
  },
} satisfies Files;
