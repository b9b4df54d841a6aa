import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedItems } from '@/hooks/usePagedList';
import { useOffline } from '@/stores/offline';
import { Loader } from './Loader';
import { RowList } from './RowList';
import { Spinner } from './Spinner';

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
  const isLoadable = list.hasMore && !offline && !list.error;
  const more = isLoadable ? <Spinner /> : null;
  return (
    <View className="flex-1 bg-canvas">
      <Loader query={list}>
        {(items) => (
          <RowList
            items={items}
            idOf={list.idOf}
            renderItem={renderItem}
            header={header}
            footer={list.hasMore ? more : items.length > 0 ? footer : empty}
            onNearEnd={isLoadable ? list.loadMore : undefined}
            onRefresh={list.refetch}
          />
        )}
      </Loader>
    </View>
  );
}
