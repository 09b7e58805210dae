import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, test, type TestContext} from 'node:test';
import {LIMITS} from '@frondlet/core/limits';
import {AwsClient} from 'aws4fetch';
import {expect} from 'expect';
import sharp from 'sharp';
import {
  deleteErasedMedia,
  markMediaErased,
} from '../../server/src/media/media.service';
import {
  createTestImage,
  createTestOrganisation,
  expectError,
  findFreePort,
  generatePassword,
  startTestServer,
  uploadImage,
  waitUntil,
  type TestServer,
  type TestUser,
} from '../support/server';
import {getSkipReason} from '../support/optionalPrograms';

let server: TestServer;
let user: TestUser;
before(async () => {
  server = await startTestServer({environment: {LOG_LEVEL: 'silent'}});
  user = (await createTestOrganisation(server)).staff;
});
after(() => server.close());

const downloadImage = ({client}: TestUser, path: string) =>
  client.get<Buffer>(`/media/${path}`, {responseType: 'arraybuffer'});

async function startMinio(context: TestContext) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'frondlet-minio-'));
  const address = `127.0.0.1:${await findFreePort()}`;
  const credentials = {
    accessKeyId: 'frondlet',
    secretAccessKey: generatePassword(),
  };
  const child = spawn(
    'minio',
    ['server', '--address', address, join(dataDirectory, 'data')],
    {
      stdio: 'ignore',
      env: {
        PATH: process.env.PATH,
        HOME: dataDirectory,
        MINIO_ROOT_USER: credentials.accessKeyId,
        MINIO_ROOT_PASSWORD: credentials.secretAccessKey,
        MINIO_UPDATE: 'off',
        MINIO_BROWSER: 'off',
        MINIO_CALLHOME_ENABLE: 'off',
      },
    },
  );
  await once(child, 'spawn');
  const exitEvent = once(child, 'exit');
  context.after(async () => {
    child.kill('SIGKILL');
    await exitEvent;
    await rm(dataDirectory, {recursive: true});
  });
  const endpoint = `http://${address}`;
  const client = new AwsClient({
    ...credentials,
    service: 's3',
    region: 'us-east-1',
  });
  await waitUntil(
    () =>
      client.fetch(`${endpoint}/media`, {method: 'PUT'}).then(
        ({ok}) => ok,
        () => false,
      ),
    'MinIO to create the bucket',
  );
  return {
    environment: {
      MEDIA_DIRECTORY: undefined,
      S3_ENDPOINT: endpoint,
      S3_BUCKET: 'media',
      S3_REGION: 'us-east-1',
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    listBucket: async () => (await client.fetch(`${endpoint}/media`)).text(),
  };
}

for (const format of ['jpeg', 'png', 'webp'] as const) {
  test(`a ${format} upload downloads unchanged and as a thumbnail`, async () => {
    const bytes = await createTestImage({format});
    const {data} = await uploadImage(user, bytes, {
      takenAt: '2027-03-01T10:00:00Z',
    });
    expect(data.remoteUrl).toBe(`${server.url}/media/${data.id}`);
    const original = await downloadImage(user, data.id);
    expect(original.headers['content-type']).toBe(`image/${format}`);
    expect(original.data.equals(bytes)).toBe(true);
    const thumbnail = await downloadImage(user, `${data.id}?size=thumbnail`);
    expect(await sharp(thumbnail.data).metadata()).toMatchObject({
      format: 'jpeg',
      width: 400,
      height: 300,
    });
  });
}

test('a thumbnail follows the EXIF orientation', async () => {
  const bytes = await sharp(await createTestImage())
    .withMetadata({orientation: 6})
    .toBuffer();
  const {data} = await uploadImage(user, bytes);
  const thumbnail = await downloadImage(user, `${data.id}?size=thumbnail`);
  expect(await sharp(thumbnail.data).metadata()).toMatchObject({
    width: 300,
    height: 400,
  });
});

