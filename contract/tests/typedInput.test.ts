import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  check,
  dayHasPassed,
  formatCents,
  formatCentsShort,
  formatSpan,
  fromWallTime,
  GIFT_RANGE,
  parseDollars,
} from '@goodround/contract';
import {
  completionReportSchema,
  emailField,
  homeZipField,
  redemptionSchema,
  taxIdField,
  timeZoneField,
  typedDollarsField,
  videoLinkField,
  wholeNumberField,
} from '@goodround/contract/schemas';
import fc from 'fast-check';

const valueOf = (schema, input) => check(schema, input).value;

test('amounts are read as people type them', () => {
  const cases = {
    '$1,000.00': 100_000,
    '19.99': 1999,
    ' 25 ': 2500,
    '75,00': 7500,
    '1,000': 100_000,
    '1.000,50': 100_050,
    '1 000': 100_000,
    '$ 5': 500,
    '25 USD': 2500,
    '7.5': 750,
    '20.': 2000,
    '10000': 1_000_000,
  };
  for (const [typed, cents] of Object.entries(cases))
    assert.equal(valueOf(typedDollarsField('Amount', GIFT_RANGE), typed), cents, typed);
});

test('an amount that is unclear or out of range is refused with the reason', () => {
  const reasonFor = (typed) => check(typedDollarsField('Amount', GIFT_RANGE), typed).fields.body;
  for (const typed of ['0.99', '10000.01', '0'])
    assert.equal(reasonFor(typed), 'Amount must be from $1 to $10,000');
  for (const typed of ['1e3', '12.345', '-5', '1,00,0', '$', '.', 'ten', '1,0000'])
    assert.match(reasonFor(typed), /at most two decimals/, typed);
});

test('every amount reads back from its own spelling', () => {
  fc.assert(
    fc.property(
      fc.nat(1e10),
      (cents) =>
        parseDollars(formatCents(cents)) === cents && parseDollars(formatCentsShort(cents)) === cents,
    ),
    { seed: 1 },
  );
});

test('a whole number may have commas between its thousands, and nowhere else', () => {
  assert.deepEqual(
    ['1,000', ' 10,000 ', '25', 25, '1,5', '1,0000', ','].map((typed) =>
      valueOf(wholeNumberField('Slots', 1, 10_000), typed),
    ),
    [1000, 10_000, 25, 25, undefined, undefined, undefined],
  );
});

test('every spelling of a YouTube link is one video, and nothing else is', () => {
  const id = 'aqz-KE-bpKQ';
  for (const link of [
    `youtu.be/${id}?si=x`,
    `https://youtube.com/shorts/${id}`,
    `www.youtube.com/live/${id}`,
    `http://www.youtube.com/embed/${id}`,
    ` m.youtube.com/watch?v=${id}&t=9 `,
    `YouTube.com/watch?feature=share&v=${id}`,
  ]) {
    assert.equal(valueOf(videoLinkField, link), `https://www.youtube.com/watch?v=${id}`, link);
  }
  for (const link of [
    'youtube.com/@channel',
    `youtube.com.example.org/watch?v=${id}`,
    `example.org/youtu.be/${id}`,
    `youtu.be/${id}x`,
    'youtube.com/embed/videoseries?list=1',
    'vimeo.com/12345678901',
  ]) {
    assert.match(check(videoLinkField, link).fields.body, /one YouTube video/, link);
  }
});

test('tax IDs, ZIP codes, e-mail addresses, hours and coupon codes are cleaned', () => {
  assert.equal(valueOf(taxIdField, ' 00–1234567 '), '001234567');
  assert.equal(valueOf(taxIdField, '1234567'), undefined);
  assert.deepEqual(
    ['05641-1234', '5641', '056411234', '05641–1234', '564'].map((zip) => valueOf(homeZipField, zip)),
    ['05641', '05641', '05641', '05641', undefined],
  );
  assert.equal(valueOf(emailField('E-mail'), ' Pat@Example.ORG '), 'pat@example.org');
  assert.deepEqual(
    ['2,5', '3 hours', '.5', 24, '1.333', 0.4, 25, ''].map(
      (hours) => valueOf(completionReportSchema, { hours })?.hours,
    ),
    [2.5, 3, 0.5, 24, undefined, undefined, undefined, undefined],
  );
  assert.deepEqual(valueOf(redemptionSchema, { code: ' ggt7-7myc ' }), { code: 'GGT77MYC' });
});

test('a wall-clock time is the same there before and after the clocks change', () => {
  assert.equal(
    fromWallTime({ day: '2030-03-01', time: '10:00' }, 'America/New_York'),
    '2030-03-01T15:00:00.000Z',
  );
  assert.equal(
    fromWallTime({ day: '2030-03-20', time: '10:00' }, 'America/New_York'),
    '2030-03-20T14:00:00.000Z',
  );
  assert.equal(
    formatSpan('2030-03-20T14:00:00Z', '2030-03-20T17:00:00Z', 'America/New_York'),
    'Wed, Mar 20, 2030, 10:00 AM – 1:00 PM EDT',
  );
});

test('a time zone is stored under its present name', () => {
  assert.deepEqual(
    ['america/chicago', 'US/Eastern', 'America/Indianapolis'].map((zone) => valueOf(timeZoneField, zone)),
    ['America/Chicago', 'America/New_York', 'America/Indiana/Indianapolis'],
  );
});

test("a coupon's last day runs to its end in the campaign's zone", () => {
  assert.equal(dayHasPassed('2030-05-31', 'America/Chicago', new Date('2030-06-01T02:00:00Z')), false);
  assert.equal(dayHasPassed('2030-05-31', 'America/Chicago', new Date('2030-06-01T05:00:00Z')), true);
});
