import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from './palette';
import { TEXT_STYLES, usePalette, type TextVariant } from './theme';

const FADED_VARIANTS: readonly TextVariant[] = ['secondary', 'caption'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color, style, ...textProps }: TextProps): ReactElement {
  const palette = usePalette();
  const colorToken = color ?? (FADED_VARIANTS.includes(variant) ? 'fadedInk' : 'ink');
  return <NativeText {...textProps} style={[TEXT_STYLES[variant], { color: palette[colorToken] }, style]} />;
}
