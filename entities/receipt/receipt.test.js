import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { isDay } from '../dates/index.js';
import { check, noisyText } from '../testing/typing.js';
import { parseReceipt } from './index.js';

const AMERICAN = { currency: 'USD', locale: 'en-US' };

const linesOf = (text) => text.split('\n').map((line) => ({ text: line }));
const read = (text, options = AMERICAN) => parseReceipt(linesOf(text), options);

/** As a text reader gives a photo: column by column, on a slope. */
function photoOf(text, slope) {
  const cells = text.split('\n').flatMap((row, index) =>
    row.split(' | ').map((cell, column) => {
      const [left, width] = [column * 500, cell.length * 10];
      return { text: cell, frame: { left, top: index * 30 + slope * (left + width / 2), width, height: 22 } };
    }),
  );
  return cells.sort((a, b) => a.frame.left - b.frame.left);
}

const GROCER = `*** SALES RECEIPT ***
Harbour Lane Grocers
18 Quay Street
03/04/2026 17:42
Oat milk | 3.49
2 Sourdough | 9.00
Apples
1.5 kg @ 2.40 | 3.60
Subtotal | 16.09
Tax 5% | 0.80
Total | 16.89
Cash | 20.00
Change | 3.11
Total savings | 25.00
Return by 04/03/2026`;

const GROCER_READ = {
  shop: 'Harbour Lane Grocers',
  date: '2026-03-04',
  total: '16.89',
  lineItems: [
    { name: 'Oat milk', qty: '1', price: '3.49' },
    { name: 'Sourdough', qty: '2', price: '4.50' },
    { name: 'Apples', qty: '1.5', price: '2.40' },
  ],
};

test('a receipt gives its shop, date, total and items', () => {
  assert.deepEqual(read(GROCER.replaceAll(' | ', ' ')), GROCER_READ);
});

test('rows are rebuilt from frames, in a tilted photo too', () => {
  for (const slope of [0, 0.025, -0.025]) {
    assert.deepEqual(parseReceipt(photoOf(GROCER, slope), AMERICAN), GROCER_READ, `slope ${slope}`);
  }
});

test('items that do not add up are left out', () => {
  assert.deepEqual(read(GROCER.replace('Oat milk | 3.49\n', '')).lineItems, []);
});

test('the total is what was paid in the end', () => {
  const cases = [
    ['Total 30.91\nRounding 0.01\nTotal 30.90', '30.90'],
    ['Total 40.00\nTip 8.00\nTotal 48.00\nSuggested total 50.00', '48.00'],
    ['Total 50.00\nDiscount 5.00\nTotal after discount 45.00', '45.00'],
    ['Total items 12\nTOTAL\n$1,204.50', '1204.50'],
    ['T0TAL 1O. 5O', '10.50'],
    ['Total 30.91\nRounding 0.01\nTotal rounded 80.90\nCash 51.00\nChange 20.10', '30.90'],
    ['~#?L 7.25\nCash 10.00\nChange 2.75', '7.25'],
    ['Total 10.60\nVAT summary\nTotal 10.00 0.60', '10.60'],
  ];
  for (const [text, total] of cases) assert.equal(read(text).total, total, text);
});

test('other languages and currencies are read', () => {
  const german = 'Bäckerei Sonnenkorn GmbH\nBrot 4,20\nSUMME EUR 1.204,20\nDatum 03.04.26';
  const { shop, date, total } = read(german, { currency: 'EUR', locale: 'de-DE' });
  assert.deepEqual([shop, date, total], ['Bäckerei Sonnenkorn GmbH', '2026-04-03', '1204.20']);
  const japanese = read('2026年4月3日\n合計 ¥1,280', { currency: 'JPY', locale: 'ja-JP' });
  assert.deepEqual([japanese.date, japanese.total], ['2026-04-03', '1280']);
});

test('dates are found in their usual spellings', () => {
  for (const text of [
    '2026-03-14',
    '14/03/26 09:10',
    'Sat 14 Mar 2026',
    'March 14, 2026',
    '14-MAR-26',
    '14 de março de 2026',
  ]) {
    assert.equal(read(`Due 04/30/2026\nNo. 7 ${text}`).date, '2026-03-14', text);
  }
});

test('a name on two rows is joined, without its greeting or number', () => {
  assert.equal(read('Welcome to Bluebird\nFamily Restaurant\n2 Elm Road').shop, 'Bluebird Family Restaurant');
  assert.equal(read('** PURCHASE **\nStore #12\nNoodle Hut #7\nDayton, OH\nhut.com').shop, 'Noodle Hut');
  assert.equal(read('TAX INVOICE\nMAJU JAYA\nSDN BHD (123456-A)').shop, 'MAJU JAYA SDN BHD');
});

test('a payment screen gives the payee, the amount and the day', () => {
  const india = { currency: 'INR', locale: 'en-IN', today: '2027-01-06' };
  const screens = [
    ['9:41\nPayment successful\n₹1,250\nPaid to\nAsha Tailors\n4 Jan 2027, 6:15 pm\nRef 400412345678', india],
    ['You sent ₹1,250.00 to Asha Tailors\nJan 4 at 18:15\nAvailable balance ₹9,000.00', india],
    ['Transfer details\nTo: Asha Tailors\nAmount\nRs. 1,250\nFee ₹5.00\nDate 04/01/2027', india],
  ];
  for (const [text, options] of screens) {
    const expected = { shop: 'Asha Tailors', date: '2027-01-04', total: '1250.00', lineItems: [] };
    assert.deepEqual(read(text, options), expected);
  }
});

test('what is not there is null', () => {
  const nothing = { shop: null, date: null, total: null, lineItems: [] };
  assert.deepEqual(parseReceipt([], AMERICAN), nothing);
  assert.deepEqual(read('Thank you\n555-0100\n12'), nothing);
});

test('any lines give valid fields or null', () => {
  const size = fc.integer({ min: -5, max: 300 });
  const frame = fc.record({ left: size, top: size, width: size, height: size });
  const text = noisyText([...GROCER.split(/\s/), '$', '-', '9999999999999.99'], ' ');
  const anyLines = fc.oneof(fc.array(fc.record({ text })), fc.array(fc.record({ text, frame })));
  check(anyLines, (lines) => {
    const { date, total, lineItems } = parseReceipt(lines, AMERICAN);
    assert.ok(date === null || isDay(date));
    for (const amount of [total ?? '0.00', ...lineItems.map(({ price }) => price)]) {
      assert.match(amount, /^\d{1,13}\.\d\d$/);
    }
  });
});

test('a total whose comma was misread gives way to the cash and the change', () => {
  const text = 'REWE\nSUMME EUR 17592,\nGeg. BAR 20,00\nRiickgeld 2,08';
  assert.equal(read(text, { currency: 'EUR', locale: 'de-DE' }).total, '17.92');
});
