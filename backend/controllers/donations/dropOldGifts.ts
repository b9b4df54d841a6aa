import { SCORE_WINDOW_MONTHS } from '@goodround/contract';
import { subMonths } from 'date-fns';
import { addImpact } from '../../rules/impact';
import { lockProfiles, write } from '../../rules/transaction';
import type { Context } from '../../services/context';

/** Takes gifts older than the window out of their nonprofits' scores. Raised totals and sponsors keep them. */
export async function dropOldGiftsFromScores({ db, stopping }: Context): Promise<void> {
  const cutoff = subMonths(new Date(), SCORE_WINDOW_MONTHS);
  const oldGifts = db.selectFrom('donations').where('inScore', '=', true).where('succeededAt', '<', cutoff);
  for (const { orgId } of await oldGifts.select('orgId').distinct().execute()) {
    if (stopping.aborted) return;
    await write(db, async (trx) => {
      await lockProfiles(trx, [orgId]);
      const dropped = await trx
        .updateTable('donations')
        .set({ inScore: false })
        .where('id', 'in', oldGifts.select('id').where('orgId', '=', orgId))
        .returning(['amountCents', 'refundedCents'])
        .execute();
      await addImpact(
        trx,
        dropped.map((gift) => ({ profileId: orgId, giftCents: gift.refundedCents - gift.amountCents })),
      );
    });
  }
}
