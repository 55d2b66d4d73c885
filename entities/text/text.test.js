import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countOf, foldText, listOf } from './index.js';
import { plainTyping } from './typing.js';

test('names fold together whatever their case, accents or spaces', () => {
  const pairs = [
    ['  José   GARCÍA ', 'jose garcia'],
    ['Straße', 'STRASSE'],
    ['Łódź', 'lodz'],
    ['İPEK Işık', 'ipek isik'],
    ['ΟΔΥΣΣΕΑΣ', 'Οδυσσέας'],
    ['St Mary’s', "st mary's"],
    ['مُحَمَّد', 'محمد'],
    ['\u200eDana\u200b', 'dana'],
  ];
  for (const [one, other] of pairs) assert.equal(foldText(one), foldText(other));
  assert.notEqual(foldText('Dana'), foldText('Dan a'));
});

test('the digits of every script become ASCII', () => {
  for (const system of Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec')) {
    const digits = new Intl.NumberFormat('en', { numberingSystem: system, useGrouping: false });
    assert.equal(plainTyping(digits.format(1234567890)), '1234567890', system);
  }
});

test('counts and lists read as English', () => {
  assert.deepEqual([countOf(1, 'gift'), countOf(0, 'entry', 'entries')], ['1 gift', '0 entries']);
  assert.deepEqual([[], ['A'], ['A', 'B', 'C']].map(listOf), ['', 'A', 'A, B and C']);
});
