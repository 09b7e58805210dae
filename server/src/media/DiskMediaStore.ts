import {randomUUID} from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  open,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {StartupError} from '../StartupError';
import type {MediaStore} from './media.types';

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export class DiskMediaStore implements MediaStore {
  private readonly durableDirectories = new Set<string>();

  constructor(private readonly rootDirectory: string) {}

  async verifyAccess(): Promise<void> {
    try {
      await mkdir(this.rootDirectory, {recursive: true, mode: 0o700});
      await access(this.rootDirectory, constants.W_OK);
    } catch (error) {
      throw new StartupError(
        `MEDIA_DIRECTORY is not writable: ${(error as Error).message}`,
      );
    }
  }

  async writeObject(key: string, bytes: Buffer): Promise<void> {
    const path = join(this.rootDirectory, key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    await this.createDirectory(dirname(path));
    try {
      await writeFile(temporaryPath, bytes, {flush: true, mode: 0o600});
      await rename(temporaryPath, path);
    } catch (error) {
      await rm(temporaryPath, {force: true});
      throw error;
    }
    await flushDirectory(dirname(path));
  }

  async readObject(key: string): Promise<Buffer | undefined> {
    try {
      return await readFile(join(this.rootDirectory, key));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
        return undefined;
      }
      throw error;
    }
  }

  async deleteObject(key: string): Promise<void> {
    await rm(join(this.rootDirectory, key), {force: true});
  }

  /** A new directory survives a power failure only after its parent is flushed. */
  private async createDirectory(directory: string): Promise<void> {
    if (
      directory === this.rootDirectory ||
      this.durableDirectories.has(directory)
    ) {
      return;
    }
    await this.createDirectory(dirname(directory));
    await mkdir(directory, {recursive: true, mode: 0o700});
    await flushDirectory(dirname(directory));
    this.durableDirectories.add(directory);
  }
}
