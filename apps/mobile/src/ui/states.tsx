import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { PAGE_MARGIN, SPACING, usePalette } from './theme';

const MAX_MESSAGE_WIDTH = 320;

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, message, icon, illustration, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {illustration}
      {icon && <Icon name={icon} size={48} color="fadedInk" />}
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="fadedInk" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={palette.accent} aria-label={label} />
      <Text color="fadedInk" aria-hidden>
        {label}
      </Text>
    </View>
  );
}

interface FailureStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
}: FailureStateProps): ReactElement {
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  return <EmptyState icon="alert-circle-outline" title={title} message={message} action={action} />;
}

export function OfflineState({
  title = 'You’re offline',
  message = 'Connect to the internet to load this.',
  onRetry,
}: FailureStateProps): ReactElement {
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  return <EmptyState icon="cloud-off-outline" title={title} message={message} action={action} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: PAGE_MARGIN,
  },
  text: { maxWidth: MAX_MESSAGE_WIDTH, textAlign: 'center' },
  action: { minWidth: 160, marginTop: SPACING.md },
});
