import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { writeCsv } from './csv.js';
import { documentOf, money, STATEMENT } from './testing/documents.js';
import { readCsv } from './testing/readBack.js';

const noteReadBack = async (note) =>
  readCsv(await writeCsv(documentOf([['2026-01-01', 'Shop', note, money(1)]])))[0].Note;

test('a statement is one table of its gifts, without summary or totals', async () => {
  const csv = await writeCsv(STATEMENT);

  assert.deepEqual([...Buffer.from(csv).subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  const rows = readCsv(csv);
  assert.deepEqual(Object.keys(rows[0]), ['Recipient', 'Date', 'Shop', 'Note', 'Amount', 'Currency']);
  assert.deepEqual(rows.map(Object.values), [
    ["'=1+1", '2026-01-31', "'=1+1", "'@home", '-12.50', 'USD'],
    ["'=1+1", '2026-02-28', '<b>', '', '1234.56', 'USD'],
    ['Ψωμί, café 🎂', '2028-02-29', '007', 'Ψωμί, café 🎂', '6800', 'JPY'],
    ['Ψωμί, café 🎂', '2026-12-31', '2026-01-01', 'two\nlines', '8.765', 'BHD'],
  ]);
});

test('whatever a spreadsheet would run is marked as text', async () => {
  for (const note of ['+1', '-1+1', '-1\n+1', ' =1', '\t=1', '\r=1', '=A1\nB', '@SUM(1)']) {
    assert.equal(await noteReadBack(note), `'${note}`);
  }
});

test('other text reads back unchanged', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('"', ',', ';', '\r\n'),
      async (text, mark) => {
        assert.equal(await noteReadBack(`a${mark}${text}`), `a${mark}${text}`);
      },
    ),
    { seed: 1, numRuns: 50 },
  ));

test('sections with different columns share the ones with the same label', async () => {
  const sections = [
    { heading: 'Accounts', columns: [{ label: 'Name' }, { label: 'Type' }], rows: [['Purse', 'cash']] },
    {
      heading: 'Items',
      columns: [{ label: 'Count', type: 'number' }, { label: 'Name' }],
      rows: [[-2, 'Egg']],
    },
  ];
  assert.deepEqual(readCsv(await writeCsv({ title: 'All', sections })), [
    { Section: 'Accounts', Name: 'Purse', Type: 'cash', Count: '' },
    { Section: 'Items', Name: 'Egg', Type: '', Count: '-2' },
  ]);
});

test('amounts share a currency column unless a row holds two currencies', async () => {
  const columns = ['Sent', 'Received'].map((label) => ({ label, type: 'money' }));
  const read = async (row) =>
    readCsv(await writeCsv({ title: 'Moves', sections: [{ columns, rows: [row] }] }));

  assert.deepEqual(await read([null, money(5)]), [{ Sent: '', Received: '0.05', Currency: 'USD' }]);
  assert.deepEqual(await read([money(100), money(150, 'JPY')]), [
    { Sent: '1.00', 'Sent currency': 'USD', Received: '150', 'Received currency': 'JPY' },
  ]);
});

test('a document without rows still has its header', async () => {
  assert.equal(await writeCsv(documentOf([])), '\ufeffDate,Shop,Note,Amount,Currency\r\n');
});
