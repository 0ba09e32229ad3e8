import { Asset, requestPermissionsAsync } from 'expo-media-library';

/** In a phone's browser, a file is `ready` for the share sheet until it has been `shared`. */
export type SaveOutcome = 'saved' | 'denied' | 'failed' | 'ready' | 'shared';

/** Adds a local photo or video to the camera roll. The file itself is left alone. */
export async function addToCameraRoll(fileUri: string): Promise<SaveOutcome> {
  try {
    if (!(await requestPermissionsAsync(true)).granted) return 'denied';
    await Asset.create(fileUri);
    return 'saved';
  } catch {
    return 'failed';
  }
}
