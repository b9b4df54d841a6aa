import type { ReactElement } from 'react';
import { ProfileDetails } from '@/components/profiles/ProfileDetails';
import type { ScreenProps } from '@/types/navigation';

export function SponsorScreen({ route }: ScreenProps<'Sponsor'>): ReactElement {
  return <ProfileDetails kind="sponsor" id={route.params.id} />;
}
