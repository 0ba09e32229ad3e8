import { isDailySummary, MAX_ALERT_WIND_KT, suitsRule, type SpotAlert } from '@surf/core/alerts';
import { useState, type ReactNode } from 'react';
import { useForecast } from '@/features/forecasts';
import { useSpot } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useIsSilent } from './describe-rule';
import { changeAlert, removeAlert } from './queries';
import { strings } from './strings';
import { CompassRose, WindStepper } from './wind-controls';

interface Props {
  alert: SpotAlert;
  removable?: boolean;
  onClose: () => void;
}

export function AlertSheet({ alert, removable, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const spot = useSpot(alert.spotId);
  const forecast = useForecast(alert.spotId).data;
  const [opened] = useState(alert);
  const [draft, setDraft] = useState(alert);
  const { minWindKt: min, maxWindKt: max } = draft;
  const fitting = forecast?.hours.filter((hour) => hour.daylight && suitsRule(draft, hour)).length ?? 0;
  const promise = isDailySummary(draft) ? t.noConditions : forecast ? t.fits(fitting) : t.timing;
  const silent = useIsSilent(alert.spotId);
  const closeAfter = (change: () => void) => (): void => {
    change();
    onClose();
  };
  const save = (): void =>
    changeAlert({
      spotId: alert.spotId,
      enabled: true,
      ...(min !== opened.minWindKt && { minWindKt: min }),
      ...(max !== opened.maxWindKt && { maxWindKt: max }),
      ...(draft.windFrom !== opened.windFrom && { windFrom: draft.windFrom }),
    });
  // Each limit pushes the other along, so they can never cross.
  return (
    <Sheet title={t.conditionsAt(spot?.label ?? '')} onClose={onClose}>
      <WindStepper
        label={t.minWind}
        value={min}
        start={Math.min(5, max ?? 5)}
        max={MAX_ALERT_WIND_KT}
        onChange={(value) =>
          setDraft({ ...draft, minWindKt: value, maxWindKt: max === null ? null : Math.max(max, value ?? 0) })
        }
      />
      <WindStepper
        label={t.maxWind}
        value={max}
        start={Math.max(10, min ?? 10)}
        max={MAX_ALERT_WIND_KT}
        onChange={(value) =>
          setDraft({
            ...draft,
            maxWindKt: value,
            minWindKt: min === null ? null : Math.min(min, value ?? min),
          })
        }
      />
      <CompassRose value={draft.windFrom} onChange={(windFrom) => setDraft({ ...draft, windFrom })} />
      <Text kind="small" color="muted" aria-live="polite">
        {silent ? t.noForecast : promise}
      </Text>
      <Button label={t.save} onPress={closeAfter(save)} />
      {removable && (
        <Button kind="danger" label={t.remove} onPress={closeAfter(() => removeAlert(alert.spotId))} />
      )}
    </Sheet>
  );
}
