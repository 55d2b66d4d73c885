// A browser has no secure storage. This is as private as the browser's profile.
export const secrets = {
  get: async (name) => localStorage.getItem(`secret/${name}`),
  set: async (name, value) => localStorage.setItem(`secret/${name}`, value),
  remove: async (name) => localStorage.removeItem(`secret/${name}`),
};
