import type { ReactElement } from 'react';
import { ProfileDetails } from '@/components/profiles/ProfileDetails';
import type { ScreenProps } from '@/types/navigation';

export function OrgScreen({ route }: ScreenProps<'Org'>): ReactElement {
  return <ProfileDetails kind="org" id={route.params.id} />;
}
