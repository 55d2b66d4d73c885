/** Sets the browser's own font size to twice the usual, and starts the app again. */
export async function doubleTextSize(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
}

/** Goes to `path` as the browser's Forward button would, and waits until nothing is loading. */
export const visit = (page, path) =>
  page.evaluate(async (address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    const isShown = (selector) =>
      [...document.querySelectorAll(selector)].some((node) => node.checkVisibility());
    for (let calmFrames = 0; calmFrames < 4; calmFrames += 1) {
      await new Promise(requestAnimationFrame);
      if (!isShown('[role=main]') || isShown('[aria-label=Loading]')) calmFrames = 0;
    }
  }, path);

/** Words and controls that pass the side of the window, and figures that are cut or broken over two lines. */
export const misfitsOn = (page) =>
  page.evaluate(() => {
    const FIGURE = /\d+([.,]\d+)+/g;
    const scrollsSideways = (node) =>
      node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    const isOutside = ({ left, right }) => left < -1 || right > innerWidth + 1;
    const misfits = [];

    for (const node of document.querySelectorAll('[dir=auto], button, input, select')) {
      if (node.checkVisibility() && isOutside(node.getBoundingClientRect()) && !scrollsSideways(node)) {
        misfits.push(`outside: ${node.ariaLabel ?? node.textContent}`);
      }
    }
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { currentNode: text } = texts;
      if (!text.parentElement.checkVisibility()) continue;
      for (const { 0: figure, index } of text.data.matchAll(FIGURE)) {
        const range = document.createRange();
        range.setStart(text, index);
        range.setEnd(text, index + figure.length);
        const [first, ...rest] = range.getClientRects();
        const box = text.parentElement.getBoundingClientRect();
        const isCut = first && (first.right > box.right + 1 || first.top > box.bottom);
        if (isCut || rest.some(({ top }) => top !== first.top))
          misfits.push(`broken: ${figure} in ${text.data}`);
      }
    }
    return misfits;
  });
