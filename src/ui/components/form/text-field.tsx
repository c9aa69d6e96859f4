import type { ReactElement } from 'react';

import { Field, type FieldProps } from './field';
import { TextBox, type TextBoxProps } from './text-box';

export type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({
  label,
  hint,
  error,
  style,
  ...boxProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextBox
        label={label}
        hasError={Boolean(error)}
        accessibilityHint={error ?? hint}
        {...boxProps}
      />
    </Field>
  );
}
