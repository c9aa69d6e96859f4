import type { ReactElement } from 'react';

import { Field, type FieldProps } from './field';
import { memoizeField } from './memoize-field';
import { TextBox, type TextBoxProps } from './text-box';

export type TextFieldProps = FieldProps & TextBoxProps;

export const TextField = memoizeField(function TextField({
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
});
