import { useState, type ReactElement } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useOffline } from '@/stores/offline';
import { colors } from '@/utils/theme';

export interface RowListProps<T> {
  items: T[];
  idOf: (item: T) => string;
  renderItem: (item: T, index: number) => ReactElement;
  header?: ReactElement;
  /** Follows the rows, or stands in their place where there are none. */
  footer?: ReactElement | null;
  /** Left out while there is nothing to load. */
  onNearEnd?: () => void;
  /** For a pull on the list, which only phones have. */
  onRefresh: () => Promise<unknown>;
}

/** A scrolling column of rows, of which a phone keeps only those near the screen. */
export function RowList<T>({
  items,
  idOf,
  renderItem,
  header,
  footer,
  onNearEnd,
  onRefresh,
}: RowListProps<T>): ReactElement {
  const offline = useOffline();
  const [pulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void onRefresh().finally(() => setPulled(false));
  }

  return (
    <FlatList
      data={items}
      keyExtractor={idOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={footer}
      ListFooterComponent={items.length > 0 ? footer : null}
      onEndReached={onNearEnd}
      onEndReachedThreshold={2}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useBottomInset() }}
      refreshControl={
        <RefreshControl
          refreshing={pulled && !offline}
          onRefresh={refresh}
          colors={[colors.accent.DEFAULT]}
          tintColor={colors.accent.DEFAULT}
        />
      }
    />
  );
}
