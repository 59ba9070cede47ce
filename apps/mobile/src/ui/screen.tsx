import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { goBack } from './go-back';
import { SnackbarAnchor } from './snackbar';
import { Text } from './text';
import { COLUMN_STYLE, PAGE_MARGIN, SPACING, TAB_BAR_HEIGHT, usePalette } from './theme';

const HEADER_HEIGHT = 56;

interface ScreenHeaderProps {
  title?: string;
  /** `stack` has a Back button and `modal` a Close button; `tab` and `root` have a large title instead. */
  kind?: 'stack' | 'modal' | 'tab' | 'root';
  onBack?: () => void;
  headerActions?: ReactNode;
}

function ScreenHeader({
  title,
  kind,
  onBack = goBack,
  headerActions,
}: ScreenHeaderProps): ReactElement | null {
  const hasBackButton = kind === 'stack' || kind === 'modal';
  if (!hasBackButton && title === undefined) return null;
  return (
    <View style={[styles.header, !hasBackButton && styles.largeHeader]}>
      {kind === 'stack' && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      {kind === 'modal' && <IconButton icon="close" label="Close" onPress={onBack} />}
      <View style={styles.title}>
        {title !== undefined && (
          <Text variant={hasBackButton ? 'heading' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {headerActions}
    </View>
  );
}

interface ScrollingContentProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  hasFooter: boolean;
}

/** Hairlines mark the edges at which the header and the footer clip the content. */
function ScrollingContent({ hasFooter, ...scrollViewProps }: ScrollingContentProps): ReactElement {
  const { rule, paper } = usePalette();
  const [isScrolled, setIsScrolled] = useState(false);
  const borderColors = {
    borderTopColor: isScrolled ? rule : paper,
    borderBottomColor: hasFooter ? rule : paper,
  };
  return (
    <View style={[styles.scrollFrame, borderColors]}>
      <ScrollView
        {...scrollViewProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.scrollContent}
      />
    </View>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  /** `scroll`: scrolling column with page margins. `fixed`: column without margins. `full`: the whole width. */
  layout?: 'scroll' | 'fixed' | 'full';
  /** Stays above the home bar, the tab bar or the keyboard. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children?: ReactNode;
}

export function Screen({
  kind = 'stack',
  layout = 'scroll',
  footer,
  refreshControl,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomBarsHeight = (footer ? footerHeight : 0) + (kind === 'tab' ? TAB_BAR_HEIGHT : 0);
  const frameStyle = {
    backgroundColor: palette.paper,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar applies the bottom inset itself.
    paddingBottom: kind === 'tab' ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, frameStyle]}>
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms use padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader kind={kind} {...headerProps} />
        {layout === 'scroll' ? (
          <ScrollingContent hasFooter={Boolean(footer)} refreshControl={refreshControl}>
            {children}
          </ScrollingContent>
        ) : (
          <View style={[styles.fill, layout === 'fixed' && COLUMN_STYLE]}>{children}</View>
        )}
        {footer ? (
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {bottomBarsHeight > 0 && <SnackbarAnchor bottomOffset={bottomBarsHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...COLUMN_STYLE,
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  largeHeader: { paddingLeft: PAGE_MARGIN, paddingTop: SPACING.sm },
  title: { flex: 1, paddingVertical: SPACING.sm },
  scrollFrame: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  scrollContent: { ...COLUMN_STYLE, flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xl },
  footer: { ...COLUMN_STYLE, gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
});
