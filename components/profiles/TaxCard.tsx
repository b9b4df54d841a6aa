import { formatCentsShort, formatMonth, formatTaxId, type Org, type TaxFiling } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { FactsCard, type Fact } from '@/components/ui/FactsCard';
import { Pill } from '@/components/ui/Pill';
import { Aside } from '@/components/ui/Prose';
import { Section } from '@/components/ui/Section';

const dollars = (amount: number | null): string =>
  amount === null ? 'Not reported' : formatCentsShort(amount * 100);

function filingFacts({ taxYear, fiscalYearEnd, totalRevenue, totalExpenses, netAssets }: TaxFiling): Fact[] {
  return [
    {
      icon: 'calendar-outline',
      label: 'Filing year',
      value: `${taxYear} (year ended ${formatMonth(fiscalYearEnd)})`,
    },
    { icon: 'trending-up-outline', label: 'Revenue', value: dollars(totalRevenue) },
    { icon: 'trending-down-outline', label: 'Expenses', value: dollars(totalExpenses) },
    { icon: 'wallet-outline', label: 'Net assets', value: dollars(netAssets) },
  ];
}

export function TaxCard({ org: { taxId, taxFiling, filingsSynced, verified } }: { org: Org }): ReactElement {
  return (
    <Section title="IRS filing" hint={`Tax ID ${formatTaxId(taxId)}`}>
      <FactsCard facts={taxFiling ? filingFacts(taxFiling) : []}>
        {!taxFiling && (
          <View className="gap-1">
            <Text className="text-base font-semibold text-ink">No public filing found</Text>
            <Aside>
              {filingsSynced
                ? 'This is normal for churches and small groups, which need not file these figures. We check again each week.'
                : 'Filings have not been fetched from the IRS yet.'}
            </Aside>
          </View>
        )}
        {verified ? (
          <Pill tone="good" icon="checkmark-circle" label="Verified" />
        ) : (
          <Aside>Not verified: we have not confirmed that this tax ID belongs to this profile.</Aside>
        )}
      </FactsCard>
    </Section>
  );
}
