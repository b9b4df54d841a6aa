import { conflict } from '../../config/refusal';
import type { Row } from '../../models/tables';
import type { Context } from '../../services/context';
import { updateProfile } from './writeProfile';

const BATCH_SIZE = 5000;

export type OrgListing = Pick<
  Row<'profiles'>,
  'id' | 'name' | 'taxId' | 'status' | 'verified' | 'paypalEmail' | 'feesOwedCents'
> & { ownerEmail: string | null; sharesTaxId: boolean };

/** Every nonprofit, and each deleted one that still owes fees, with what an operator needs to verify it. */
export async function* listOrgs({ db }: Context): AsyncGenerator<OrgListing> {
  const orgs = db
    .selectFrom('profiles')
    .where('kind', '=', 'org')
    .where((eb) => eb('status', '<>', 'deleted').or('feesOwedCents', '>', 0));
  const shared = await orgs
    .select('taxId')
    .groupBy('taxId')
    .having((eb) => eb.fn.countAll(), '>', 1)
    .execute();
  const sharedTaxIds = new Set(shared.map(({ taxId }) => taxId));
  for (let afterKey: number | undefined = 0; afterKey !== undefined;) {
    const batch: (Omit<OrgListing, 'sharesTaxId'> & { key: number })[] = await orgs
      .leftJoin('users', 'users.id', 'profiles.ownerUserId')
      .select(['profiles.id', 'key', 'name', 'taxId', 'status', 'verified', 'paypalEmail', 'feesOwedCents'])
      .select('users.email as ownerEmail')
      .where('key', '>', afterKey)
      .orderBy('key')
      .limit(BATCH_SIZE)
      .execute();
    for (const org of batch) yield { ...org, sharesTaxId: sharedTaxIds.has(org.taxId) };
    afterKey = batch.at(-1)?.key;
  }
}

export function verifyOrg(context: Context, id: string): Promise<Row<'profiles'>> {
  return updateProfile(context, id, ({ kind }) => {
    if (kind !== 'org') throw conflict('Only a nonprofit can be verified');
    return { verified: true };
  });
}

export function suspendProfile(context: Context, id: string): Promise<Row<'profiles'>> {
  return updateProfile(context, id, () => ({ status: 'suspended' }));
}

/** Returns a profile to what it was, so restoring never publishes a draft. */
export function restoreProfile(context: Context, id: string): Promise<Row<'profiles'>> {
  return updateProfile(context, id, ({ status, publishedAt, name }) => {
    if (status !== 'suspended') throw conflict(`${name} is not suspended`);
    return { status: publishedAt ? 'published' : 'draft' };
  });
}
