import { formatName } from '@surf/core/uploads';
import { useQuery } from '@tanstack/react-query';
import type { LocalFile } from '../device/files';
import { loadEngine } from '../load-engine';

/** The name of a file's format if this device cannot show it, going by its codec or by the player having `failed`. */
export function useUnplayable(file: LocalFile, failed: boolean): string | null {
  const { data: codec = null } = useQuery({
    queryKey: ['unplayable-codec', file.uri],
    queryFn: async () => (await loadEngine()).unplayableCodec(file).catch(() => null),
    networkMode: 'always',
    staleTime: Infinity,
    meta: { transient: true },
  });
  return codec || failed ? formatName(codec, file.name) : null;
}
