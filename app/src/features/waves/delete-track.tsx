import type { Track } from '@surf/core/waves';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { strings } from './strings';
import { removeTrack } from './writes';

export function DeleteTrack({ tracks }: { tracks: Track[] }): ReactNode {
  const t = useStrings(strings);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="plain" label={t.deleteTrack} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t.deleteTrackTitle}
          body={t.deleteTrackBody}
          action={t.delete}
          onConfirm={() => {
            setAsking(false);
            for (const { id } of tracks) removeTrack(id);
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
