import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { bodyOf } from './assertions.js';

/** Sends bytes as they are and anything else as JSON. Gives `{ status, headers, body }`, the body likewise. */
export async function send(server, method, path, body, headers = {}) {
  const isJson = body !== undefined && !(body instanceof Uint8Array);
  const response = await fetch(server.url + path, {
    method,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const repliedJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: repliedJson ? JSON.parse(bytes) : bytes,
  };
}

/** One signed-in device, with `email`, `password`, `user`, `recoveryCode`, the tokens and, in a household, `member`. */
export class Person {
  constructor(server, details) {
    Object.assign(this, details, { server });
  }

  request(method, path, body, headers) {
    return send(this.server, method, path, body, { authorization: `Bearer ${this.accessToken}`, ...headers });
  }

  /** Needed after the server's clock has moved on by an hour. */
  async refresh() {
    const { refreshToken } = this;
    Object.assign(this, bodyOf(await send(this.server, 'POST', '/auth/refresh', { refreshToken })));
  }

  /** The same person on another device. */
  async signIn(server = this.server) {
    const { email, password } = this;
    const reply = await send(server, 'POST', '/auth/login', { email, password });
    return new Person(server, { ...this, ...bodyOf(reply) });
  }

  /** Reads `household` and `member` again, as after leaving. */
  async reload() {
    return Object.assign(this, bodyOf(await this.request('GET', '/me')));
  }

  async createHousehold(fields) {
    const reply = await this.request('POST', '/household', { name: 'Home', baseCurrency: 'USD', ...fields });
    return Object.assign(this, bodyOf(reply));
  }

  async invite(role) {
    return bodyOf(await this.request('POST', '/invites', { role })).code;
  }

  async join(code) {
    return Object.assign(this, bodyOf(await this.request('POST', '/invites/redeem', { code })));
  }

  push(changes) {
    return this.request('POST', '/sync', { changes });
  }

  /** A change as a phone would stamp it: with an id, and later than the `updatedAt` in `fields`. */
  change(type, fields, extras) {
    const time = Math.max(this.server.now(), (Date.parse(fields.updatedAt) || 0) + 1);
    return {
      type,
      record: { id: randomUUID(), ...fields, updatedAt: new Date(time).toISOString() },
      ...extras,
    };
  }

  /** Pushes one record and gives the reply, whatever it is. */
  trySave(type, fields, extras) {
    return this.push([this.change(type, fields, extras)]);
  }

  /** Pushes one record, which must be applied, and gives it as sent. */
  async save(type, fields, extras) {
    const change = this.change(type, fields, extras);
    assert.equal(bodyOf(await this.push([change])).results[0].status, 'applied');
    return change.record;
  }

  delete(type, { id, updatedAt }) {
    return this.save(type, { id, updatedAt, deleted: true });
  }

  /** Every page from `since`, or from the start. Gives `{ changes, cursor }`. */
  async changesSince(since, limit) {
    const changes = [];
    for (let cursor = since; ;) {
      const query = new URLSearchParams({ ...(cursor && { since: cursor }), ...(limit && { limit }) });
      const page = bodyOf(await this.request('GET', `/sync?${query}`));
      changes.push(...page.changes);
      cursor = page.cursor;
      if (!page.more) return { changes, cursor };
    }
  }

  /** Everything that the person gets, or everything of one type, as a Map from id to record. */
  async pull(type) {
    const records = new Map();
    for (const change of (await this.changesSince()).changes) {
      if (change.removed) records.delete(change.id);
      else if (!type || change.type === type) records.set(change.id, change.record);
    }
    return records;
  }

  /** The person's view of one record, if they get it. */
  async view({ id }) {
    return (await this.pull()).get(id);
  }

  /** Connects a socket. Its `events` lists each `household:changed` so far. */
  async listen() {
    const socket = io(this.server.url, {
      auth: { token: this.accessToken },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    this.server.beforeClose(() => socket.close());
    socket.events = [];
    socket.on('household:changed', (event) => socket.events.push(event));
    await Promise.race([
      once(socket, 'connect'),
      once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
    ]);
    return socket;
  }
}

export async function register(server, displayName = 'Alex', fields) {
  const details = { email: `${randomUUID()}@example.com`, password: 'correct horse', displayName, ...fields };
  const reply = await send(server, 'POST', '/auth/register', details);
  return new Person(server, { ...details, ...bodyOf(reply) });
}
