import { zodResolver } from '@hookform/resolvers/zod';
import type { Position } from '@surf/core/common';
import { MAX_SPOT_NAME, MAX_SUGGESTION_NOTE, readPosition, suggestionSchema } from '@surf/core/spots';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { queueWrite } from '@/platform/outbox';
import { currentPosition } from '@/platform/position';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { strings } from './strings';

const formSchema = suggestionSchema.pick({ name: true, note: true }).extend({
  position: z
    .string()
    .transform(readPosition)
    .pipe(suggestionSchema.pick({ lat: true, lon: true })),
});

const asText = ({ lat, lon }: Position): string => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

interface Props {
  /** The spot whose pin is wrong. Without it, the suggestion is a missing spot. */
  spotId?: string;
  name: string;
  position?: Position;
  onClose: () => void;
}

export default function SuggestSheet({ spotId, name, position: known, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const title = spotId ? t.suggestPin : t.suggestSpot;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, position: known ? asText(known) : '', note: '' },
  });
  const locate = useMutation({
    mutationFn: currentPosition,
    onSuccess: (here) =>
      here ? setValue('position', asText(here), { shouldValidate: true }) : showToast(t.noFix),
  });
  const send = handleSubmit(({ position, ...text }) => {
    queueWrite('spots.suggest', { id: newId(), spotId, ...text, ...position }, { label: title, refresh: [] });
    onClose();
    showToast(t.thanks);
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{spotId ? t.suggestPinBody : t.suggestSpotBody}</Text>
      {!spotId && (
        <FormField
          control={control}
          name="name"
          label={t.name}
          invalid={t.nameMissing}
          maxLength={MAX_SPOT_NAME}
        />
      )}
      <FormField
        control={control}
        name="position"
        label={t.position}
        hint={t.positionHint}
        invalid={t.positionWrong}
        placeholder="35.315, 139.468"
        keyboardType="numbers-and-punctuation"
      />
      <Button
        kind="secondary"
        icon={LocateFixed}
        label={t.useMine}
        busy={locate.isPending}
        onPress={() => locate.mutate()}
      />
      <FormField
        control={control}
        name="note"
        label={t.note}
        invalid={t.noteWrong}
        maxLength={MAX_SUGGESTION_NOTE}
        multiline
      />
      <Button label={t.send} onPress={() => void send()} />
    </Sheet>
  );
}
