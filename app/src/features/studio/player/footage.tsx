import type { Look, Size } from '@surf/core/studio';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { keptOriginal } from '@/platform/originals';
import { Button } from '@/ui/button';
import { Badge } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { SignedImage } from '@/ui/signed-image';
import { uiStrings } from '@/ui/strings';
import { Text } from '@/ui/text';
import { ForcedScheme, overFootage, space } from '@/ui/theme';
import { LookLayers } from '../stage/look-layers';
import { FollowVideo, type FollowProps } from './follow-video';
import { strings } from './strings';
import { usePlayback } from './use-playback';

/** The largest size of this shape in `room`. */
export function fit(room: Size, aspect: number): Size {
  const width = Math.min(room.width, room.height * aspect);
  return { width, height: width / aspect };
}

/** Centres its content in the room that it is given, once it knows how much that is. */
export function Room({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: (room: Size) => ReactNode;
}): ReactNode {
  const [room, setRoom] = useState<Size>();
  return (
    <View
      // A screen under another is laid out at no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 9 && layout.height > 9 && setRoom(layout)}
      style={[styles.room, style]}
    >
      <View style={[StyleSheet.absoluteFill, styles.centred]}>{room && children(room)}</View>
    </View>
  );
}

/** A bought clip with no watermark, or why it is not playing. Give it the clip's id as its key. */
export function Footage({ look = 'as-shot', ...props }: FollowProps & { look?: Look }): ReactNode {
  const { clip, size } = props;
  const t = useStrings(strings);
  const ui = useStrings(uiStrings);
  // The file on the device is as the camera made it, and log needs the server's conversion.
  const [kept] = useState(() => (clip.log ? null : keptOriginal(clip.id)));
  const { uri, preparing, failed, offline, onError, retry } = usePlayback(clip.id, kept);
  return (
    <View style={[styles.window, size]}>
      <SignedImage url={clip.thumbUrl} blurRadius={16} style={StyleSheet.absoluteFill} />
      {uri && !failed ? (
        <LookLayers look={look}>
          <FollowVideo key={uri} {...props} uri={uri} onError={onError} />
        </LookLayers>
      ) : null}
      {preparing && (
        <View role="status" style={styles.note}>
          <Badge onFootage label={t.preparing} />
        </View>
      )}
      {(failed || (offline && !uri)) && (
        <ForcedScheme value="dark">
          <Column role="alert" gap="sm" style={[StyleSheet.absoluteFill, styles.centred, styles.problem]}>
            <Text kind="small" center>
              {offline ? ui.offlineBody : t.failed}
            </Text>
            {!offline && <Button kind="secondary" label={ui.retry} onPress={retry} />}
          </Column>
        </ForcedScheme>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  window: { overflow: 'hidden' },
  note: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm, pointerEvents: 'none' },
  problem: { padding: space.sm, backgroundColor: overFootage.scrim },
});
