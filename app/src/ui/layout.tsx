import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { Text } from './text';
import { radius, space, useColors, useIsWide } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, grow, wrap, style, ...props }: Props): ReactNode {
  const layout: ViewStyle = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      {...props}
      style={[layout, grow && { flex: 1, minWidth: 0 }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Row({ align = 'center', gap = 'sm', style, ...props }: Props): ReactNode {
  return <Column {...props} align={align} gap={gap} style={[{ flexDirection: 'row' }, style]} />;
}

/** A raised panel. Most content sits straight on the ground; keep this for what belongs together. */
export function Card({ gap = 'md', style, ...props }: Props): ReactNode {
  const { surface } = useColors();
  return (
    <Column
      {...props}
      gap={gap}
      style={[{ backgroundColor: surface, borderRadius: radius.lg, padding: space.lg }, style]}
    />
  );
}

/** Two parts of a screen: side by side on a laptop, where `shares` divides the width, and stacked on a phone. */
export function Split({
  shares = [1, 1],
  children,
}: {
  shares?: [number, number];
  children: [ReactNode, ReactNode];
}): ReactNode {
  const wide = useIsWide();
  return (
    <Column gap={wide ? 'xxl' : 'xl'} style={wide && { flexDirection: 'row' }}>
      {children.map((part, index) => (
        <Column key={index} gap="xl" style={wide && { flex: shares[index], minWidth: 0 }}>
          {part}
        </Column>
      ))}
    </Column>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Text kind="title" role="heading" aria-level={2} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
