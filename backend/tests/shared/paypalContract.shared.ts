import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { Ajv } from 'ajv';
import { freePort } from '../../../scripts/freePort';
import { newOrganizer, publishCampaign, signUp } from '../support/builders';
import { eventually } from '../support/eventually';
import { give } from '../support/gifts';
import { startPayPal } from '../support/outsideServices';
import { startTestServer } from '../support/testServer';
import { publicData } from './publicData';

const ajv = new Ajv({ strict: false, unicodeRegExp: false, validateFormats: false, validateSchema: false });
const specs = {};
for (const name of ['checkout_orders_v2', 'notifications_webhooks_v1', 'payments_payment_v2']) {
  specs[name] = JSON.parse(readFileSync(publicData(`paypal-openapi/${name}.json`), 'utf8'));
  ajv.addSchema(specs[name], name);
}

function assertFits(name, pointer, value) {
  const validate = ajv.getSchema(
    `${name}#/${pointer.map((step) => encodeURIComponent(step.replaceAll('/', '~1'))).join('/')}`,
  );
  assert.ok(validate, `PayPal documents no ${pointer.join(' ')}`);
  assert.ok(validate(value), `${pointer.join(' ')}: ${ajv.errorsText(validate.errors)}`);
}

const traffic = [];
function record(req, res, next) {
  const json = res.json.bind(res);
  res.json = (answer) => {
    const path = req.path.replace(/[A-Z0-9]{17}/, '{id}');
    traffic.push({
      method: req.method.toLowerCase(),
      path,
      headers: req.headers,
      body: req.body,
      status: String(res.statusCode),
      answer: structuredClone(answer),
    });
    return json(answer);
  };
  next();
}

const port = await freePort();
const paypal = await startPayPal(`http://127.0.0.1:${port}`, record);
const { url, context } = await startTestServer({
  ...paypal.settings,
  PORT: String(port),
  WALLETS_ENABLED: 'true',
});
after(() => paypal.close());

test("the client's and the simulator's traffic fits PayPal's published contract", async () => {
  const [donor, campaign] = [
    await signUp(url),
    await publishCampaign(await newOrganizer(url, { name: 'Ñ🌽'.repeat(40) })),
  ];
  await donor.post('/donations', { campaignId: campaign.id, amountCents: 1_000_000, method: 'wallet' });
  const gift = await give(donor, campaign, 3741);
  for (const outcome of ['PENDING', 'DECLINED', { issue: 'INSTRUMENT_DECLINED' }]) {
    paypal.script.capture = () => outcome;
    await give(donor, campaign);
  }
  paypal.tokens.clear();
  assert.equal(await context.paypal.readOrder('0'.repeat(17)), 'gone');
  paypal.books.refund(gift.providerRef, 100);
  await eventually(async () => (await donor.get(`/donations/${gift.id}`)).refundedCents);

  const calls = traffic.filter(({ path }) => path !== '/v1/oauth2/token');
  for (const { method, path, body, status, answer } of calls) {
    const name = Object.keys(specs).find((one) => specs[one].paths[path]);
    const operation = ['paths', path, method];
    const json = ['content', 'application/json', 'schema'];
    if (method === 'post') assertFits(name, [...operation, 'requestBody', ...json], JSON.parse(body));
    if (name === 'checkout_orders_v2' || status !== '401')
      assertFits(name, [...operation, 'responses', status, ...json], answer);
  }
  for (const { body } of paypal.webhooks.sent.values()) {
    const event = JSON.parse(body);
    const [name, schema] = event.event_type.startsWith('CHECKOUT')
      ? ['checkout_orders_v2', 'order']
      : ['payments_payment_v2', event.event_type.endsWith('REFUNDED') ? 'refund' : 'capture-2'];
    assertFits('notifications_webhooks_v1', ['components', 'schemas', 'event'], event);
    assertFits(name, ['components', 'schemas', schema], event.resource);
  }

  // The schemas are loose, so what matters most is checked by name.
  assert.deepEqual([...new Set(calls.map(({ status }) => status))].sort(), [
    '200',
    '201',
    '401',
    '404',
    '422',
  ]);
  const captures = calls.filter(({ path }) => path.endsWith('/capture'));
  assert.ok(
    captures.every(
      ({ headers }) => headers['paypal-request-id'] && headers.prefer === 'return=representation',
    ),
  );
  const [unit] = JSON.parse(calls[0].body).purchase_units;
  assert.deepEqual(
    [unit.amount, unit.payee, unit.invoice_id],
    [
      { currency_code: 'USD', value: '10000.00' },
      { email_address: 'gifts@maple.example.org' },
      unit.custom_id,
    ],
  );
});
