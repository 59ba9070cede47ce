import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorToken } from './palette';
import { usePalette } from './theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 24, color = 'ink' }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
