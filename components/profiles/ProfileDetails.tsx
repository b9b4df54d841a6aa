import { APP_NAME, type ProfileKind } from '@goodround/contract';
import type { ReactElement } from 'react';
import { FavoriteAndShare } from '@/components/favorites/FavoriteAndShare';
import { AreasPicture } from '@/components/map/AreasPicture';
import { Loader } from '@/components/ui/Loader';
import { Paragraph } from '@/components/ui/Prose';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useProfile } from '@/hooks/resources';
import { nameOf } from '@/utils/labels';
import { Gallery } from './Gallery';
import { ImpactCard } from './ImpactCard';
import { ProfileCampaigns } from './ProfileCampaigns';
import { ProfileHeading } from './ProfileHeading';
import { TaxCard } from './TaxCard';
import { Video } from './Video';

/** A nonprofit's or a sponsor's public page. */
export function ProfileDetails({ kind, id }: { kind: ProfileKind; id: string }): ReactElement {
  return (
    <Loader query={useProfile(kind, id)}>
      {(profile) => (
        <Screen>
          <Gallery urls={profile.imageUrls} name={nameOf(profile)} />
          <ProfileHeading kind={kind} profile={profile} />
          {profile.status === 'published' && (
            <FavoriteAndShare
              target={{ targetType: kind, targetId: id }}
              favorited={profile.favorited}
              shareText={`Meet ${nameOf(profile)} on ${APP_NAME}.`}
            />
          )}
          <Paragraph>{'story' in profile ? profile.story : profile.offerings}</Paragraph>
          {kind === 'org' && <ProfileCampaigns kind={kind} id={id} />}
          {profile.videoUrls.map((url, index) => (
            <Video key={url} url={url} number={index + 1} />
          ))}
          <ImpactCard profile={profile} />
          {'taxId' in profile ? <TaxCard org={profile} /> : <ProfileCampaigns kind={kind} id={id} />}
          <Section title="Areas served">
            <AreasPicture areas={profile.areas} />
          </Section>
          {profile.contact !== '' && (
            <Section title="Contact">
              <Paragraph>{profile.contact}</Paragraph>
            </Section>
          )}
        </Screen>
      )}
    </Loader>
  );
}
