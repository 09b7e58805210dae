/** Keeps one object URL per key, so that an image is decoded once and its URL can be revoked. */
export class ObjectUrlRegistry {
  private readonly urlsByKey = new Map<string, string>();

  getUrl(key: string): string | null {
    return this.urlsByKey.get(key) ?? null;
  }

  getOrCreateUrl(key: string, blob: Blob): string {
    const url = this.getUrl(key) ?? URL.createObjectURL(blob);
    this.urlsByKey.set(key, url);
    return url;
  }

  revokeUrl(key: string): void {
    const url = this.getUrl(key);
    if (url) {
      URL.revokeObjectURL(url);
      this.urlsByKey.delete(key);
    }
  }

  revokeAllUrls(): void {
    for (const key of this.urlsByKey.keys()) {
      this.revokeUrl(key);
    }
  }
}
