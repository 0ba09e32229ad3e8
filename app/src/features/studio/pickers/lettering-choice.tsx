import { letteringSchema, type Lettering } from '@surf/core/studio';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Segmented } from '@/ui/choices';
import { strings } from '../strings';

interface Props {
  value: Lettering;
  onChange: (lettering: Lettering) => void;
}

export function LetteringChoice(props: Props): ReactNode {
  const t = useStrings(strings);
  const options = letteringSchema.options.map((value) => ({ value, label: t.letterings[value] }));
  return <Segmented label={t.lettering} options={options} {...props} />;
}
