import type {SessionService} from '../../session/session.types';

/** Registers at the first sign-in of the page, because only a signed-in user can work offline. */
export function registerServiceWorker({state}: SessionService): void {
  const unsubscribe = state.subscribe(({status}) => {
    if (status === 'signedIn') {
      unsubscribe();
      // A private window or an untrusted certificate refuses it; loading the page then needs a connection.
      navigator.serviceWorker
        ?.register('/app/service-worker.js')
        .catch(() => {});
    }
  });
}
