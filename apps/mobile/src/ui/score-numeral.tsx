import type { ReactElement } from 'react';
import { formatScore } from './format';
import { Text, type TextProps } from './text';

const SIZES = {
  row: { fontSize: 26, lineHeight: 34 },
  large: { fontSize: 44, lineHeight: 54 },
  hero: { fontSize: 88, lineHeight: 100 },
};
const MAX_FONT_SCALE = 1.3;

interface ScoreNumeralProps extends Omit<TextProps, 'variant' | 'children'> {
  score: number;
  size?: keyof typeof SIZES;
}

export function ScoreNumeral({ score, size = 'row', style, ...textProps }: ScoreNumeralProps): ReactElement {
  return (
    <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE} style={[SIZES[size], style]} {...textProps}>
      {formatScore(score)}
    </Text>
  );
}
