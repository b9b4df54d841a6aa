import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { syncTaxFilings, syncTaxFilingsIfDue } from '../controllers/taxSync';
import { newOrganizer } from './support/builders';
import { startIrsSite, zipOf } from './support/irsSite';
import { startTestServer } from './support/testServer';

const irs = await startIrsSite();
const { url, db, context } = await startTestServer(irs.settings, { jobs: false });
after(() => irs.close());
const { org, patch } = await newOrganizer(url);

const FORM_990 = 'elf,EIN,tax_pd,totrevenue,totfuncexpns,totnetassetend';
const sync = () => syncTaxFilings(context, () => {});
const publish = async (name, ...lines) => irs.files.set(name, await zipOf(lines.join('\r\n')));

async function card(taxId) {
  const { taxFiling: filing } = await patch(`/orgs/${org.id}`, { taxId });
  return (
    filing && [
      filing.taxYear,
      filing.fiscalYearEnd,
      filing.totalRevenue,
      filing.totalExpenses,
      filing.netAssets,
    ]
  );
}

test('all three forms of the newest three years are read, and the right row wins', async () => {
  await publish('21eoextract990.zip', FORM_990, 'E,500000000,202012,1,1,1');
  await publish('22eoextract990.zip', FORM_990, 'E,200000000,202306,7,7,7', 'E,300000000,202212,1,1,1');
  await publish(
    '23eoextractez.zip',
    '\ufeffEIN,TAXPD,totrevnue,totexpns,networthend,totnetassetsend,,',
    '300000000,202212,2,2,9,2,,',
    '',
    ',,,,,,,',
    '400000000,202212,,0,55,',
  );
  await publish('24eoextract990EZ.zip', 'EIN,taxpd,totrevnue,totexpns,networthend', '200000000,202212,3,3,3');
  await publish(
    '24eoextract990.zip',
    FORM_990,
    'E,100000000,202312,1,1,1',
    'E,100000000,202312,5000000000,-4, 6 ',
    'E,100000000,202212,3,3,3',
  );
  await publish(
    '24eoextract990pf.zip',
    'EIN,TAX_PRD,TOTRCPTPERBKS,TOTEXPNSPBKS,TFUNDNWORTH',
    '10414466,202305,1,674,60841',
  );
  await sync();
  assert.deepEqual(
    await card('100000000'),
    [2023, '2023-12', 5_000_000_000, -4, 6],
    'an amendment is the later row',
  );
  assert.deepEqual(
    await card('200000000'),
    [2022, '2023-06', 7, 7, 7],
    'the greatest period beats the later extract',
  );
  assert.deepEqual(await card('300000000'), [2022, '2022-12', 2, 2, 2], 'the later extract breaks a tie');
  assert.deepEqual(await card('400000000'), [2022, '2022-12', null, 0, 55], 'an empty cell is not zero');
  assert.deepEqual(
    await card('01-0414466'),
    [2022, '2023-05', 1, 674, 60_841],
    'a lost leading zero is put back',
  );
  assert.equal(await card('500000000'), null);
  assert.equal((await patch(`/orgs/${org.id}`, {})).filingsSynced, true);
});

test('only what changed is downloaded again', async () => {
  irs.downloads.length = 0;
  await publish('24eoextract990.zip', FORM_990, 'E,100000000,202312,8,8,8');
  await sync();
  assert.deepEqual(
    [irs.downloads, await card('100000000'), await card('200000000')],
    [['24eoextract990.zip'], [2023, '2023-12', 8, 8, 8], [2022, '2023-06', 7, 7, 7]],
  );
});

test('a broken download fails the run with its cause, and keeps the last good data', async () => {
  const good = await zipOf(`${FORM_990}\nE,100000000,202412,9,9,9`, { compress: false });
  const cutOff = (res) => res.set('Content-Length', '9999').write(good.subarray(0, 50), () => res.destroy());
  const cases = [
    [Buffer.from('<html>Page not found</html>'), /not a whole ZIP/],
    [good.subarray(0, good.length - 30), /not a whole ZIP/],
    [Buffer.from(good.toString('latin1').replace('9,9,9', '9,9,0'), 'latin1'), /damaged/],
    [await zipOf(FORM_990), /lost all its rows/],
    [cutOff, /aborted/],
    [(res) => res.sendStatus(503), /answered 503/],
    [await zipOf('EIN,tax_pd,totrevenue,totnetassetend\n100000000,202412,9,9'), /no column totfuncexpns/],
    [await zipOf(`${FORM_990}\nE,100000000,202412,9,9,9\nE,100000001,202412,9`), /row 3/],
  ];
  await publish('22eoextract990.zip', FORM_990, 'E,200000000,202406,0,0,0');
  for (const [file, cause] of cases) {
    irs.files.set('24eoextract990.zip', file);
    await assert.rejects(
      sync(),
      ({ message }) => cause.test(message) && message.includes('24eoextract990.zip'),
    );
    assert.deepEqual(
      [await card('100000000'), await card('200000000')],
      [
        [2023, '2023-12', 8, 8, 8],
        [2022, '2023-06', 7, 7, 7],
      ],
    );
  }
  irs.files.set('24eoextract990.zip', good);
});

test('the job runs weekly, in one process at a time', async () => {
  irs.downloads.length = 0;
  await syncTaxFilingsIfDue(context);
  assert.deepEqual(irs.downloads, []);
  await sql`update tax_sync set started_at = now() - interval '8 days', finished_at = now() - interval '8 days'`.execute(
    db,
  );
  await Promise.all([syncTaxFilingsIfDue(context), syncTaxFilingsIfDue(context)]);
  assert.deepEqual(
    [irs.downloads, await card('100000000')],
    [
      ['22eoextract990.zip', '24eoextract990.zip'],
      [2024, '2024-12', 9, 9, 9],
    ],
  );
});
