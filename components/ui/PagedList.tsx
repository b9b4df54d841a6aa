import { useState, type ReactElement } from 'react';
import { FlatList, Platform, RefreshControl, View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { PagedItems } from '@/hooks/usePagedList';
import { useOffline } from '@/stores/offline';
import { colors } from '@/utils/theme';
import { Loader } from './Loader';
import { Spinner } from './Spinner';

// A browser lays out a long column of blocks faster than a flex one.
const STACKED_ROWS = Platform.OS === 'web' ? ({ display: 'block' } as object) : undefined;

interface PagedListProps<T> {
  list: PagedItems<T>;
  renderItem: (item: T, index: number) => ReactElement;
  /** An `EmptyState`. */
  empty: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Follows the last row of the last page. */
  footer?: ReactElement;
}

export function PagedList<T>({ list, renderItem, empty, header, footer }: PagedListProps<T>): ReactElement {
  const offline = useOffline();
  const paddingBottom = useBottomInset();
  const [pulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void list.refetch().finally(() => setPulled(false));
  }

  const more = offline || list.error ? null : <Spinner />;
  return (
    <View className="flex-1 bg-canvas">
      <Loader query={list}>
        {(items) => (
          <FlatList
            testID="paged-list"
            data={items}
            keyExtractor={list.idOf}
            renderItem={({ item, index }) => renderItem(item, index)}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            ListFooterComponent={list.hasMore ? more : items.length > 0 ? footer : null}
            onEndReached={list.loadMore}
            onEndReachedThreshold={2}
            initialNumToRender={8}
            // Small batches keep each frame short while scrolling.
            maxToRenderPerBatch={2}
            updateCellsBatchingPeriod={16}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[{ flexGrow: 1, paddingBottom }, items.length > 0 && STACKED_ROWS]}
            refreshControl={
              <RefreshControl
                refreshing={pulled && !offline}
                onRefresh={refresh}
                colors={[colors.accent.DEFAULT]}
                tintColor={colors.accent.DEFAULT}
              />
            }
          />
        )}
      </Loader>
    </View>
  );
}
