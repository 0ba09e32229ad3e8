import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type * as Native from './page-title';

const APP_NAME = 'Surf Clips';

export const usePageTitle: typeof Native.usePageTitle = (title) =>
  useFocusEffect(
    useCallback(() => {
      const named = title && title !== APP_NAME ? `${title} · ${APP_NAME}` : APP_NAME;
      document.title = named;
      // The next screen may have named it already.
      return () => void (document.title === named && (document.title = APP_NAME));
    }, [title]),
  );
