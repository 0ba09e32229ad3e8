import { accountStore } from '@/platform/store';

const REMEMBERED = 10;

/** The page that each recent checkout began on. A browser leaves the app to pay, and loses its history. */
const useOrigins = accountStore<{ recent: { id: string; path: string }[] }>('checkout origins', {
  recent: [],
});

const originOf = (id: string, recent = useOrigins.getState().recent): string =>
  recent.find((origin) => origin.id === id)?.path ?? '/clips';

/** The list of clips that the page at `path` belongs to. */
function listOf(path: string): string {
  const [, section, id = ''] = path.split('/');
  if (section === 'checkout') return originOf(id);
  if (section === 'o') return `/o/${id}`;
  return section === 'preview' ? '/clips' : path;
}

export const rememberOrigin = (id: string, path: string): void =>
  useOrigins.setState(({ recent }) => ({
    recent: [{ id, path: listOf(path) }, ...recent].slice(0, REMEMBERED),
  }));

export const useOrigin = (id: string): string => useOrigins(({ recent }) => originOf(id, recent));
