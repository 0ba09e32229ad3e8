import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { IdentityProof } from '@surf/core/auth';
import { useMutation, useQuery } from '@tanstack/react-query';
import * as Apple from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { queries } from '@/platform/api';
import { Column } from '@/ui/layout';
import { radius, TARGET, useScheme } from '@/ui/theme';
import { acceptProof } from './accept-proof';
import { proveApple, proveGoogle } from './identity-proofs';

interface Props {
  /** Providers to leave out. */
  except?: Partial<Record<IdentityProof['provider'], boolean>>;
}

/** The providers' own buttons, where the server is set up for them. */
export function ProviderButtons({ except = {} }: Props): ReactNode {
  const dark = useScheme() === 'dark';
  const methods = useQuery(queries.auth.methods.queryOptions()).data;
  const attempt = useMutation({
    async mutationFn(prove: () => Promise<IdentityProof | null>) {
      const proof = await prove();
      if (proof) await acceptProof(proof);
    },
  });
  const start = (prove: () => Promise<IdentityProof | null>): void =>
    void (attempt.isPending || attempt.mutate(prove));
  const onIos = Platform.OS === 'ios';
  const apple = onIos && methods?.apple && !except.apple;
  const google = !except.google && (!onIos || methods?.google?.iosClientId) && methods?.google;
  if (!apple && !google) return null;
  return (
    <Column gap="sm" aria-busy={attempt.isPending} style={attempt.isPending && styles.busy}>
      {apple && (
        <Apple.AppleAuthenticationButton
          buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={Apple.AppleAuthenticationButtonStyle[dark ? 'WHITE' : 'BLACK']}
          cornerRadius={radius.md}
          onPress={() => start(proveApple)}
          style={styles.button}
          testID="apple-sign-in"
        />
      )}
      {google ? (
        <GoogleSigninButton
          size={GoogleSigninButton.Size.Wide}
          color={dark ? 'dark' : 'light'}
          onPress={() => start(() => proveGoogle(google))}
          style={styles.button}
          testID="google-sign-in"
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: TARGET }, busy: { opacity: 0.45 } });
