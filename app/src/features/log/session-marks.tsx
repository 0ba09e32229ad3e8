import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LoggedSession } from '@/features/sessions';
import { useStrings } from '@/platform/i18n';
import { Badge } from '@/ui/feedback';
import { Row } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { strings } from './strings';

/** A session's rating and whatever is unusual about its state, if anything. */
export function SessionMarks({
  session: { rating, endAt, unsent, autoClosed },
}: {
  session: LoggedSession;
}): ReactNode {
  const t = useStrings(strings);
  const colors = useColors();
  if (rating === null && endAt && !unsent && !autoClosed) return null;
  return (
    <Row wrap>
      {rating !== null && (
        <View role="img" aria-label={t.rated(rating)} style={{ flexDirection: 'row', gap: 2 }}>
          {Array.from({ length: rating }, (_, index) => (
            <Star key={index} size={15} color={colors.sea} fill={colors.sea} />
          ))}
        </View>
      )}
      {!endAt && <Badge tone="good" label={t.inTheWater} />}
      {unsent && <Badge tone="warning" label={t.unsent} />}
      {autoClosed && <Badge label={t.autoClosed} />}
    </Row>
  );
}
