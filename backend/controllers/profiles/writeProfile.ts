import {
  PROFILE_NOUNS,
  type Org,
  type OrgInput,
  type Sponsor,
  type ProfileKind,
  type SponsorInput,
} from '@goodround/contract';
import type { Updateable } from 'kysely';
import { conflict, invalid, notFound } from '../../config/refusal';
import { relist } from '../../models/listings';
import { requireOwner } from '../../models/profiles';
import { newId, type Row, type Tables, type Trx } from '../../models/tables';
import { changeCredit, SIGN_UP_CREDIT } from '../../rules/ledger';
import { lockProfiles, write } from '../../rules/transaction';
import type { Context } from '../../services/context';
import { imageIdIn } from '../../services/imageLinks';
import { readProfile } from './readProfile';

type Input = Partial<OrgInput & SponsorInput>;
type Columns = Updateable<Tables['profiles']>;

async function ownImageIds(trx: Trx, publicUrl: string, userId: string, urls: string[]): Promise<string[]> {
  const uploads = await trx.selectFrom('images').select('id').where('ownerUserId', '=', userId).execute();
  const ids = urls.map((url, index) => {
    const id = imageIdIn(publicUrl, url);
    if (id && uploads.some((upload) => upload.id === id)) return id;
    throw invalid({ [`imageUrls.${index}`]: 'Each image must be one that you uploaded here' });
  });
  return [...new Set(ids)];
}

/** A field that was not sent is undefined, which leaves its column alone. */
async function columnsOf(trx: Trx, publicUrl: string, userId: string, input: Input): Promise<Columns> {
  return {
    name: input.name ?? input.businessName,
    description: input.story ?? input.offerings,
    contact: input.contact,
    areas: input.areas && JSON.stringify(input.areas),
    imageIds: input.imageUrls && (await ownImageIds(trx, publicUrl, userId, input.imageUrls)),
    videoUrls: input.videoUrls,
    taxId: input.taxId,
    paypalEmail: input.paypalEmail === '' ? null : input.paypalEmail,
  };
}

export async function createProfile(
  context: Context,
  userId: string,
  kind: ProfileKind,
  input: OrgInput | SponsorInput,
): Promise<Org | Sponsor> {
  const id = newId();
  await write(context.db, async (trx) => {
    const { name = '', areas = '', ...columns } = await columnsOf(trx, context.publicUrl, userId, input);
    await trx
      .insertInto('profiles')
      .values({ ...columns, id, kind, ownerUserId: userId, name, areas })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => conflict(`This account already has a ${PROFILE_NOUNS[kind]} profile`));
    await changeCredit(trx, [id], SIGN_UP_CREDIT);
  });
  return readProfile(context, kind, id, userId);
}

/** Applies the columns that `change` gives to a locked profile, and shows the result in the next search. */
export function updateProfile(
  { db }: Context,
  id: string,
  change: (profile: Row<'profiles'>, trx: Trx) => Columns | Promise<Columns>,
): Promise<Row<'profiles'>> {
  return write(db, async (trx) => {
    const [profile] = await lockProfiles(trx, [id]);
    if (!profile || profile.status === 'deleted') throw notFound('profile');
    const updated = await trx
      .updateTable('profiles')
      .set(await change(profile, trx))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await relist(trx, [id]);
    return updated;
  });
}

function requireOwn(profile: Row<'profiles'>, userId: string, kind: ProfileKind): void {
  if (profile.kind !== kind) throw notFound(PROFILE_NOUNS[kind]);
  requireOwner(profile, userId);
}

// What the operator checked: who the nonprofit is, and where its money goes.
const VERIFIED_FACTS = ['name', 'taxId', 'paypalEmail'] as const;

export async function editProfile(
  context: Context,
  userId: string,
  kind: ProfileKind,
  id: string,
  input: Input,
): Promise<Org | Sponsor> {
  await updateProfile(context, id, async (profile, trx) => {
    requireOwn(profile, userId, kind);
    const columns = await columnsOf(trx, context.publicUrl, userId, input);
    const factsHold = VERIFIED_FACTS.every((fact) => [undefined, profile[fact]].includes(columns[fact]));
    return { ...columns, verified: profile.verified && factsHold };
  });
  return readProfile(context, kind, id, userId);
}

export async function publishProfile(
  context: Context,
  userId: string,
  kind: ProfileKind,
  id: string,
): Promise<Org | Sponsor> {
  await updateProfile(context, id, (profile) => {
    requireOwn(profile, userId, kind);
    if (profile.status === 'suspended')
      throw conflict('This profile is suspended, so it cannot be published');
    return { status: 'published', publishedAt: profile.publishedAt ?? new Date() };
  });
  return readProfile(context, kind, id, userId);
}
