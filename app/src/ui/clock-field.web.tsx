import type { ReactNode } from 'react';
import type { ClockFieldProps } from './clock-field';
import { Field } from './field';
import { fontFamily, radius, space, useColors, useScheme } from './theme';

export function ClockField({ mode, value, onChange, ...field }: ClockFieldProps): ReactNode {
  const colors = useColors();
  const style = {
    colorScheme: useScheme(),
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 52,
    paddingInline: space.md,
    fontFamily,
    fontSize: 17,
    color: colors.ink,
    background: colors.surface,
    borderRadius: radius.md,
    border: `1.5px solid ${field.error ? colors.danger : colors.line}`,
  } as const;
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </Field>
  );
}
