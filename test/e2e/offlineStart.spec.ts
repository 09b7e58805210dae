import {hash} from 'node:crypto';
import {cp, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {expect, getButton, getSyncBadge, signIn, test} from '../support/e2e';
import {BUILD_MODE, WEB_DIRECTORY} from '../support/e2e/buildWebApp';
import {createTestOrganisation, startTestServer} from '../support/server';

test.skip(BUILD_MODE !== 'production', `E2E_BUILD_MODE=${BUILD_MODE}`);
test.use({serviceWorkers: 'allow'});

function listCachedPaths(page: Page) {
  return page.evaluate(async () => {
    const paths = [];
    for (const cacheName of await caches.keys()) {
      for (const {url} of await (await caches.open(cacheName)).keys()) {
        paths.push(url.slice(location.origin.length));
      }
    }
    return paths;
  });
}

/** Changes the page and the worker's digest of it, as a new build does. Returns that digest. */
async function deployNextBuild(webDirectory: string) {
  const pagePath = join(webDirectory, 'index.html');
  const workerPath = join(webDirectory, 'service-worker.js');
  const html = await readFile(pagePath, 'utf8');
  const nextHtml = html.replace('<body', '<body data-build="next"');
  const nextDigest = hash('sha256', nextHtml, 'base64');
  const worker = await readFile(workerPath, 'utf8');
  await writeFile(pagePath, nextHtml);
  await writeFile(
    workerPath,
    worker.replaceAll(hash('sha256', html, 'base64'), nextDigest),
  );
  return nextDigest;
}

test('the app starts offline from the build that ran last, and stores no API response', async ({
  page,
  context,
  monitor,
  server: sharedServer,
}, testInfo) => {
  const webDirectory = testInfo.outputPath('web');
  await cp(WEB_DIRECTORY, webDirectory, {
    recursive: true,
    filter: path => !/\.(br|gz)$/.test(path),
  });
  const {TLS_CERT_FILE, TLS_KEY_FILE} = sharedServer.environment;
  const server = await startTestServer({
    webDirectory,
    environment: {TLS_CERT_FILE, TLS_KEY_FILE},
  });
  monitor.allowOrigin(server.url);
  monitor.allowNetworkFailures();
  try {
    const {admin} = await createTestOrganisation({
      ...server,
      certificate: sharedServer.certificate,
    });
    await signIn(page, admin, `${server.url}/app/plants`);
    await page.evaluate(() => navigator.serviceWorker.ready);

    const nextDigest = await deployNextBuild(webDirectory);
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
    await expect(getSyncBadge(page, 'Synced')).toBeVisible();
    await expect
      .poll(async () =>
        (await listCachedPaths(page)).filter(
          path => !path.startsWith('/app/assets/'),
        ),
      )
      .toEqual([
        `/app/index.html?__WB_REVISION__=${encodeURIComponent(nextDigest)}`,
      ]);

    const session = await context.newCDPSession(page);
    await session.send('Network.clearBrowserCache');
    await context.setOffline(true);
    await page.goto(`${server.url}/app/settings/password`);
    await expect(page.getByLabel('Current password')).toBeVisible();
    await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
    await page.goto(`${server.url}/app/species/new`);
    await page.getByLabel('Common name').fill('Kentia palm');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('link', {name: /Kentia palm/})).toBeVisible();
    await page.goto(`${server.url}/app/`);
    await expect(getSyncBadge(page, '1 pending')).toBeVisible();
    await context.setOffline(false);
    await expect(getSyncBadge(page, 'Synced')).toBeVisible();
  } finally {
    await server.close();
  }

  await page.goto(`${server.url}/app/species`);
  await expect(page.getByRole('link', {name: /Kentia palm/})).toBeVisible();
});

test('the app works when the browser refuses the service worker', async ({
  page,
  organisation,
}) => {
  await page.addInitScript(() => {
    navigator.serviceWorker.register = async () => {
      document.body.dataset.registration = 'refused';
      throw new DOMException('Refused', 'SecurityError');
    };
  });
  await signIn(page, organisation.staff);
  await expect(page.locator('body')).toHaveAttribute(
    'data-registration',
    'refused',
  );
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();
});
