import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { LiveList } from '@/hooks/useLiveList';
import { SPACING } from '@/theme/theme';
import { RowDivider } from './Card';
import { PendingListState } from './ScreenStates';

interface PagedListProps<Item> {
  list: LiveList<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  /** Spaced cards, or full-width rows with dividers. */
  layout: 'cards' | 'rows';
  header?: ReactElement;
}

/** A virtualised live list, with its loading, failed and empty states. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  layout,
  header,
}: PagedListProps<Item>): ReactElement {
  if (list.status !== 'ready') return <PendingListState list={list} />;
  if (list.items.length === 0) return emptyState;
  return (
    <FlatList
      data={list.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ItemSeparatorComponent={layout === 'rows' ? RowDivider : undefined}
      contentContainerStyle={layout === 'cards' && styles.cards}
    />
  );
}

const styles = StyleSheet.create({ cards: { padding: SPACING.md, gap: 12 } });
