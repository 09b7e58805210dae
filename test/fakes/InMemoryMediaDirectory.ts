import type {
  MediaDirectory,
  UploadFile,
} from '../../src/services/device/device.types';

/** An 8×8 JPEG, which the real server accepts. */
const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABAb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCaABJZ/9k=';

interface MediaFile {
  mimeType: string;
  base64Data: string;
}

export class InMemoryMediaDirectory implements MediaDirectory {
  readonly files = new Map<string, MediaFile>();
  /** Runs before a write. It can throw to fail the write. */
  interceptWrite: (() => void) | undefined;

  async writePhoto(mediaId: string): Promise<void> {
    this.interceptWrite?.();
    this.files.set(mediaId, {mimeType: 'image/jpeg', base64Data: JPEG_BASE64});
  }

  async writePng(mediaId: string, base64Data: string): Promise<void> {
    this.interceptWrite?.();
    this.files.set(mediaId, {mimeType: 'image/png', base64Data});
  }

  async getDisplayUri(mediaId: string): Promise<string | null> {
    const file = this.files.get(mediaId);
    return file ? `data:${file.mimeType};base64,${file.base64Data}` : null;
  }

  async getUploadFile(mediaId: string): Promise<UploadFile | null> {
    const file = this.files.get(mediaId);
    if (!file) {
      return null;
    }
    const blob = new Blob([Buffer.from(file.base64Data, 'base64')], {
      type: file.mimeType,
    });
    return {
      appendToForm: (form, fieldName) => form.append(fieldName, blob, mediaId),
    };
  }

  async listMediaIds(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async deleteFiles(mediaIds: string[]): Promise<void> {
    mediaIds.forEach(mediaId => this.files.delete(mediaId));
  }
}
