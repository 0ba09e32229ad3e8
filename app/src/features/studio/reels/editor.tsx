import type { ClipCard } from '@surf/core/clips';
import { planCut, REEL_LIMITS, type Cut, type Reel, type Span } from '@surf/core/studio';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { Row } from '@/ui/layout';
import { EditorLayout } from '../editor-layout';
import { Room } from '../player/footage';
import { RideChips } from '../player/ride-chips';
import { Track } from '../player/track';
import { TransportBar, useTransport } from '../player/transport';
import { NO_RIDES, useRides } from '../player/use-rides';
import { Pictures } from '../scrubber/filmstrip';
import { clamp } from '../stage/viewport';
import { ClipOrder } from './clip-order';
import { ReelPreview } from './preview';
import { useOrderReel } from './queries';
import { strings } from './strings';
import { StylePickers } from './style-pickers';

const { shortestCutS, longestCutS, lengthS } = REEL_LIMITS;

interface Props {
  start: Pick<Reel, 'cuts' | 'style'>;
  /** The bought clips of the same surf, among them the first of the cuts. */
  companions: ClipCard[];
}

export function ReelEditor({ start, companions }: Props): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const transport = useTransport();
  const { playhead, playing, muted } = transport;
  const [style, setStyle] = useState(start.style);
  const [cuts, setCuts] = useState(start.cuts);
  const [selected, setSelected] = useState(0);
  const [playsAll, setPlaysAll] = useState(false);
  const order = useOrderReel(({ id }) => router.replace(`/reels/${id}`));
  const found = useRides(cuts.map(({ clipId }) => clipId));
  const parts = cuts.flatMap((cut, place) => {
    const clip = companions.find(({ id }) => id === cut.clipId);
    const { rides, ...state } = found[place] ?? NO_RIDES;
    return clip ? { cut, clip, rides, ...state, plan: planCut(cut, style, clip, rides) } : [];
  });
  const current = Math.min(selected, parts.length - 1);
  const part = parts[current];
  if (!part) return null;
  const { cut, clip, rides, plan } = part;
  const totalS = parts.reduce((sum, each) => sum + each.plan.lengthS, 0);

  const replace = (next: Cut): void => setCuts(cuts.map((each) => (each === cut ? next : each)));
  function moveEnd(end: keyof Span, toS: number): void {
    const { startS, endS } = plan;
    const atS =
      end === 'startS'
        ? clamp(toS, Math.max(0, endS - longestCutS), Math.max(0, endS - shortestCutS))
        : clamp(toS, startS + shortestCutS, startS + longestCutS);
    replace({ ...cut, startS, endS, [end]: atS });
    setPlaysAll(false);
    playhead.seek(atS);
  }
  function select(place: number): void {
    setSelected(place);
    playhead.seek(parts[place]?.plan.startS ?? 0);
  }

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <EditorLayout
        toolsHeight={400}
        scrubberHeight={0}
        stage={
          <Room>
            {(room) =>
              !part.loading && (
                <ReelPreview
                  {...{ clip, rides, plan, style, room, playhead, playing, muted }}
                  onEnd={() => select(playsAll ? (current + 1) % parts.length : current)}
                />
              )
            }
          </Room>
        }
        scrubber={
          <TransportBar transport={transport} span={plan}>
            <Track
              range={{ startS: 0, endS: clip.durationS }}
              playhead={playhead}
              onHold={transport.onHold}
              trim={{ span: plan, onMove: moveEnd }}
              ground={(width) => <Pictures clip={clip} width={width} />}
            />
          </TransportBar>
        }
        pickers={
          <>
            {part.looking && <Notice text={t.looking} />}
            {rides.length > 1 && (
              <Row wrap>
                <RideChips
                  rides={rides}
                  value={plan.ride}
                  onChange={(ride) => replace({ clipId: clip.id, ride })}
                />
              </Row>
            )}
            <StylePickers
              style={style}
              thumbUrl={clip.thumbUrl}
              follows={plan.ride !== null || part.loading}
              onChange={(changes) => setStyle({ ...style, ...changes })}
            />
            <ClipOrder
              {...{ companions, current, playsAll }}
              joined={parts.map((each) => each.clip)}
              onPlayAll={setPlaysAll}
              onSelect={(place) => (setPlaysAll(false), select(place))}
              onChange={(clipIds, place) => {
                setCuts(clipIds.map((clipId) => cuts.find((each) => each.clipId === clipId) ?? { clipId }));
                setSelected(place);
                playhead.seek(0);
              }}
            />
          </>
        }
        actions={
          <Button
            icon={Clapperboard}
            label={
              totalS > lengthS ? t.tooLong(format.length(lengthS)) : `${t.make(1)} · ${format.length(totalS)}`
            }
            disabled={totalS > lengthS}
            busy={order.isPending}
            onPress={() => order.mutate({ cuts: parts.map((each) => each.cut), style })}
          />
        }
      />
    </GestureHandlerRootView>
  );
}
