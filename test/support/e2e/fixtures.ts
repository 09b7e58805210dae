import {randomUUID} from 'node:crypto';
import {
  expect,
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {
  createChromiumArguments,
  findChromium,
  MISSING_CHROMIUM_MESSAGE,
} from '../../../dev/chromium';
import {loadDataset, type LoadOptions} from '../../../dev/dataset';
import {updateOrganisation} from '../../../server/src/organisations/organisations.service';
import {
  createTestOrganisation,
  generatePassword,
  signInTestUser,
  startTestServer,
  type TestOrganisation,
  type TestServer,
} from '../server';
import {BrowserMonitor} from './BrowserMonitor';
import {WEB_DIRECTORY} from './buildWebApp';

const DISABLED_CHROMIUM_FEATURES = [
  // These start renderers for the browser's own interface in every context.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Playwright disables these, but Chromium reads only the last --disable-features.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const TEST_CHROMIUM_ARGUMENTS = [
  `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
  '--use-fake-device-for-media-stream',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

interface TestFixtures {
  /** A new, empty organisation in the browser's time zone. */
  organisation: TestOrganisation;
  /** A new organisation with the `small` data set, in the browser's time zone. */
  demoOrganisation: TestOrganisation;
  monitor: BrowserMonitor;
  /** Opens a page in a new browser context, which shares no cookies or storage. */
  openPage(options?: BrowserContextOptions): Promise<Page>;
}

interface WorkerFixtures {
  server: TestServer;
}

export async function createDatasetOrganisation(
  server: TestServer,
  options: Omit<LoadOptions, 'emailDomain' | 'password'>,
): Promise<TestOrganisation> {
  const password = generatePassword();
  const emailDomain = `${randomUUID().slice(0, 8)}.example.test`;
  const {organisation} = await loadDataset(server, {
    ...options,
    emailDomain,
    password,
  });
  const [admin, staff] = await Promise.all([
    signInTestUser(server, {email: `admin@${emailDomain}`, password}),
    signInTestUser(server, {email: `staff@${emailDomain}`, password}),
  ]);
  return {orgId: organisation.id, organisation, admin, staff};
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({webDirectory: WEB_DIRECTORY});
      await provide(server);
      await server.close();
    },
    {scope: 'worker', timeout: 180_000},
  ],

  async launchOptions({launchOptions, server}, provide) {
    const executablePath = findChromium(process.env);
    if (!executablePath) {
      throw new Error(MISSING_CHROMIUM_MESSAGE);
    }
    await provide({
      ...launchOptions,
      executablePath,
      args: [
        ...createChromiumArguments(server.certificate),
        ...TEST_CHROMIUM_ARGUMENTS,
        ...(launchOptions.args ?? []),
      ],
    });
  },

  baseURL: ({server}, provide) => provide(server.url),

  async organisation({server, timezoneId}, provide) {
    await provide(await createTestOrganisation(server, {timeZone: timezoneId}));
  },

  async demoOrganisation({server, timezoneId}, provide) {
    const accounts = await createDatasetOrganisation(server, {size: 'small'});
    const organisation = await updateOrganisation(server.database, accounts, {
      timeZone: timezoneId,
    });
    await provide({...accounts, organisation});
  },

  async monitor({server}, provide) {
    const monitor = new BrowserMonitor(server.url);
    await provide(monitor);
    expect(monitor.listViolations(), 'browser console and network').toEqual([]);
  },

  async context({context, monitor}, provide) {
    monitor.watchContext(context);
    await provide(context);
  },

  async openPage({browser, monitor}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      monitor.watchContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
