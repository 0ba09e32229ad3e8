import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { overFootage, radius, space, themedStyles, useColors } from './theme';

export type Tone = 'sea' | 'good' | 'warning' | 'danger' | 'muted';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

export function Notice({ title, text, tone = 'sea', icon: Icon = Info, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  const color = useColors()[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      gap="md"
      style={[styles.notice, { backgroundColor: `${color}17` }]}
    >
      <Icon size={20} color={color} />
      <Column grow gap="xs">
        {title ? <Text kind="strong">{title}</Text> : null}
        <Text kind="small">{text}</Text>
        {children ? <Row wrap>{children}</Row> : null}
      </Column>
    </Row>
  );
}

/** A short state or fact. `onFootage` keeps it legible over any picture. */
export function Badge({
  label,
  tone = 'muted',
  onFootage,
}: {
  label: string;
  tone?: Tone;
  onFootage?: boolean;
}): ReactNode {
  const styles = useStyles();
  const color = useColors()[tone];
  return (
    <View style={[styles.badge, { backgroundColor: onFootage ? overFootage.scrim : `${color}17` }]}>
      <Text kind="label" style={{ color: onFootage ? overFootage.ink : color }}>
        {label}
      </Text>
    </View>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

/** A number with its caption, as in a row of totals. */
export function Stat({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column>
      <Text kind="label" color="muted">
        {label}
      </Text>
      <Text kind="title" style={{ fontVariant: ['tabular-nums'] }}>
        {value}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { padding: space.md, borderRadius: radius.md },
  badge: { alignSelf: 'flex-start', paddingHorizontal: 7, paddingVertical: 2, borderRadius: radius.sm },
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.sunken },
  bar: { height: '100%', backgroundColor: colors.sea },
}));
