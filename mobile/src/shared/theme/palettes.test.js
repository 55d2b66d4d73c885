import assert from 'node:assert/strict';
import { test } from 'node:test';
import { darkColors, lightColors } from './palettes.js';

function luminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map((hex) => {
    const share = parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function assertReadable(text, ground, least = 4.5) {
  const [darker, lighter] = [text, ground].map(luminance).sort((a, b) => a - b);
  const contrast = (lighter + 0.05) / (darker + 0.05);
  assert.ok(contrast >= least, `${text} on ${ground} has a contrast of ${contrast.toFixed(2)}`);
}

for (const [name, colors] of Object.entries({ light: lightColors, dark: darkColors })) {
  test(`all text in the ${name} theme has a contrast of 4.5, and an input's edge of 3`, () => {
    const tones = ['primary', 'positive', 'warning', 'negative', 'neutral'].map((tone) => colors[tone]);
    for (const { text, fill, tint } of tones) {
      for (const ground of [colors.page, colors.card, colors.raised, tint]) {
        for (const colour of [text, colors.text, colors.muted]) assertReadable(colour, ground);
      }
      assertReadable(colors.onFill, fill);
    }
    for (const ground of [colors.page, colors.card]) assertReadable(colors.inputEdge, ground, 3);
    for (const ground of colors.hero) assertReadable(colors.onFill, ground);
  });
}
