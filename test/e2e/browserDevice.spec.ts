import type {Page} from '@playwright/test';
import {buildSync} from 'esbuild';
import sharp from 'sharp';
import type {DeviceServices} from '../../src/services/device/device.types';
import {expect, test} from '../support/e2e';

declare const device: DeviceServices;
declare const events: string[];

/** Opens an empty page with the globals `device` and `events`. */
async function loadDeviceServices(page: Page): Promise<void> {
  const {outputFiles} = buildSync({
    entryPoints: [
      require.resolve('../../src/services/device/browser/index.ts'),
    ],
    bundle: true,
    write: false,
    globalName: 'browserModule',
  });
  await page.route('**/device', route =>
    route.fulfill({contentType: 'text/html', body: '<body>'}),
  );
  await page.goto('/device');
  await page.addScriptTag({
    content: `${outputFiles[0]!.text}; var events = [], device = browserModule.createBrowserDeviceServices();`,
  });
}

test('a library photo is rotated by its EXIF orientation, scaled to 1600 px and survives a reload', async ({
  page,
}) => {
  const buffer = await sharp({
    create: {width: 2400, height: 1800, channels: 3, background: 'green'},
  })
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  page.on('filechooser', chooser =>
    chooser.setFiles([
      {name: 'portrait.jpg', mimeType: 'image/jpeg', buffer},
      {
        name: 'corrupt.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('text'),
      },
    ]),
  );
  await loadDeviceServices(page);
  const writeStatuses = await page.evaluate(async () => {
    const directory = device.openMediaDirectory('store');
    const images = await device.camera.pickFromLibrary(2);
    const results = await Promise.allSettled(
      images.map((image, index) =>
        directory.writePhoto(`photo-${index}`, image),
      ),
    );
    return results.map(result => result.status);
  });
  expect(writeStatuses).toEqual(['fulfilled', 'rejected']);

  await loadDeviceServices(page);
  const {mediaIds, bytes} = await page.evaluate(async () => {
    const directory = device.openMediaDirectory('store');
    const form = new FormData();
    (await directory.getUploadFile('photo-0'))!.appendToForm(form, 'file');
    return {
      mediaIds: await directory.listMediaIds(),
      bytes: [
        ...new Uint8Array(await (form.get('file') as File).arrayBuffer()),
      ],
    };
  });
  expect(mediaIds).toEqual(['photo-0']);
  const metadata = await sharp(Buffer.from(bytes)).metadata();
  expect(metadata).toMatchObject({format: 'jpeg', width: 1200, height: 1600});
  expect(metadata.exif).toBeUndefined();
});

test('a message reaches only other tabs, and closing a tab releases its lock', async ({
  page,
  context,
}) => {
  const otherPage = await context.newPage();
  for (const tab of [page, otherPage]) {
    await loadDeviceServices(tab);
    await tab.evaluate(() => {
      device.coordinator.subscribeToMessages('channel', message =>
        events.push(message),
      );
    });
  }
  await otherPage.evaluate(() => {
    void device.coordinator.runExclusive('lock', () => {
      device.coordinator.broadcastMessage('channel', 'locked');
      return new Promise(() => {});
    });
  });
  await expect.poll(() => page.evaluate(() => events)).toEqual(['locked']);

  await page.evaluate(() => {
    void device.coordinator.runExclusive('lock', async () =>
      events.push('acquired'),
    );
    return navigator.locks.query();
  });
  expect(await page.evaluate(() => events)).toEqual(['locked']);
  expect(await otherPage.evaluate(() => events)).toEqual([]);
  await otherPage.close();
  await expect
    .poll(() => page.evaluate(() => events))
    .toEqual(['locked', 'acquired']);
});
