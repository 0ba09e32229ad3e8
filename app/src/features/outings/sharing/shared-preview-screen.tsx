import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Feed } from '@/features/matches';
import { api, queries } from '@/platform/api';
import { useIsSignedIn } from '@/platform/sign-in-state';

export function SharedPreviewScreen(): ReactNode {
  const { token, id } = useLocalSearchParams<{ token: string; id: string }>();
  const visit = { token, personal: useIsSignedIn() };
  return (
    <Feed
      clipId={id}
      queryKey={queries.sharing.clip.key({ input: { ...visit, id } })}
      fetchClip={(clipId) => api.sharing.clip({ ...visit, id: clipId })}
      home={`/o/${token}`}
    />
  );
}
