import { describeTerms, isRedeemable } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemRow } from '@/components/ui/ItemRow';
import { PagedList } from '@/components/ui/PagedList';
import { useOwnList } from '@/hooks/ownLists';
import { describeDeal } from '@/utils/labels';
import { CouponPill } from './CouponPill';
import { ShowCouponButton } from './ShowCouponButton';

export function CouponsTab(): ReactElement {
  return (
    <PagedList
      list={useOwnList('coupons')}
      renderItem={(coupon) => (
        <ItemRow
          title={describeDeal(coupon.offer)}
          subtitle={`${coupon.offer.text}\n${describeTerms(coupon.offer)}`}
          leading={<Avatar name={coupon.offer.sponsorName} kind="sponsor" />}
          pills={<CouponPill coupon={coupon} />}
        >
          {isRedeemable(coupon) && <ShowCouponButton id={coupon.id} />}
        </ItemRow>
      )}
      empty={
        <EmptyState
          icon="pricetag-outline"
          title="No coupons yet"
          message="Local sponsors reward gifts and completed shifts on the campaigns that they back."
        />
      }
    />
  );
}
