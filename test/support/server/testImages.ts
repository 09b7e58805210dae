import type {AxiosResponse} from 'axios';
import sharp from 'sharp';
import type {TestUser} from './testOrganisation';

export function createTestImage({
  format = 'jpeg' as 'jpeg' | 'png' | 'webp' | 'gif',
  width = 640,
  height = 480,
  background = 'green',
} = {}): Promise<Buffer> {
  return sharp({create: {width, height, channels: 3, background}})
    .toFormat(format)
    .toBuffer();
}

/** Returns the body of POST /media, with the file before the fields. */
export function createImageForm(
  bytes: Buffer,
  fields: Record<string, string>,
): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  return form;
}

export function uploadImage(
  {client, orgId}: Pick<TestUser, 'client' | 'orgId'>,
  bytes: Buffer,
  fields: Record<string, string> = {},
): Promise<AxiosResponse> {
  return client.post('/media', createImageForm(bytes, {orgId, ...fields}));
}
