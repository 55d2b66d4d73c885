import { io } from 'socket.io-client';

const POLL_MS = 60_000;
const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;

/**
 * Syncs after each Save and whenever the server says that something changed. Failures are retried
 * with backoff, and a poll stands in for a socket that is down. Returns a function that stops it.
 */
export function keepInSync(store, session) {
  const socket = io(session.state.get().address, {
    auth: (send) => send({ token: session.accessToken() }),
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    forceNew: true,
  });
  let failures = 0;
  let timer;

  function planNext({ phase }) {
    if (phase === 'syncing') return;
    const hasFailed = phase === 'offline' || phase === 'failed';
    failures = hasFailed ? failures + 1 : 0;
    // socket.io gives up when the server turns it away. A sync has by now renewed the token.
    if (phase === 'synced' && !socket.active) socket.connect();

    const backoff =
      Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), SLOWEST_RETRY_MS) * (0.5 + Math.random() / 2);
    clearTimeout(timer);
    timer = setTimeout(store.sync, hasFailed ? backoff : POLL_MS);
  }

  const subscriptions = [
    store.status.subscribe(planNext),
    ...[store.saved, store.wasRebuilt].map((event) => event.subscribe(() => store.sync())),
  ];
  // Events sent while the socket was away are lost, and being dropped can mean being removed.
  for (const event of ['connect', 'disconnect', 'household:changed']) socket.on(event, () => store.sync());
  store.sync();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(timer);
    socket.off().disconnect();
  };
}
