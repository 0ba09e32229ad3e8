import { readFootage } from '@surf/core/footage';
import { BlobSource } from 'mediabunny';
import { spotsNear } from '@surf/core/spots';
import { useMutation } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState, type ReactNode } from 'react';
import { Upload } from 'tus-js-client';
import { SpotField, useSpots } from '@/features/spots';
import { api } from '@/platform/api';
import { defineStrings, useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { TextField } from '@/ui/field';
import { Screen } from '@/ui/screen';

const strings = defineStrings({
  en: { film: 'Film', choose: 'Choose videos', price: 'Price', publish: 'Publish', sent: 'Uploaded' },
  ja: {
    film: '撮影',
    choose: '動画を選ぶ',
    price: '価格',
    publish: '公開する',
    sent: 'アップロードしました',
  },
});

export function FilmScreen(): ReactNode {
  const t = useStrings(strings);
  const spots = useSpots().data ?? [];
  const [spotId, setSpotId] = useState<string | null>(null);
  const [price, setPrice] = useState('1000');
  const pick = useMutation({
    async mutationFn() {
      const file = (await launchImageLibraryAsync({ mediaTypes: 'videos' })).assets?.[0]?.file;
      if (!file) return null;
      const { location, recordedStart } = await readFootage(new BlobSource(file), file.name);
      setSpotId((location && spotsNear(spots, location)[0]?.id) ?? null);
      return recordedStart ? { file, recordedStart } : null;
    },
  });
  const publish = useMutation({
    async mutationFn() {
      if (!pick.data || !spotId) return;
      const { file, recordedStart } = pick.data;
      const { uploadUrl } = await api.clips.create({
        id: newId(),
        spotId,
        recordedStart,
        priceJpy: Number(price),
        fileName: file.name,
        sizeBytes: file.size,
      });
      await new Promise((onSuccess, onError) => new Upload(file, { uploadUrl, onSuccess, onError }).start());
    },
  });
  return (
    <Screen
      tab
      title={t.film}
      footer={
        pick.data && (
          <Button
            label={t.publish}
            disabled={!spotId}
            busy={publish.isPending}
            onPress={() => publish.mutate()}
          />
        )
      }
    >
      <Button kind="secondary" label={t.choose} onPress={() => pick.mutate()} />
      <SpotField spotId={spotId} onChange={(spot) => setSpotId(spot.id)} />
      <TextField label={t.price} inputMode="numeric" value={price} onChangeText={setPrice} />
      {publish.isSuccess && <Notice tone="good" text={t.sent} />}
    </Screen>
  );
}
