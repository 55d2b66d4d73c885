import { accountsCalled } from './accounts.js';
import { nameAt } from './shop.js';
import { CUES, FILLERS } from './vocabulary.js';
import { claim, keyOf, phraseKey, phrasesOf, textOf } from './words.js';

const answersTo = ({ displayName }, key) =>
  [displayName, displayName.split(' ')[0]].some((name) => phraseKey(name) === key);

function isPaid({ start, end, words }, sentence, text, { allAccounts }) {
  const [before, next] = [sentence[start - 1], sentence[end]];
  // In "to Dana savings" the name only begins that of an account.
  if (next?.role === null && accountsCalled([...words, next], allAccounts).length > 0) return false;
  if (before?.text !== 'to') return CUES.paying.test(before?.text ?? '');
  return CUES.paying.test(text) || CUES.moving.test(text) || (start === 2 && sentence[0].role === 'amount');
}

/** Claims and returns the one family member whom the money goes to, as in "gave Tomi 15". */
export function readMember(sentence, text, household) {
  if (CUES.lent.test(text)) return null;
  for (const phrase of phrasesOf(sentence)) {
    const named = household.members.filter((member) => answersTo(member, keyOf(phrase.words)));
    if (named.length !== 1 || !isPaid(phrase, sentence, text, household)) continue;
    claim(phrase.words, 'member');
    return named[0];
  }
  return null;
}

/** Claims the person whom a sentence starts with, as in "Dad lent me 50". */
function readSubject(sentence, household) {
  const name = nameAt(sentence, FILLERS.has(sentence[0]?.text) ? 1 : 0, household);
  const isSubject = CUES.loanVerb.test(sentence[sentence.indexOf(name.at(-1)) + 1]?.text ?? '');
  if (!isSubject) return null;
  claim(name, 'shop');
  return textOf(name) || null;
}

/** `{ direction, counterparty, isRepayment }` if the sentence is about a loan. `payee` is a name already read. */
export function readLoan(sentence, text, payee, household) {
  const started = ['borrowed', 'lent'].find((cue) => CUES[cue].test(text));
  if (!started && !CUES.repayment.test(text)) return null;
  const subject = payee ? null : readSubject(sentence, household);
  const counterparty = payee ?? subject;

  if (started) {
    const direction = subject && started === 'borrowed' && !CUES.lent.test(text) ? 'lent' : started;
    return { direction, counterparty, isRepayment: false };
  }
  // Without a person, what is repaid is a card or a loan account.
  if (!counterparty) return null;
  const isReceived = Boolean(subject) || CUES.income.test(text);
  return { direction: isReceived ? 'lent' : 'borrowed', counterparty, isRepayment: true };
}
