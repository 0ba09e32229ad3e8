import { newAlert } from '@surf/core/alerts';
import { hasForecast } from '@surf/core/forecasts';
import Bell from 'lucide-react-native/icons/bell';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactNode } from 'react';
import { useSpot } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { Column } from '@/ui/layout';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { AlertSheet } from './alert-sheet';
import { useIsSilent, useRuleWords } from './describe-rule';
import { changeAlert, useAlerts } from './queries';
import { strings } from './strings';

/** Absent for a spot with no forecast, and until the person's alerts are known. */
export function SpotAlertToggle({ spotId }: { spotId: string }): ReactNode {
  const t = useStrings(strings);
  const spot = useSpot(spotId);
  const alerts = useAlerts().data;
  const [editing, setEditing] = useState(false);
  const alert = alerts?.find((each) => each.spotId === spotId) ?? newAlert(spotId);
  const [rule, silent] = [useRuleWords(alert), useIsSilent(spotId)];
  if (!spot || !hasForecast(spot) || !alerts) return null;
  return (
    <Column>
      <SwitchRow
        icon={Bell}
        title={t.spotAlert}
        detail={silent ? t.noForecast : t.timing}
        value={alert.enabled}
        onChange={(enabled) => changeAlert({ spotId, enabled })}
      />
      {alert.enabled && (
        <ListRow icon={Wind} title={t.conditions} detail={rule} onPress={() => setEditing(true)} />
      )}
      {editing && <AlertSheet alert={alert} onClose={() => setEditing(false)} />}
    </Column>
  );
}
