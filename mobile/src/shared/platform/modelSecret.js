import { secrets } from './secrets';

const NAME = 'assistant';

/** Where the assistant's key is kept. */
export const modelSecret = {
  place: 'in this phone’s secure storage',
  get: () => secrets.get(NAME),
  set: (value) => secrets.set(NAME, value),
  remove: () => secrets.remove(NAME),
};
