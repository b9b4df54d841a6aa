import {
  countOf,
  formatCentsShort,
  POINTS_PER_HOUR,
  POINTS_PER_REDEMPTION,
  SCORE_WINDOW_MONTHS,
  scoreCents,
  toPoints,
  type Impact,
  type Org,
  type Sponsor,
} from '@goodround/contract';
import type { ReactElement } from 'react';
import { FactsCard } from '@/components/ui/FactsCard';
import { Section } from '@/components/ui/Section';
import { formatPoints } from '@/utils/labels';

const worth = (part: Partial<Impact>): string => `${formatPoints(toPoints(scoreCents(part)))} pts`;

/** How the score adds up. For a sponsor it is also the impact dashboard. */
export function ImpactCard({ profile }: { profile: Org | Sponsor }): ReactElement {
  const { giftCents, volunteerHours, redemptions } = profile.impact;
  const isSponsor = 'campaignsSponsored' in profile;
  return (
    <Section title={`Impact score: ${profile.impactScore > 0 ? formatPoints(profile.impactScore) : 'New'}`}>
      <FactsCard
        facts={[
          {
            icon: 'heart-outline',
            label: `${isSponsor ? 'Raised through coupons' : `Raised in ${SCORE_WINDOW_MONTHS} months`} (1 pt a dollar)`,
            value: `${formatCentsShort(giftCents)} · ${worth({ giftCents })}`,
          },
          isSponsor
            ? {
                icon: 'megaphone-outline',
                label: 'Campaigns sponsored',
                value: String(profile.campaignsSponsored),
              }
            : {
                icon: 'time-outline',
                label: `Volunteered (${POINTS_PER_HOUR} pts an hour)`,
                value: `${countOf(volunteerHours, 'hour')} · ${worth({ volunteerHours })}`,
              },
          {
            icon: 'pricetag-outline',
            label: `Coupons redeemed (${POINTS_PER_REDEMPTION} pts each)`,
            value: `${countOf(redemptions, 'coupon')} · ${worth({ redemptions })}`,
          },
        ]}
      />
    </Section>
  );
}
