import type { SpotAlert } from '@surf/core/alerts';
import { hasForecast } from '@surf/core/forecasts';
import type { Spot } from '@surf/core/spots';
import Mail from 'lucide-react-native/icons/mail';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactNode } from 'react';
import { useAccount, useUpdateAccount } from '@/features/accounts';
import { PushPrompt } from '@/features/notifications';
import { SpotField, useSpot } from '@/features/spots';
import { useLocale, useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Column, Row, Section } from '@/ui/layout';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { AlertSheet } from './alert-sheet';
import { describeRule } from './describe-rule';
import { newAlert, saveAlert, useAlerts } from './queries';
import { strings } from './strings';

function AlertRow({ alert, onEdit }: { alert: SpotAlert; onEdit: () => void }): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const name = useSpot(alert.spotId)?.label ?? t.spotAlert;
  return (
    <Row gap="md">
      <IconButton kind="secondary" icon={SlidersHorizontal} label={t.conditionsAt(name)} onPress={onEdit} />
      <Column grow>
        <SwitchRow
          title={name}
          detail={describeRule(alert, locale)}
          value={alert.enabled}
          onChange={(enabled) => saveAlert({ ...alert, enabled })}
        />
      </Column>
    </Row>
  );
}

function SpotAlerts({ alerts }: { alerts: SpotAlert[] }): ReactNode {
  const t = useStrings(strings);
  const [editing, setEditing] = useState<string | null>(null);
  const [abroad, setAbroad] = useState(false);
  const existing = alerts.find(({ spotId }) => spotId === editing);
  const add = (spot: Spot): void => {
    setAbroad(!hasForecast(spot));
    if (hasForecast(spot)) setEditing(spot.id);
  };
  return (
    <Column gap="lg">
      {alerts.length === 0 ? (
        <EmptyState icon={Wind} title={t.none} body={t.noneBody} />
      ) : (
        <Column>
          <Text kind="small" color="muted">
            {t.timing}
          </Text>
          {alerts.map((alert) => (
            <AlertRow key={alert.spotId} alert={alert} onEdit={() => setEditing(alert.spotId)} />
          ))}
        </Column>
      )}
      <SpotField spotId={null} label={t.add} error={abroad ? t.japanOnly : null} onChange={add} />
      {editing && (
        <AlertSheet
          alert={existing ?? newAlert(editing)}
          removable={Boolean(existing)}
          onClose={() => setEditing(null)}
        />
      )}
    </Column>
  );
}

export function AlertsScreen(): ReactNode {
  const t = useStrings(strings);
  const account = useAccount().data;
  const update = useUpdateAccount();
  const alerts = useAlerts();
  return (
    <Screen title={t.alerts}>
      <PushPrompt />
      {account && (
        <Section title={t.newClips}>
          {account.email ? (
            <SwitchRow
              icon={Mail}
              title={t.mail}
              detail={t.mailBody}
              value={account.mailAboutClips}
              onChange={(mailAboutClips) => update.mutate({ mailAboutClips })}
            />
          ) : (
            <ListRow icon={Mail} title={t.mail} detail={t.mailNeedsAddress} />
          )}
        </Section>
      )}
      <Section title={t.spotAlerts}>
        <Loaded query={alerts}>{(items) => <SpotAlerts alerts={items} />}</Loaded>
      </Section>
    </Screen>
  );
}
