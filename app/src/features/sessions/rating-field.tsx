import { MAX_RATING } from '@surf/core/sessions';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Field } from '@/ui/field';
import { Tap } from '@/ui/tap';
import { TARGET, useColors } from '@/ui/theme';
import { strings } from './strings';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** Tapping the chosen star again clears the rating. */
export function RatingField({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (rating: number | null) => void;
}): ReactNode {
  const t = useStrings(strings);
  const colors = useColors();
  return (
    <Field label={t.rating}>
      <View role="radiogroup" aria-label={t.rating} style={{ flexDirection: 'row' }}>
        {RATINGS.map((rating) => {
          const lit = rating <= (value ?? 0);
          return (
            <Tap
              key={rating}
              role="radio"
              aria-label={t.stars(rating)}
              aria-checked={rating === value}
              onPress={() => onChange(rating === value ? null : rating)}
              style={{ width: TARGET, height: TARGET, flexShrink: 1, justifyContent: 'center' }}
            >
              <Star
                size={32}
                strokeWidth={1.5}
                color={lit ? colors.sea : colors.muted}
                fill={lit ? colors.sea : 'none'}
              />
            </Tap>
          );
        })}
      </View>
    </Field>
  );
}
