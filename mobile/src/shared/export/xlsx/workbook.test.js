import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { documentOf, money, STATEMENT } from '../testing/documents.js';
import { readSpreadsheet } from '../testing/readBack.js';
import { writeXlsx } from './workbook.js';

const sheetsOf = async (document) => readSpreadsheet(await writeXlsx(document));
const lastRowOf = async (row) => (await sheetsOf(documentOf([row])))[0].rows.at(-1);

test('amounts are numbers, dates are dates, and text stays text', async () => {
  const [summary, gifts] = await sheetsOf(STATEMENT);
  const line = (text) => [text, null, null, null, null];
  const header = ['Date', 'Shop', 'Note', 'Amount', 'Currency'];

  assert.deepEqual([summary.name, gifts.name], ['By recipient', 'Giving 2026']);
  assert.deepEqual(summary.rows.at(-2), ['=1+1', 2]);
  assert.deepEqual(gifts.rows, [
    ...['Giving 2026', 'Shared gifts only', 'The <Lee> household & friends', null, '=1+1'].map(line),
    header,
    [new Date('2026-01-31'), '=1+1', '@home', -12.5, 'USD'],
    [new Date('2026-02-28'), '<b>', null, 1234.56, 'USD'],
    ['Total', null, null, 1222.06, 'USD'],
    ...[null, 'Ψωμί, café 🎂'].map(line),
    header,
    [new Date('2028-02-29'), '007', 'Ψωμί, café 🎂', 6800, 'JPY'],
    [new Date('2026-12-31'), '2026-01-01', 'two\nlines', 8.765, 'BHD'],
    ['Total', null, null, 8.765, 'BHD'],
    ['Total', null, null, 6800, 'JPY'],
  ]);
});

test('each amount is shown with the decimals of its currency', async () => {
  const rows = ['JPY', 'USD', 'BHD'].map((currency) => [null, null, null, money(1000, currency)]);
  const files = unzipSync(await writeXlsx(documentOf(rows)));
  const styles = strFromU8(files['xl/styles.xml']);
  const formatIds = [...styles.split('<cellXfs')[1].matchAll(/numFmtId="(\d+)"/g)].map(([, id]) => id);
  const shown = [...strFromU8(files['xl/worksheets/sheet1.xml']).matchAll(/s="(\d+)"><v>/g)].map(
    ([, style]) => styles.match(`numFmtId="${formatIds[style]}" formatCode="(.*?)"`)[1],
  );
  assert.deepEqual(shown, ['#,##0', '#,##0.00', '#,##0.000']);
});

test('control characters are dropped, and half an emoji is replaced', async () => {
  const [, shop] = await lastRowOf([null, 'a\u0000b\u001bc\uffffd\ud83c]]>', null, money(1)]);
  assert.equal(shop, 'abcd\ufffd]]>');
});

test('any printable text reads back unchanged', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.string({ minLength: 1 }), async (shop, note) => {
      assert.deepEqual((await lastRowOf([null, `a${shop}`, note, money(1)])).slice(1, 3), [`a${shop}`, note]);
    }),
    { seed: 1, numRuns: 30 },
  ));

test('the first weeks of 1900, which spreadsheets count differently, stay text', async () => {
  assert.equal((await lastRowOf(['1900-02-28']))[0], '1900-02-28');
  assert.deepEqual((await lastRowOf(['1900-03-01']))[0], new Date('1900-03-01'));
});

test('sheet names are ones that Excel accepts', async () => {
  const headings = ["'In/out [2026]?'", 'Gifts', 'gifts', 'History', '***', 'x'.repeat(40)];
  const sections = headings.map((heading) => ({ heading, columns: [{ label: heading }], rows: [] }));
  const names = (await sheetsOf({ title: 'All', sections })).map(({ name }) => name);
  assert.deepEqual(names, ['In out 2026', 'Gifts', 'gifts 2', 'History 2', 'Sheet', 'x'.repeat(27)]);
});

test('columns go on past Z', async () => {
  const numbers = Array.from({ length: 30 }, (_, index) => index);
  const columns = numbers.map((number) => ({ label: `Day ${number}`, type: 'number' }));
  const [{ rows }] = await sheetsOf({ title: 'Wide', sections: [{ columns, rows: [numbers] }] });
  assert.deepEqual(rows.at(-1), numbers);
});

test('a document without sections is still a workbook', async () => {
  assert.deepEqual(await sheetsOf({ title: 'Empty', sections: [] }), [{ name: 'Empty', rows: [['Empty']] }]);
});
