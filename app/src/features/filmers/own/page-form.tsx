import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, handleSchema, type Account } from '@surf/core/accounts';
import {
  aboutSchema,
  instagramSchema,
  MAX_ABOUT,
  MAX_HOME_SPOTS,
  type OwnPage,
  type Place,
} from '@surf/core/filmers';
import { spotName } from '@surf/core/spots';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { refreshAccount } from '@/features/accounts';
import { SpotChooser } from '@/features/spots';
import { api } from '@/platform/api';
import { errorMessage, isRefusal } from '@/platform/errors';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Notice } from '@/ui/feedback';
import { Field, FormField } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { refreshFilmers } from '../queries';
import { PictureField } from './picture-field';
import { strings } from './strings';

const formSchema = z.object({
  displayName: displayNameSchema,
  handle: handleSchema,
  about: aboutSchema,
  instagram: instagramSchema,
});

function HomeSpots({ spots, onChange }: { spots: Place[]; onChange: (spots: Place[]) => void }): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const [choosing, setChoosing] = useState(false);
  const without = ({ id }: Place): Place[] => spots.filter((spot) => spot.id !== id);
  return (
    <Field label={t.homeSpots}>
      <Row wrap style={{ rowGap: 0 }}>
        {spots.map((spot) => (
          <Chip
            key={spot.id}
            icon={X}
            selected
            label={spotName(spot, locale)}
            onPress={() => onChange(without(spot))}
          />
        ))}
        {spots.length < MAX_HOME_SPOTS && (
          <Chip icon={Plus} label={t.addSpot} onPress={() => setChoosing(true)} />
        )}
      </Row>
      {choosing && (
        <SpotChooser
          onChoose={(spot) => onChange([...without(spot), spot])}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}

export function PageForm({
  account,
  page,
  onDone,
}: {
  account: Account;
  page: OwnPage;
  onDone: () => void;
}): ReactNode {
  const t = useStrings(strings);
  const [homeSpots, setHomeSpots] = useState(page.homeSpots);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      displayName: account.displayName,
      handle: account.handle ?? '',
      about: page.about,
      instagram: page.instagram,
    },
  });
  const save = useMutation({
    async mutationFn({ displayName, handle, ...words }: z.output<typeof formSchema>) {
      await api.accounts.update({ displayName, handle, isFilmer: true });
      await api.filmers.update({ ...words, homeSpotIds: homeSpots.map(({ id }) => id) });
      await Promise.all([refreshAccount(), refreshFilmers()]);
    },
    onSuccess: onDone,
    meta: { showsOwnError: true },
  });
  const failure = save.error && errorMessage(save.error);
  const ofHandle = isRefusal(save.error) && save.error.code.includes('handle');
  const plain = { autoCapitalize: 'none', autoCorrect: false, inputMode: 'url' } as const;
  return (
    <Column gap="lg">
      <PictureField url={page.pictureUrl} />
      <FormField control={form.control} name="displayName" label={t.name} invalid={t.nameInvalid} />
      <FormField
        {...plain}
        control={form.control}
        name="handle"
        label={t.handle}
        hint={t.handleHint}
        invalid={t.handleInvalid}
        error={ofHandle ? failure : null}
      />
      <FormField
        control={form.control}
        name="about"
        label={t.about}
        invalid={t.aboutInvalid}
        maxLength={MAX_ABOUT}
        multiline
        style={{ minHeight: 104, textAlignVertical: 'top' }}
      />
      <FormField
        {...plain}
        control={form.control}
        name="instagram"
        label={t.instagram}
        invalid={t.instagramInvalid}
      />
      <HomeSpots spots={homeSpots} onChange={setHomeSpots} />
      {failure && !ofHandle && <Notice tone="danger" text={failure} />}
      <Button
        label={account.handle ? t.save : t.makePage}
        busy={save.isPending}
        onPress={() => void form.handleSubmit((values) => save.mutate(values))()}
      />
      {account.handle && <Button kind="plain" label={t.cancel} onPress={onDone} />}
    </Column>
  );
}
