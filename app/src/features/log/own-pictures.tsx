import type { OwnPicture } from '@surf/core/log';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { ThumbRow } from '@/ui/thumb-row';
import { openClip } from './session-links';
import { strings } from './strings';

/** Up to three of the surfer's own clips, side by side. */
export function OwnPictures({ clips }: { clips: OwnPicture[] }): ReactNode {
  return (
    <ThumbRow
      sample={{ clips, clipCount: clips.length }}
      label={useStrings(strings).clip}
      onPress={(id) => clips.filter((clip) => clip.id === id).forEach(openClip)}
    />
  );
}
