const VIDEO_EXTENSION = /\.(mp4|m4v|mov|qt|mts|m2ts|m2t|ts|avi|mkv|webm|3gp|3g2)$/i;
/** Sony writes a small proxy of each clip, named like `C0001S03.MP4`. */
const PROXY = /\dS03\.mp4$/i;

/** The files and folders that a computer leaves on a card, among them its bin. */
export const isHiddenName = (name: string): boolean => /^(\.|\$recycle\.bin$|__macosx$)/i.test(name);

/** False for photos, sidecars, proxies and whatever else lies beside the clips on a card. */
export const isClipName = (name: string): boolean =>
  VIDEO_EXTENSION.test(name) && !isHiddenName(name) && !PROXY.test(name);
