import { APP_SCHEME } from '@surf/core/common';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import service from 'react-native-background-actions';
import { palettes } from '@/ui/theme';
import type * as Ios from './background';

/** Android gives a service this long to show its notification. */
const BEGIN_MS = 10_000;

export const inBackground: typeof Ios.inBackground = 'service';

let wanted: Ios.Notice | null = null;
/** The notification's content while the service runs. */
let shown: string | null = null;
/** Android ends the service after six hours in the background, and the library does not hear of it. */
let mayHaveEnded = false;
let askedToNotify = false;
let steps = Promise.resolve();

AppState.addEventListener('change', (state) => void (mayHaveEnded ||= state === 'active' && shown !== null));

const content = ({
  title,
  text,
  fraction,
}: Ios.Notice): Parameters<typeof service.updateNotification>[0] => ({
  taskTitle: title,
  taskDesc: text,
  progressBar: { max: 100, value: Math.floor(100 * fraction) },
});

/** Waits for the task to begin: stopping a service that has not shown its notification yet crashes the app. */
function start(notice: Ios.Notice): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('The service did not begin')), BEGIN_MS);
    const untilStopped = (): Promise<void> => new Promise(() => resolve());
    service
      .start(untilStopped, {
        ...content(notice),
        taskName: 'uploads',
        taskTitle: notice.title,
        taskDesc: notice.text,
        // expo-notifications' config plugin draws it.
        taskIcon: { name: 'notification_icon', type: 'drawable' },
        color: palettes.light.sea,
        linkingURI: `${APP_SCHEME}://film`,
        foregroundServiceType: ['dataSync'],
      })
      .catch(reject);
  }).finally(() => clearTimeout(timer));
}

async function follow(): Promise<void> {
  const notice = wanted;
  const onScreen = AppState.currentState === 'active';
  if (shown !== null && (!notice || (mayHaveEnded && onScreen))) {
    [shown, mayHaveEnded] = [null, false];
    await service.stop();
  }
  // A service can be started only from the screen.
  if (!notice || (shown === null && !onScreen)) return;
  const next = JSON.stringify(content(notice));
  if (shown === null) await start(notice);
  else if (shown !== next) await service.updateNotification(content(notice));
  shown = next;
  if (askedToNotify || Number(Platform.Version) < 33) return;
  askedToNotify = true;
  // A refusal only hides the notification.
  PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS').catch(() => {});
}

export const keepRunning: typeof Ios.keepRunning = (notice) => {
  wanted = notice;
  // After a failure the uploads go on while the app is open, and the next notice tries again.
  steps = steps.then(follow).catch(() => {});
};
