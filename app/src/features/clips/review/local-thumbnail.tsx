import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalFile } from '../device/files';
import { loadEngine } from '../load-engine';

/** Each 4K decoder takes hundreds of megabytes, so two lines take turns. */
const lines: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

function thumbnailInTurn(file: LocalFile, signal: AbortSignal): Promise<string | null> {
  const turn = Promise.resolve(lines.shift())
    .then(async () => (signal.aborted ? null : (await loadEngine()).makeThumbnail(file)))
    .catch(() => null);
  lines.push(turn);
  return turn;
}

/** Nothing where the device cannot decode the clip. A tile that scrolls away gives up its turn. */
export function LocalThumbnail({ file }: { file: LocalFile }): ReactNode {
  const { data: uri } = useQuery({
    queryKey: ['local-thumbnail', file.uri],
    queryFn: ({ signal }) => thumbnailInTurn(file, signal),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 300_000,
    meta: { transient: true },
  });
  return uri ? <Image accessibilityLabel="" source={{ uri }} style={StyleSheet.absoluteFill} /> : null;
}
