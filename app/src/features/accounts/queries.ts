import type { Account } from '@surf/core/accounts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api, queries } from '@/platform/api';
import { queryClient } from '@/platform/query-client';

export const useAccount = (): UseQueryResult<Account> =>
  useQuery(queries.accounts.me.queryOptions({ staleTime: 30_000 }));

export const refreshAccount = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: queries.accounts.key() });

type Changes = Parameters<typeof api.accounts.update>[0];

/** `quiet` leaves a failure to the caller, with no toast. */
export const useUpdateAccount = ({ quiet = false } = {}): UseMutationResult<Account, Error, Changes> =>
  useMutation({
    mutationFn: (changes: Changes) => api.accounts.update(changes),
    onSuccess: (account) => queryClient.setQueryData(queries.accounts.me.queryKey(), account),
    meta: { showsOwnError: quiet },
    // One at a time, so that an earlier answer cannot replace a later one.
    scope: { id: 'account' },
  });
