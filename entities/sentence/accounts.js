import {
  ACCOUNT_DIRECTIONS,
  ACCOUNT_NOUNS,
  ACCOUNT_TYPES,
  DETERMINERS,
  FILLERS,
  NOT_ACCOUNTS,
} from './vocabulary.js';
import { claim, isFree, keyOf, phraseKey, phrasesOf } from './words.js';

const MIN_PREFIX = 3;

function directionBefore(sentence, start) {
  const index = DETERMINERS.has(sentence[start - 1]?.text) ? start - 2 : start - 1;
  return ACCOUNT_DIRECTIONS.get(sentence[index]?.text);
}

const ofTypes = (accounts, types = []) =>
  types
    .map((type) => accounts.filter((account) => account.type === type))
    .find((found) => found.length > 0) ?? [];

/** The accounts that some words can mean: by whole name, by type, by part of the name, or by its start. */
export function accountsCalled(words, accounts, { allowPrefix = false } = {}) {
  const key = keyOf(words);
  const named = (matches) => accounts.filter(({ name }) => matches(phraseKey(name)));
  const isTelling = words.some(
    ({ text }) => !FILLERS.has(text) && !ACCOUNT_NOUNS.has(text) && /\D\D/.test(text),
  );
  const ways = [
    () => named((name) => name === key),
    () => ofTypes(accounts, ACCOUNT_TYPES.get(key)),
    () => named((name) => isTelling && ` ${name} `.includes(` ${key} `)),
    () => named((name) => isTelling && allowPrefix && key.length >= MIN_PREFIX && name.startsWith(key)),
  ];
  return ways.map((find) => find()).find((found) => found.length > 0) ?? [];
}

/** Of accounts that fit equally, the only one, or the only one in the currency. */
function onlyAccount(accounts, currency) {
  const left = accounts.length > 1 ? accounts.filter((account) => account.currency === currency) : accounts;
  return left.length === 1 ? left[0] : null;
}

export const onlyAccountOfType = (accounts, type, currency) =>
  onlyAccount(ofTypes(accounts, [type]), currency);

function isSomethingBought({ start, end }, sentence) {
  const pairs = [sentence.slice(Math.max(0, start - 1), start + 1), sentence.slice(end - 1, end + 1)];
  return pairs.some((pair) => NOT_ACCOUNTS.has(keyOf(pair)));
}

/** Claims the words that name accounts, and returns `{ start, end, direction, type, account }` for each. */
export function readAccounts(sentence, { accounts, currency, isCategoryWord }) {
  const mentions = [];
  for (const phrase of phrasesOf(sentence)) {
    if (!isFree(phrase) || isSomethingBought(phrase, sentence)) continue;
    const direction = directionBefore(sentence, phrase.start);
    const found = accountsCalled(phrase.words, accounts, { allowPrefix: Boolean(direction) });
    if (found.length === 0) continue;

    // "Holiday" is the category, unless money goes to or comes from it, or it is the account's whole name.
    const key = keyOf(phrase.words);
    const isWholeName = found.some(({ name }) => phraseKey(name) === key);
    const isPointedAt = direction === 'from' || direction === 'to' || (direction && isWholeName);
    if (isCategoryWord(key, { exactly: isWholeName }) && !isPointedAt) continue;

    const end = ACCOUNT_NOUNS.has(sentence[phrase.end]?.text) ? phrase.end + 1 : phrase.end;
    claim(sentence.slice(phrase.start, end), 'account');
    mentions.push({
      start: phrase.start,
      end,
      direction,
      type: found[0].type,
      account: onlyAccount(found, currency),
    });
  }
  return mentions.sort((a, b) => a.start - b.start);
}
