import { invalid } from '@household-budget/entities';
import { readAddress } from '../auth/address.js';

const ENDPOINT = /\/(chat\/completions|messages|models)$/;

export const hostOf = (address) => address.split('/')[2];

/** A setup as typed, made ready to use. `serverAddress` is the household's, which must never get the key. */
export function readSetup(typed, serverAddress) {
  const address = readAddress(typed.address)?.replace(ENDPOINT, '');
  const key = typed.key.trim();
  if (!address) throw invalid('address', 'Enter the provider’s address, such as api.openai.com/v1.');
  if (hostOf(address) === hostOf(serverAddress)) {
    throw invalid('address', 'That is your household’s server, which must not get your key.');
  }
  if (/[^!-~]/.test(key)) throw invalid('key', 'A key has no spaces or special letters. Paste it again.');
  if (!key && typed.provider === 'anthropic') throw invalid('key', 'Enter your key.');
  return { ...typed, address, key, model: typed.model.trim() };
}
