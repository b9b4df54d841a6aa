import { MAX_VIDEOS, type Org, type ProfileKind, type Sponsor } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AreaEditor } from '@/components/areas/AreaEditor';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { PublishButtons } from '@/components/ui/PublishButtons';
import { Section } from '@/components/ui/Section';
import type { Form } from '@/hooks/useCheckedForm';
import { useProfileForm, type ProfileValues } from '@/hooks/useProfileForm';
import type { ScreenProps } from '@/types/navigation';
import { CONSOLE_SCREENS } from '@/utils/screenNames';
import { ImagesField } from './ImagesField';

function OrgFields({ form, isVerified }: { form: Form<ProfileValues>; isVerified: boolean }): ReactElement {
  return (
    <>
      <Notice
        tone="caution"
        message={
          isVerified ? 'If you change the name, tax ID or PayPal e-mail, you must be verified again.' : null
        }
      />
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormText
        form={form}
        name="taxId"
        label="Tax ID (EIN)"
        placeholder="12-3456789"
        inputMode="numeric"
        hint="Your public IRS filing will show on your profile."
      />
      <FormText form={form} name="story" label="Story" placeholder="What you do, and for whom" multiline />
      <FormText
        form={form}
        name="paypalEmail"
        label="PayPal e-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Gifts are paid straight to this account. It is not on your profile, and you can add it later."
      />
    </>
  );
}

export function ProfileForm({ kind, profile }: { kind: ProfileKind; profile?: Org | Sponsor }): ReactElement {
  const navigation = useNavigation<ScreenProps<'OrgEditor'>['navigation']>();
  const form = useProfileForm(kind, profile, () =>
    profile ? navigation.goBack() : navigation.popTo(CONSOLE_SCREENS[kind]),
  );
  const { areas, imageUrls, videoUrls } = form.values;
  return (
    <FormScreen
      form={form}
      footer={<PublishButtons form={form} isDraft={!profile || profile.status === 'draft'} />}
    >
      {kind === 'org' ? (
        <OrgFields form={form} isVerified={Boolean(profile && 'verified' in profile && profile.verified)} />
      ) : (
        <>
          <FormText form={form} name="businessName" label="Business name" autoCapitalize="words" />
          <FormText
            form={form}
            name="offerings"
            label="Offerings"
            placeholder="What you sell or serve"
            multiline
          />
        </>
      )}
      <Section
        title="Where people find you"
        hint="You are listed for anyone who searches inside your circles. Name a county to get a circle that fits it."
      >
        <AreaEditor
          areas={areas}
          onChange={(next) => form.set('areas', next)}
          error={form.errorOf('areas')}
          onHold={(reason) => form.hold('areas', reason)}
        />
      </Section>
      <Section title="Show your work" hint="All of this is optional.">
        <ImagesField
          urls={imageUrls}
          onChange={(next) => form.set('imageUrls', next)}
          error={form.errorOf('imageUrls')}
          onHold={(reason) => form.hold('images', reason)}
        />
        {videoUrls.map((_, index) => (
          <FormText
            key={index}
            form={form}
            name={`videoUrls[${index}]`}
            label={`YouTube link ${index + 1}`}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        ))}
        {videoUrls.length < MAX_VIDEOS && videoUrls.at(-1) !== '' && (
          <Button
            compact
            variant="plain"
            icon="add"
            label="Add another video"
            onPress={() => form.set('videoUrls', [...videoUrls, ''])}
          />
        )}
        <FormText
          form={form}
          name="contact"
          label="Contact"
          placeholder="Address, phone or website"
          multiline
        />
      </Section>
    </FormScreen>
  );
}
