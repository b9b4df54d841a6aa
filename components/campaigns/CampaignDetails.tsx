import { formatMoment, isOpen, raisesMoney, type Campaign } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { OfferCard } from '@/components/coupons/OfferCard';
import { FavoriteAndShare } from '@/components/favorites/FavoriteAndShare';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FactsCard } from '@/components/ui/FactsCard';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Paragraph, Title } from '@/components/ui/Prose';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatePill } from '@/components/ui/StatePill';
import { openSignedIn } from '@/hooks/signInGate';
import { useOffline } from '@/stores/offline';
import { useUser } from '@/stores/session';
import { CAMPAIGN_TYPE_LABELS, describeArea, describeEarning, describeRaised } from '@/utils/labels';
import { CAMPAIGN_ICONS } from './CampaignAvatar';
import { OrganizerActions } from './OrganizerActions';
import { RoleList } from './RoleList';

function Progress({ campaign }: { campaign: Campaign }): ReactElement {
  return (
    <View className="gap-2">
      <Text className="text-lg font-semibold text-ink">{describeRaised(campaign)}</Text>
      {campaign.goalCents !== null && (
        <ProgressBar label="Progress to the goal" fraction={campaign.raisedCents / campaign.goalCents} />
      )}
    </View>
  );
}

function DonateButton({ campaign: { id, giftsClosedReason } }: { campaign: Campaign }): ReactElement {
  const offline = useOffline();
  return (
    <>
      <Notice tone="neutral" message={giftsClosedReason} />
      <Button
        label="Donate"
        disabled={offline || giftsClosedReason !== null}
        onPress={() => openSignedIn({ name: 'Donate', params: { campaignId: id } })}
      />
    </>
  );
}

export function CampaignDetails({ campaign }: { campaign: Campaign }): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const { id, type, title, state, orgId, orgName, offers } = campaign;
  const coupons = offers.length > 0 && (
    <Section title="Sponsor coupons">
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} earnedBy={describeEarning(offer, type)} />
      ))}
    </Section>
  );
  return (
    <Screen footer={raisesMoney(type) && <DonateButton campaign={campaign} />}>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <Pill tone="info" icon={CAMPAIGN_ICONS[type]} label={CAMPAIGN_TYPE_LABELS[type]} />
          <StatePill state={state} />
        </View>
        <Title>{title}</Title>
        <Pressable
          role="link"
          onPress={() => navigation.navigate('Org', { id: orgId })}
          className="min-h-11 flex-row items-center gap-2 active:opacity-70"
        >
          <Avatar name={orgName} imageUrl={campaign.thumbnailUrl} size={32} />
          <Text className="shrink text-base font-medium text-accent">{orgName}</Text>
        </Pressable>
      </View>
      {user?.orgId === orgId && <OrganizerActions campaign={campaign} />}
      {type === 'coupon_night' && coupons}
      {raisesMoney(type) && <Progress campaign={campaign} />}
      <Paragraph>{campaign.description}</Paragraph>
      {state !== 'draft' && (
        <FavoriteAndShare
          target={{ targetType: 'campaign', targetId: id }}
          favorited={campaign.favorited}
          shareText={`Join me in supporting ${title}, by ${orgName}.`}
        />
      )}
      {!raisesMoney(type) && <RoleList campaign={campaign} />}
      {type !== 'coupon_night' && coupons}
      {user?.sponsorId && isOpen(state) && (
        <Button
          variant="secondary"
          icon="pricetag-outline"
          label="Offer coupon"
          onPress={() => navigation.navigate('OfferCoupon', { campaignId: id })}
        />
      )}
      <FactsCard
        facts={[
          {
            icon: 'calendar-outline',
            label: 'Start',
            value: formatMoment(campaign.startAt, campaign.timeZone),
          },
          { icon: 'flag-outline', label: 'End', value: formatMoment(campaign.endAt, campaign.timeZone) },
          {
            icon: 'location-outline',
            label: 'Area',
            value: describeArea(campaign.area),
          },
        ]}
      />
    </Screen>
  );
}
