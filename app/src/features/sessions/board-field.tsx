import { MAX_BOARD_NAME } from '@surf/core/sessions';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Chip } from '@/ui/choices';
import { TextField } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { useSessions } from './queries';
import { strings } from './strings';

const SUGGESTIONS = 4;

interface Props {
  value: string;
  error: string | null;
  onChange: (board: string) => void;
}

/** A quiver is small, so the boards of the latest sessions are a tap away. */
export function BoardField({ value, error, onChange }: Props): ReactNode {
  const t = useStrings(strings);
  const recent = [...new Set(useSessions().sessions.map(({ board }) => board))]
    .filter(Boolean)
    .slice(0, SUGGESTIONS);
  return (
    <Column gap="xs">
      <TextField
        label={t.board}
        placeholder={t.boardPrompt}
        error={error}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_BOARD_NAME}
      />
      <Row wrap>
        {recent.map((board) => (
          <Chip
            key={board}
            label={board}
            selected={board === value}
            onPress={() => onChange(board === value ? '' : board)}
          />
        ))}
      </Row>
    </Column>
  );
}
