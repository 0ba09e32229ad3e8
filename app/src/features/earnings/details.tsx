import type { Earnings } from '@surf/core/earnings';
import { STANDARD_RATE_BP } from '@surf/core/purchases';
import { useMutation } from '@tanstack/react-query';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactNode } from 'react';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { shareFile } from '@/platform/share-file';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { refreshEarnings, useAccountPage } from './queries';
import { strings } from './strings';

function StatementSheet({ years, onClose }: { years: number[]; onClose: () => void }): ReactNode {
  const t = useStrings(strings);
  const download = useMutation({
    async mutationFn(year: number) {
      const { fileName, csv } = await api.earnings.statement({ year });
      await shareFile(fileName, 'text/csv', csv);
    },
    onSuccess: onClose,
  });
  return (
    <Sheet title={t.statement} onClose={onClose}>
      <Text color="muted">{t.statementBody}</Text>
      {years.map((year) => (
        <Button
          key={year}
          kind="secondary"
          icon={Download}
          label={t.statementOf(year)}
          busy={download.isPending && download.variables === year}
          onPress={() => download.mutate(year)}
        />
      ))}
    </Sheet>
  );
}

function MonthlyRow({ monthly = false, minPayoutJpy }: Earnings): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const choose = useMutation({
    mutationFn: (chosen: boolean) => api.earnings.schedule({ monthly: chosen }),
    onSettled: refreshEarnings,
  });
  return (
    <SwitchRow
      icon={CalendarSync}
      title={t.monthly}
      detail={t.monthlyHint(format.yen(minPayoutJpy))}
      value={choose.isPending ? choose.variables : monthly}
      onChange={choose.mutate}
    />
  );
}

/** The filmer's rate, payout account and yearly statements. */
export function Details({ earnings }: { earnings: Earnings }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const accountPage = useAccountPage();
  const [choosingYear, setChoosingYear] = useState(false);
  const { rateBp, rateUntil, holdDays, payoutAccount, years } = earnings;
  const lastDay = rateUntil && format.custom(rateUntil, { dateStyle: 'long', timeZone: 'UTC' });
  const terms = [lastDay && t.rateEnds(lastDay, STANDARD_RATE_BP / 100), holdDays > 0 && t.hold(holdDays)];
  return (
    <Column>
      <ListRow icon={Percent} title={t.rate(rateBp / 100)} detail={terms.filter(Boolean).join('\n')} />
      {payoutAccount === 'ready' && (
        <ListRow
          icon={Landmark}
          title={t.account}
          detail={t.accountReady}
          onPress={() => accountPage.mutate()}
        />
      )}
      {payoutAccount === 'ready' && <MonthlyRow {...earnings} />}
      {years.length > 0 && (
        <ListRow
          icon={FileSpreadsheet}
          title={t.statement}
          detail={t.statementHint}
          onPress={() => setChoosingYear(true)}
        />
      )}
      {choosingYear && <StatementSheet years={years} onClose={() => setChoosingYear(false)} />}
    </Column>
  );
}
