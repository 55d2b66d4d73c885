import { foldText } from '../text/index.js';
import { ADDRESS, COMPANY, NAME_ENDING, NAME_INTRO, NOT_A_NAME, PAYEE_LABEL, TRADE } from './vocabulary.js';

const HEADER_ROWS = 12;
const PAYMENT_SCREEN_ROWS = 30;

/** A name without its greeting, decoration or registration number. */
const tidy = (text) =>
  text
    .replace(NAME_INTRO, '')
    .replace(/ (?:tel|phone|ph)\b[ .:#]*[\d(+].*$/i, '')
    .replace(/\s*(\([^()]*\d{4}[^()]*\)?|\b[A-Z]{0,2}\d{5,}[ -]?[A-Z]?|# ?\d+)\s*$/, '')
    .replace(/^[^\p{L}\d(&]+|[\s*=#~_:,|-]+$/gu, '')
    .replace(/\s+/g, ' ');

function isName(text) {
  const letters = text.match(/\p{L}/gu)?.length ?? 0;
  return letters >= 2 && letters > (text.match(/\d/g)?.length ?? 0) && !/\d[.,:]\d\d/.test(text);
}

const isAddress = (folded) =>
  (/\d/.test(folded) && ADDRESS.test(folded)) ||
  /^no[ .]*\d|\d{5}/.test(folded) ||
  (/^\d{3,}[ -]/.test(folded) && !TRADE.test(folded));

const isTownAndState = (name) => /, [A-Z]{2}$/.test(name);

function findPayee(rows) {
  if (rows.length > PAYMENT_SCREEN_ROWS) return null;
  const index = rows.findIndex(
    ({ text }) => PAYEE_LABEL.test(text) && !/^to (go|pay|the|our|win)\b/i.test(text),
  );
  if (index < 0) return null;
  const name = tidy(rows[index].text.replace(PAYEE_LABEL, '') || (rows[index + 1]?.text ?? ''));
  return isName(name) ? name : null;
}

const ownWordsOf = (folded) =>
  folded.split(' ').filter((word) => /[a-z]/.test(word) && !COMPANY.test(word) && !TRADE.test(word));

/** "Ltd" or "Family Restaurant" on a row of its own finishes the name above it. */
function continues(above, { folded }) {
  if (!above?.isCandidate || COMPANY.test(above.folded)) return false;
  if (NAME_ENDING.test(folded) || /[&(]$/.test(above.folded)) return true;
  const ownWords = ownWordsOf(folded);
  if (COMPANY.test(folded)) return ownWords.length === 0;
  const isKindOfShop = TRADE.test(folded) && !TRADE.test(above.folded) && !folded.includes(above.folded);
  return isKindOfShop && ownWords.length <= (above.folded.includes(' ') ? 0 : 1);
}

function headerLineOf(row) {
  const name = tidy(row.text);
  const folded = foldText(name);
  const isHeading = NOT_A_NAME.test(folded) || isTownAndState(name) || /^\(.*\)$/.test(name);
  const isRuledOut = (isAddress(folded) || isHeading) && !COMPANY.test(folded);
  const isCandidate = isName(name) && !isRuledOut;
  return {
    name,
    folded,
    isCandidate,
    isAddress: !isCandidate && /\p{L}{3}/u.test(name) && isAddress(row.folded),
  };
}

function headerOf(rows) {
  const header = [];
  for (const line of rows.slice(0, HEADER_ROWS).map(headerLineOf)) {
    const above = header.at(-1);
    if (line.isCandidate && continues(above, line)) {
      Object.assign(above, { name: `${above.name} ${line.name}`, folded: `${above.folded} ${line.folded}` });
    } else header.push(line);
  }
  return header;
}

/** "Acme" above "Acme Food Distribution Ltd" is the name that people know. */
const isBrandOf = (line, { folded }) =>
  folded.startsWith(line.folded) && ownWordsOf(folded.slice(line.folded.length)).length > 0;

/** The payee on a payment screen, or the likeliest name at the head of a receipt. */
export function findShop(rows) {
  const header = headerOf(rows);
  const addressAt = header.findIndex((line) => line.isAddress);
  const candidates = header
    .map((line, index) => ({ ...line, isBelowAddress: addressAt >= 0 && index > addressAt }))
    .filter(({ isCandidate, folded }) => isCandidate && !/^(store|shop|branch)$/.test(folded));
  const scoreOf = ({ folded, isBelowAddress }, rank) =>
    3.5 * COMPANY.test(folded) + 1.5 * TRADE.test(folded) - 2 * isBelowAddress - rank;
  const scores = candidates.map(scoreOf);
  const best = candidates[scores.indexOf(Math.max(...scores))];
  const isBrand = best && COMPANY.test(best.folded) && isBrandOf(candidates[0], best);
  return findPayee(rows) ?? (isBrand ? candidates[0] : best)?.name ?? null;
}
