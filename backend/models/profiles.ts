import { PROFILE_NOUNS, type ProfileKind } from '@goodround/contract';
import { forbidden } from '../config/refusal';
import type { Db, Row } from './tables';

/** The account's own nonprofit or sponsor, for the actions that need one. */
export function ownProfile(db: Db, userId: string, kind: ProfileKind): Promise<Row<'profiles'>> {
  return db
    .selectFrom('profiles')
    .selectAll()
    .where((eb) => eb.and({ ownerUserId: userId, kind }))
    .executeTakeFirstOrThrow(() => forbidden(`Create a ${PROFILE_NOUNS[kind]} profile first`));
}

export function isOwner(profile: Pick<Row<'profiles'>, 'ownerUserId'>, userId: string | undefined): boolean {
  return profile.ownerUserId === userId;
}

export function requireOwner(profile: Row<'profiles'>, userId: string): void {
  if (isOwner(profile, userId)) return;
  throw forbidden(`Only this ${PROFILE_NOUNS[profile.kind]}'s own account can do that`);
}
