import { Server } from 'socket.io';
import { RuleError } from '#entities';

// Phones send nothing but their token.
const LARGEST_MESSAGE = 8192;

const userRoom = (id) => `user:${id}`;
const sessionRoom = (id) => `session:${id}`;

function refusalOf(error) {
  const { code, message } =
    error instanceof RuleError ? error : { code: 'unavailable', message: 'Try later.' };
  return Object.assign(new Error(message), { data: { code } });
}

/** Tells phones when to pull. On PostgreSQL it reaches the sockets of every server. */
export async function openSockets(app, pool) {
  const relay = pool && (await import('./relay.js')).relayThrough(pool);
  const io = new Server(app.server, {
    adapter: relay?.adapter,
    cors: { origin: '*' },
    maxHttpBufferSize: LARGEST_MESSAGE,
    serveClient: false,
  });

  io.use(async (socket, next) => {
    try {
      socket.data = await app.sessions.callerOf(socket.handshake.auth.token);
      next();
    } catch (error) {
      next(refusalOf(error));
    }
  });
  // Rooms are per person, not per household: who hears of a change is decided as it is written.
  io.on('connection', (socket) =>
    socket.join([userRoom(socket.data.userId), sessionRoom(socket.data.sessionId)]),
  );

  // Closing the transports, rather than disconnecting, lets phones reconnect to the next server.
  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => {
    await relay?.whenSettled();
    io.of('/').adapter.close();
  });

  /** People with the same news get one event between them, since on PostgreSQL each is a query. */
  function announce(news) {
    const audiences = new Map();
    for (const { userId, ids } of news) {
      const key = String(ids);
      audiences.set(key, { ids, rooms: [...(audiences.get(key)?.rooms ?? []), userRoom(userId)] });
    }
    for (const { ids, rooms } of audiences.values()) io.to(rooms).emit('household:changed', { ids });
  }

  const drop = (room) => io.in(room).disconnectSockets();
  return {
    announce,
    dropSessions: (sessionIds) => sessionIds.map(sessionRoom).forEach(drop),
    dropUsers: (userIds) => userIds.map(userRoom).forEach(drop),
  };
}
