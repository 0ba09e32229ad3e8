import { keyframeBefore } from '@surf/core/uploads';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Part } from '../store';
import type { Opened } from '../use-opened';

const TILE_PX = 96;
/** A tile that is out of view this long is made again. */
const KEPT_MS = 30_000;

/** A 4K decoder takes hundreds of megabytes, so stills are made one at a time. */
let line: Promise<unknown> = Promise.resolve();
function inTurn<Result>(signal: AbortSignal, make: () => Promise<Result>): Promise<Result | null> {
  const turn = line.then(() => (signal.aborted ? null : make()));
  line = turn.catch(() => {});
  return turn;
}

interface Source {
  parts: Part[];
  opened: Opened;
}

const Still = memo(function Still({ parts, opened, atS }: Source & { atS: number }): ReactNode {
  const { chapters } = opened.recording;
  const place = chapters.findLastIndex(({ startS }) => startS <= atS + 1e-4);
  const [chapter, file] = [chapters[place], parts[place]?.file];
  const { data } = useQuery({
    queryKey: ['still', file?.uri, atS],
    queryFn: ({ signal }) =>
      chapter && file ? inTurn(signal, () => opened.stills.at(file, chapter, atS)) : null,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: KEPT_MS,
    retry: 3,
    retryDelay: 300,
    meta: { transient: true },
  });
  return data ? <Image accessibilityLabel="" source={data} style={StyleSheet.absoluteFill} /> : null;
});

/** The keyframes between two times, as tiles that keep their places while the strip moves. */
export function Pictures({
  fromS,
  toS,
  pxPerS,
  ...source
}: Source & { fromS: number; toS: number; pxPerS: number }): ReactNode {
  const { durationS, keyframesS } = source.opened.recording;
  const tileS = TILE_PX / pxPerS;
  const first = Math.floor(Math.max(0, fromS) / tileS);
  return Array.from({ length: Math.ceil(Math.min(durationS, toS) / tileS) - first }, (_, n) => {
    const startS = (first + n) * tileS;
    const lengthS = Math.min(tileS, durationS - startS);
    return (
      <View
        key={first + n}
        style={[styles.tile, { left: (startS - fromS) * pxPerS, width: Math.max(0, lengthS * pxPerS - 1) }]}
      >
        <Still {...source} atS={keyframeBefore(keyframesS, startS + lengthS / 2)} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, bottom: 0, backgroundColor: '#FFFFFF14' },
});
