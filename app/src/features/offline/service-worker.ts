import { ExpirationPlugin } from 'workbox-expiration';
import { matchPrecache, precacheAndRoute, cleanupOutdatedCaches } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { FORGET_PICTURES } from './messages';

/** Filled in by scripts/build-service-worker.ts. */
declare const APP_FILES: { url: string; revision: string | null }[];

// The app is checked against the DOM's types, which cannot be mixed with a worker's.
declare const self: {
  clients: { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
  addEventListener(
    type: 'install' | 'activate' | 'message',
    listener: (event: { data?: unknown; waitUntil(work: Promise<unknown>): void }) => void,
  ): void;
};

const WEAK_SIGNAL_MS = 2500;

/** The server's page when it answers, so that a release shows at once, and otherwise the app as last seen. */
async function openPage({ request, url }: { request: Request; url: URL }): Promise<Response> {
  const saved = await matchPrecache('/index.html');
  if (!saved) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status > 500 ? saved : response),
    () => saved,
  );
  // Only the start page gives up on a weak signal. Another path may be a page of the server's, such as a payment.
  if (url.pathname !== '/') return fresh;
  return Promise.race([
    fresh,
    new Promise<Response>((resolve) => setTimeout(resolve, WEAK_SIGNAL_MS, saved)),
  ]);
}

registerRoute(new NavigationRoute(openPage, { denylist: [/^\/(api|media|bought)\//] }));
precacheAndRoute(APP_FILES);
cleanupOutdatedCaches();

const pictureLimit = new ExpirationPlugin({
  maxEntries: 1000,
  maxAgeSeconds: 30 * 86_400,
  purgeOnQuotaError: true,
});
/** Tiles, a buyer's covers and the gallery's thumbnails, from this server or from a bucket. */
const SMALL_PICTURE = /\/(clips\/.+\/(thumb|strip)|covers\/.+|frames\/[^/]+\.thumb)\.jpg$/;
registerRoute(
  ({ url }) => SMALL_PICTURE.test(url.pathname),
  new CacheFirst({
    cacheName: 'pictures',
    // An image's own request to a bucket gets an opaque reply, which could be an error.
    fetchOptions: { mode: 'cors', credentials: 'omit' },
    plugins: [
      // The signature in the query changes with every list.
      { cacheKeyWillBeUsed: ({ request }) => Promise.resolve(request.url.replace(/\?.*/, '')) },
      pictureLimit,
    ],
  }),
);

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => {
  if (event.data === FORGET_PICTURES) event.waitUntil(pictureLimit.deleteCacheAndMetadata());
});
