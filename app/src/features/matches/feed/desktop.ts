import type { VideoView } from 'expo-video';

/** What the feed does for each `KeyboardEvent.key`, in lower case. */
export type Shortcuts = Record<string, (() => void) | null>;

/** Keys and trackpad pinches exist only on the web. Null turns them off. */
export function useDesktopInput(
  _input: { shortcuts: Shortcuts; zoomBy: (factor: number) => void } | null,
): void {}

/** Native players buffer ahead by themselves, and stop when they are released. */
export const bufferAhead = (_view: VideoView | null): (() => void) | undefined => undefined;
