import type { Chapter } from '@surf/core/uploads/cutting';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { fileUrl, type LocalFile } from '../../device/files';

export interface Stills {
  /** A small picture of the keyframe `atS` into the recording. Ask for one at a time. */
  at(file: LocalFile, chapter: Chapter, atS: number): Promise<VideoThumbnail | { uri: string }>;
  close(): void;
}

export function openStills(heightPx: number): Stills {
  let open: { uri: string; player: VideoPlayer } | undefined;
  return {
    async at(file, { shiftS }, atS) {
      if (open?.uri !== file.uri) {
        open?.player.release();
        open = { uri: file.uri, player: createVideoPlayer(fileUrl(file)) };
      }
      const [still] = await open.player.generateThumbnailsAsync([atS - shiftS], {
        maxWidth: 2 * heightPx,
        maxHeight: heightPx,
      });
      // On iOS a player gives no frames until it has loaded the file, and the caller asks again.
      if (!still) throw new Error('The player has not loaded the recording');
      return still;
    },
    close() {
      open?.player.release();
      open = undefined;
    },
  };
}

/** The codec of a file's picture, if this device cannot show it. A phone's player says so by failing. */
export const unplayableCodec = (_file: LocalFile): Promise<string | null> => Promise.resolve(null);
