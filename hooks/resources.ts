import type {
  Campaign,
  CampaignSummary,
  Coupon,
  DiscoverItem,
  Donation,
  Page,
  ProfileKind,
} from '@goodround/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getCampaign, listOwnCampaigns } from '@/api/campaigns';
import { getCoupon, listCoupons } from '@/api/coupons';
import { discover, type Search } from '@/api/discovery';
import { getDonation, listDonations } from '@/api/donations';
import { listPledges } from '@/api/pledges';
import { getProfile, type ProfileOfKind } from '@/api/profiles';
import { queryClient, refreshQueries } from '@/api/queryCache';
import { usePagedList, type PagedItems } from './usePagedList';
import { useResource } from './useResource';

export function useCampaign(id: string): UseQueryResult<Campaign> {
  return useResource(['campaign', id], () => getCampaign(id));
}

export function useProfile<Kind extends ProfileKind>(
  kind: Kind,
  id: string,
): UseQueryResult<ProfileOfKind[Kind]> {
  return useResource([kind, id], () => getProfile(kind, id));
}

export function useSearch(search: Search): PagedItems<DiscoverItem> {
  return usePagedList(['discover', search], (cursor, signal) => discover(search, cursor, signal));
}

export function useOwnCampaigns(): PagedItems<CampaignSummary> {
  return usePagedList(['me', 'org', 'campaigns'], listOwnCampaigns);
}

export const OWN_LISTS = { donations: listDonations, pledges: listPledges, coupons: listCoupons };

/** An item of one of the person's saved lists, so that its own screen opens at once, and offline too. */
function fromSavedList<T extends { id: string }>(list: string, id: string): T | undefined {
  const saved = queryClient.getQueryData<{ pages: Page<T>[] }>(['me', list]);
  return saved?.pages.flatMap((page) => page.items).find((item) => item.id === id);
}

export function useCoupon(id: string): UseQueryResult<Coupon> {
  return useResource(['me', 'coupon', id], () => getCoupon(id), {
    initialData: () => fromSavedList<Coupon>('coupons', id),
    // The holder sees it turn to "Redeemed" while standing at the till.
    refetchInterval: ({ state }) => state.data?.state === 'issued' && 5000,
  });
}

export function useDonation(id: string): UseQueryResult<Donation> {
  const query = useResource(['me', 'donation', id], () => getDonation(id), {
    initialData: () => fromSavedList<Donation>('donations', id),
    refetchInterval: ({ state: { data } }) =>
      data?.state === 'pending' ? 2000 : Boolean(data?.mayStillSucceed) && 10_000,
  });
  // A gift succeeds with no action of the app's, and changes totals, ranks and coupons.
  const hasSucceeded = query.data?.state === 'succeeded';
  useEffect(() => {
    if (hasSucceeded) void refreshQueries();
  }, [hasSucceeded]);
  return query;
}
