import { createAdapter } from '@socket.io/postgres-adapter';

/** The socket.io `adapter` that passes events between the servers of one PostgreSQL. */
export function relayThrough(pool) {
  let listener;
  // The adapter never hands a lost connection back, so each outage would shrink the pool for good.
  const releasedAtEnd = (client) => client.once('end', () => client.release(true));
  return {
    adapter: createAdapter({
      query: (...args) => pool.query(...args),
      connect: () => (listener = pool.connect().then(releasedAtEnd)),
    }),

    /** Closed while it connects, the adapter would keep that connection, and the server could never stop. */
    whenSettled: () => listener.then((client) => client.query('select 1')).catch(() => {}),
  };
}
