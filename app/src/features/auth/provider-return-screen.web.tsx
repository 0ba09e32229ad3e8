import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Loading } from '@/ui/states';
import { useColors } from '@/ui/theme';
import { acceptProof } from './accept-proof';
import { endVisit, readAnswer } from './provider-visit.web';

/** Takes the provider's answer, and goes back to the screen that the person left, whatever it was. */
export function ProviderReturnScreen(): ReactNode {
  const [visit] = useState(endVisit);
  const { mutate } = useMutation({
    async mutationFn() {
      const proof = visit && readAnswer(visit, location.hash);
      if (proof) await acceptProof(proof);
    },
    onSettled: () => router.replace(visit?.from ?? '/'),
  });
  useEffect(() => mutate(), [mutate]);
  return (
    <View role="main" style={{ flex: 1, backgroundColor: useColors().ground }}>
      <Loading />
    </View>
  );
}
