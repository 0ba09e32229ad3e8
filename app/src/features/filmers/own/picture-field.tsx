import { ORPCError } from '@orpc/client';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '@/platform/api';
import { currentLocale, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Portrait } from '../portrait';
import { refreshFilmers } from '../queries';
import { choosePicture } from './choose-picture';
import { strings } from './strings';

async function replacePicture(): Promise<void> {
  const body = await choosePicture();
  if (!body) return;
  const { uploadUrl } = await api.filmers.startPicture();
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    body,
    headers: { 'content-type': 'application/octet-stream', 'accept-language': currentLocale() },
  });
  if (response.ok) return;
  const { code, message } = (await response.json()) as { code: string; message: string };
  throw new ORPCError(code, { status: response.status, message });
}

export function PictureField({ url }: { url: string | null }): ReactNode {
  const t = useStrings(strings);
  const replace = useMutation({ mutationFn: replacePicture, onSuccess: refreshFilmers });
  const remove = useMutation({ mutationFn: () => api.filmers.removePicture(), onSuccess: refreshFilmers });
  return (
    <Row wrap gap="md">
      <Portrait url={url} />
      <Button
        kind="secondary"
        label={t.choosePicture}
        busy={replace.isPending}
        onPress={() => replace.mutate()}
      />
      {url && (
        <Button
          kind="plain"
          label={t.removePicture}
          busy={remove.isPending}
          onPress={() => remove.mutate()}
        />
      )}
    </Row>
  );
}
