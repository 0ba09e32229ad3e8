import type { SpotAlert } from '@surf/core/alerts';
import { hasForecast } from '@surf/core/forecasts';
import type { Spot } from '@surf/core/spots';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactNode } from 'react';
import { useAccount, useUpdateAccount } from '@/features/accounts';
import { PushPrompt, TopicSwitches } from '@/features/notifications';
import { SpotChooser, useSpot } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { Column, Section } from '@/ui/layout';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { AlertSheet } from './alert-sheet';
import { useIsSilent, useRuleWords } from './describe-rule';
import { changeAlert, useAlerts } from './queries';
import { strings } from './strings';

function AlertRow({ alert, onEdit }: { alert: SpotAlert; onEdit: () => void }): ReactNode {
  const t = useStrings(strings);
  const [rule, silent] = [useRuleWords(alert), useIsSilent(alert.spotId)];
  const name = useSpot(alert.spotId)?.label ?? t.spotAlert;
  return (
    <ListRow
      title={name}
      detail={silent && alert.enabled ? `${rule}\n${t.noForecast}` : rule}
      trailing={
        <>
          <IconButton icon={SlidersHorizontal} label={t.conditionsAt(name)} onPress={onEdit} />
          <Toggle
            label={name}
            value={alert.enabled}
            onChange={(enabled) => changeAlert({ spotId: alert.spotId, enabled })}
          />
        </>
      }
    />
  );
}

function SpotAlerts({ alerts }: { alerts: SpotAlert[] }): ReactNode {
  const t = useStrings(strings);
  const [editing, setEditing] = useState<string | null>(null);
  const [choosing, setChoosing] = useState(false);
  const existing = alerts.find(({ spotId }) => spotId === editing);
  // It starts as a morning summary. iOS cannot open the conditions while the chooser is still closing.
  const add = ({ id }: Spot): void => changeAlert({ spotId: id, enabled: true });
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
      <Button
        kind={alerts.length === 0 ? 'primary' : 'secondary'}
        icon={Plus}
        label={t.add}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <SpotChooser
          title={t.chooseSpot}
          only={hasForecast}
          onChoose={add}
          onClose={() => setChoosing(false)}
        />
      )}
      {existing && <AlertSheet alert={existing} removable onClose={() => setEditing(null)} />}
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
          <TopicSwitches />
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
