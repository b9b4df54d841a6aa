import { schedule } from 'node-cron';
import { announceCampaigns } from '../controllers/campaigns/announceCampaigns';
import { dropOldGiftsFromScores } from '../controllers/donations/dropOldGifts';
import { sweepDonations } from '../controllers/donations/sweep';
import { deleteOutdatedRows } from '../controllers/housekeeping';
import { deleteUnusedImages } from '../controllers/images';
import { sendNotices } from '../controllers/sendNotices';
import { syncTaxFilingsIfDue } from '../controllers/taxSync';
import { tidyListings } from '../models/listings';
import type { Context } from '../services/context';

const EVERY_SECOND = '* * * * * *';
const EVERY_5_SECONDS = '*/5 * * * * *';
const EVERY_MINUTE = '* * * * *';
const HOURLY = '41 * * * *';
const DAILY = '17 8 * * *';

// Every API process runs them all. Each job claims its work in the database, so none is done twice.
const JOBS: [name: string, when: string, run: (context: Context) => Promise<unknown>][] = [
  ['send notices', EVERY_SECOND, sendNotices],
  ['sweep donations', EVERY_SECOND, sweepDonations],
  ['announce campaigns', EVERY_5_SECONDS, announceCampaigns],
  ['tidy listings', EVERY_MINUTE, ({ db }) => tidyListings(db)],
  ['sync tax filings', HOURLY, syncTaxFilingsIfDue],
  ['drop old gifts from scores', DAILY, dropOldGiftsFromScores],
  ['delete outdated rows', DAILY, deleteOutdatedRows],
  ['delete unused images', DAILY, deleteUnusedImages],
];

/** Runs each job now, to catch up on what a stopped server missed, and then on time. Gives the way to stop. */
export function startJobs(context: Context): () => Promise<void> {
  const running = new Map<string, Promise<unknown>>();
  const tasks = JOBS.map(([name, when, run]) => {
    const runUnlessRunning = (): void => {
      if (running.has(name)) return;
      const attempt = run(context).catch((err: unknown) =>
        context.log.error({ err, job: name }, 'job failed'),
      );
      running.set(
        name,
        attempt.finally(() => running.delete(name)),
      );
    };
    runUnlessRunning();
    return schedule(when, runUnlessRunning, { timezone: 'UTC', suppressMissedWarning: true });
  });
  return async () => {
    await Promise.all(tasks.map((task) => task.destroy()));
    await Promise.all(running.values());
  };
}
