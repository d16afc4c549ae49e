import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { PNG_URI_PREFIX } from '../types';
import { errorCode } from './errorCode';
import { files } from './files';

const LONGER_SIDE = 320;

/** The libraries' own errors name cache paths, and on the web one is a canvas. */
const UNREADABLE = 'It may be damaged, or not a picture. Try another, as a PNG or JPEG.';

export type CrestChoice = { uri: string } | 'cancelled' | 'refused';

/** PNG keeps transparency. Only the longer side is given, since giving both would stretch it. */
async function shrink(picked: string): Promise<string> {
  // A decoded photo is tens of megabytes, held until it is released.
  const held: { release(): void }[] = [];
  try {
    const context = ImageManipulator.manipulate(picked);
    held.push(context);
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > LONGER_SIDE) {
      context.resize(
        image.width >= image.height ? { width: LONGER_SIDE } : { height: LONGER_SIDE },
      );
      image = await context.renderAsync();
      held.push(image);
    }
    const { uri, base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    files.discard(uri);
    if (!base64) throw new Error('The saved picture is empty.');
    return PNG_URI_PREFIX + base64;
  } finally {
    held.forEach((object) => object.release());
    files.discard(picked);
  }
}

/** The system picker needs no permission, so none is asked for. */
export async function pickCrest(): Promise<CrestChoice> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    return assets?.[0] ? { uri: await shrink(assets[0].uri) } : 'cancelled';
  } catch (cause) {
    if (/PERMISSION/.test(errorCode(cause))) return 'refused';
    throw new Error(UNREADABLE, { cause });
  }
}

export const openSettings = (): Promise<void> => Linking.openSettings();
