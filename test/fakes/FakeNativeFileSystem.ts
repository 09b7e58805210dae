import path from 'node:path';

function createFileError(code: string, filePath: string): Error {
  return Object.assign(new Error(`${code}: '${filePath}'`), {code});
}

/** The native module of react-native-fs, with the stricter of the iOS and Android behaviours. */
export class FakeNativeFileSystem {
  /** Base64 content by absolute path; null for a directory. */
  entries = new Map<string, string | null>();
  private containerPath = '/container/1';

  constructor() {
    Object.values(this.getConstants()).forEach(directory =>
      this.entries.set(directory, null),
    );
  }

  getConstants() {
    return {
      CachesDirectoryPath: `${this.containerPath}/Caches`,
      DocumentDirectoryPath: `${this.containerPath}/Documents`,
      TemporaryDirectoryPath: `${this.containerPath}/tmp`,
    };
  }

  async exists(filePath: string) {
    return this.entries.has(filePath);
  }

  async mkdir(directory: string) {
    for (
      let current = directory;
      current !== '/';
      current = path.dirname(current)
    ) {
      this.entries.set(current, null);
    }
  }

  async writeFile(filePath: string, base64Data: string) {
    this.assertExists(path.dirname(filePath));
    this.entries.set(filePath, base64Data);
  }

  async moveFile(sourcePath: string, targetPath: string) {
    this.assertExists(sourcePath);
    if (this.entries.has(targetPath)) {
      throw createFileError('EEXIST', targetPath);
    }
    await this.writeFile(targetPath, this.entries.get(sourcePath)!);
    this.entries.delete(sourcePath);
  }

  async unlink(filePath: string) {
    this.assertExists(filePath);
    this.deleteDescendants(filePath);
    this.entries.delete(filePath);
  }

  async readDir(directory: string) {
    this.assertExists(directory);
    return [...this.entries.keys()]
      .filter(entryPath => path.dirname(entryPath) === directory)
      .map(entryPath => ({name: path.basename(entryPath), path: entryPath}));
  }

  readUri(uri: string) {
    return this.entries.get(decodeURIComponent(new URL(uri).pathname));
  }

  /** Clears the caches and moves the container, as an iOS app update can. */
  simulateAppUpdate() {
    const {CachesDirectoryPath, TemporaryDirectoryPath} = this.getConstants();
    this.deleteDescendants(CachesDirectoryPath);
    this.deleteDescendants(TemporaryDirectoryPath);
    const previousPath = this.containerPath;
    this.containerPath = `${previousPath}-updated`;
    this.entries = new Map(
      [...this.entries].map(([entryPath, content]) => [
        entryPath.replace(previousPath, this.containerPath),
        content,
      ]),
    );
  }

  private deleteDescendants(directory: string) {
    this.entries = new Map(
      [...this.entries].filter(
        ([entryPath]) => !entryPath.startsWith(`${directory}/`),
      ),
    );
  }

  private assertExists(filePath: string) {
    if (!this.entries.has(filePath)) {
      throw createFileError('ENOENT', filePath);
    }
  }
}
