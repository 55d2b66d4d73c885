import { foldText } from '../text/index.js';
import { ADDRESS, COMPANY, NAME_INTRO, NOT_A_NAME, PAYEE_LABEL, TRADE } from './vocabulary.js';

const HEADER_ROWS = 12;
const PAYMENT_SCREEN_ROWS = 30;

/** A name without its greeting, decoration or registration number. */
const tidy = (text) =>
  text
    .replace(NAME_INTRO, '')
    .replace(/\s*(\([^()]*\d{4}[^()]*\)?|\b[A-Z]{0,2}\d{5,}[ -]?[A-Z]?|# ?\d+)\s*$/, '')
    .replace(/^[^\p{L}\d(&]+|[\s*=#~_:,|-]+$/gu, '')
    .replace(/\s+/g, ' ');

function isName(text) {
  const letters = text.match(/\p{L}/gu)?.length ?? 0;
  return letters >= 2 && letters > (text.match(/\d/g)?.length ?? 0) && !/\d[.,:]\d\d/.test(text);
}

const isAddress = (folded) =>
  (/\d/.test(folded) && ADDRESS.test(folded)) || /^(no[ .]*\d|\d{3,}[ -])|\d{5}/.test(folded);

function findPayee(rows) {
  if (rows.length > PAYMENT_SCREEN_ROWS) return null;
  const index = rows.findIndex(
    ({ text }) => PAYEE_LABEL.test(text) && !/^to (go|pay|the|our|win)\b/i.test(text),
  );
  if (index < 0) return null;
  const name = tidy(rows[index].text.replace(PAYEE_LABEL, '') || (rows[index + 1]?.text ?? ''));
  return isName(name) ? name : null;
}

/** "Ltd" or "Family Restaurant" on a row of its own finishes the name above it. */
function continuesName({ folded }) {
  const rest = folded
    .split(' ')
    .filter((word) => /[a-z]/.test(word) && !COMPANY.test(word) && !TRADE.test(word));
  const isGeneric = (COMPANY.test(folded) || TRADE.test(folded)) && rest.length === 0;
  return isGeneric || /^[&(]|^[^(]*\)/.test(folded);
}

function headerOf(rows) {
  const header = [];
  for (const row of rows.slice(0, HEADER_ROWS)) {
    const name = tidy(row.text);
    const folded = foldText(name);
    const isCandidate =
      isName(name) && !isAddress(folded) && (!NOT_A_NAME.test(folded) || COMPANY.test(folded));
    const line = {
      name,
      folded,
      height: row.height,
      isCandidate,
      isAddress: isAddress(row.folded) && !isCandidate && /\p{L}{3}/u.test(name),
    };
    const previous = header.at(-1);
    const isOpen = previous?.isCandidate && !COMPANY.test(previous.folded);
    if (
      isCandidate &&
      isOpen &&
      (continuesName(line) || /[&(]$/.test(previous.name)) &&
      !/^\(.*\)$/.test(name)
    ) {
      Object.assign(previous, { name: `${previous.name} ${name}`, folded: `${previous.folded} ${folded}` });
    } else header.push(line);
  }
  return header;
}

/** The payee on a payment screen, or the likeliest name at the head of a receipt. */
export function findShop(rows) {
  const header = headerOf(rows);
  const addressAt = header.findIndex((line) => line.isAddress);
  const scored = header
    .map((line, index) => ({ ...line, isBelowAddress: addressAt >= 0 && index > addressAt }))
    .filter(({ isCandidate }) => isCandidate)
    .map(({ name, folded, isBelowAddress }, rank) => ({
      name,
      score: 3.5 * COMPANY.test(folded) + 1.5 * TRADE.test(folded) - 2 * isBelowAddress - rank,
    }));
  return findPayee(rows) ?? scored.sort((a, b) => b.score - a.score)[0]?.name ?? null;
}
