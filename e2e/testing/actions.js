import { setTimeout as sleep } from 'node:timers/promises';
import { DOUBLE_TAP } from '../../mobile/src/shared/ui/strayTaps.js';

const lastTapAt = new WeakMap();

/** Clicks, but never so soon after the last click that the app could take the two for a double tap. */
export async function press(locator) {
  const page = locator.page();
  await sleep(Math.max(0, (lastTapAt.get(page) ?? 0) + DOUBLE_TAP.ms - Date.now()));
  await locator.click();
  lastTapAt.set(page, Date.now());
}

// Screens beneath the top of the stack stay in the page, hidden, so these look only at what shows.
const shown = (locator) => locator.filter({ visible: true });

/** A string must be the whole name. A pattern may match part of it. */
export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, label) =>
  shown(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')));

export const text = (page, content) => shown(page.getByText(content));

export const tap = (page, name) => press(button(page, name).first());

/** Taps a button in the open sheet. */
export const tapInSheet = (page, name) => tap(page.getByRole('dialog').last(), name);

/** Picks a chip or segment, within the group of that label if one is given. */
export const choose = (page, name, group) =>
  press(
    (group ? page.getByRole('radiogroup', { name: group, exact: true }) : page).getByRole('radio', {
      name,
      exact: true,
    }),
  );

/** Types into each field of `{ label: value }`. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Waits until each of these is on screen. */
export async function sees(page, ...contents) {
  for (const content of contents) await text(page, content).first().waitFor();
}

/** Waits until this is not on screen. First wait with `sees` for something that proves the screen is there. */
export const seesNo = (page, content) => text(page, content).first().waitFor({ state: 'detached' });

export const goBack = (page) => tap(page, 'Go back');
