import { parseReceipt } from '@household-budget/entities';
import { useState } from 'react';
import { locale, today } from '../../shared/format.js';
import { deleteTempFile } from '../../shared/platform/tempFiles';
import { readText } from '../../shared/platform/textReader';
import { useDirectory } from '../../shared/store/hooks.js';
import { likeliestAccounts } from '../accounts/choices.js';
import { shrinkPicture } from '../photos/pickPhoto.js';

/** `scan` is null, then `{ photo }` while it is read, then also has the `entry` that it suggests and any `error`. */
export function useScan() {
  const directory = useDirectory();
  const currency = likeliestAccounts(directory)[0]?.currency ?? directory.household.baseCurrency;
  const [scan, setScan] = useState(null);

  async function read(uri) {
    const { total, ...found } = parseReceipt(await readText(uri), { currency, locale, today: today() });
    return { entry: { ...found, amount: total, currency } };
  }

  async function scanFrom(source) {
    const picture = await source();
    if (!picture) return;
    const { uri, base64: photo } = await shrinkPicture(picture);
    const reading = { photo };
    setScan(reading);
    const result = await read(uri).catch((error) => ({ entry: {}, error }));
    deleteTempFile(uri);
    setScan((current) => (current === reading ? { photo, ...result } : current));
  }

  return { scan, scanFrom, startOver: () => setScan(null) };
}
