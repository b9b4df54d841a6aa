import type {
  Campaign,
  CampaignSummary,
  Coupon,
  DiscoverItem,
  Donation,
  ProfileKind,
} from '@goodround/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getCampaign, listOwnCampaigns } from '@/api/campaigns';
import { getCoupon } from '@/api/coupons';
import { discover, type Search } from '@/api/discovery';
import { getDonation } from '@/api/donations';
import { getProfile, type ProfileOfKind } from '@/api/profiles';
import { catchUp, savedItem } from './ownLists';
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

export function useCoupon(id: string): UseQueryResult<Coupon> {
  return useResource(['me', 'coupon', id], () => getCoupon(id), {
    initialData: () => savedItem('coupons', id),
    // The holder sees it turn to "Redeemed" while standing at the till.
    refetchInterval: ({ state }) => state.data?.state === 'issued' && 5000,
  });
}

export function useDonation(id: string): UseQueryResult<Donation> {
  const query = useResource(['me', 'donation', id], () => getDonation(id), {
    initialData: () => savedItem('donations', id),
    refetchInterval: ({ state: { data } }) =>
      data?.state === 'pending' ? 2000 : Boolean(data?.mayStillSucceed) && 10_000,
  });
  // A gift succeeds with no action of the app's, and changes totals, ranks and coupons.
  const hasSucceeded = query.data?.state === 'succeeded';
  useEffect(() => {
    if (hasSucceeded) catchUp();
  }, [hasSucceeded]);
  return query;
}
