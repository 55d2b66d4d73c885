import { readFile } from 'node:fs/promises';

const ROBOTO = new URL(
  import.meta.resolve('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2'),
);

export const LOOKS = {
  light: { colorScheme: 'light', width: 390, height: 844, fontSize: 16 },
  dark: { colorScheme: 'dark', width: 320, height: 640, fontSize: 32 },
};

/** Waits until nothing is loading or sliding into place. */
export const settle = (page) =>
  page.evaluate(async () => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());
    let before;
    for (let calmFrames = 0; calmFrames < 3; calmFrames += 1) {
      await new Promise(requestAnimationFrame);
      const top = shown('[role=dialog] [role=heading]').at(-1)?.getBoundingClientRect().top;
      const isMoving = top !== before || top >= innerHeight;
      if (isMoving || !shown('[role=main]').length || shown('[aria-label=Loading]').length) calmFrames = 0;
      before = top;
    }
  });

/** What fits depends on the typeface, so the page gets Android's in place of whichever this computer has. */
export async function addPhoneFont(page) {
  await page.evaluate(
    async (base64) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      document.fonts.add(await new FontFace('Roboto', bytes, { weight: '100 900' }).load());
    },
    await readFile(ROBOTO, 'base64'),
  );
}

/** Gives a function that changes the browser's theme, window and font size under the running app. */
export async function lookChanger(page) {
  const devtools = await page.context().newCDPSession(page);
  return async ({ colorScheme, fontSize, ...viewport }) => {
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await Promise.all([page.setViewportSize(viewport), page.emulateMedia({ colorScheme })]);
    await settle(page);
  };
}

/** Goes to `path` as the browser's Forward button would, without loading the app again. */
export const visit = (page, path) =>
  page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/** What passes the side of the window, figures that are cut, figures and short words that are broken, and bars that leave little room to scroll. */
export const misfitsOn = (page) =>
  page.evaluate(() => {
    const UNBREAKABLE = /\d+([.,]\d+)+|\b[A-Z]?[a-z]{2,9}\b/g;
    const scrollsSideways = (node) =>
      node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    const isOutside = ({ left, right }) => left < -1 || right > innerWidth + 1;
    const misfits = [];

    for (const node of document.querySelectorAll('[dir=auto], button, input, select')) {
      if (node.checkVisibility() && isOutside(node.getBoundingClientRect()) && !scrollsSideways(node)) {
        misfits.push(`outside: ${node.ariaLabel ?? node.textContent}`);
      }
    }
    for (const main of document.querySelectorAll('[role=main]')) {
      const content = main.firstElementChild.firstElementChild;
      if (main.checkVisibility() && content.clientHeight < innerHeight / 2) misfits.push('crowded out');
    }
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { currentNode: text } = texts;
      if (!text.parentElement.checkVisibility()) continue;
      for (const { 0: piece, index } of text.data.matchAll(UNBREAKABLE)) {
        const range = document.createRange();
        range.setStart(text, index);
        range.setEnd(text, index + piece.length);
        const [first, ...rest] = range.getClientRects();
        const box = text.parentElement.getBoundingClientRect();
        const isCut = /\d/.test(piece) && first && (first.right > box.right + 1 || first.top > box.bottom);
        if (isCut || rest.some(({ top }) => top !== first.top))
          misfits.push(`broken: ${piece} in ${text.data}`);
      }
    }
    return misfits;
  });

/** Controls under 44 points each way. A switch has its label to tap, and a chart's tall bars have another way in. */
export const smallTargetsOn = (page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'a, button, input:not([role=switch]), select, [role=radio], [role=checkbox]',
      ),
    ]
      .filter(
        (node) =>
          node.checkVisibility() &&
          node.offsetHeight < 100 &&
          Math.min(node.offsetWidth, node.offsetHeight) < 44,
      )
      .map((node) => `small: ${node.ariaLabel ?? node.textContent} ${node.offsetWidth}x${node.offsetHeight}`),
  );

/** Opens every folded part on screen. */
export const unfold = (page) =>
  page.evaluate(() => {
    for (const toggle of document.querySelectorAll('[aria-expanded=false]'))
      if (toggle.checkVisibility()) toggle.click();
  });
