import { gcm } from '@noble/ciphers/aes.js';
import { bytesToHex, bytesToUtf8, hexToBytes, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';

/** One person's encrypted corner of AsyncStorage, for what cannot be fetched again: Saves and drafts. */
export function createVault(storage, keyHex, userId) {
  const cipher = managedNonce(gcm)(hexToBytes(keyHex));
  const root = `vault/${userId}/`;
  const keysUnder = async (folder) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(root + folder));

  function decrypt(text) {
    try {
      return JSON.parse(bytesToUtf8(cipher.decrypt(hexToBytes(text))));
    } catch {
      return null;
    }
  }

  return {
    /** Null when it is missing, damaged or was written under a key that is gone. */
    async get(name) {
      const text = await storage.getItem(root + name);
      return text && decrypt(text);
    },
    set: (name, value) =>
      storage.setItem(root + name, bytesToHex(cipher.encrypt(utf8ToBytes(JSON.stringify(value))))),
    remove: (name) => storage.removeItem(root + name),

    /** `[name, value]` pairs in order of name. */
    async list(folder) {
      const keys = (await keysUnder(folder)).sort();
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
      return pairs.map(([key, text]) => [key.slice(root.length), decrypt(text)]);
    },

    async clear() {
      await Promise.all((await keysUnder('')).map((key) => storage.removeItem(key)));
    },
  };
}
