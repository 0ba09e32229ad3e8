import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { useFieldStyles } from '@/ui/field';
import { TARGET, useColors } from '@/ui/theme';
import { strings } from './strings';

interface Props {
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SpotSearch({ value, onChange, autoFocus }: Props): ReactNode {
  const t = useStrings(strings);
  const field = useFieldStyles();
  const colors = useColors();
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={t.search}
        placeholder={t.search}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[field.box, field.text, styles.input]}
      />
      <View style={styles.lens}>
        <Search size={20} color={colors.muted} />
      </View>
      {value ? (
        <IconButton icon={X} label={t.clearSearch} onPress={() => onChange('')} style={styles.clear} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: 'center' },
  input: { paddingLeft: 42, paddingRight: TARGET },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
