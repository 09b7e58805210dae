import {DESKTOP, expect, expectAccessible, test} from '../support/e2e';
import {BrowserMonitor} from '../support/e2e/BrowserMonitor';

test('BrowserMonitor and expectAccessible detect violations', async ({
  browser,
  server,
}) => {
  const context = await browser.newContext(DESKTOP);
  // For this monitor, the test server's own address is another origin.
  const monitor = new BrowserMonitor(
    server.url.replace('127.0.0.1', 'localhost'),
  );
  monitor.watchContext(context);
  monitor.allowConsoleMessage(/allowed message/);
  const page = await context.newPage();
  await page.route('**/*', route =>
    route.fulfill({
      contentType: 'text/html',
      body: `<button></button><script>
        console.warn('allowed message');
        console.error('unexpected message');
        throw new Error('unhandled error');
      </script>`,
    }),
  );

  await page.goto('/violations');

  await expect
    .poll(() => monitor.listViolations())
    .toEqual([
      `request to another origin: ${server.url}/violations`,
      expect.stringContaining('unhandled error'),
      expect.stringContaining('unexpected message'),
    ]);
  await expect(expectAccessible(page)).rejects.toThrow('button-name');
  await context.close();
});
