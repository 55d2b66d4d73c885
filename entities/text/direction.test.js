import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inWrittenOrder } from './direction.js';

test('only a line that mixes directions is marked', () => {
  const marked = (line) => inWrittenOrder(line).replaceAll('\u200e', '|');
  assert.equal(marked('Joint → Cash'), 'Joint → Cash');
  assert.equal(marked('بيت الصباح'), 'بيت الصباح');
  assert.equal(marked('خالد still owes'), '|خالد still owes');
  assert.equal(marked('جاري → نقد'), '|جاري| → |نقد');
});
