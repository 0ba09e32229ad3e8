import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the returned function is called. */
export function stayAwake(): () => void {
  void activateKeepAwakeAsync('uploads');
  return () => void deactivateKeepAwake('uploads');
}
