import type { Area, Place } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { listUpcomingCampaigns } from '@/api/campaigns';
import { discover } from '@/api/discovery';
import { ResultRow } from '@/components/discover/ResultRow';
import { PlaceField } from '@/components/places/PlaceField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedList } from '@/hooks/usePagedList';

/** Campaigns that overlap one of the sponsor's own areas, or that serve any typed place. */
export function UpcomingCampaigns({ areas }: { areas: Area[] }): ReactElement {
  const navigation = useNavigation();
  const [where, setWhere] = useState<number | Place>(0);
  const place = typeof where === 'number' ? undefined : where;
  const list = usePagedList(['upcoming', where], (cursor) =>
    typeof where === 'number'
      ? listUpcomingCampaigns(where, cursor)
      : discover({ kind: 'campaigns', lat: where.lat, lng: where.lng, widen: 0 }, cursor),
  );
  return (
    <PlaceField
      label="Another place"
      placeholder="Look in any ZIP code or city"
      value={place?.label}
      onPick={setWhere}
    >
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Your areas"
        className="shrink-0 grow-0"
        contentContainerClassName="gap-2 px-4 pb-2"
      >
        {areas.map(({ label }, index) => (
          <Chip key={index} label={label} selected={where === index} onPress={() => setWhere(index)} />
        ))}
      </ScrollView>
      <PagedList
        list={list}
        renderItem={(item) => (
          <ResultRow kind="campaigns" item={item} reason={item.areaLabel}>
            <Button
              compact
              variant="secondary"
              label="Offer coupon"
              accessibilityLabel={`Offer coupon: ${item.name}`}
              onPress={() => navigation.navigate('OfferCoupon', { campaignId: item.id })}
            />
          </ResultRow>
        )}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title="No campaigns here yet"
            message="Try another area or place."
          />
        }
      />
    </PlaceField>
  );
}
