import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { Column } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { palettes, space, themedStyles, useColors } from './theme';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, icon: Icon, leading, trailing, onPress }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const content = (
    <>
      {Icon ? <Icon size={22} color={colors.sea} /> : leading}
      <Column grow>
        <Text kind="strong">{title}</Text>
        {detail ? (
          <Text kind="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {onPress && <ChevronRight size={20} color={colors.muted} />}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchProps extends Pick<Props, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchProps): ReactNode {
  const colors = useColors();
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const thumb = { thumbColor: palettes.light.surface, activeThumbColor: palettes.light.surface };
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          {...thumb}
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          hitSlop={space.md}
          trackColor={{ false: palettes.light.muted, true: colors.accent }}
        />
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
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
