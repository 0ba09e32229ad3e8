import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '@/platform/i18n';
import { Column, Row } from '@/ui/layout';
import { Seascape } from '@/ui/seascape';
import { Text } from '@/ui/text';
import { TextLink } from '@/ui/text-link';
import { space, themedStyles, useIsWide } from '@/ui/theme';
import { EmailSignIn } from './email-sign-in';
import { ProviderButtons } from './provider-buttons';
import { strings } from './strings';

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const wide = useIsWide();
  const { bottom, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.page,
          wide && styles.sideBySide,
          { paddingBottom: bottom, paddingRight: wide ? right : 0 },
        ]}
      >
        <View style={styles.picture}>
          <View style={styles.cover}>
            <Seascape />
          </View>
        </View>
        <Column gap="xl" justify="center" style={[styles.form, wide && styles.wideForm]}>
          <Column gap="sm">
            <Text kind="label" color="accent">
              SURF CLIPS
            </Text>
            <Text kind="display" role="heading" aria-level={1}>
              {t.headline}
            </Text>
            <Text color="muted">{t.pitch}</Text>
          </Column>
          <EmailSignIn />
          <ProviderButtons />
          <Column align="center">
            <Text kind="small" color="muted" center>
              {t.agreement}
            </Text>
            <Row gap="lg" justify="center" wrap>
              {(['terms', 'privacy'] as const).map((page) => (
                <TextLink key={page} label={t[page]} onPress={() => router.push(`/legal/${page}`)} />
              ))}
            </Row>
          </Column>
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  page: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  picture: { flex: 1, minHeight: 220 },
  cover: { position: 'absolute', inset: 0 },
  form: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: space.xl },
  wideForm: { padding: space.xxl },
}));
