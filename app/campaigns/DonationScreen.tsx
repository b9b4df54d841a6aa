import type { ReactElement } from 'react';
import { DonationDetails } from '@/components/donations/DonationDetails';
import { Loader } from '@/components/ui/Loader';
import { useDonation } from '@/hooks/resources';
import type { ScreenProps } from '@/types/navigation';

export function DonationScreen({ route }: ScreenProps<'Donation'>): ReactElement {
  return (
    <Loader query={useDonation(route.params.id)}>
      {(donation) => <DonationDetails donation={donation} />}
    </Loader>
  );
}
