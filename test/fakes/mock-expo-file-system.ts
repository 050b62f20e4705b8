/** An in-memory mock of the part of expo-file-system that the adapters use. */

/** File contents by URI. */
export const mockFiles = new Map<string, string>();

export const Paths = { cache: 'file:///cache' };

class Entry {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class File extends Entry {
  get size(): number {
    return Buffer.byteLength(mockFiles.get(this.uri) ?? '');
  }

  create(): void {
    if (mockFiles.has(this.uri)) throw new Error(`${this.uri} already exists`);
    mockFiles.set(this.uri, '');
  }

  write(content: string): void {
    mockFiles.set(this.uri, content);
  }

  async bytes(): Promise<Uint8Array> {
    return Buffer.from(mockFiles.get(this.uri) ?? '');
  }

  delete(): void {
    mockFiles.delete(this.uri);
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync(): Promise<Directory> {
    return new Directory('file:///picked');
  }

  get exists(): boolean {
    return this.list().length > 0;
  }

  list(): File[] {
    return [...mockFiles.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  createFile(name: string): File {
    const file = new File(this.uri, name);
    file.create();
    return file;
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.list().forEach((file) => file.delete());
  }
}
