import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api, queries } from '@/platform/api';
import { visitAndReturn } from '@/platform/browser';
import { channel } from '@/platform/channel';
import { queryClient } from '@/platform/query-client';

export const refreshEarnings = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: queries.earnings.key() });

/** Visits the provider's page for the payout account. */
export const useAccountPage = (): UseMutationResult<void, Error, void> =>
  useMutation({
    async mutationFn() {
      const { url } = await api.earnings.setUpAccount({ channel });
      await visitAndReturn(url);
      await refreshEarnings();
    },
  });
