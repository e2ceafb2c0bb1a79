const KEY = 'hairline.session';

/** A browser has no keychain. The token is as private as the rest of this origin's storage. */
export const secret = {
  get: async () => localStorage.getItem(KEY),
  set: async (text) => localStorage.setItem(KEY, text),
  remove: async () => localStorage.removeItem(KEY),
};
