/** expo-file-system in memory, as strict as the real one about what must and must not exist. */
export const disk = { files: new Map<string, Buffer>(), folders: new Set<string>() };

export const CACHE = 'file:///cache';

type Part = string | { uri: string };

function join(parts: Part[]): string {
  const [first, ...names] = parts.map((part) => (typeof part === 'string' ? part : part.uri));
  if (!first?.startsWith('file://')) throw new Error(`Not a file URI: ${first}`);
  if (names.some((name) => /[/[\]%#?]/.test(name)))
    throw new Error(`Illegal character in path: ${names}`);
  return [first, ...names].join('/');
}

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  get name() {
    return this.uri.slice(parentOf(this.uri).length + 1);
  }
}

export class Directory extends Entry {
  get exists() {
    return this.uri === CACHE || disk.folders.has(this.uri);
  }

  create({ intermediates = false } = {}) {
    if (this.exists) throw new Error('The folder already exists');
    const parent = new Directory(parentOf(this.uri));
    if (!parent.exists && !intermediates) throw new Error('No parent folder');
    if (!parent.exists) parent.create({ intermediates });
    disk.folders.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error('No such folder');
    return [...disk.folders]
      .filter((uri) => parentOf(uri) === this.uri)
      .map((uri) => new Directory(uri));
  }

  delete() {
    disk.folders.delete(this.uri);
    for (const uri of disk.files.keys()) if (uri.startsWith(`${this.uri}/`)) disk.files.delete(uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  private contents() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return disk.files.get(this.uri)!;
  }

  create() {
    if (this.exists) throw new Error('The file already exists');
    if (!new Directory(parentOf(this.uri)).exists) throw new Error('No parent folder');
    disk.files.set(this.uri, Buffer.alloc(0));
  }

  write(content: unknown, { encoding = 'utf8' }: { encoding?: BufferEncoding } = {}) {
    this.contents();
    if (typeof content === 'string') disk.files.set(this.uri, Buffer.from(content, encoding));
    else if (content instanceof Uint8Array) disk.files.set(this.uri, Buffer.from(content));
    else throw new Error('write takes a string or a Uint8Array');
  }

  async bytes() {
    return new Uint8Array(this.contents());
  }

  async text() {
    return this.contents().toString();
  }

  async move(target: File) {
    // It finishes late, so a caller that does not wait finds no file.
    for (let turn = 0; turn < 5; turn++) await Promise.resolve();
    target.create();
    disk.files.set(target.uri, this.contents());
    this.delete();
    this.uri = target.uri;
  }

  delete() {
    this.contents();
    disk.files.delete(this.uri);
  }
}

export const Paths = { cache: new Directory(CACHE) };
