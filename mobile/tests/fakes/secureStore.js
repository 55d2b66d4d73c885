const values = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const getItemAsync = async (key) => values.get(checked(key)) ?? null;

export async function setItemAsync(key, value) {
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  values.set(checked(key), value);
}

export async function deleteItemAsync(key) {
  values.delete(checked(key));
}

export const reset = () => values.clear();
