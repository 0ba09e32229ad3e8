import { clipProblems, type ClipProblem } from '@surf/core/clips';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ClipPicture } from '@/features/outings';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Badge, ProgressBar } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, TARGET, useColors, useIsCramped } from '@/ui/theme';
import { LocalThumbnail } from '../local-thumbnail';
import { cancel, retry, setPaused } from './actions';
import { isUnsent, useProgress, type Entry } from './store';
import { strings } from './strings';

/** The same file would be refused again. */
const FINAL: ClipProblem[] = [
  'too_large',
  'too_short',
  'too_long',
  'too_many_pixels',
  'no_video',
  'taken_down',
];

const picture = { width: 56, marginRight: space.xs, borderRadius: radius.sm };

export function QueueRow({ entry }: { entry: Entry }): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const format = useFormat();
  const colors = useColors();
  const cramped = useIsCramped();
  const { clip, stage, paused = false, problem } = entry;
  const progress = useProgress(({ clips }) => clips[clip.id]);
  const name = clip.fileName;
  const sending = [
    paused ? t.paused : t.activity[progress?.activity ?? 'waiting'],
    progress?.secondsLeft ? t.left(t.duration(progress.secondsLeft)) : format.bytes(clip.sizeBytes),
  ].join(' · ');
  const statuses = {
    new: sending,
    sending,
    checking: entry.delayed ? t.delayed : t.verifying,
    verified: t.verified,
    failed: problem ? clipProblems[problem][locale] : entry.refusal,
  };
  const sentBytes = progress?.sentBytes ?? entry.sentBytes;
  return (
    <Row gap="xs" style={{ minHeight: TARGET + space.md, paddingVertical: space.xs }}>
      {!cramped && (
        <ClipPicture style={picture}>
          <LocalThumbnail fingerprint={clip.fingerprint} />
        </ClipPicture>
      )}
      <Column grow gap="xs">
        <Column>
          <Text kind="label" numberOfLines={1}>
            {name}
          </Text>
          <Text
            kind="small"
            color={stage === 'failed' ? 'danger' : 'muted'}
            numberOfLines={stage === 'failed' || cramped ? undefined : 1}
          >
            {statuses[stage]}
          </Text>
        </Column>
        {isUnsent(entry) && entry.wanted && <Badge tone="good" label={t.wanted} />}
        {isUnsent(entry) && sentBytes > 0 && (
          <ProgressBar label={name} fraction={sentBytes / clip.sizeBytes} />
        )}
      </Column>
      {stage === 'verified' && <CircleCheck size={22} color={colors.good} />}
      {stage === 'failed' && !(problem && FINAL.includes(problem)) && (
        <IconButton icon={RotateCw} label={t.retry(name)} onPress={() => retry(entry)} />
      )}
      {isUnsent(entry) && (
        <IconButton
          icon={paused ? Play : Pause}
          label={paused ? t.resume(name) : t.pause(name)}
          onPress={() => setPaused(clip.id, !paused)}
        />
      )}
      {(isUnsent(entry) || stage === 'failed') && (
        <IconButton icon={X} label={t.cancel(name)} onPress={() => cancel([entry])} />
      )}
    </Row>
  );
}
