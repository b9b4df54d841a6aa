import {
  formatTaxId,
  type Org,
  type OrgInput,
  type ProfileKind,
  type Sponsor,
  type SponsorInput,
} from '@goodround/contract';
import { newOrgSchema, newSponsorSchema } from '@goodround/contract/schemas';
import { useState } from 'react';
import { refreshUser } from '@/api/account';
import { publishProfile, saveProfile } from '@/api/profiles';
import type { AreaDraft } from '@/utils/areaDrafts';
import { usePublishingForm, type PublishingForm } from './usePublishingForm';

/** A sponsor's form leaves the nonprofit's fields alone, and the other way about. */
export interface ProfileValues {
  name: string;
  taxId: string;
  story: string;
  paypalEmail: string;
  businessName: string;
  offerings: string;
  contact: string;
  areas: AreaDraft[];
  imageUrls: string[];
  videoUrls: string[];
}

function valuesOf(profile: Partial<Org & Sponsor> = {}): ProfileValues {
  const {
    name = '',
    taxId,
    story = '',
    businessName = '',
    offerings = '',
    contact = '',
    areas = [],
    imageUrls = [],
  } = profile;
  const videoUrls = profile.videoUrls?.length ? profile.videoUrls : [''];
  const paypalEmail = profile.paypalEmail ?? '';
  return {
    name,
    taxId: taxId ? formatTaxId(taxId) : '',
    story,
    paypalEmail,
    businessName,
    offerings,
    contact,
    areas,
    imageUrls,
    videoUrls,
  };
}

export function useProfileForm(
  kind: ProfileKind,
  profile: Org | Sponsor | undefined,
  onDone: () => void,
): PublishingForm<ProfileValues> {
  const [defaults] = useState(() => valuesOf(profile));
  return usePublishingForm<ProfileValues, OrgInput | SponsorInput>({
    id: profile?.id,
    defaults,
    schema: kind === 'org' ? newOrgSchema : newSponsorSchema,
    toInput: ({ name, taxId, story, paypalEmail, businessName, offerings, ...shared }) =>
      kind === 'org'
        ? { name, taxId, story, paypalEmail, ...shared }
        : { businessName, offerings, ...shared },
    async save(id, input) {
      // An earlier try whose reply was lost may have made it already.
      const knownId = id ?? (await refreshUser())[`${kind}Id`] ?? undefined;
      const saved = await saveProfile(kind, knownId, input);
      // The console finds the profile through the user, and a later refresh would also bring it.
      await refreshUser().catch(() => undefined);
      return saved;
    },
    publish: (id) => publishProfile(kind, id),
    onDone,
  });
}
