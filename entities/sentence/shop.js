import { foldText } from '../text/index.js';
import { accountsCalled } from './accounts.js';
import { CUES, DETERMINERS, FILLERS, MONTHS, NOT_ACCOUNTS } from './vocabulary.js';
import { claim, isCapitalised, keyOf, phrasesOf, textOf } from './words.js';

const JOINERS = /^(and|&|of|the)$/;
const PLACES = /^(home|work|school|night|noon|least|shop|shops|store|mall|airport|station|atm|charity)$/;

/** The words from `start` that read as one name. */
export function nameAt(sentence, start, { allAccounts, isCategoryWord }) {
  const name = [];
  for (let index = start; sentence[index]?.role === null; index += 1) {
    const [word, next] = [sentence[index], sentence[index + 1]];
    const isProper = name.some(isCapitalised);
    const joins = name.length > 0 && JOINERS.test(word.text) && next?.role === null;
    if (joins && (isProper ? isCapitalised(next) : word.text === '&')) {
      name.push(word);
      continue;
    }
    if (FILLERS.has(word.text) && !(isProper && word.text === 'buy')) break;
    if (name.length > 0) {
      const isAccount =
        accountsCalled([word], allAccounts).length > 0 && !NOT_ACCOUNTS.has(keyOf([name.at(-1), word]));
      const fillsField = isAccount || isCategoryWord(word.stem, { exactly: true });
      if (/^\p{Ll}/u.test(word.raw) && (isProper || fillsField)) break;
    }
    name.push(word);
    if (word.endsClause) break;
  }
  return name;
}

/** "To" and "from" also lead to accounts and places, so they name a shop or a person only in some sentences. */
function leadsToName(sentence, index, name, text) {
  const preposition = sentence[index].text;
  const previous = sentence[index - 1];
  if (preposition === 'at') return true;
  if (preposition === 'to') {
    const followsPayment = previous?.role === 'amount' || CUES.paying.test(previous?.text ?? '');
    return followsPayment || [CUES.giving, CUES.lent].some((cue) => cue.test(text));
  }
  const hasSource = [CUES.buying, CUES.income, CUES.refund, CUES.borrowed].some((cue) => cue.test(text));
  const isJourney = /\b(taxi|cab|uber|bus|train|flight|ferry)\b/.test(text);
  return hasSource || (isCapitalised(name[0]) && !isJourney);
}

function isOtherField(name, preposition, { allAccounts, isCategoryWord }) {
  const isAccount = (words) => accountsCalled(words, allAccounts, { allowPrefix: true }).length > 0;
  // An account may be followed by more: "from joint groceries". Only a capitalised rest makes it a shop.
  const startsWithAccount = isAccount(name.slice(0, 1)) && (name.length === 1 || !isCapitalised(name[1]));
  if (
    preposition !== 'at' &&
    (isAccount(name) || startsWithAccount || /^acc(oun)?t$/.test(name.at(-1).text))
  ) {
    return true;
  }
  if (name.some(isCapitalised)) return false;
  const key = keyOf(name);
  return (
    PLACES.test(textOf(name)) || !/\p{L}/u.test(key) || isCategoryWord(key, { exactly: preposition === 'to' })
  );
}

function nameAfterPreposition(sentence, text, household) {
  for (const preposition of ['at', 'to', 'from']) {
    for (const [index, word] of sentence.entries()) {
      if (word.role || word.text !== preposition) continue;
      const article = DETERMINERS.has(sentence[index + 1]?.text) ? sentence[index + 1] : null;
      const name = nameAt(sentence, index + (article ? 2 : 1), household);
      if (name.length === 0 || !leadsToName(sentence, index, name, text)) continue;
      if (isOtherField(name, preposition, household)) continue;
      if (article && preposition === 'at' && !name.some(isCapitalised)) continue;
      return article?.raw === 'The' ? [article, ...name] : name;
    }
  }
  return null;
}

/** The person in "paid Sam 20" or "lent dad 50". */
function nameAfterVerb(sentence, text, household) {
  const verb = sentence.findIndex(({ text }) => CUES.paying.test(text) || CUES.lent.test(text));
  const pastBack = (index) => (sentence[index]?.text === 'back' ? index + 1 : index);
  const start = pastBack(verb + 1);
  const name = verb < 0 ? [] : nameAt(sentence, start, household);
  if (name.length === 0 || sentence[pastBack(start + name.length)]?.role !== 'amount') return null;
  const isPerson = isCapitalised(name[0]) || CUES.lent.test(sentence[verb].text) || CUES.repayment.test(text);
  return isPerson && !isOtherField(name, 'to', household) && !household.isCategoryWord(keyOf(name), {})
    ? name
    : null;
}

/** One of the household's own shops, unless the word is as likely a category, an account or company kept. */
function knownName(sentence, { shops, allAccounts, isCategoryWord }) {
  const known = new Set(shops.map(foldText));
  const isShop = ({ words, start }) =>
    known.has(foldText(textOf(words))) &&
    !/^(with|for)$/.test(sentence[start - 1]?.text ?? '') &&
    !isCategoryWord(keyOf(words), { exactly: true }) &&
    accountsCalled(words, allAccounts).length === 0;
  return phrasesOf(sentence).find(isShop)?.words;
}

function claimName(name = []) {
  claim(name, 'shop');
  return textOf(name) || null;
}

/** Claims and returns the shop, payee or payer, as the household spells it or else as it was typed. */
export function readShop(sentence, text, household) {
  const typed = claimName(
    nameAfterPreposition(sentence, text, household) ??
      nameAfterVerb(sentence, text, household) ??
      knownName(sentence, household),
  );
  return typed && (household.shops.find((shop) => foldText(shop) === foldText(typed)) ?? typed);
}

/**
 * Claims and returns a proper name that stands alone beside the amount, as in "Aldi 54.30". It runs last,
 * and leaves `categoryWords`, which led to the category.
 */
export function readBareShop(sentence, categoryWords, { isCategoryWord }) {
  const isProper = (word) =>
    isCapitalised(word) && !FILLERS.has(word.text) && !MONTHS.has(word.text) && !categoryWords.includes(word);
  const isEdge = (word) => !word || Boolean(word.role) || FILLERS.has(word.text);
  const standsAlone = ({ start, end }) =>
    // A keyboard capitalises whatever comes first, so there only the amount may follow.
    start === 0 ? sentence[end]?.role === 'amount' : sentence[start - 1].role && isEdge(sentence[end]);
  const isShop = (phrase) =>
    phrase.words.every(isProper) && standsAlone(phrase) && !isCategoryWord(keyOf(phrase.words), {});
  return claimName(phrasesOf(sentence).find(isShop)?.words);
}
