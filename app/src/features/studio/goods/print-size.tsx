import { printSize } from '@surf/core/studio';
import type { Size } from '@surf/core/studio';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { strings } from './strings';

export function PrintSize({ size }: { size: Size }): ReactNode {
  const t = useStrings(strings);
  const { paper, widthCm, heightCm } = printSize(size);
  return (
    <Row gap="md">
      <Printer size={24} color={useColors().sea} />
      <Column grow>
        <Text kind="strong">{paper ? t.printsTo(paper) : t.printsSmall}</Text>
        <Text kind="small" color="muted">
          {`${widthCm} × ${heightCm} cm · ${size.width} × ${size.height} px`}
        </Text>
      </Column>
    </Row>
  );
}
