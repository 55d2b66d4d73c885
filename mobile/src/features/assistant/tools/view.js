import { foldText, fromMinor, isDay } from '@household-budget/entities';
import { loadDirectory } from '../../../shared/store/directory.js';

/**
 * The part of the reader's view that may go to a provider: all of it with `includesPrivate`, and otherwise
 * what rests on shared accounts. `isSent` takes a record that has a visibility.
 */
export async function openView(store, { today, includesPrivate }) {
  const directory = await loadDirectory(store);
  const isSent = (record) => includesPrivate || record?.visibility === 'shared';
  const accounts = directory.accounts.filter(isSent);
  // To a filter, an empty list means every account.
  const accountIds = includesPrivate ? undefined : [...accounts.map(({ id }) => id), 'none'];
  const sendsAccount = (id) => isSent(directory.find(id));
  return { store, directory, today, includesPrivate, isSent, sendsAccount, accounts, accountIds };
}

export const figure = (minor, currency) => `${fromMinor(minor, currency)} ${currency}`;

export const nameOf = (record) => record?.name ?? record?.displayName;

// What these throw goes back to the model, which can then correct itself or ask.

export function named(noun, records, name) {
  if (!name) return undefined;
  const matches = records.filter((record) => foldText(nameOf(record)) === foldText(String(name)));
  if (matches.length === 1) return matches[0];
  if (matches.length > 1) throw new Error(`More than one ${noun} is called "${name}".`);
  throw new Error(`No ${noun} is called "${name}". There are: ${records.map(nameOf).join(', ')}.`);
}

export function checkedDay(day) {
  if (day && !isDay(day)) throw new Error(`"${day}" is not a day as YYYY-MM-DD.`);
  return day || undefined;
}

export const text = (description) => ({ type: 'string', description });

export const DAY = text('YYYY-MM-DD');
