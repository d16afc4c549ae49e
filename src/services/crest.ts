import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { PNG_URI_PREFIX } from '../types';
import { errorCode } from './errorCode';

const LONGER_SIDE = 320;

export type CrestChoice = { uri: string } | 'cancelled' | 'refused';

/** PNG keeps transparency. Only the longer side is given, since giving both would stretch it. */
async function shrink(uri: string): Promise<string> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > LONGER_SIDE) {
    const size = image.width >= image.height ? { width: LONGER_SIDE } : { height: LONGER_SIDE };
    image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  }
  const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  if (!base64) throw new Error('The picture could not be read.');
  return PNG_URI_PREFIX + base64;
}

/** The system picker needs no permission, so none is asked for. */
export async function pickCrest(): Promise<CrestChoice> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    return assets?.[0] ? { uri: await shrink(assets[0].uri) } : 'cancelled';
  } catch (error) {
    if (/PERMISSION/.test(errorCode(error))) return 'refused';
    throw error;
  }
}

export const openSettings = (): Promise<void> => Linking.openSettings();
