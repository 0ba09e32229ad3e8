import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FilmerPageScreen } from '@/features/filmers';
import { NotFoundScreen } from './not-found-screen';

/** A route cannot be only part of a segment, so every unknown first segment comes here, and not just `/@handle`. */
export function HandleScreen(): ReactNode {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return handle.startsWith('@') ? (
    <FilmerPageScreen key={handle} handle={handle.slice(1)} />
  ) : (
    <NotFoundScreen />
  );
}
