// The entry point of the service worker, which lets the browser app start without a connection.
// It stores only the files of the build, and leaves every other request to the browser.
import {precacheAndRoute, PrecacheFallbackPlugin} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {NetworkOnly} from 'workbox-strategies';
import {PAGE_TIMEOUT_MS, SECOND_MS} from '../../../config';

/** Defined by webpack/ServiceWorkerPlugin.js. */
declare const PRECACHE_ENTRIES: Parameters<typeof precacheAndRoute>[0];
declare function skipWaiting(): Promise<void>;

const PAGE_PATH_PATTERN = /^\/app\/[^.?]*(\?|$)/;

async function rejectServerError({
  response,
}: {
  response: Response;
}): Promise<Response> {
  if (response.status >= 500) {
    throw new Error(`the page request failed with status=${response.status}`);
  }
  return response;
}

// A page comes from the server while it answers, so the first reload after a deployment runs the new build.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: PAGE_TIMEOUT_MS / SECOND_MS,
      plugins: [
        {fetchDidSucceed: rejectServerError},
        new PrecacheFallbackPlugin({fallbackURL: 'index.html'}),
      ],
    }),
    {allowlist: [PAGE_PATH_PATTERN]},
  ),
);
precacheAndRoute(PRECACHE_ENTRIES);

// The stored build must be the one that ran last, because that one may have upgraded the local store.
void skipWaiting();
