import { sum } from '@household-budget/entities';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { createBatcher } from '../batches.js';
import { countRows } from '../document.js';
import { escapeMarkup } from '../markup.js';
import { sheetsOf, writeSheet } from './sheets.js';
import { STYLES } from './styles.js';

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

const sheetPath = (index) => `worksheets/sheet${index + 1}.xml`;

function relationships(targets) {
  const items = targets.map(
    ([type, path], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join('')}</Relationships>`;
}

function contentTypes(parts) {
  const items = parts.map(
    ([type, path]) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return (
    `<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    `<Default Extension="xml" ContentType="application/xml"/>${items.join('')}</Types>`
  );
}

/** Every file of the archive but the sheets, by path. */
function frameOf(sheets) {
  const parts = [...sheets.map((_, index) => ['worksheet', sheetPath(index)]), ['styles', 'styles.xml']];
  const tabs = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeMarkup(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': contentTypes([['sheet.main', 'workbook.xml'], ...parts]),
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONS}"><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/styles.xml': `<styleSheet xmlns="${SPREADSHEET}">${STYLES}</styleSheet>`,
  };
}

function concatenate(chunks) {
  const bytes = new Uint8Array(sum(chunks.map(({ length }) => length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The bytes of an .xlsx file. Rows are compressed as they are written, so the XML is never held whole. */
export async function writeXlsx(document, options) {
  const sheets = sheetsOf(document);
  const inBatches = createBatcher(countRows(document.sections), options);
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function addFile(path, fill) {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    file.push(strToU8(PROLOGUE));
    await fill((xml) => file.push(strToU8(xml)));
    file.push(new Uint8Array(0), true);
  }

  for (const [path, xml] of Object.entries(frameOf(sheets))) await addFile(path, (write) => write(xml));
  for (const [index, sheet] of sheets.entries()) {
    await addFile(`xl/${sheetPath(index)}`, async (write) => {
      write(`<worksheet xmlns="${SPREADSHEET}">`);
      await writeSheet(document, sheet, write, inBatches);
      write('</worksheet>');
    });
  }
  zip.end();
  return concatenate(chunks);
}
