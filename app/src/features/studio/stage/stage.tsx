import type { Size } from '@surf/core/studio';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorMessage } from '@/platform/errors';
import { useStrings } from '@/platform/i18n';
import { useIsOnline } from '@/platform/query-client';
import { Button } from '@/ui/button';
import { Badge } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { uiStrings } from '@/ui/strings';
import { Text } from '@/ui/text';
import { overFootage, radius, space } from '@/ui/theme';
import { CropArrows } from './crop-arrows';
import { Picture, type PictureProps } from './picture';
import { usePlayerState } from './player';
import { StageFrame } from './stage-frame';

interface Props extends PictureProps {
  posterUrl: string | null;
  /** What else the picture is waiting for. */
  note: string | null;
}

/** The picture, and why it is late if it is. */
export function Stage({ posterUrl, note, ...props }: Props): ReactNode {
  const { still, transport, zoom } = props;
  const t = useStrings(uiStrings);
  const [room, setRoom] = useState<Size | null>(null);
  const player = usePlayerState();
  const showsPlayer = props.showsPlayer && player.hasPicture;
  const waiting = still.small?.index !== transport.index && transport.motion === 'resting';
  const stalled = props.showsPlayer && !player.ready;
  const offline = !useIsOnline() && props.source.kind === 'server';
  const cutOff = (waiting && still.isPaused) || (stalled && offline);
  const failed = waiting && Boolean(still.error);
  return (
    <StageFrame
      posterUrl={still.small || showsPlayer ? null : posterUrl}
      busy={!cutOff && !failed && (stalled || (waiting && still.isLoading))}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {room && room.width > 9 && room.height > 9 ? (
        <Picture {...props} {...{ room, showsPlayer }} onStatus={player.onStatus} />
      ) : null}
      <CropArrows recipe={props.recipe} onMove={props.onMoveCrop} />
      {zoom > 1 && (
        <View style={styles.corner}>
          <Badge onFootage label={`${Math.round(zoom * 10) / 10}×`} />
        </View>
      )}
      {note ? (
        <View role="status" style={styles.note}>
          <Badge onFootage label={note} />
        </View>
      ) : null}
      {(cutOff || failed) && (
        <Column role="alert" gap="sm" style={styles.problem}>
          <Text center>{cutOff ? t.offlineBody : errorMessage(still.error)}</Text>
          {!cutOff && <Button kind="secondary" label={t.retry} onPress={() => void still.retry()} />}
        </Column>
      )}
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.sm, right: space.sm, pointerEvents: 'none' },
  note: { position: 'absolute', bottom: space.lg, pointerEvents: 'none' },
  problem: { maxWidth: 300, padding: space.lg, borderRadius: radius.md, backgroundColor: overFootage.scrim },
});
