import type { SavedFrame } from '@surf/core/studio';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { strings } from '../strings';

/** Where and when a frame was filmed, and its look or style. */
export function useFrameWords(frame: SavedFrame | undefined): { title: string; subtitle?: string } {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(frame?.spotId);
  const finish = frame && (frame.artStyle ? t.styles[frame.artStyle] : t.looks[frame.look]);
  return {
    title: spot?.label ?? t.savedFrame,
    subtitle: frame && `${format.day(frame.recordedStart, spot?.timeZone)} · ${finish}`,
  };
}
