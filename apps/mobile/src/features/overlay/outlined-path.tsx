import { DashPathEffect, Group, Path, type SkPath } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { DARK_PALETTE, type ColorToken } from '../../ui';

const OUTLINE_WIDTH = 1.25;
const DASH_INTERVALS = [6, 7];

interface OutlinedPathProps {
  path: SkPath | DerivedValue<SkPath>;
  color: ColorToken;
  width: number;
  dashed?: boolean;
  opacity?: number;
}

/** A stroke with a dark outline, which keeps it visible on any footage. */
export function OutlinedPath({ path, color, width, dashed, opacity = 1 }: OutlinedPathProps): ReactElement {
  return (
    <Group style="stroke" strokeCap="round" strokeJoin="round" opacity={opacity}>
      {dashed && <DashPathEffect intervals={DASH_INTERVALS} />}
      <Path path={path} color={DARK_PALETTE.scrim} strokeWidth={width + 2 * OUTLINE_WIDTH} />
      <Path path={path} color={DARK_PALETTE[color]} strokeWidth={width} />
    </Group>
  );
}
