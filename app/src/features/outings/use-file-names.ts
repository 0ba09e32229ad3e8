import { useStrings } from '@/platform/i18n';
import { strings } from './strings';

const NAMES_SHOWN = 3;

/** The first few names, and how many more there are. */
export function useFileNames(clips: { fileName: string }[]): string {
  const t = useStrings(strings);
  const names = clips.slice(0, NAMES_SHOWN).map(({ fileName }) => fileName);
  if (clips.length > NAMES_SHOWN) names.push(t.andMore(clips.length - NAMES_SHOWN));
  return names.join(', ');
}
