import { accountsCalled } from './accounts.js';
import { CUES, DETERMINERS, FILLERS } from './vocabulary.js';
import { claim, isCapitalised, keyOf, textOf } from './words.js';

const JOINERS = /^(and|&|of|the)$/;
const PLACES = /^(home|work|school|night|noon|least|shop|shops|store|mall|airport|station|atm|charity)$/;

function nameFrom(sentence, start, { allAccounts, isCategoryWord }) {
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
      const isAccount = accountsCalled([word], allAccounts).length > 0;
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
      const name = nameFrom(sentence, index + (article ? 2 : 1), household);
      if (name.length === 0 || !leadsToName(sentence, index, name, text)) continue;
      if (isOtherField(name, preposition, household)) continue;
      if (article && preposition === 'at' && !name.some(isCapitalised)) continue;
      return article?.raw === 'The' ? [article, ...name] : name;
    }
  }
  return null;
}

/** The person in "paid Sam 20" or "lent dad 50". */
function nameAfterVerb(sentence, household) {
  const verb = sentence.findIndex(({ text }) => CUES.paying.test(text) || CUES.lent.test(text));
  const name = verb < 0 ? [] : nameFrom(sentence, verb + 1, household);
  if (name.length === 0 || sentence[verb + 1 + name.length]?.role !== 'amount') return null;
  const isPerson = isCapitalised(name[0]) || CUES.lent.test(sentence[verb].text);
  return isPerson && !isOtherField(name, 'to', household) && !household.isCategoryWord(keyOf(name), {})
    ? name
    : null;
}

/** Claims and returns the shop, payee or payer, as it was typed. */
export function readShop(sentence, text, household) {
  const name = nameAfterPreposition(sentence, text, household) ?? nameAfterVerb(sentence, household) ?? [];
  claim(name, 'shop');
  return textOf(name) || null;
}
