import { isDay } from '@household-budget/entities';
import EntriesScreen from '../../screens/entries/EntriesScreen.js';
import EntryFormScreen from '../../screens/entries/EntryFormScreen.js';
import EntryScreen from '../../screens/entries/EntryScreen.js';
import { closedToViewers } from '../closedToViewers.js';

const asList = (text) => text.split(',').filter(Boolean);

const asDay = (text) => (isDay(text) ? text : undefined);

// An address stays in the browser's history, where the next person could read a private shop or tag.
const leftOut = () => undefined;

export const entryRoutes = {
  Entries: {
    path: 'entries',
    screen: EntriesScreen,
    parse: { from: asDay, to: asDay, accountIds: asList, categoryIds: asList, exceptCategoryIds: asList },
    stringify: { shop: leftOut, tag: leftOut },
  },
  NewEntry: { path: 'entries/new', screen: EntryFormScreen },
  Entry: { path: 'entries/:id', screen: EntryScreen },
  EditEntry: { path: 'entries/:id/edit', screen: closedToViewers(EntryFormScreen, 'entry') },
};
