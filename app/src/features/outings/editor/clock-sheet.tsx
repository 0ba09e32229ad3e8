import { instantOf, shiftStamp, zoneOffsetMs } from '@surf/core/uploads';
import { HOUR_MS, instant, toWallClock } from '@surf/core/common';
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
import type { EditableClip } from './editable-clip';
import { signedHours, strings } from './strings';

/** Moves `clips` together, so that the one named starts at `wallClock`. */
export type OnMove = (clips: EditableClip[], really: { clipId: string; wallClock: string }) => unknown;

interface Props {
  /** The first is the one whose time is asked for. */
  clips: EditableClip[];
  /** The outing that they are a part of, which moves with them unless the filmer says otherwise. */
  outing?: EditableClip[];
  onMove: OnMove;
  onClose: () => void;
}

export function ClockSheet({ clips, outing = clips, onMove, onClose }: Props): ReactNode {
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
  const moved = whole ? outing : clips;
  const offsetMs = Math.abs(zoneOffsetMs(start ?? new Date(), timeZone));
  const shifts = [...new Set([-offsetMs, -HOUR_MS, HOUR_MS, offsetMs])].filter((ms) => ms !== 0);
  const shift = (ms: number): void => {
    const shifted = shiftStamp(valid ? wallClock : before, ms, timeZone);
    setDay(shifted.slice(0, 10));
    setTime(shifted.slice(11, 16));
  };
  const save = (): void => {
    onMove(moved, { clipId: named.id, wallClock });
    onClose();
  };
  return (
    <Sheet title={t.whenWasIt} onClose={onClose}>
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
            hint={valid ? undefined : t.badTime}
            onChange={setTime}
          />
        </Column>
      </Row>
      <Row wrap>
        {shifts.map((ms) => (
          <Chip key={ms} label={t.hours(signedHours(ms))} onPress={() => shift(ms)} />
        ))}
      </Row>
      {outing.length > clips.length && (
        <Segmented
          label={t.scope}
          value={whole}
          onChange={setWhole}
          options={[
            { value: true, label: t.wholeOuting },
            { value: false, label: t.onlySelected },
          ]}
        />
      )}
      {moved.length > 1 && (
        <Text kind="small" color="muted">
          {t.keepGaps}
        </Text>
      )}
      <Button label={t.move(moved.length)} disabled={!valid} onPress={save} />
    </Sheet>
  );
}
