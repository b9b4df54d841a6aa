import { describeTerms, formatCentsShort, type Sponsorship } from '@goodround/contract';
import type { ReactElement, ReactNode } from 'react';
import { ItemRow } from '@/components/ui/ItemRow';
import { Aside } from '@/components/ui/Prose';
import { StatePill } from '@/components/ui/StatePill';
import { describeDeal } from '@/utils/labels';

interface SponsorshipRowProps {
  sponsorship: Sponsorship;
  children?: ReactNode;
}

export function SponsorshipRow({
  sponsorship: { offer, campaign, state, decisionReason },
  children,
}: SponsorshipRowProps): ReactElement {
  const minimum = `Minimum gift ${formatCentsShort(offer.minDonationCents)}.`;
  return (
    <ItemRow
      title={describeDeal(offer)}
      subtitle={`${offer.text}\nFor ${campaign.title}, by ${campaign.orgName}\n${minimum} ${describeTerms(offer)}`}
      detail={<Aside>{decisionReason && `Reason: ${decisionReason}`}</Aside>}
      figure={offer.issuedCount > 0 ? `${offer.issuedCount} issued` : undefined}
      pills={<StatePill state={state} />}
    >
      {children}
    </ItemRow>
  );
}
