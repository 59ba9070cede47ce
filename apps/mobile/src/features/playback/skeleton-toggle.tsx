import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../ui';

interface SkeletonToggleProps {
  isVisible: boolean;
  onChange: (isVisible: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonToggle({ isVisible, onChange, style }: SkeletonToggleProps): ReactElement {
  return (
    <IconButton
      icon={isVisible ? 'layers' : 'layers-off-outline'}
      label={isVisible ? 'Hide skeleton' : 'Show skeleton'}
      onPress={() => onChange(!isVisible)}
      style={style}
    />
  );
}
