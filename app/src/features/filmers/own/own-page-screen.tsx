import type { OwnPage } from '@surf/core/filmers';
import type { PrintedLink } from '@surf/core/outings';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { refreshAccount, useAccount } from '@/features/accounts';
import { api, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Notice, Stat } from '@/ui/feedback';
import { openFilmerPage } from '@/ui/filmer-link';
import { Column, Row, Split } from '@/ui/layout';
import { SwitchRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { QrCard, ShareActions } from '@/ui/share-link';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { Portrait } from '../portrait';
import { refreshFilmers, useOwnPage } from '../queries';
import { PageForm } from './page-form';
import { Plans } from './plans';
import { strings } from './strings';

interface Props {
  page: OwnPage;
  link: PrintedLink;
  handle: string;
  onEdit: () => void;
}

function Overview({ page, link, handle, onEdit }: Props): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const update = useMutation(queries.filmers.update.mutationOptions({ onSuccess: refreshFilmers }));
  const setHandle = useMutation({
    mutationFn: (next: string | null) => api.accounts.update({ handle: next }),
    async onSuccess(_account, next) {
      if (!next) showToast(t.closed, { label: t.undo, run: () => setHandle.mutate(handle) });
      await Promise.all([refreshAccount(), refreshFilmers()]);
    },
  });
  return (
    <Split>
      <>
        {page.hidden && <Notice tone="danger" text={t.hidden} />}
        <Row wrap gap="lg">
          <Portrait url={page.pictureUrl} />
          <Column gap="sm">
            <Stat label={t.followers} value={format.number(page.followers)} />
            <Row wrap>
              <Button kind="secondary" label={t.view} onPress={() => openFilmerPage(handle)} />
              <Button kind="secondary" label={t.edit} onPress={onEdit} />
            </Row>
          </Column>
        </Row>
        <Plans page={page} />
      </>
      <Column gap="lg">
        <QrCard {...link} />
        <ShareActions {...link} quiet />
        <SwitchRow
          title={t.listsNew}
          detail={t.listsNewDetail}
          value={(update.isPending ? update.variables.listsNew : undefined) ?? page.listsNew}
          onChange={(listsNew) => update.mutate({ listsNew })}
        />
        <Button
          kind="plain"
          label={t.closePage}
          busy={setHandle.isPending}
          onPress={() => setHandle.mutate(null)}
        />
      </Column>
    </Split>
  );
}

export function OwnPageScreen(): ReactNode {
  const t = useStrings(strings);
  const [accountQuery, pageQuery] = [useAccount(), useOwnPage()];
  const [editing, setEditing] = useState(false);
  const handle = accountQuery.data?.handle;
  return (
    <Screen
      width={handle && !editing ? 'split' : 'narrow'}
      title={editing ? t.editPage : t.myPage}
      subtitle={handle ? `@${handle}` : undefined}
    >
      <Loaded query={accountQuery}>
        {(account) => (
          <Loaded query={pageQuery}>
            {(page) =>
              handle && page.link && !editing ? (
                <Overview page={page} link={page.link} handle={handle} onEdit={() => setEditing(true)} />
              ) : (
                <>
                  {!handle && <Text color="muted">{t.pitch}</Text>}
                  <PageForm account={account} page={page} onDone={() => setEditing(false)} />
                </>
              )
            }
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
