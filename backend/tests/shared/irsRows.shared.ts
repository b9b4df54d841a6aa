import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { syncTaxFilings } from '../../controllers/taxSync';
import { newOrganizer } from '../support/builders';
import { startIrsSite, zipOf } from '../support/irsSite';
import { startTestServer } from '../support/testServer';
import { publicData } from './publicData';

const irs = await startIrsSite();
const { url, context } = await startTestServer(irs.settings, { jobs: false });
after(() => irs.close());

test("the IRS's real rows give the expected cards", async () => {
  for (const name of ['23eoextract990pf', '24eoextract990pf', '24eoextract990.header-only']) {
    irs.files.set(`${name.split('.')[0]}.zip`, await zipOf(readFileSync(publicData(`irs/${name}.csv`))));
  }
  await syncTaxFilings(context, () => {});
  const expected = parse(readFileSync(publicData('irs/expected.csv')), { columns: true });
  const cards = [];
  for (const { ein } of expected) {
    const { fiscalYearEnd, taxYear, totalRevenue, totalExpenses, netAssets } = (
      await newOrganizer(url, { taxId: ein })
    ).org.taxFiling;
    cards.push(
      [ein, fiscalYearEnd.replace('-', ''), taxYear, totalRevenue, totalExpenses, netAssets].map(String),
    );
  }
  assert.ok(cards.length > 0);
  assert.deepEqual(cards, expected.map(Object.values));
});
