import type { OwnPicture } from '@surf/core/log';
import { router } from 'expo-router';

export const openClip = ({ id, bought }: OwnPicture): void =>
  router.push(bought ? `/watch/${id}` : `/preview/${id}`);

/** Opens Might be you at a session. */
export const findClips = (sessionId: string): void =>
  router.navigate({ pathname: '/clips', params: { show: 'matches', session: sessionId } });
