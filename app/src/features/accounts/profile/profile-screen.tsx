import { windUnitFor, windUnitSchema } from '@surf/core/forecasts';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import Printer from 'lucide-react-native/icons/printer';
import Receipt from 'lucide-react-native/icons/receipt-japanese-yen';
import UserX from 'lucide-react-native/icons/user-x';
import Video from 'lucide-react-native/icons/video';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useAccount, useUpdateAccount } from '..';
import { InboxButton } from '@/features/notifications';
import { useLocale, useStrings } from '@/platform/i18n';
import { Segmented } from '@/ui/choices';
import { Column, Split } from '@/ui/layout';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { ExportRow } from './export-row';
import { LanguageChoice } from './language-choice';
import { NameCard, NameCardSkeleton } from './name-card';
import { SignOutButton } from './sign-out-button';
import { strings } from './strings';

const open = (path: string) => (): void => router.push(path);

function Group({ title, gap, children }: { title: string; gap?: 'sm'; children: ReactNode }): ReactNode {
  return (
    <Column gap={gap}>
      <Text kind="label" color="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

export function ProfileScreen(): ReactNode {
  const t = useStrings(strings);
  const account = useAccount();
  const update = useUpdateAccount();
  const locale = useLocale();
  return (
    <Screen tab width="split" title={t.profile} actions={<InboxButton />}>
      <Split>
        <>
          <Loaded query={account} skeleton={<NameCardSkeleton />}>
            {(me) => <NameCard account={me} />}
          </Loaded>
          <Group title={t.yours}>
            <ListRow icon={Users} title={t.following} onPress={open('/following')} />
            <ListRow icon={Receipt} title={t.purchases} onPress={open('/purchases')} />
            <ListRow icon={Images} title={t.frames} onPress={open('/frames')} />
            <ListRow icon={Printer} title={t.printOrders} onPress={open('/print-orders')} />
          </Group>
          <Group title={t.settings}>
            {account.data && (
              <SwitchRow
                icon={Video}
                title={t.filmer}
                detail={t.filmerBody}
                value={(update.isPending ? update.variables.isFilmer : null) ?? account.data.isFilmer}
                onChange={(isFilmer) => update.mutate({ isFilmer })}
              />
            )}
            <ListRow icon={Bell} title={t.alerts} onPress={open('/alerts')} />
            <ListRow icon={Ban} title={t.blocked} onPress={open('/blocked')} />
          </Group>
        </>
        <>
          <Group title={t.language} gap="sm">
            <LanguageChoice />
          </Group>
          {account.data && (
            <Group title={t.windUnit} gap="sm">
              <Segmented
                label={t.windUnit}
                value={windUnitFor(
                  (update.isPending ? update.variables.windUnit : null) ?? account.data.windUnit,
                  locale,
                )}
                onChange={(windUnit) => update.mutate({ windUnit })}
                options={windUnitSchema.options.map((unit) => ({ value: unit, label: unit }))}
              />
            </Group>
          )}
          <Group title={t.account}>
            <ListRow icon={KeyRound} title={t.methods} onPress={open('/sign-in-methods')} />
            <ExportRow />
            <ListRow icon={UserX} title={t.deleteAccount} onPress={open('/delete-account')} />
          </Group>
          <Group title={t.about}>
            {Object.entries(t.legal).map(([page, title]) => (
              <ListRow key={page} title={title} onPress={open(`/legal/${page}`)} />
            ))}
          </Group>
          <SignOutButton />
        </>
      </Split>
    </Screen>
  );
}
