import { addMonths, weekAround, weeksOfMonth } from '@surf/core/log';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, TARGET, themedStyles } from '@/ui/theme';
import { strings } from './strings';

interface Props {
  days: string[];
  /** False while `days` may lack some. */
  known: boolean;
  today: string;
  chosen: string | undefined;
  /** A month at a time, or else just this week. */
  open: boolean;
  onChoose: (day: string) => void;
}

export function Calendar({ days, known, today, chosen, open, onChoose }: Props): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const format = useFormat();
  const [month, setMonth] = useState(today.slice(0, 7));
  const surfed = new Set(days);

  const cell = (day: string): ReactNode => {
    if (open && !day.startsWith(month)) return <View key={day} style={styles.cell} />;
    const [lit, name] = [surfed.has(day), format.day(day, 'UTC')];
    return (
      <Tap
        key={day}
        aria-label={lit ? t.surfed(name) : name}
        disabled={day > today && !lit}
        onPress={() => onChoose(day)}
        style={styles.cell}
      >
        <View style={[styles.ring, day === today && styles.today, day === chosen && styles.chosen]}>
          <View style={[styles.disc, lit && styles.lit]}>
            <Text
              style={styles.number}
              center
              kind={lit ? 'label' : 'small'}
              color={lit ? 'onSea' : 'ink'}
              maxFontSizeMultiplier={1.3}
            >
              {Number(day.slice(8))}
            </Text>
          </View>
        </View>
      </Tap>
    );
  };

  return (
    <Column>
      {open && (
        <Row>
          <IconButton
            icon={ChevronLeft}
            label={t.earlierMonth}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Column grow align="center" aria-live="polite">
            <Text kind="strong">
              {format.custom(`${month}-01`, { year: 'numeric', month: 'long', timeZone: 'UTC' })}
            </Text>
            <Text kind="small" color="muted">
              {known ? t.daysSurfed([...surfed].filter((day) => day.startsWith(month)).length) : ' '}
            </Text>
          </Column>
          <IconButton
            icon={ChevronRight}
            label={t.laterMonth}
            disabled={today.startsWith(month)}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </Row>
      )}
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weekAround(today).map((day) => (
          <Text key={day} kind="tiny" color="muted" center style={styles.weekday}>
            {format.custom(day, { weekday: 'narrow', timeZone: 'UTC' })}
          </Text>
        ))}
      </View>
      {(open ? weeksOfMonth(month) : [weekAround(today)]).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
    </Column>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row' },
  weekdays: { paddingTop: 6 },
  weekday: { flex: 1 },
  cell: { ...centred, flex: 1, minHeight: TARGET },
  ring: {
    width: '100%',
    maxWidth: 42,
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.line },
  chosen: { borderColor: colors.accent },
  disc: { ...centred, height: 34, borderRadius: radius.round },
  number: { minWidth: 24 },
  lit: { backgroundColor: colors.sea },
}));
