import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, Row, usePalette, type IconName } from '../../ui';

interface ActionRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
  loading?: boolean;
}

export function ActionRow({
  icon,
  destructive = false,
  loading = false,
  ...rowProps
}: ActionRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Row
      {...rowProps}
      titleColor={destructive ? 'noRep' : 'ink'}
      disabled={loading}
      aria-busy={loading}
      trailing={
        loading ? (
          <ActivityIndicator color={palette.accent} aria-hidden />
        ) : (
          <Icon name={icon} color={destructive ? 'noRep' : 'fadedInk'} />
        )
      }
    />
  );
}
