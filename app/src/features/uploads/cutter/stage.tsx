import type { Chapter } from '@surf/core/uploads/cutting';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Notice } from '@/ui/feedback';
import { space } from '@/ui/theme';
import type { LocalFile } from '../device/files';
import { playableUrl } from './device/cut-files';
import { strings } from './strings';
import type { Playhead } from './use-playhead';
import { useUnplayable } from './use-unplayable';

/** A new seek cancels the last, so seeking at every move of a finger would show nothing. */
const SEEK_EVERY_MS = 150;
/** Sent to a frame's exact time, a player often shows the one before. */
const INTO_FRAME_S = 0.004;
const REPORT_EVERY_S = 0.05;

/** Plays one chapter, and hands the playhead on to the next. */
export function Stage({
  file,
  chapter,
  playhead,
}: {
  file: LocalFile;
  chapter: Chapter;
  playhead: Playhead;
}): ReactNode {
  const t = useStrings(strings);
  const player = useVideoPlayer(playableUrl(file));
  const { atS, rate, seeks } = playhead;
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const unplayable = useUnplayable(file, status === 'error');
  // A phone's player forgets a seek from before it had the file.
  const [loaded, setLoaded] = useState(false);
  if (status === 'readyToPlay' && !loaded) setLoaded(true);

  const seeking = useRef({ toS: 0, atMs: 0, due: true });
  useEffect(() => void (seeking.current.toS = atS - chapter.shiftS + INTO_FRAME_S), [atS, chapter]);
  useEffect(() => {
    const seek = seeking.current;
    seek.due = true;
    const timer = setTimeout(
      () => {
        player.currentTime = seek.toS;
        Object.assign(seek, { atMs: Date.now(), due: !loaded });
      },
      Math.max(0, seek.atMs + SEEK_EVERY_MS - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [player, seeks, loaded]);

  const forwardRate = loaded ? Math.max(0, rate) : 0;
  useEffect(() => {
    player.timeUpdateEventInterval = forwardRate > 0 ? REPORT_EVERY_S : 0;
    if (forwardRate === 0) return player.pause();
    player.muted = forwardRate > 2;
    player.playbackRate = forwardRate;
    player.play();
  }, [player, forwardRate]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!seeking.current.due) playhead.track(Math.max(chapter.startS, currentTime + chapter.shiftS));
  });
  useEventListener(player, 'playToEnd', () => {
    if (rate <= 0) return;
    // One more report from this player would pull the playhead back into a chapter that has ended.
    seeking.current.due = true;
    playhead.seek(chapter.endS);
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      {unplayable && (
        <View style={styles.notice}>
          <Notice tone="warning" text={`${t.cannotShow(unplayable)} ${t.cutByTime}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser's video takes its own size unless it is given one.
  video: { width: '100%', height: '100%' },
  notice: { position: 'absolute', inset: 0, justifyContent: 'center', padding: space.lg },
});
