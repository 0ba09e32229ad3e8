import type { ReactNode } from 'react';
import { useStyleNames } from '@/features/studio';
import { Gallery } from '@/features/studio/gallery';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice, ProgressBar } from '@/ui/feedback';
import { Card, Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { forget, useDrawings, useFollowed } from './drawings';
import { isOver } from './queries';
import { artStrings } from './strings';

/** The studio's gallery, headed by the drawings that are being made and those that failed. */
export function GalleryScreen(): ReactNode {
  const t = useStrings(artStrings);
  const names = useStyleNames();
  const failed = useFollowed((followed) => followed.failed);
  const shown = useDrawings()?.filter((drawing) => !isOver(drawing) || failed.includes(drawing.id));
  const drawings = shown?.length ? (
    <Column gap="sm" style={{ padding: space.sm }}>
      {shown.map(({ id, state, style, progress }) =>
        state === 'failed' ? (
          <Notice key={id} tone="danger" title={t.notUsed} text={t.failedStyle(names[style])}>
            <Button kind="plain" label={t.dismiss} onPress={() => forget(id)} />
          </Notice>
        ) : (
          <Card key={id} style={{ gap: space.sm }}>
            <Text kind="label">{t.drawingStyle(names[style])}</Text>
            <ProgressBar label={t.drawingStyle(names[style])} fraction={progress} />
          </Card>
        ),
      )}
    </Column>
  ) : null;
  return <Gallery drawings={drawings} />;
}
