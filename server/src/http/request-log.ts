import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line a request. It names the route's pattern, since a path can hold a verification code. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const started = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.once('close', () => {
      const status = response.statusCode;
      const route = (request.route as { path?: unknown } | undefined)?.path;
      const ms = Math.round(performance.now() - started);
      logger[status >= 500 ? 'error' : 'info'](
        { requestId, method: request.method, route, status, ms, ...response.locals.outcome },
        'request',
      );
    });
    next();
  };
}
