import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isNewer } from './api.js';

test('versions are compared as numbers, and nonsense is never newer', () => {
  for (const version of ['1.10.0', '2', 'v1.9.3', ' 1.10 '])
    assert.equal(isNewer(version, '1.9.2'), true, version);
  for (const version of ['1.9.2', '1.9', '0.99.99', '1.9.2-beta.1', 'soon', '', undefined])
    assert.equal(isNewer(version, '1.9.2'), false, version);
});
