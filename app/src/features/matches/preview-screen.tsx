import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { api, queries } from '@/platform/api';
import { Feed } from './lazy';

export function PreviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Feed
      clipId={id}
      queryKey={queries.matches.offer.key({ input: { id } })}
      fetchClip={(clipId) => api.matches.offer({ id: clipId })}
      home="/clips"
    />
  );
}
