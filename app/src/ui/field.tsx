import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, themedStyles, useColors } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text kind="label" color="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text kind="small" color="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text kind="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function TextField({ label, hint, error, style, ...input }: FieldProps & TextInputProps): ReactNode {
  const styles = useFieldStyles();
  const colors = useColors();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        {...input}
        style={[styles.box, styles.text, error ? styles.wrong : null, style]}
      />
    </Field>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps, TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the form's schema refuses the value. */
  invalid: string;
}

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  error,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const change = (text: string): void => {
    field.onChange(text);
    onChangeText?.(text);
  };
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={change}
      onBlur={field.onBlur}
      error={fieldState.error ? invalid : error}
    />
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  text: { fontSize: 17, color: colors.ink },
  wrong: { borderColor: colors.danger },
}));
