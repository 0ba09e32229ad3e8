import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/ui/theme';

/** A frame for a clip's picture, with a placeholder that shows until one covers it. */
export function ClipPicture({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.sunken }, style]}>
      <Film size={26} strokeWidth={1.4} color={colors.muted} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
