// Screens beneath the top of the stack stay in the page, hidden, so these look only at what shows.
const shown = (locator) => locator.filter({ visible: true });

/** A string must be the whole name. A pattern may match part of it. */
export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, label) =>
  shown(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')));

export const text = (page, content) => shown(page.getByText(content));

export const tap = (page, name) => button(page, name).first().click();

/** Taps a button in the open sheet. */
export const tapInSheet = (page, name) => tap(page.getByRole('dialog').last(), name);

/** Picks a chip or segment, within the group of that label if one is given. */
export const choose = (page, name, group) =>
  (group ? page.getByRole('radiogroup', { name: group, exact: true }) : page)
    .getByRole('radio', { name, exact: true })
    .click();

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
