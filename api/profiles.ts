import type {
  LedgerEntry,
  Org,
  OrgInput,
  Page,
  Profile,
  ProfileKind,
  Sponsor,
  SponsorInput,
  Waiting,
} from '@goodround/contract';
import { api } from './client';

export interface ProfileOfKind {
  org: Org;
  sponsor: Sponsor;
}

export function getProfile<Kind extends ProfileKind>(kind: Kind, id: string): Promise<ProfileOfKind[Kind]> {
  return api.get(`/${kind}s/${encodeURIComponent(id)}`);
}

/** Creates it where there is no id. */
export function saveProfile(
  kind: ProfileKind,
  id: string | undefined,
  input: OrgInput | SponsorInput,
): Promise<Profile> {
  return id ? api.patch(`/${kind}s/${id}`, input) : api.post(`/${kind}s`, input);
}

export function publishProfile(kind: ProfileKind, id: string): Promise<Profile> {
  return api.post(`/${kind}s/${id}/publish`);
}

export function listLedger(kind: ProfileKind, cursor?: string): Promise<Page<LedgerEntry>> {
  return api.get(`/me/${kind}/ledger`, { cursor });
}

export function countWaiting(): Promise<Waiting> {
  return api.get('/me/org/waiting');
}

export function uploadImage(form: FormData): Promise<{ url: string }> {
  return api.post('/media', form, { timeout: 60_000, headers: { 'Content-Type': 'multipart/form-data' } });
}
