// The app's files live in the cache, because iOS copies the documents folder to iCloud.
import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';

const DAY = 24 * 60 * 60 * 1000;

/** Where Expo's modules put their copies, on both platforms. */
const PICKER_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

const inCache = (name: string): Directory => new Directory(Paths.cache, name);

/** A place for one export, in a new folder, since `create` and `move` throw if the target exists. */
export function newExport(name: string): File {
  const folder = new Directory(inCache('exports'), `${Date.now()}-${nanoid(8)}`);
  folder.create({ intermediates: true });
  return new File(folder, name);
}

function tidy(work: () => void): void {
  try {
    work();
  } catch {
    // Tidying must not fail the job that it follows. The next launch tries again.
  }
}

export const discard = (uri: string): void => tidy(() => new File(uri).delete());

function clear(name: string, keeps: (entry: string) => boolean = () => false): void {
  tidy(() => {
    const folder = inCache(name);
    if (!folder.exists) return;
    for (const entry of folder.list()) if (!keeps(entry.name)) tidy(() => entry.delete());
  });
}

export function sweep(): void {
  clear('exports', (entry) => Math.abs(Date.now() - parseInt(entry, 10)) < DAY);
  for (const name of PICKER_FOLDERS) clear(name);
}