test('a repeated id succeeds and never replaces the image, also from another organisation', async () => {
  const id = randomUUID();
  const images = await Promise.all(
    ['red', 'blue', 'black'].map(background => createTestImage({background})),
  );
  const uploadAll = (uploader: TestUser) =>
    Promise.all(
      images.map(
        async bytes => (await uploadImage(uploader, bytes, {id})).data.id,
      ),
    );
  expect(await uploadAll(user)).toEqual([id, id, id]);
  const {data: storedBytes} = await downloadImage(user, id);
  expect(images).toContainEqual(storedBytes);

  const otherUser = (await createTestOrganisation(server)).admin;
  expectError(await otherUser.client.get(`/media/${id}`), 'not_found');
  await uploadImage(otherUser, await createTestImage(), {id});
  expect(await uploadAll(user)).toEqual([id, id, id]);
  expect((await downloadImage(user, id)).data).toEqual(storedBytes);
});

test('a file that is not a complete JPEG, PNG or WebP is refused', async () => {
  const jpeg = await createTestImage();
  const png = await createTestImage({format: 'png'});
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('%PDF-1.7'),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    await createTestImage({format: 'gif'}),
    jpeg.subarray(0, jpeg.length / 2),
    png.subarray(0, png.length / 2),
  ]) {
    const id = randomUUID();
    expectError(await uploadImage(user, bytes, {id}), 'invalid_file');
    expectError(await user.client.get(`/media/${id}`), 'not_found');
  }
});

test('a malformed upload is an invalid request', async () => {
  const {client, orgId} = user;
  const multipartHeaders = {'content-type': 'multipart/form-data; boundary=x'};
  const unterminatedBody =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  for (const response of [
    await uploadImage(user, await createTestImage(), {id: '../photo'}),
    await client.postForm('/media', {orgId}),
    await client.post('/media', {orgId}),
    await client.post('/media', unterminatedBody, {headers: multipartHeaders}),
  ]) {
    expectError(response, 'invalid_request');
  }
});

test('an image of 15 MB is stored, and one byte more is refused', async () => {
  const jpeg = await createTestImage();
  const limit = LIMITS.imageByteCount;
  expect((await uploadImage(user, Buffer.concat([jpeg], limit))).status).toBe(
    200,
  );
  expectError(
    await uploadImage(user, Buffer.concat([jpeg], limit + 1)),
    'limit_exceeded',
    {limit},
  );
});

test('an image of 50 megapixels is stored, and one row more is refused', async () => {
  const uploadRows = async (height: number) =>
    uploadImage(user, await createTestImage({width: 10_000, height}));
  expect((await uploadRows(5_000)).status).toBe(200);
  expectError(await uploadRows(5_001), 'limit_exceeded', {
    limit: LIMITS.imagePixelCount,
  });
});

test('an upload that the store fails to write is not acknowledged, and its retry is stored', async context => {
  const id = randomUUID();
  const bytes = await createTestImage();
  context.mock.method(
    server.mediaStore,
    'writeObject',
    () => Promise.reject(new Error('ENOSPC')),
    {times: 1},
  );
  expectError(await uploadImage(user, bytes, {id}), 'internal_error');
  expectError(await user.client.get(`/media/${id}`), 'not_found');
  await uploadImage(user, bytes, {id});
  expect((await downloadImage(user, id)).data).toEqual(bytes);
});

test(
  'an S3-compatible store holds, serves and erases images',
  {skip: getSkipReason('minio')},
  async context => {
    const {environment, listBucket} = await startMinio(context);
    await expect(
      startTestServer({environment: {...environment, S3_BUCKET: 'missing'}}),
    ).rejects.toThrow(/Cannot access S3_BUCKET.*404/);
    const s3Server = await startTestServer({environment});
    context.after(() => s3Server.close());
    const {orgId, staff} = await createTestOrganisation(s3Server);
    const bytes = await createTestImage();
    const {id} = (await uploadImage(staff, bytes)).data;
    expect(await listBucket()).toContain(id);
    expect((await downloadImage(staff, id)).data).toEqual(bytes);
    expect((await downloadImage(staff, `${id}?size=thumbnail`)).status).toBe(
      200,
    );

    await s3Server.database
      .transaction()
      .execute(transaction => markMediaErased(transaction, orgId, [id]));
    await deleteErasedMedia(s3Server, orgId);
    expectError(await uploadImage(staff, bytes, {id}), 'conflict', {
      reason: 'erased',
    });
    expect(await listBucket()).not.toContain(id);
  },
);
