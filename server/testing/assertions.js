import assert from 'node:assert/strict';

/** Compares only the fields that `expected` has. */
export function assertHas(record, expected) {
  assert.ok(record, `No record to match ${JSON.stringify(expected)}`);
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, record[key]])), expected);
}

/** The body of a reply that had to succeed. */
export function bodyOf({ status, body }) {
  assert.ok(status < 300, `Got ${status}: ${JSON.stringify(body?.error)}`);
  return body;
}

/** The status of each change in a push that had to succeed. */
export const statusesOf = (reply) => bodyOf(reply).results.map(({ status }) => status);

export function assertRefused({ status, body }, expectedStatus, expectedCode) {
  assert.equal(status, expectedStatus, `Got ${status}: ${JSON.stringify(body)}`);
  assert.match(body.error.message, /\w/);
  if (expectedCode) assert.equal(body.error.code, expectedCode);
}
