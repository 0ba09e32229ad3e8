import { instantOf, moveClips, shiftStamp, zoneOffsetMs } from '@surf/core/uploads';
import { isFutureStart } from '@surf/core/clips';
import { HOUR_MS, instant, toWallClock } from '@surf/core/common';
import { correctedWith } from '@surf/core/outings';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Chip, Segmented } from '@/ui/choices';
import { ClockField } from '@/ui/clock-field';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { ClipPicture } from './clip-picture';
import { startsOf, type EditableClip } from './editable-clip';
import { signedHours, strings } from './strings';

/** Moves `clips` together, so that the one named starts at `wallClock`. They may be its whole camera's. */
export type OnMove = (
  clips: EditableClip[],
  really: { clipId: string; wallClock: string; wholeCamera: boolean },
) => unknown;

interface Props {
  /** The first is the one whose time is asked for. */
  clips: EditableClip[];
  /** Every clip that a correction of its camera could reach. */
  among: EditableClip[];
  /** The filmer picked a camera rather than clips, so is not asked which to move. */
  wholeCamera?: boolean;
  onMove: OnMove;
  onClose: () => void;
  /** Shown first. */
  children?: ReactNode;
}

export function ClockSheet({ clips, among, wholeCamera, onMove, onClose, children }: Props): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [named] = clips;
  const timeZone = named?.timeZone ?? 'UTC';
  const start = named?.stamp ? instantOf(named.stamp, timeZone) : null;
  const before = toWallClock(start ?? new Date(), timeZone);
  const [day, setDay] = useState(before.slice(0, 10));
  const [time, setTime] = useState(start ? before.slice(11, 16) : '');
  const [whole, setWhole] = useState(clips.length === 1);
  if (!named) return null;

  const wallClock = `${day}T${time}${start ? before.slice(16) : ':00'}`;
  const valid = instant.safeParse(`${wallClock}Z`).success;
  const camera = correctedWith(named, among);
  const moved = whole ? camera : clips;
  const really = { clipId: named.id, wallClock, wholeCamera: whole && !named.proven };
  const stamps = valid ? moveClips(moved, really) : new Map<string, string>();
  const after = startsOf(moved.map((clip) => ({ ...clip, stamp: stamps.get(clip.id) ?? null })));
  const ahead = after.some((each) => isFutureStart(each, new Date()));
  const offsetMs = Math.abs(zoneOffsetMs(start ?? new Date(), timeZone));
  const shifts = [...new Set([-offsetMs, -HOUR_MS, HOUR_MS, offsetMs])].filter((ms) => ms !== 0);
  const shift = (ms: number): void => {
    const shifted = shiftStamp(valid ? wallClock : before, ms, timeZone);
    setDay(shifted.slice(0, 10));
    setTime(shifted.slice(11, 16));
  };
  const save = (): void => {
    onMove(moved, really);
    onClose();
  };
  return (
    <Sheet title={t.whenWasIt} onClose={onClose}>
      {children}
      <Row wrap gap="md">
        <ClipPicture style={{ width: 112, borderRadius: radius.sm }}>{named.picture}</ClipPicture>
        <Column grow style={{ minWidth: 140 }}>
          <Text kind="strong">{named.fileName}</Text>
          <Text kind="small" color="muted">
            {start ? t.nowSays(format.dayAndTime(start, timeZone)) : t.noTime}
          </Text>
        </Column>
      </Row>
      <Row wrap align="flex-start">
        <Column grow style={{ minWidth: 140 }}>
          <ClockField mode="date" label={t.date} value={day} onChange={setDay} />
        </Column>
        <Column grow style={{ minWidth: 140 }}>
          <ClockField
            mode="time"
            label={t.localTime}
            value={time}
            hint={!valid ? t.badTime : ahead ? t.notYet : undefined}
            onChange={setTime}
          />
        </Column>
      </Row>
      <Row wrap>
        {shifts.map((ms) => (
          <Chip key={ms} label={t.hours(signedHours(ms))} onPress={() => shift(ms)} />
        ))}
      </Row>
      {!wholeCamera && camera.some((clip) => !clips.includes(clip)) && (
        <Segmented
          label={t.scope}
          value={whole}
          onChange={setWhole}
          options={[
            { value: true, label: t.wholeCamera },
            { value: false, label: t.onlySelected },
          ]}
        />
      )}
      {moved.length > 1 && (
        <Text kind="small" color="muted">
          {whole ? t.cameraMoves : t.keepGaps}
        </Text>
      )}
      <Button label={t.move(moved.length)} disabled={!valid || ahead} onPress={save} />
    </Sheet>
  );
}
