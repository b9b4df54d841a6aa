import { describeTerms } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemRow } from '@/components/ui/ItemRow';
import { PagedList } from '@/components/ui/PagedList';
import { StatePill } from '@/components/ui/StatePill';
import { useOwnList } from '@/hooks/ownLists';
import { describeDeal } from '@/utils/labels';

export function CouponsTab(): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      list={useOwnList('coupons')}
      renderItem={({ id, state, offer }) => (
        <ItemRow
          title={describeDeal(offer)}
          subtitle={`${offer.text}\n${describeTerms(offer)}`}
          pills={<StatePill state={state} />}
        >
          {state === 'issued' && (
            <Button
              compact
              variant="secondary"
              icon="qr-code-outline"
              label="Show coupon"
              onPress={() => navigation.navigate('Coupon', { id })}
            />
          )}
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
