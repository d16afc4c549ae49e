import type * as Real from 'expo-file-system';

/** expo-file-system in memory, as strict as the real one about what must and must not exist. */
export const disk = {
  files: new Map<string, Buffer>(),
  folders: new Set<string>(),
  /** True makes the deletion of that file or folder throw. */
  refusesToDelete: (_uri: string): boolean => false,
};

const CACHE = 'file:///cache';

export function resetDisk(): void {
  disk.files.clear();
  disk.folders.clear();
  disk.refusesToDelete = () => false;
}

/** The parts of a real class that the app uses. A fake's own entries stand for the real ones. */
type Faked<Class, Used extends keyof Class> = Pick<Class, ('uri' & keyof Class) | Used>;
type Part = string | { uri: string };

function join(parts: Part[]): string {
  const [first, ...names] = parts.map((part) => (typeof part === 'string' ? part : part.uri));
  if (!first?.startsWith('file://')) throw new Error(`Not a file URI: ${first}`);
  if (names.some((name) => /[/[\]%#?]/.test(name)))
    throw new Error(`Illegal character in path: ${names}`);
  return [first, ...names].join('/');
}

const parentOf = (uri: string): string => uri.slice(0, uri.lastIndexOf('/'));

abstract class Entry {
  uri: string;
  abstract readonly exists: boolean;

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  get name(): string {
    return this.uri.slice(parentOf(this.uri).length + 1);
  }

  protected mustExist(): void {
    if (!this.exists) throw new Error(`No such file or folder: ${this.uri}`);
  }

  delete(): void {
    this.mustExist();
    if (disk.refusesToDelete(this.uri)) throw new Error(`Unable to delete ${this.uri}`);
    for (const entries of [disk.files, disk.folders])
      for (const uri of entries.keys())
        if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
  }
}

export class Directory
  extends Entry
  implements Faked<Real.Directory, 'name' | 'exists' | 'create' | 'delete'>
{
  get exists(): boolean {
    return this.uri === CACHE || disk.folders.has(this.uri);
  }

  create({ intermediates }: Real.DirectoryCreateOptions = {}): void {
    if (this.exists) throw new Error('The folder already exists');
    const parent = new Directory(parentOf(this.uri));
    if (!parent.exists && !intermediates) throw new Error('No parent folder');
    if (!parent.exists) parent.create({ intermediates });
    disk.folders.add(this.uri);
  }

  list(): Faked<ReturnType<Real.Directory['list']>[number], 'name' | 'delete'>[] {
    this.mustExist();
    const isInside = (uri: string): boolean => parentOf(uri) === this.uri;
    return [
      ...[...disk.files.keys()].filter(isInside).map((uri) => new File(uri)),
      ...[...disk.folders].filter(isInside).map((uri) => new Directory(uri)),
    ];
  }
}

export class File
  extends Entry
  implements
    Faked<
      Real.File,
      'name' | 'exists' | 'size' | 'create' | 'write' | 'bytes' | 'text' | 'move' | 'delete'
    >
{
  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  create(): void {
    if (this.exists) throw new Error('The file already exists');
    if (!new Directory(parentOf(this.uri)).exists) throw new Error('No parent folder');
    disk.files.set(this.uri, Buffer.alloc(0));
  }

  write(...[content, options]: Parameters<Real.File['write']>): void {
    this.mustExist();
    if (typeof content === 'string')
      disk.files.set(this.uri, Buffer.from(content, options?.encoding));
    else if (content instanceof Uint8Array) disk.files.set(this.uri, Buffer.from(content));
    else throw new Error('write takes a string or a Uint8Array');
  }

  async bytes(): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(contentsOf(this.uri));
  }

  async text(): Promise<string> {
    return contentsOf(this.uri).toString();
  }

  async move({ uri }: { uri: string }): Promise<void> {
    // It finishes late, so a caller that does not wait finds no file.
    for (let turn = 0; turn < 5; turn++) await Promise.resolve();
    new File(uri).create();
    disk.files.set(uri, contentsOf(this.uri));
    disk.files.delete(this.uri);
    this.uri = uri;
  }
}

export const Paths = { cache: new Directory(CACHE) } satisfies {
  [Name in keyof Pick<typeof Real.Paths, 'cache'>]: Directory;
};

export function contentsOf(uri: string): Buffer {
  const bytes = disk.files.get(uri);
  if (!bytes) throw new Error(`No such file: ${uri}`);
  return bytes;
}

let copies = 0;

/** Leaves a file in a module's own folder of the cache, as the native modules do. */
export function leaveInCache(folder: string, extension: string, bytes: Buffer): string {
  const uri = `${CACHE}/${folder}/${++copies}.${extension}`;
  disk.folders.add(parentOf(uri));
  disk.files.set(uri, bytes);
  return uri;
}
