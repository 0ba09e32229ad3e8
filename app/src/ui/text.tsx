import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useColors, type Colors } from './theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  color?: keyof Colors;
  center?: boolean;
}

export function Text({ kind = 'body', color = 'ink', center, style, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[typeScale[kind], { color: colors[color] }, center && { textAlign: 'center' }, style]}
    />
  );
}
