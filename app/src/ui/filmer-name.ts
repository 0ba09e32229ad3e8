import type { ClipCard } from '@surf/core/clips';
import { defineStrings, useStrings } from '@/platform/i18n';

type Filmer = Pick<ClipCard['filmer'], 'name' | 'isDemo'>;

const names = defineStrings({
  en: ({ name, isDemo }: Filmer) => `${name || 'Filmer'}${isDemo ? ' (demo)' : ''}`,
  ja: ({ name, isDemo }) => `${name || '撮影者'}${isDemo ? '（デモ）' : ''}`,
});

/** Labels demo filmers, and gives a filmer with no name a neutral word. */
export const useFilmerName = (): ((filmer: Filmer) => string) => useStrings(names);
