import type { Coupon, Donation, Page, Pledge } from '@goodround/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { listCoupons } from '@/api/coupons';
import { listDonations } from '@/api/donations';
import { listPledges } from '@/api/pledges';
import { queryClient, refreshQueries } from '@/api/queryCache';
import { isLive } from '@/stores/session';
import { pagedQuery, usePagedList, type LoadPage, type PagedItems } from './usePagedList';

interface OwnItems {
  donations: Donation;
  pledges: Pledge;
  coupons: Coupon;
}

type OwnList = keyof OwnItems;

const LOADERS: { [List in OwnList]: LoadPage<OwnItems[List]> } = {
  donations: listDonations,
  pledges: listPledges,
  coupons: listCoupons,
};

const keyOf = (list: string): QueryKey => ['me', list];

/** One of the three lists under My activity. */
export function useOwnList<List extends OwnList>(list: List): PagedItems<OwnItems[List]> {
  return usePagedList(keyOf(list), LOADERS[list]);
}

/** An item as its list last had it, so that its own screen opens at once, and offline too. */
export function savedItem<List extends OwnList>(list: List, id: string): OwnItems[List] | undefined {
  const saved = queryClient.getQueryData<InfiniteData<Page<OwnItems[List]>>>(keyOf(list));
  return saved?.pages.flatMap((page) => page.items).find((item) => item.id === id);
}

/** Loads them ahead of need, so that a coupon is there at a till with no signal. */
export function loadOwnLists(): void {
  for (const [list, load] of Object.entries(LOADERS))
    void queryClient.prefetchInfiniteQuery(pagedQuery<unknown>(keyOf(list), load));
}

/** For a change that the app did not make itself, which may have brought a coupon. */
export function catchUp(): void {
  void refreshQueries();
  if (isLive()) loadOwnLists();
}
