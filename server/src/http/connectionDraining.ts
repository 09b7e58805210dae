import type {FastifyInstance} from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 20_000;

/** Node closes only the connections that are idle when shutdown begins; the others would stay open for keep-alive. */
export function registerConnectionDraining(app: FastifyInstance): void {
  const timers: NodeJS.Timeout[] = [];
  app.addHook('preClose', async () => {
    timers.push(
      setInterval(
        () => app.server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      ),
      setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS),
    );
  });
  app.addHook('onClose', async () => timers.forEach(clearTimeout));
}
