import type { ReactElement } from 'react';
import { IconButton } from './button';
import { TextField, type TextFieldProps } from './text-field';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      hideLabel
      icon="magnify"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        value !== '' && <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      }
      {...fieldProps}
    />
  );
}
