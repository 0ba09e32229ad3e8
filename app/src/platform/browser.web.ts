/** Leaves the app; the promise settles only if the user comes back to this very page with the Back button. */
export function visitAndReturn(url: string): Promise<void> {
  window.location.assign(url);
  return new Promise((resolve) => window.addEventListener('pageshow', () => resolve(), { once: true }));
}

export function openPage(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
}
