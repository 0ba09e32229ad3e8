import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/platform/query-client';
import { readPermission, requestPermission, type PushPermission } from './device-push';

const permissionQuery = queryOptions({
  queryKey: ['push permission'],
  queryFn: readPermission,
  networkMode: 'always',
  meta: { transient: true },
});

/** Read again whenever the app comes to the front, since it may have changed in Settings. */
export const usePushPermission = (): PushPermission | undefined => useQuery(permissionQuery).data;

/** Call it when the person has just asked to be told something. The phone shows its question once. */
export async function askForPush(): Promise<void> {
  queryClient.setQueryData(permissionQuery.queryKey, await requestPermission());
}
