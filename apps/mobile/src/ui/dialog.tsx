import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Notice } from './notice';
import { Text } from './text';
import { BORDER_RADIUS, PAGE_MARGIN, SPACING, usePalette } from './theme';

const MAX_DIALOG_WIDTH = 440;

interface DialogProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  /** Buttons, right-aligned under the scrolling content. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** Built on the platform's modal, which traps focus and keeps the caller's React context, unlike Paper's portal. */
export function Dialog({ visible, title, onDismiss, actions, children }: DialogProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const surfaceStyle = {
    backgroundColor: palette.sheet,
    borderColor: palette.rule,
    marginTop: insets.top + SPACING.lg,
    marginBottom: insets.bottom + SPACING.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { backgroundColor: palette.scrim }]}>
        <View style={[styles.surface, surfaceStyle]} onAccessibilityEscape={onDismiss}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  /** True while `onConfirm`'s work is running. */
  loading?: boolean;
  /** The user-facing reason that `onConfirm`'s work failed. */
  error?: string | null;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  destructive = false,
  loading = false,
  error,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const actions = (
    <>
      <Button variant="neutral" label={cancelLabel} onPress={dialogProps.onDismiss} />
      <Button
        variant={destructive ? 'danger' : 'text'}
        label={confirmLabel}
        loading={loading}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Dialog {...dialogProps} actions={actions}>
      {message ? <Text>{message}</Text> : null}
      {children}
      {error ? <Notice tone="error" message={error} /> : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  surface: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
  },
  title: { paddingHorizontal: PAGE_MARGIN, paddingTop: PAGE_MARGIN, paddingBottom: SPACING.sm },
  scrollView: { flexGrow: 0, outlineWidth: 0, outlineStyle: 'solid' },
  content: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
});
