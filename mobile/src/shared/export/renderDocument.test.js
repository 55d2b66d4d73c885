import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDF_ROW_LIMIT } from './document.js';
import { renderDocument } from './renderDocument.js';
import { documentOf, manyRows, STATEMENT } from './testing/documents.js';
import { readCsv, readSpreadsheet } from './testing/readBack.js';

const ROW_COUNTS = {
  csv: (content) => readCsv(content).length,
  xlsx: async (content) =>
    (await readSpreadsheet(content))[0].rows.filter(([day]) => day instanceof Date).length,
};

for (const [format, countRows] of Object.entries(ROW_COUNTS)) {
  test(`a long ${format} export reports progress and lets other work run`, async () => {
    const progress = [];
    let turns = 0;
    const onProgress = (share) => {
      assert.equal(turns, progress.length, 'a timer ran since the last report');
      progress.push(share);
      setTimeout(() => (turns += 1));
    };
    const { content } = await renderDocument(documentOf(manyRows(10_050)), format, { onProgress });

    assert.equal(await countRows(content), 10_050);
    assert.ok(progress.length > 1);
    assert.ok(progress.every((share, index) => share > (progress[index - 1] ?? 0)));
    assert.equal(progress.at(-1), 1);
  });
}

test('an export can be cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await assert.rejects(renderDocument(documentOf(manyRows(500)), 'xlsx', options), /cancelled/);
});

test('the file is named after the document, and cannot leave its folder', async () => {
  const nameOf = async (title) => (await renderDocument({ title, sections: [] }, 'csv')).name;

  assert.equal((await renderDocument(STATEMENT, 'xlsx')).name, 'Giving 2026 - Shared gifts only.xlsx');
  assert.equal(await nameOf('../Loans: Zoë/Sam #1 [50%]\n'), 'Loans Zoë Sam 1 50.csv');
  assert.equal(await nameOf('???'), 'Export.csv');
  assert.equal(await nameOf(`a${'🎂'.repeat(100)}`), `a${'🎂'.repeat(29)}.csv`);
});

test('the page for a PDF shows names as text, and each amount with its currency', async () => {
  const { html } = await renderDocument(STATEMENT, 'pdf', { locale: 'en-US' });

  assert.ok(html.includes('The &lt;Lee&gt; household &amp; friends'));
  assert.ok(html.includes('>&lt;b&gt;<') && !html.includes('<b>'));
  assert.ok(html.includes('>Ψωμί, café 🎂<'));
  assert.match(html, />BHD\s8\.765</);
  assert.match(html, />JPY\s6,800</);
  assert.match(html, />USD\s1,222\.06</);
});

test('paper follows the region, and turns for wide tables', async () => {
  const sizeOf = async (document, locale) => {
    const { page } = await renderDocument(document, 'pdf', { locale });
    return [page.width, page.height];
  };
  const wide = { title: 'Wide', sections: [{ columns: Array(9).fill({ label: 'Name' }), rows: [] }] };

  assert.deepEqual(await sizeOf(STATEMENT, 'en-US'), [612, 792]);
  assert.deepEqual(await sizeOf(STATEMENT, 'de-DE'), [595, 842]);
  assert.deepEqual(await sizeOf(wide, 'de-DE'), [842, 595]);
});

test('a PDF past the limit is refused, with what to do instead', async () => {
  await assert.rejects(renderDocument(documentOf(manyRows(PDF_ROW_LIMIT + 1)), 'pdf'), {
    code: 'too_many_rows',
    message: /5001.*spreadsheet or CSV/,
  });
});
