const VIDEO_EXTENSION = /\.(mp4|m4v|mov|qt|mts|m2ts|m2t|ts|avi|mkv|webm|3gp|3g2)$/i;
/** Footage that would have to be exported first: 360° and raw video, and older or professional containers. */
const OTHER_VIDEO_EXTENSION =
  /\.(mpe?g|mpe|m2v|mod|tod|vob|mxf|360|insv|osv|braw|r3d|crm|nev|ari|mlv|dv|wmv|asf|flv|f4v|ogv|h26[45]|hevc)$/i;
const PHOTO_EXTENSION =
  /\.(jpe?g|hei[cf]|hif|png|tiff?|webp|avif|gif|dng|arw|cr[23]|nef|nrw|raf|orf|rw2|pef|gpr|insp|mpo)$/i;

/** The small twins that cameras and editors write of each clip. */
const PROXY_NAMES = [
  /\.(lrv|lrf)$/i,
  /\dS03\.mp4$/i, // Sony
  /^(PRO_)?LRV_.*\.(mp4|insv)$/i, // Insta360
  /^GL\d{6}\.mp4$/i, // GoPro's LRV, renamed so that it plays
  /[-_ .](proxy|lrv|lrf)\.(mp4|mov|mxf)$/i,
];

/** The files and folders that a computer leaves on a card, among them its bin. */
export const isHiddenName = (name: string): boolean =>
  /^(\.|\$recycle\.bin$|__macosx$|system volume information$|thumbs\.db$|desktop\.ini$)/i.test(name);

export type FileKind = 'clip' | 'proxy' | 'other_video' | 'photo' | 'other';

/** What a file on a card is, going by its name. Only a `clip` is worth reading. */
export function kindOfName(name: string): FileKind {
  if (isHiddenName(name)) return 'other';
  if (PROXY_NAMES.some((pattern) => pattern.test(name))) return 'proxy';
  if (VIDEO_EXTENSION.test(name)) return 'clip';
  if (OTHER_VIDEO_EXTENSION.test(name)) return 'other_video';
  return PHOTO_EXTENSION.test(name) ? 'photo' : 'other';
}

interface Measured {
  name: string;
  /** Any text that is the same for the same recorded time. */
  stamp: string | null;
  video: { width: number; height: number; durationS: number } | null;
}

/** Canon adds a P. Panasonic, Nikon and Blackmagic keep the name, in a folder of proxies. */
const stemOf = (name: string): string => name.toLowerCase().replace(/(?:(\d)_?p)?\.\w+$/, '$1');

/** The files that are a smaller twin of another: one name, one time, one length. */
export function proxiesAmong<File extends Measured>(files: File[]): Set<File> {
  const largest = new Map<string, NonNullable<Measured['video']>>();
  const keyOf = ({ name, stamp }: File): string => `${stemOf(name)} ${stamp}`;
  const pixels = (video: Measured['video'] | undefined): number => (video ? video.width * video.height : 0);
  for (const file of files) {
    if (file.video && pixels(file.video) > pixels(largest.get(keyOf(file))))
      largest.set(keyOf(file), file.video);
  }
  return new Set(
    files.filter((file) => {
      const twin = largest.get(keyOf(file));
      const sameLength = file.video && twin && Math.abs(twin.durationS - file.video.durationS) <= 0.25;
      return sameLength && pixels(file.video) <= pixels(twin) / 1.5;
    }),
  );
}
