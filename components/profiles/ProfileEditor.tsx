import type { ProfileKind } from '@goodround/contract';
import { useState, type ReactElement } from 'react';
import { FreshLoader } from '@/components/ui/FreshLoader';
import { useProfile } from '@/hooks/resources';
import { useOwnProfileId } from '@/stores/session';
import { ProfileForm } from './ProfileForm';

function SavedProfileForm({ kind, id }: { kind: ProfileKind; id: string }): ReactElement {
  return (
    <FreshLoader query={useProfile(kind, id)}>
      {(profile) => <ProfileForm kind={kind} profile={profile} />}
    </FreshLoader>
  );
}

export function ProfileEditor({ kind }: { kind: ProfileKind }): ReactElement {
  // Fixed on opening, so that the form is not swapped for another when its first save gives the user a profile.
  const [id] = useState(useOwnProfileId(kind));
  return id ? <SavedProfileForm kind={kind} id={id} /> : <ProfileForm kind={kind} />;
}
