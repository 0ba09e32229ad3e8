import type { OwnPage } from '@surf/core/filmers';
import { spotName } from '@surf/core/spots';
import { useMutation, useQuery } from '@tanstack/react-query';
import Hand from 'lucide-react-native/icons/hand';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { Column, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { PlanRow } from '../plan-row';
import { refreshFilmers } from '../queries';
import { PlanSheet, type PlanStart } from './plan-sheet';
import { strings } from './strings';

/** A filmer's plans, and the days that surfers have asked for, each one tap from becoming a plan. */
export function Plans({ page: { plans, homeSpots } }: { page: OwnPage }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const locale = useLocale();
  const [planning, setPlanning] = useState<PlanStart | null>(null);
  const demand = useQuery(queries.filmers.demand.queryOptions({ meta: { transient: true } })).data?.items;
  const callOff = useMutation(queries.filmers.endPlan.mutationOptions({ onSuccess: refreshFilmers }));
  return (
    <>
      <Section title={t.plans}>
        {plans.length === 0 && <Text color="muted">{t.noPlans}</Text>}
        <Column>
          {plans.map((plan) => (
            <PlanRow
              key={plan.id}
              plan={plan}
              names="spot"
              action={
                <IconButton
                  icon={X}
                  label={t.callOff(spotName(plan.spot, locale))}
                  disabled={callOff.isPending}
                  onPress={() => callOff.mutate({ id: plan.id })}
                />
              }
            />
          ))}
        </Column>
        <Button icon={Plus} label={t.addPlan} onPress={() => setPlanning({ spot: homeSpots[0] })} />
      </Section>
      {demand && (
        <Section title={t.demand}>
          {demand.length === 0 && <Text color="muted">{t.noDemand}</Text>}
          <Column>
            {demand.map(({ spot, day, surfers }) => (
              <ListRow
                key={spot.id + day}
                icon={Hand}
                title={spotName(spot, locale)}
                detail={t.asking(format.day(day, 'UTC'), surfers)}
                onPress={() => setPlanning({ spot, day })}
              />
            ))}
          </Column>
        </Section>
      )}
      {planning && <PlanSheet start={planning} onClose={() => setPlanning(null)} />}
    </>
  );
}
