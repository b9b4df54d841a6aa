import { formatCents, formatDate } from '@goodround/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listLedger } from '@/api/profiles';
import { OwnProfile } from '@/components/profiles/OwnProfile';
import { EmptyState } from '@/components/ui/EmptyState';
import { FactsCard } from '@/components/ui/FactsCard';
import { ItemRow } from '@/components/ui/ItemRow';
import { PagedList } from '@/components/ui/PagedList';
import { Aside } from '@/components/ui/Prose';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/types/navigation';
import { deviceTimeZone } from '@/utils/deviceTimeZone';
import { describeFee } from '@/utils/labels';

export function LedgerScreen({ route }: ScreenProps<'Ledger'>): ReactElement {
  const kind = route.params.kind === 'sponsor' ? 'sponsor' : 'org';
  const list = usePagedList(['me', kind, 'ledger'], (cursor) => listLedger(kind, cursor));
  return (
    <OwnProfile kind={kind}>
      {(profile) => (
        <PagedList
          list={list}
          header={
            <View className="gap-3 p-4">
              <FactsCard
                facts={[
                  {
                    icon: 'wallet-outline',
                    label: 'Credit balance',
                    value: formatCents(profile.creditCents ?? 0),
                  },
                  'feesOwedCents' in profile && {
                    icon: 'receipt-outline',
                    label: 'Fees owed',
                    value: formatCents(profile.feesOwedCents ?? 0),
                  },
                ]}
              />
              <Aside>
                {'taxId' in profile
                  ? `${describeFee(profile)} Volunteering is free, and nothing recurs.`
                  : 'Offering and redeeming coupons is free, and nothing recurs.'}
              </Aside>
            </View>
          }
          renderItem={({ reason, createdAt, deltaCents }) => (
            <ItemRow
              title={reason}
              subtitle={formatDate(createdAt, deviceTimeZone())}
              figure={`${deltaCents > 0 ? '+' : ''}${formatCents(deltaCents)}`}
            />
          )}
          empty={<EmptyState icon="wallet-outline" title="No entries yet" />}
        />
      )}
    </OwnProfile>
  );
}
