/** From a page to the service worker, at sign-out. */
export const FORGET_PICTURES = 'forget pictures';
