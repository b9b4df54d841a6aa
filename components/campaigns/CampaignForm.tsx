import { CAMPAIGN_TYPES, raisesMoney, type Campaign, type CampaignType, type Org } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { publishCampaign, saveCampaign } from '@/api/campaigns';
import { DraftNotice } from '@/components/account/DraftNotice';
import { AreaEditor } from '@/components/areas/AreaEditor';
import { Button } from '@/components/ui/Button';
import { FormChoice, FormText } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { PublishButtons } from '@/components/ui/PublishButtons';
import { Section } from '@/components/ui/Section';
import { usePublishingForm } from '@/hooks/usePublishingForm';
import type { ScreenProps } from '@/types/navigation';
import {
  campaignFormSchema,
  newCampaignValues,
  toCampaignInput,
  valuesOfCampaign,
} from '@/utils/campaignValues';
import { CAMPAIGN_TYPE_LABELS, describeFee } from '@/utils/labels';
import { RoleFields } from './RoleFields';
import { TimeField } from './TimeField';
import { TimeZoneField } from './TimeZoneField';

const TYPES = CAMPAIGN_TYPES.map((value) => ({ value, label: CAMPAIGN_TYPE_LABELS[value] }));

const TYPE_HINTS: Record<CampaignType, string> = {
  fundraising: 'People give toward a goal.',
  coupon_night: "A fundraiser that puts its sponsors' coupons first.",
  volunteering: 'People pledge shifts. Always free.',
};

export function CampaignForm({ org, campaign }: { org: Org; campaign?: Campaign }): ReactElement {
  const navigation = useNavigation<ScreenProps<'CampaignEditor'>['navigation']>();
  const [defaults] = useState(() =>
    campaign ? valuesOfCampaign(campaign) : newCampaignValues(org.areas[0]!),
  );
  const form = usePublishingForm({
    id: campaign?.id,
    defaults,
    schema: campaignFormSchema,
    toInput: toCampaignInput,
    save: saveCampaign,
    publish: publishCampaign,
    onDone: (id) =>
      campaign ? navigation.popTo('Campaign', { id }) : navigation.replace('Campaign', { id }),
  });
  const { type, startAt, endAt, timeZone, area } = form.values;
  const isDraft = !campaign || campaign.state === 'draft';
  return (
    <FormScreen form={form} footer={<PublishButtons form={form} isDraft={isDraft} />}>
      <DraftNotice kind="org" profile={org} />
      <FormChoice
        form={form}
        name="type"
        label="Type"
        options={TYPES}
        hint={raisesMoney(type) ? `${TYPE_HINTS[type]} ${describeFee(org)}` : TYPE_HINTS[type]}
        disabled={!isDraft}
      />
      <Notice
        tone="caution"
        message={
          raisesMoney(type) && !org.paypalEmail
            ? 'To take gifts, your profile needs a PayPal e-mail. You can save a draft meanwhile.'
            : null
        }
      >
        <Button
          compact
          variant="outline"
          label="Add it to your profile"
          onPress={() => navigation.navigate('OrgEditor')}
        />
      </Notice>
      <FormText form={form} name="title" label="Title" />
      <FormText form={form} name="description" label="Description" multiline />
      {raisesMoney(type) && (
        <FormText form={form} name="goalCents" label="Goal (optional)" prefix="$" inputMode="decimal" />
      )}
      <Section title="When">
        <TimeField
          label="Start"
          value={startAt}
          onChange={(next) => form.set('startAt', next)}
          error={form.errorOf('startAt')}
        />
        <TimeField
          label="End"
          value={endAt}
          onChange={(next) => form.set('endAt', next)}
          error={form.errorOf('endAt')}
        />
        <TimeZoneField value={timeZone} onChange={(zone) => form.set('timeZone', zone)} />
      </Section>
      {!raisesMoney(type) && <RoleFields form={form} initial={defaults.roles} />}
      <Section title="Where people find it">
        <AreaEditor
          single
          onHold={(reason) => form.hold('area', reason)}
          areas={[area]}
          onChange={([next]) => next && form.set('area', next)}
        />
      </Section>
    </FormScreen>
  );
}
