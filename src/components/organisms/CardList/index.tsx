import type { ReactElement, ReactNode } from 'react';

import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/molecules';

import { SCREEN_PADDING } from '@/assets/theme';

interface CardListProps<Item> {
  /** Shown below `header` when there are no items. */
  emptyState?: ReactElement;
  getKey: (item: Item) => string;
  /** Scrolls with the rows. */
  header?: ReactElement;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A virtualised `ListCard`. Its parent must give it a height and must not scroll. */
export function CardList<Item>({
  emptyState,
  getKey,
  header,
  items,
  renderRow,
}: CardListProps<Item>) {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      data={items}
      keyboardShouldPersistTaps="handled"
      keyExtractor={getKey}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ index, item }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_PADDING },
  header: { paddingBottom: 12 },
});
