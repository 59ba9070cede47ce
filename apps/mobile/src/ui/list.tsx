import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SectionHeading } from './section-heading';
import { PAGE_MARGIN, SPACING } from './theme';

export type ListEntry<Item> =
  | { kind: 'heading'; key: string; title: string; detail?: string }
  | { kind: 'item'; key: string; item: Item };

interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshControl' | 'testID'
> {
  entries: ListEntry<Item>[];
  renderItem: (item: Item) => ReactElement;
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey: unknown;
}

/** FlashList anchors the visible rows by default, which would hide a row that is inserted at the top. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualized list with section headings and page margins. It fills a `Screen` whose layout is `fixed`. */
export function List<Item>({
  entries,
  renderItem,
  scrollResetKey,
  ...listProps
}: ListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={({ item: entry }) =>
        entry.kind === 'item' ? (
          renderItem(entry.item)
        ) : (
          <SectionHeading title={entry.title} detail={entry.detail} />
        )
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xl },
});
