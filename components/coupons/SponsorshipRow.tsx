import { describeTerms, type Sponsorship } from '@goodround/contract';
import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { IconLine } from '@/components/ui/IconLine';
import { ItemRow } from '@/components/ui/ItemRow';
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
      subtitle={offer.text}
      leading={<Avatar name={offer.sponsorName} kind="sponsor" />}
      detail={
        <>
          <IconLine icon="megaphone-outline" text={`${campaign.title} · ${campaign.orgName}`} />
          <IconLine icon="gift-outline" text={describeEarning(offer, campaign.type)} />
          <IconLine icon="calendar-outline" text={describeTerms(offer)} />
          <IconLine
            icon="information-circle-outline"
            text={decisionReason !== null && `Reason: ${decisionReason}`}
          />
        </>
      }
      aside={offer.issuedCount > 0 ? `${offer.issuedCount} issued` : undefined}
      pills={<StatePill state={state} />}
    >
      {children}
    </ItemRow>
  );
}
