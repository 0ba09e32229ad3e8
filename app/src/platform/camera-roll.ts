import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

/** In a phone's browser, a file is `ready` for the share sheet until it has been `shared`. */
export type SaveOutcome = 'saved' | 'denied' | 'failed' | 'ready' | 'shared';

/** From Android 11 saving needs no permission, but the library would ask for media location, and report its refusal. */
const needsPermission = (): boolean => !(Platform.OS === 'android' && Platform.Version >= 30);

/** Adds a local photo or video to the camera roll. The file itself is left alone. */
export async function addToCameraRoll(fileUri: string): Promise<SaveOutcome> {
  try {
    if (needsPermission() && !(await requestPermissionsAsync(true)).granted) return 'denied';
    await Asset.create(fileUri);
    return 'saved';
  } catch {
    return 'failed';
  }
}
