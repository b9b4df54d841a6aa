import { describeTerms, type Sponsorship } from '@goodround/contract';
import type { ReactElement, ReactNode } from 'react';
import { ItemRow } from '@/components/ui/ItemRow';
import { Aside } from '@/components/ui/Prose';
import { StatePill } from '@/components/ui/StatePill';
import { describeDeal, describeEarning } from '@/utils/labels';

interface SponsorshipRowProps {
  sponsorship: Sponsorship;
  children?: ReactNode;
}

export function SponsorshipRow({
  sponsorship: { offer, campaign, state, decisionReason },
  children,
}: SponsorshipRowProps): ReactElement {
  return (
    <ItemRow
      title={describeDeal(offer)}
      subtitle={`${offer.text}\nOn ${campaign.title}, by ${campaign.orgName}\n${describeEarning(offer, campaign.type)}. ${describeTerms(offer)}`}
      detail={<Aside>{decisionReason && `Reason: ${decisionReason}`}</Aside>}
      figure={offer.issuedCount > 0 ? `${offer.issuedCount} issued` : undefined}
      pills={<StatePill state={state} />}
    >
      {children}
    </ItemRow>
  );
}
