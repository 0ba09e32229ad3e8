import { onlineManager } from '@tanstack/react-query';
import { inBackground, keepRunning } from '../device/background';
import { watchMobileData } from '../device/network';
import { stayAwake } from '../device/stay-awake';
import { queueNotice } from './notice';
import { Scheduler } from './scheduler';
import { pollServer, refreshOutings } from './server-state';
import { NO_PROGRESS, useProgress, useQueue } from './store';

const PLAN_MS = 250;
/** Each report draws the queue again, on cores that may be making copies. */
const REPORT_MS = 1000;
const POLL_MS = 1500;
/** Every so many polls ask about all clips, which catches those cancelled on another screen or device. */
const FULL_POLL_EVERY = 10;
/** One failure is not worth a message. */
const FAILURES_TO_MENTION = 2;

/** Runs the upload queue until the returned function is called. */
export function runQueue(): () => void {
  let onMobileData: boolean | null = null;
  const wantsWifi = (): boolean => useQueue.getState().wifiOnly && onMobileData !== false;
  // The system's uploader has no switch for mobile data.
  const handsOver = (): boolean => inBackground === 'handOver' && !useQueue.getState().wifiOnly;
  const scheduler = new Scheduler(() => {
    const [online, going] = [onlineManager.isOnline(), !useQueue.getState().paused];
    return {
      create: online,
      encode: going,
      send: online && going && !wantsWifi(),
      handOver: going && handsOver(),
    };
  });

  function pocket(): 'ready' | 'soon' | 'never' | null {
    if (inBackground !== 'handOver') return inBackground && 'ready';
    if (!handsOver()) return 'never';
    return scheduler.allHandedOver ? 'ready' : 'soon';
  }

  let letSleep: (() => void) | null = null;
  function report(): void {
    const clips = scheduler.progress();
    const times = Object.values(clips).flatMap(({ secondsLeft }) => secondsLeft ?? []);
    const failing = scheduler.backoff.failures >= FAILURES_TO_MENTION ? 'server' : null;
    const { paused, entries } = useQueue.getState();
    const moving =
      !paused &&
      entries.some((entry) => !entry.paused && (clips[entry.clip.id]?.activity ?? 'missing') !== 'missing');
    useProgress.setState({
      clips,
      secondsLeft: times.length > 0 ? Math.max(...times) : null,
      waitingFor: !onlineManager.isOnline() ? 'signal' : wantsWifi() ? 'wifi' : failing,
      pocket: moving ? pocket() : null,
    });
    // Also while it waits for Wi-Fi, since a service cannot be started from a pocket.
    keepRunning(moving ? queueNotice() : null);
    if (moving && !wantsWifi()) letSleep ??= stayAwake();
    else {
      letSleep?.();
      letSleep = null;
    }
  }

  let polls = 0;
  let polling = false;
  function poll(): void {
    if (polling || !onlineManager.isOnline()) return;
    polling = true;
    // A poll that fails is simply followed by the next.
    void pollServer(polls++ % FULL_POLL_EVERY === 0)
      .catch(() => {})
      .finally(() => (polling = false));
  }

  const timers = [
    setInterval(() => scheduler.plan(), PLAN_MS),
    setInterval(report, REPORT_MS),
    setInterval(poll, POLL_MS),
  ];
  const stops = [
    useQueue.subscribe(() => queueMicrotask(() => scheduler.plan())),
    onlineManager.subscribe(() => scheduler.retryNow()),
    watchMobileData((now) => {
      onMobileData = now;
      scheduler.plan();
    }),
  ];
  scheduler.plan();
  report();
  return () => {
    timers.forEach(clearInterval);
    for (const stop of stops) stop();
    scheduler.stop();
    letSleep?.();
    keepRunning(null);
    useProgress.setState(NO_PROGRESS);
    refreshOutings();
  };
}
