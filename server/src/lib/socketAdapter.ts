import { createAdapter } from '@socket.io/postgres-adapter';
import { EventEmitter } from 'node:events';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

interface SocketAdapter {
  adapter: ReturnType<typeof createAdapter>;
  /** Emits `listening` after each LISTEN. Other processes' events arrive only after it. */
  listenerEvents: EventEmitter<{ listening: [] }>;
}

/** Carries socket events between server processes through LISTEN and NOTIFY. */
export function createSocketAdapter(pool: Pool, logger: Logger): SocketAdapter {
  const listenerEvents: SocketAdapter['listenerEvents'] = new EventEmitter();

  async function connectListener(): Promise<PoolClient> {
    const client = await pool.connect();
    // The adapter replaces a lost connection without releasing it, which would exhaust `pool`.
    client.once('end', () => client.release(true));
    client.once('drain', () => listenerEvents.emit('listening'));
    return client;
  }

  // The adapter calls connect() for its LISTEN connection, and query() for everything else.
  const adapterPool = Object.assign(new Pool(), {
    connect: connectListener,
    query: pool.query.bind(pool),
  });
  const adapter = createAdapter(adapterPool, {
    errorHandler: (error) => logger.warn(`Socket adapter failed: ${error.message}`),
  });
  return { adapter, listenerEvents };
}
