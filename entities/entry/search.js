import { foldText } from '../text/index.js';

/** All that a search can match in an entry, folded. */
export function searchTextOf({ shop, notes, tags = [], lineItems = [], giving, amount, toAmount }) {
  const items = lineItems.map(({ name }) => name);
  const texts = [shop, notes, ...tags, ...items, giving?.recipient, giving?.reference, amount, toAmount];
  return foldText(texts.filter(Boolean).join(' '));
}
