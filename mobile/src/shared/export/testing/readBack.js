// Reads exports with tools that had no part in writing them.
import { execFileSync } from 'node:child_process';
import { parse } from 'csv-parse/sync';
import readXlsx from 'read-excel-file/node';

/** The rows of a CSV (text or bytes), as objects by column label. Throws unless it is rectangular. */
export const readCsv = (content) => parse(Buffer.from(content), { bom: true, columns: true });

/** `[{ name, rows }]` for each sheet. A cell is a string, a Number, a Date at midnight UTC, or null. */
export async function readSpreadsheet(bytes) {
  const sheets = await readXlsx(Buffer.from(bytes), { trim: false });
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
}

/** The text of each page, once `page`, a Playwright page in Chromium, has printed `html` to a PDF. Needs Poppler. */
export async function readPrinted(page, html) {
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' })
    .split('\f')
    .slice(0, -1);
}
