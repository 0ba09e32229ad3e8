import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, type Account } from '@surf/core/accounts';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useUpdateAccount } from '..';
import { errorMessage } from '@/platform/errors';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { FormField } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Bone, Skeleton } from '@/ui/skeleton';
import { uiStrings } from '@/ui/strings';
import { Text } from '@/ui/text';
import { radius, themedStyles, useColors } from '@/ui/theme';
import { strings } from './strings';

const AVATAR = 68;

function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }): ReactNode {
  const t = useStrings(strings);
  const update = useUpdateAccount({ quiet: true });
  const form = useForm({
    resolver: zodResolver(z.object({ displayName: displayNameSchema })),
    defaultValues: { displayName },
  });
  const submit = (): void =>
    void form.handleSubmit((values) => update.mutate(values, { onSuccess: onClose }))();
  return (
    <Sheet title={t.editName} onClose={onClose}>
      <FormField
        control={form.control}
        name="displayName"
        label={t.name}
        hint={t.nameHint}
        invalid={t.nameInvalid}
        error={update.error && errorMessage(update.error)}
        autoComplete="nickname"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label={useStrings(uiStrings).save} busy={update.isPending} onPress={submit} />
    </Sheet>
  );
}

export function NameCard({ account: { displayName, email, createdAt } }: { account: Account }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const styles = useStyles();
  const { onSea } = useColors();
  const [editing, setEditing] = useState(false);
  const [initial] = displayName;
  return (
    <Row wrap gap="lg">
      <View aria-hidden style={styles.avatar}>
        {initial ? (
          <Text kind="display" color="onSea" allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        ) : (
          <User size={32} color={onSea} />
        )}
      </View>
      <Column grow style={{ minWidth: 150 }}>
        <Text kind="title" color={displayName ? 'ink' : 'muted'}>
          {displayName || t.noName}
        </Text>
        {email ? (
          <Text kind="small" color="muted" numberOfLines={1}>
            {email}
          </Text>
        ) : null}
        <Text kind="small" color="muted">
          {t.since(format.custom(createdAt, { year: 'numeric', month: 'long' }))}
        </Text>
      </Column>
      <IconButton kind="secondary" icon={Pencil} label={t.editName} onPress={() => setEditing(true)} />
      {editing && <NameSheet displayName={displayName} onClose={() => setEditing(false)} />}
    </Row>
  );
}

export function NameCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row gap="lg">
        <Bone width={AVATAR} height={AVATAR} borderRadius={radius.round} />
        <Column grow gap="sm">
          <Bone width="50%" height={20} />
          <Bone width="70%" height={14} />
        </Column>
      </Row>
    </Skeleton>
  );
}

const useStyles = themedStyles((colors) => ({
  avatar: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.sea,
  },
}));
