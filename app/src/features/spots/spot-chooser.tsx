import { useState, type ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Sheet } from '@/ui/sheet';
import { SpotList, type SpotListProps } from './spot-list';
import { SpotSearch } from './spot-search';
import { strings } from './strings';

interface Props extends Omit<SpotListProps, 'search'> {
  title?: string;
  onClose: () => void;
}

/** A search of the spots in a sheet, which closes once one is chosen. */
export function SpotChooser({ title, onChoose, onClose, ...list }: Props): ReactNode {
  const t = useStrings(strings);
  const [search, setSearch] = useState('');
  return (
    <Sheet fill title={title ?? t.choose} onClose={onClose}>
      <SpotSearch value={search} onChange={setSearch} autoFocus />
      <SpotList
        {...list}
        search={search}
        onChoose={(spot) => {
          onClose();
          onChoose(spot);
        }}
      />
    </Sheet>
  );
}
