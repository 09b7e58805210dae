import type {FastifyInstance, FastifyServerOptions} from 'fastify';
import {DatabaseError} from 'pg';
import pino from 'pino';

// A system call per line is a tenth of the cost of an empty pull. pino also flushes on exit.
const LOG_BUFFERING = {sync: false, minLength: 4_096, periodicFlush: 200};

interface LoggedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** PostgreSQL quotes row values in `detail` and in the messages of SQLSTATE class 22, and JSON.parse quotes its input. */
function serializeError(error: Error & {code?: unknown}): LoggedError {
  const quotesInput =
    error instanceof SyntaxError ||
    (error instanceof DatabaseError && error.code?.startsWith('22'));
  return {
    type: error.constructor.name,
    code: error.code,
    message: quotesInput ? 'invalid value' : error.message,
    stack: (error.stack?.match(/^ {4}at .*$/gm) ?? []).join('\n'),
  };
}

export function createLoggerOptions(
  level: string,
  stream: pino.DestinationStream = pino.destination(LOG_BUFFERING),
): FastifyServerOptions['logger'] {
  return {level, stream, serializers: {err: serializeError}};
}

/** Logs the route pattern and not the URL, whose query holds search text and invitation codes. */
export function registerRequestLogging(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        orgId: request.auth?.orgId,
      },
      'request completed',
    );
    done();
  });
}
