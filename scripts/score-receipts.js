// Scores parseReceipt on labelled receipts. See docs/receipts.md.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { foldText, parseReceipt } from '#entities';

const SETS = {
  'sroie.jsonl': { currency: 'MYR', locale: 'en-MY' },
  'portugal-model-labelled.jsonl': { currency: 'EUR', locale: 'pt-PT' },
  'us-model-labelled.jsonl': { currency: 'USD', locale: 'en-US' },
};
const FIELDS = ['total', 'date', 'shop'];

const lettersOf = (text) => foldText(text ?? '').replace(/[^\p{L}\d]/gu, '');

/** About a third of the shops, chosen by the start of the name so that its spellings stay together. */
const isHeldOut = ({ truth }) =>
  createHash('sha256').update(lettersOf(truth.shop).slice(0, 6)).digest()[0] % 3 === 0;

const isRight = ({ truth, read }, field) =>
  field === 'shop' ? lettersOf(read.shop) === lettersOf(truth.shop) : read[field] === truth[field];

function readSet(path, options) {
  const receipts = readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return receipts.map((receipt) => ({ ...receipt, read: parseReceipt(receipt.lines, options) }));
}

function scoresOf(receipts) {
  const scores = FIELDS.map((field) => {
    const labelled = receipts.filter(({ truth }) => truth[field]);
    const right = labelled.filter((receipt) => isRight(receipt, field)).length;
    return [field, `${right}/${labelled.length} ${Math.round((100 * right) / labelled.length)}%`];
  });
  return {
    ...Object.fromEntries(scores),
    'with items': receipts.filter(({ read }) => read.lineItems.length).length,
  };
}

function printMisses(receipts) {
  for (const receipt of receipts) {
    for (const field of FIELDS.filter((name) => receipt.truth[name] && !isRight(receipt, name))) {
      console.log(`${receipt.id} ${field}: read ${receipt.read[field]}, labelled ${receipt.truth[field]}`);
    }
  }
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { misses: { type: 'boolean' } },
});
const [folder] = positionals;
const files = Object.keys(SETS).filter((file) => folder && existsSync(join(folder, file)));
if (files.length === 0) {
  console.error(`Usage: npm run score:receipts -- <folder> [--misses]`);
  console.error(`The folder must hold one of ${Object.keys(SETS).join(', ')}.`);
  process.exit(1);
}

const table = {};
for (const file of files) {
  const receipts = readSet(join(folder, file), SETS[file]);
  const tuning = receipts.filter((receipt) => !isHeldOut(receipt));
  if (values.misses) printMisses(tuning);
  table[`${file}, tuning`] = scoresOf(tuning);
  table[`${file}, held out`] = scoresOf(receipts.filter(isHeldOut));
}
console.table(table);
