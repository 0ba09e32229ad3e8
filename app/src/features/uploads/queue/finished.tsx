import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { ShareUploaded } from '@/features/outings';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { canChooseFolder } from '../device/picker';
import { FilesSheet, useFewNames, useLeftSections } from '../left-out/left-out-list';
import { strings as leftStrings } from '../left-out/strings';
import { clearFinished } from './actions';
import { useQueue } from './store';
import { strings } from './strings';

/**
 * Says what the server holds, and what it does not. It never vouches for a whole card: a browser shows only the
 * folder that was chosen, and passes over the folders in it that it cannot open.
 */
export function Finished(): ReactNode {
  const t = useStrings(strings);
  const { seeFiles } = useStrings(leftStrings);
  const { entries, left, leftOut } = useQueue();
  const [open, setOpen] = useState(false);
  const fewNames = useFewNames();
  const held = entries.map(({ file }) => file.path ?? file.name);
  const lines = useLeftSections([
    ...left.filter(({ why }) => why !== 'repeat'),
    ...(leftOut > 0 ? [{ why: 'other' as const, count: leftOut, names: [] }] : []),
  ]).map((section) => t.line(section.title, fewNames(section)));
  const buttons = (
    <>
      <Button kind="plain" label={seeFiles} onPress={() => setOpen(true)} />
      <Button kind="plain" label={t.done} onPress={clearFinished} />
    </>
  );
  const safe = t.held(held.length, fewNames({ names: held, count: held.length }));
  return (
    <Column gap="sm">
      <Notice
        tone="good"
        icon={ShieldCheck}
        title={t.doneTitle}
        text={canChooseFolder ? `${safe}\n${t.restOfCard}` : safe}
      >
        {lines.length === 0 && buttons}
      </Notice>
      {lines.length > 0 && (
        <Notice tone="warning" icon={FileX} title={t.notHeld} text={lines.join('\n')}>
          {buttons}
        </Notice>
      )}
      <ShareUploaded clipIds={entries.map(({ clip }) => clip.id)} />
      {open && <FilesSheet groups={left} held={held} onClose={() => setOpen(false)} />}
    </Column>
  );
}
