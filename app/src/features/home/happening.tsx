import type { Happening } from '@surf/core/filmers';
import { spotName } from '@surf/core/spots';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NobodyFilmed, PlanRow } from '@/features/filmers';
import { useLocale, useStrings } from '@/platform/i18n';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RowThumb } from '@/ui/row-thumb';
import { Text } from '@/ui/text';
import { strings } from './strings';

const PLANS_SHOWN = 4;

function Group({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <Column>
      <Text kind="label" color="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

interface Props {
  happening: Happening;
  /** The spot that the surfer is at. */
  hereId?: string;
}

export function WhatIsHappening({
  happening: { waiting, unfilmed, plans, filmedToday },
  hereId,
}: Props): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const here = plans.filter(({ spot }) => spot.id === hereId);
  const nearby = plans.filter(({ spot }) => spot.id !== hereId);
  const quiet = waiting.clipCount + plans.length + filmedToday.length === 0 && !unfilmed;
  return (
    <>
      {waiting.clipCount > 0 && (
        <ListRow
          leading={<RowThumb url={waiting.clips[0]?.thumbUrl ?? null} />}
          title={t.waiting(waiting.clipCount)}
          detail={t.waitingBody}
          onPress={() => router.navigate('/clips')}
        />
      )}
      <Group title={t.filmingHere}>
        {here.slice(0, PLANS_SHOWN).map((plan) => (
          <PlanRow key={plan.id} plan={plan} names="filmer" />
        ))}
      </Group>
      {unfilmed && <NobodyFilmed spotId={unfilmed.spotId} />}
      <Group title={t.filmingNearby}>
        {nearby.slice(0, PLANS_SHOWN).map((plan) => (
          <PlanRow key={plan.id} plan={plan} names="both" />
        ))}
      </Group>
      <Group title={t.clipsToday}>
        {filmedToday.map(({ spot, clipCount, thumbUrl }) => (
          <ListRow
            key={spot.id}
            leading={<RowThumb url={thumbUrl} />}
            title={spotName(spot, locale)}
            detail={t.clipCount(clipCount)}
            onPress={() => router.push(`/spots/${spot.id}/clips`)}
          />
        ))}
      </Group>
      {quiet && (
        <Text kind="small" color="muted">
          {t.quiet}
        </Text>
      )}
    </>
  );
}
