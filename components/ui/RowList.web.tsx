import {
  startTransition,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { RowListProps } from './RowList';

const FIRST_ROWS = 10;

interface RowProps<T> {
  item: T;
  index: number;
  renderItem: RowListProps<T>['renderItem'];
}

function Row<T>({ item, index, renderItem }: RowProps<T>): ReactElement {
  return renderItem(item, index);
}

/**
 * Keeps every row, so that the browser scrolls with no help from script, where FlatList would measure and replace
 * rows on each frame. A new page is added a row a frame, since all of it at once would hold up a frame.
 */
export function RowList<T>({
  items,
  idOf,
  renderItem,
  header,
  footer,
  onNearEnd,
}: RowListProps<T>): ReactElement {
  const rows = useDeferredValue(
    useMemo(
      () =>
        items.map((item, index) => (
          <Row key={idOf(item)} item={item} index={index} renderItem={renderItem} />
        )),
      [items, idOf, renderItem],
    ),
  );
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  const showsAll = shownCount >= rows.length;
  useEffect(() => {
    if (showsAll) return;
    const frame = requestAnimationFrame(() => startTransition(() => setShownCount(shownCount + 1)));
    return () => cancelAnimationFrame(frame);
  }, [showsAll, shownCount]);

  const scroller = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);
  const loadMore = useEffectEvent(() => onNearEnd?.());
  const watchesEnd = showsAll && onNearEnd !== undefined;
  useEffect(() => {
    if (!watchesEnd) return;
    const observer = new IntersectionObserver((seen) => seen.at(-1)?.isIntersecting && loadMore(), {
      root: scroller.current,
      rootMargin: '200%',
    });
    observer.observe(end.current!);
    return () => observer.disconnect();
  }, [watchesEnd, rows.length]);

  return (
    <div
      ref={scroller}
      data-testid="paged-list"
      tabIndex={0}
      className="flex min-h-0 flex-1 basis-0 flex-col overflow-y-auto overflow-x-hidden bg-canvas will-change-scroll"
      style={{ paddingBottom: useBottomInset() }}
    >
      {header}
      <div>{rows.slice(0, shownCount)}</div>
      {showsAll && rows.length === items.length && footer}
      <div ref={end} />
    </div>
  );
}
