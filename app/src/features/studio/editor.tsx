import type { BoughtClip } from '@surf/core/purchases';
import type { ReactNode } from 'react';
import { LogNote, SaveOriginal } from '@/features/purchases';
import { useSpot } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { uiStrings } from '@/ui/strings';
import { useIsCramped, useIsWide } from '@/ui/theme';
import { Actions } from './actions';
import { EditorLayout } from './editor-layout';
import type { FrameSource } from './frames/source';
import { useStill } from './frames/use-still';
import { CropPicker } from './pickers/crop-picker';
import { LetteringChoice } from './pickers/lettering-choice';
import { LookPicker } from './pickers/look-picker';
import type { Graphics } from './picture/graphics';
import { Controls } from './scrubber/controls';
import { Filmstrip } from './scrubber/filmstrip';
import { useTransport } from './scrubber/use-transport';
import { Stage } from './stage/stage';
import { MAX_ZOOM } from './stage/viewport';
import { strings } from './strings';
import { useRecipe, type Editing } from './use-recipe';

function LetteringPicker({ editing: { lettering, font, choose } }: { editing: Editing }): ReactNode {
  const t = useStrings(strings);
  const ui = useStrings(uiStrings);
  const missing = lettering !== 'none' && !font.data;
  return (
    <Column gap="sm">
      <LetteringChoice value={lettering} onChange={(value) => choose({ lettering: value })} />
      {missing && font.isError ? (
        <Notice tone="danger" text={t.noFont}>
          <Button kind="secondary" label={ui.retry} onPress={() => void font.refetch()} />
        </Notice>
      ) : (
        missing && font.isPaused && <Notice text={ui.offlineBody} />
      )}
    </Column>
  );
}

interface Props {
  clip: BoughtClip;
  graphics: Graphics;
  source: FrameSource;
  /** The frame to open on. */
  start: number;
}

export function Editor({ clip, graphics, source, start }: Props): ReactNode {
  const t = useStrings(strings);
  const [wide, cramped] = [useIsWide(), useIsCramped()];
  const spot = useSpot(clip.spotId);
  const transport = useTransport(source.timesMs.length, start);
  const still = useStill(graphics, source, transport.index, transport.motion);
  const editing = useRecipe(graphics, clip, still.small?.image);
  const { recipe, crop, lettering, zoom, choose, moveCrop } = editing;
  const onZoom = (next: number): void => choose({ zoom: Math.min(next, MAX_ZOOM) });
  const { index, motion, byPlayer } = transport;

  const behind = still.small?.index !== index;
  const showsPlayer = motion === 'playing' || (byPlayer && behind);
  const exact = !behind && !showsPlayer;

  return (
    <EditorLayout
      stage={
        <Stage
          {...{ graphics, source, transport, still, recipe, showsPlayer, zoom, onZoom }}
          posterUrl={clip.thumbUrl}
          note={lettering !== 'none' && editing.font.isLoading ? t.loadingFont : null}
          onMoveCrop={moveCrop}
        />
      }
      scrubber={
        <>
          <Filmstrip clip={clip} timesMs={source.timesMs} transport={transport} />
          <Controls
            transport={transport}
            timesMs={source.timesMs}
            shown={showsPlayer ? index : (still.small?.index ?? index)}
            behind={behind}
            zoom={zoom}
            onZoom={onZoom}
          />
        </>
      }
      pickers={
        <>
          <LookPicker
            graphics={graphics}
            frame={still.small?.image}
            source={recipe.source}
            crop={recipe.crop}
            columns={wide || cramped ? 3 : 6}
            value={editing.look}
            onChange={(look) => choose({ look })}
          />
          <LetteringPicker editing={editing} />
          <CropPicker source={recipe.source} value={editing.shape} onChange={(shape) => choose({ shape })} />
          <LogNote clip={clip} />
          <SaveOriginal clipId={clip.id} />
        </>
      }
      actions={
        <Actions
          request={{
            graphics,
            source,
            index,
            recipe,
            crop,
            lettering,
            spot,
            recordedStart: clip.recordedStart,
          }}
          exact={exact}
        />
      }
    />
  );
}
