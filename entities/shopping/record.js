import { isOpen, through } from '../access/audiences.js';
import { declareRecord } from '../records/declare.js';
import { amount, choice, currency, fixed, flag, link, name, optional } from '../records/fields.js';

export const shoppingList = declareRecord({
  type: 'shoppingList',
  noun: 'list',
  owned: true,
  fields: {
    name: name('Name'),
    visibility: choice('Visibility', ['shared', 'private']),
    currency: fixed(currency()),
  },
  seenBy: isOpen,
});

export const listItem = declareRecord({
  type: 'listItem',
  noun: 'list item',
  fields: {
    listId: link('List', 'shoppingList'),
    name: name('Name'),
    price: optional(amount('Price', { allowZero: true })),
    checked: flag('Checked'),
  },
  currencyOf: (item, find) => find(item.listId).currency,
  livesIn: 'listId',
  goesWith: ['listId'],
  seenBy: through('listId', isOpen),
});
