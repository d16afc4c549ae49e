import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';

const DAY = 24 * 60 * 60 * 1000;

// The cache, because iOS copies the documents folder to iCloud.
const exportsRoot = (): Directory => new Directory(Paths.cache, 'exports');

/** A place for one export, in a new folder, since `create` and `move` throw if the target exists. */
export function newExport(name: string): File {
  const folder = new Directory(exportsRoot(), `${Date.now()}-${nanoid(8)}`);
  folder.create({ intermediates: true });
  return new File(folder, name);
}

export function sweepExports(): void {
  const root = exportsRoot();
  if (!root.exists) return;
  for (const folder of root.list()) {
    if (Date.now() - parseInt(folder.name, 10) > DAY) folder.delete();
  }
}
