import { artSourceSchema, type ArtSource, type ArtStyle, type RiderPoint } from '@surf/core/art';
import { letteringSchema, type Lettering } from '@surf/core/studio';
import { router, useLocalSearchParams } from 'expo-router';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LetteringChoice } from '@/features/studio';
import { errorCode, errorMessage } from '@/platform/errors';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Notice } from '@/ui/feedback';
import { Column, Split } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';
import { FrameStage } from './frame-stage';
import { MoreTriesSheet } from './more-tries-sheet';
import { useSource, useTries } from './queries';
import { artStrings } from './strings';
import { StylePicker } from './style-picker';
import { useGeneration } from './use-generation';

function Composer({ source, firstLettering }: { source: ArtSource; firstLettering: Lettering }): ReactNode {
  const t = useStrings(artStrings);
  const wide = useIsWide();
  const [style, setStyle] = useState<ArtStyle>('ukiyo-e');
  const [lettering, setLettering] = useState(firstLettering);
  const [rider, setRider] = useState<RiderPoint>();
  const [offering, setOffering] = useState(false);
  const frame = useSource(source);
  const tries = useTries().data;
  const left = tries && tries.earned + tries.bought;
  const { start, progress, failed, error } = useGeneration();
  const running = progress !== null;

  function generate(): void {
    // Even with no tries left: this very picture may have been paid for, which only the server can say.
    start({ ...source, style, lettering, rider }, (refusal) =>
      setOffering(errorCode(refusal) === 'no_tries'),
    );
  }

  const action = (
    <Column gap="sm">
      {failed && <Notice tone="danger" title={t.notUsed} text={t.failed} />}
      {error && errorCode(error) !== 'no_tries' && <Notice tone="danger" text={errorMessage(error)} />}
      <Button
        large
        icon={Palette}
        label={running ? t.drawing : t.generate}
        busy={running}
        disabled={!frame.data}
        onPress={generate}
      />
      <Text kind="small" color="muted" center>
        {running ? t.mayLeave : t.cost}
      </Text>
    </Column>
  );

  const choices = (
    <Split shares={[3, 2]}>
      <FrameStage source={frame.data} tapped={rider} onTap={setRider} progress={progress} />
      <Column gap="md">
        <StylePicker frame={{ ...source, rider }} value={style} disabled={running} onChange={setStyle} />
        <LetteringChoice value={lettering} onChange={setLettering} />
        {wide && action}
        <Text kind="small" color="muted">
          {t.aboutModel}
        </Text>
      </Column>
    </Split>
  );

  return (
    <Screen
      title={t.title}
      width="split"
      actions={
        left !== undefined && (
          <View style={{ paddingRight: space.md }}>
            <Chip icon={Plus} label={t.left(left)} onPress={() => setOffering(true)} />
          </View>
        )
      }
      footer={!wide && (frame.data ?? frame.isLoading) && action}
    >
      <Loaded query={frame} skeleton={choices}>
        {() => choices}
      </Loaded>
      {offering && (
        <MoreTriesSheet left={left ?? 0} stores={tries?.stores ?? []} onClose={() => setOffering(false)} />
      )}
    </Screen>
  );
}

export function ArtScreen(): ReactNode {
  const t = useStrings(artStrings);
  const params = useLocalSearchParams();
  const source = artSourceSchema.safeParse({ ...params, frameMs: Number(params.frameMs) }).data;
  if (source)
    return (
      <Composer source={source} firstLettering={letteringSchema.catch('none').parse(params.lettering)} />
    );
  return (
    <Screen title={t.title}>
      <EmptyState icon={Palette} title={t.noFrame} body={t.noFrameBody}>
        <Button label={t.openClips} onPress={() => router.replace('/clips?show=mine')} />
      </EmptyState>
    </Screen>
  );
}
