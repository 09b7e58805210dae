import {AwsClient} from 'aws4fetch';
import type {S3Settings} from '../settings';
import {StartupError} from '../StartupError';
import type {MediaStore} from './media.types';

const REQUEST_TIMEOUT_MS = 30_000;

/** Addresses the bucket in path style, which every S3-compatible store supports. */
export class S3MediaStore implements MediaStore {
  private readonly client: AwsClient;
  private readonly bucketUrl: string;

  constructor({endpoint, bucket, ...credentials}: S3Settings) {
    this.client = new AwsClient({...credentials, service: 's3', retries: 2});
    this.bucketUrl = `${endpoint.replace(/\/$/, '')}/${bucket}`;
  }

  async verifyAccess(): Promise<void> {
    try {
      await this.sendRequest('', {method: 'HEAD'});
    } catch (error) {
      throw new StartupError(
        `Cannot access S3_BUCKET at ${this.bucketUrl} (${(error as Error).message}). Check that the bucket exists, and check S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.`,
      );
    }
  }

  async writeObject(
    key: string,
    bytes: Buffer,
    contentType: string,
  ): Promise<void> {
    await this.sendRequest(key, {
      method: 'PUT',
      body: bytes as Buffer<ArrayBuffer>,
      headers: {'content-type': contentType},
    });
  }

  readObject(key: string): Promise<Buffer | undefined> {
    return this.sendRequest(key, {method: 'GET'}, {allowMissing: true});
  }

  async deleteObject(key: string): Promise<void> {
    await this.sendRequest(key, {method: 'DELETE'}, {allowMissing: true});
  }

  private async sendRequest(
    key: string,
    init: RequestInit,
    {allowMissing = false} = {},
  ): Promise<Buffer | undefined> {
    const response = await this.client.fetch(`${this.bucketUrl}/${key}`, {
      ...init,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) {
      return body;
    }
    if (allowMissing && response.status === 404) {
      return undefined;
    }
    throw new Error(`S3 ${init.method} returned status ${response.status}`);
  }
}
