import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { space, themedStyles, useColors, useIsCramped } from './theme';
import { Toggle } from './toggle';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Under the detail. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon: Icon,
  leading,
  trailing,
  onPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const cramped = useIsCramped();
  const row = [styles.row, cramped && styles.wrapped];
  const content = (
    <>
      {Icon ? !cramped && <Icon size={22} color={colors.sea} /> : leading}
      <Column grow style={cramped && styles.words}>
        <Text kind="strong">{title}</Text>
        {detail ? (
          <Text kind="small" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
      {onPress && !cramped && <ChevronRight size={20} color={colors.muted} />}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={row} hoverStyle={styles.hovered}>
      {content}
    </Tap>
  ) : (
    <View style={row}>{content}</View>
  );
}

interface SwitchProps extends Pick<Props, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchProps): ReactNode {
  return <ListRow {...row} trailing={<Toggle label={row.title} value={value} onChange={onChange} />} />;
}

const useStyles = themedStyles((colors) => ({
  hovered: { backgroundColor: colors.hover },
  wrapped: { flexWrap: 'wrap', rowGap: space.xs },
  words: { minWidth: '60%' },
  row: {
    minHeight: 60,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
