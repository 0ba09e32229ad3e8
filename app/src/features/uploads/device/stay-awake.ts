import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the returned function is called. */
export function stayAwake(): () => void {
  // On Android both reject once the app's activity is gone.
  activateKeepAwakeAsync('uploads').catch(() => {});
  return () => void deactivateKeepAwake('uploads').catch(() => {});
}
