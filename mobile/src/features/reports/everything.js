// Every record on this phone, which is exactly what the reader may see. The columns come from the
// record types' declarations, so a new field or type is exported without a change here.
import { DECLARATIONS, mapLinks } from '@household-budget/entities';
import { requireWholeHistory } from '../sync/api.js';
import { readEntryRows } from './entryPages.js';

const LEFT_OUT = ['householdId', 'userId', 'ownerId', 'deleted', 'attachmentPath', 'currency'];
const PEOPLE = ['createdBy', 'updatedBy', 'ownerMemberId'];
const FIGURES =
  /^(rate|percent|limit|target|allocated|principal|repaid|price|creditLimit)$|(amount|balance)$/i;
const DAYS = /^(start|end)$|date$/i;

/** "toAccountId" becomes "To account". */
function wordsOf(key) {
  const words = key.replace(/Ids?$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words[0].toUpperCase() + words.slice(1);
}

function textOf(value) {
  if (value == null || value === false) return '';
  if (value === true) return 'Yes';
  if (Array.isArray(value)) return value.map(textOf).join('; ');
  if (typeof value !== 'object') return String(value);
  return Object.entries(value)
    .filter(([key, part]) => key !== 'id' && textOf(part))
    .map(([key, part]) => `${wordsOf(key)}: ${textOf(part)}`)
    .join(', ');
}

function columnOf(key) {
  if (FIGURES.test(key)) return { label: wordsOf(key), type: 'number' };
  return { label: wordsOf(key), type: DAYS.test(key) ? 'date' : 'text' };
}

function tableOf({ type, noun = type, viewFields, fields, currencyOf, readOnly }, find) {
  const own = viewFields.filter((key) => !LEFT_OUT.includes(key));
  const isBookkeeping = (key) => /^id$|^updated|By$/.test(key);
  const keys = [...own.filter((key) => !isBookkeeping(key)), ...own.filter(isBookkeeping)];
  const hasMoney = !readOnly && ('currency' in fields || keys.some((key) => FIGURES.test(key)));
  const nameOf = (id) => find(id)?.name ?? find(id)?.displayName ?? find(id)?.counterparty ?? id;

  function rowOf(record) {
    const named = mapLinks(type, record, nameOf);
    const cells = keys.map((key) => textOf(PEOPLE.includes(key) ? nameOf(record[key]) : named[key]));
    return hasMoney ? [currencyOf(record, find), ...cells] : cells;
  }
  const columns = [...(hasMoney ? ['currency'] : []), ...keys].map(columnOf);
  return { heading: wordsOf(noun), columns, rowOf };
}

/** A document with a section for each type of record that the reader has. Takes `{ onProgress, signal }`. */
export async function everythingDocument(store, today, options) {
  requireWholeHistory(store);
  const types = DECLARATIONS.map(({ type }) => type).filter((type) => type !== 'entry');
  const lists = new Map(await Promise.all(types.map(async (type) => [type, await store.all(type)])));
  const byId = new Map([...lists.values()].flat().map((record) => [record.id, record]));
  const [{ count }] = await store.select('SELECT count(*) AS count FROM entries');

  const sections = [];
  for (const declaration of DECLARATIONS) {
    const { rowOf, ...table } = tableOf(declaration, (id) => byId.get(id));
    const rows =
      lists.get(declaration.type)?.map(rowOf) ??
      (await readEntryRows(store, {}, (entry) => [rowOf(entry)], { count, ...options }));
    if (rows.length > 0) sections.push({ ...table, rows });
  }
  return {
    title: lists.get('household')[0].name,
    subtitle: `Everything I can see, ${today}`,
    sectionLabel: 'Record',
    sections,
  };
}
