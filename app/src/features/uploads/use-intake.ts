import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Linking } from 'react-native';
import { useSpots } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { showToast } from '@/platform/toast';
import { openSettingsLabel } from '@/ui/settings-button';
import { openChosen } from './cutter/open';
import { watchDrops, type Picked } from './device/picker';
import { loadEngine } from './load-engine';
import { clearFinished } from './queue/actions';
import { addFiles } from './review/add-files';
import { strings } from './strings';

export interface Intake {
  /** Takes what a picker gives. Open the picker in the press itself, or a browser will refuse it. */
  take: (picking: Promise<Picked[] | 'denied'>) => void;
  busy: boolean;
  /** Files are being dragged over the page. */
  hovering: boolean;
}

/** The way in for files, from a picker, the camera or a drop anywhere on the page. */
export function useIntake(): Intake {
  const t = useStrings(strings);
  const openSettings = useStrings(openSettingsLabel);
  const spots = useSpots();
  const [hovering, setHovering] = useState(false);
  const { mutate: take, isPending: busy } = useMutation({
    // Two drops read side by side would each miss the other's repeats.
    async mutationFn(picking: Promise<Picked[] | 'denied'>) {
      const files = await picking;
      if (files === 'denied')
        return showToast(t.noCamera, { label: openSettings, run: () => void Linking.openSettings() });
      if (files.length === 0) return;
      clearFinished();
      const resumed = await addFiles(files, spots.data ?? (await spots.refetch()).data ?? []);
      if (resumed > 0) showToast(t.resumed(resumed));
      else openChosen(files);
    },
    scope: { id: 'intake' },
  });
  useFocusEffect(
    useCallback(() => {
      // Fetched now, while there may still be a signal. A failure shows when files are chosen.
      loadEngine().catch(() => {});
      return watchDrops({ onHover: setHovering, onDrop: take });
    }, [take]),
  );
  return { take, busy, hovering };
}
