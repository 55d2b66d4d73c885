import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAddress } from './address.js';

test('an address gets HTTPS unless it is on a home network or says otherwise', () => {
  const cases = {
    ' Budget.Example.com/ ': 'https://budget.example.com',
    'example.com/family/': 'https://example.com/family',
    'HTTP://example.com:8080': 'http://example.com:8080',
    '192.168.1.20:4100': 'http://192.168.1.20:4100',
    'attic.local:4100': 'http://attic.local:4100',
    '172.32.0.1': 'https://172.32.0.1',
    '10.example.com': 'https://10.example.com',
    '': null,
    'two words': null,
    'ftp://example.com': null,
  };
  for (const [typed, address] of Object.entries(cases)) assert.equal(readAddress(typed), address, typed);
});
