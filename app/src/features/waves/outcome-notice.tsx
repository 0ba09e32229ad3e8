import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { SuggestSheet } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import type { Outcome } from './send-track';
import { strings } from './strings';

interface Props {
  title?: string;
  outcome: Outcome;
  /** Called before leaving for the session's page. */
  onOpen?: () => void;
}

export function OutcomeNotice({ title, outcome, onOpen }: Props): ReactNode {
  const t = useStrings(strings);
  const [suggesting, setSuggesting] = useState(false);
  if ('imported' in outcome) {
    const { sessionId, waves } = outcome.imported;
    const open = (): void => {
      onOpen?.();
      router.push(`/sessions/${sessionId}`);
    };
    return (
      <Notice
        tone="good"
        icon={Check}
        title={title}
        text={t.found(waves.filter(({ struckOut }) => !struckOut).length)}
      >
        <Button kind="secondary" label={t.openSession} onPress={open} />
      </Notice>
    );
  }
  return (
    <>
      <Notice tone="danger" icon={TriangleAlert} title={title} text={outcome.problem}>
        {outcome.missingSpot && (
          <Button kind="secondary" label={t.suggestSpot} onPress={() => setSuggesting(true)} />
        )}
      </Notice>
      {suggesting && (
        <SuggestSheet name="" position={outcome.missingSpot} onClose={() => setSuggesting(false)} />
      )}
    </>
  );
}
