import { GIVING, TOPICS } from './topics.js';
import { FILLERS } from './vocabulary.js';
import { keyOf, phraseKey, phrasesOf } from './words.js';

const MIN_PREFIX = 4;
const MIN_MISSPELT = 6;
const VAGUE_WORDS = new Set(['other', 'income', 'expense', 'money', 'general', 'new', 'day', 'up']);

export const kindOfCategory = (category) => category.kind ?? 'expense';

/** "Food & drink" answers to that, to "food" and to "drink". */
const keysOfName = (name) => [name, ...name.split(/[&,/+]| and /i)].map(phraseKey);

const hasWord = (name, key) => ` ${phraseKey(name)} `.includes(` ${key} `);

function homeOf(topic, categories) {
  const fitting = categories.filter((category) => kindOfCategory(category) === topic.kind);
  const find = (matches) =>
    topic.homes.map((key) => fitting.find(({ name }) => matches(name, key))).find(Boolean);
  const byName = find((name, key) => keysOfName(name).includes(key));
  return byName ?? (topic === GIVING ? fitting.find(({ isGiving }) => isGiving) : undefined);
}

export const givingCategory = (categories) => homeOf(GIVING, categories);

/** One letter missing, added, changed or swapped with its neighbour. */
function isOneSlipFrom(typed, name) {
  const at = [...typed].findIndex((letter, index) => letter !== name[index]);
  if (at < 1) return false;
  const [a, b] = [typed.slice(at), name.slice(at)];
  return a.slice(1) === b || a === b.slice(1) || a.slice(1) === b.slice(1) || a[1] + a[0] + a.slice(2) === b;
}

const only = (categories) => (categories.length === 1 ? { category: categories[0] } : null);

function byName(key, categories) {
  const category =
    categories.find(({ name }) => phraseKey(name) === key) ??
    categories.find(({ name }) => keysOfName(name).includes(key));
  return category && { category, isName: true };
}

function byTopic(key, categories, kind) {
  const topic = TOPICS.find((one) => (!kind || one.kind === kind) && one.words.includes(key));
  const category = topic && homeOf(topic, categories);
  // "Gas bill" is not fuel, even in a household that has no category for it.
  return category || (topic && key.includes(' ')) ? { category } : null;
}

const byWordOfName = (key, categories) =>
  !VAGUE_WORDS.has(key) && only(categories.filter(({ name }) => hasWord(name, key)));

function byLikeness(key, categories) {
  const isLike = (name) =>
    (key.length >= MIN_PREFIX && name.startsWith(key)) ||
    (key.length >= MIN_MISSPELT && isOneSlipFrom(key, name));
  return !VAGUE_WORDS.has(key) && only(categories.filter(({ name }) => keysOfName(name).some(isLike)));
}

/** Whether a phrase is a category's name or, unless `exactly`, any word that leads to a category. */
export const isCategoryWord = (key, categories, { exactly }) =>
  Boolean(byName(key, categories)) || (!exactly && TOPICS.some(({ words }) => words.includes(key)));

/** Whether the words name a kind of income, such as "salary", whatever categories the household has. */
export const namesIncome = (sentence) =>
  phrasesOf(sentence).some(
    ({ words }) => TOPICS.find((one) => one.words.includes(keyOf(words)))?.kind === 'income',
  );

/**
 * The category that a sentence is about, as `{ category, words, isName }`, among those of `kind` if it is known.
 * A longer phrase beats a shorter one, a name beats an everyday word, and the shop's name is the last resort.
 */
export function findCategory(sentence, allCategories, kind) {
  const categories = allCategories.filter((category) => !kind || kindOfCategory(category) === kind);
  const phrases = phrasesOf(sentence);
  const single = phrases.filter(({ words }) => words.length === 1 && !FILLERS.has(words[0].text));
  const several = phrases.filter(({ words }) => words.length > 1);
  const attempts = [
    [several, byName],
    [several, byTopic],
    [single, byName],
    [single, byTopic],
    [single, byWordOfName],
    [single, byLikeness],
    [phrasesOf(sentence, 'shop'), byTopic],
  ];
  for (const [candidates, match] of attempts) {
    const found = candidates
      .map(({ words }) => ({ words, result: match(keyOf(words), categories, kind) }))
      .filter(({ result }) => result);
    const best = found.find(({ result }) => result.category?.parentId) ?? found[0];
    if (best) return { ...best.result, words: best.words };
  }
  return {};
}
