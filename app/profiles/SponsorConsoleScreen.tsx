import type { ReactElement } from 'react';
import { Console } from '@/components/profiles/Console';
import { OwnProfile } from '@/components/profiles/OwnProfile';
import { MenuRow } from '@/components/ui/MenuRow';
import type { ScreenProps } from '@/types/navigation';

export function SponsorConsoleScreen({ navigation }: ScreenProps<'SponsorConsole'>): ReactElement {
  return (
    <OwnProfile kind="sponsor">
      {(sponsor) => (
        <Console kind="sponsor" profile={sponsor}>
          <MenuRow
            icon="qr-code-outline"
            label="Redeem a coupon"
            onPress={() => navigation.navigate('Redeem')}
          />
          <MenuRow
            icon="megaphone-outline"
            label="Upcoming campaigns"
            hint="Find one to back with a coupon"
            onPress={() => navigation.navigate('UpcomingCampaigns')}
          />
          <MenuRow
            icon="pricetags-outline"
            label="Your offers"
            onPress={() => navigation.navigate('SponsorOffers')}
          />
        </Console>
      )}
    </OwnProfile>
  );
}
