import { HOUR_MS } from '@surf/core/common';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalFile } from './device/files';
import { loadEngine } from './load-engine';

/** Each 4K decoder takes hundreds of megabytes, so two lines take turns. */
const lines: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

function thumbnailInTurn(file: LocalFile, signal: AbortSignal): Promise<string | null> {
  const turn = Promise.resolve(lines.shift())
    .then(async () => (signal.aborted ? null : (await loadEngine()).makeThumbnail(file)))
    .catch(() => null);
  lines.push(turn);
  return turn;
}

interface Props {
  fingerprint: string | undefined;
  /** Without it, only a picture that was made earlier is shown, which leaves the decoder to the upload. */
  file?: LocalFile;
}

/** Nothing where the device cannot decode the clip. A tile that scrolls away gives up its turn. */
export function LocalThumbnail({ fingerprint, file }: Props): ReactNode {
  const { data: uri } = useQuery({
    queryKey: ['local-thumbnail', fingerprint],
    queryFn: file ? ({ signal }) => thumbnailInTurn(file, signal) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: HOUR_MS,
    meta: { transient: true },
  });
  return uri ? <Image accessibilityLabel="" source={{ uri }} style={StyleSheet.absoluteFill} /> : null;
}
