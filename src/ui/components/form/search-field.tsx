import type { ReactElement } from 'react';

import { Icon } from '@/ui/icons';

import { ClearButton } from './input-box';
import { TextBox, type TextBoxProps } from './text-box';

type SearchFieldProps = Omit<TextBoxProps, 'leading' | 'trailing'>;

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChange } = props;
  return (
    <TextBox
      role="searchbox"
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      leading={<Icon name="search" color="textMuted" />}
      trailing={value !== '' && <ClearButton label="Clear search" onPress={() => onChange('')} />}
    />
  );
}
