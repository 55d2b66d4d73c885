// A browser has nowhere safe for a key that spends money.
let held = null;

export const modelSecret = {
  place: 'in memory, until you close or reload this tab',
  get: async () => held,
  set: async (value) => void (held = value),
  remove: async () => void (held = null),
};
