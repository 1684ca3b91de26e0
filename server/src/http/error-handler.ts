import { ERROR_STATUS, isRefusal, Refusal } from '@handfast/core/errors';
import { getErrorMessage } from '@handfast/core/lang/errors';
import { pickLanguage } from '@handfast/core/lang/language';
import { LIMITS } from '@handfast/core/limits';
import type { ErrorRequestHandler } from 'express';
import { redactError } from '../redact-error';

/** PostgreSQL's classes for a lost connection, exhausted resources and a shutdown, and the socket's own errors. */
const DATABASE_UNAVAILABLE_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/;

function toRefusal(error: unknown): Refusal {
  if (isRefusal(error)) return error;
  // Express marks a request that it could not read with a 4xx status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return new Refusal('request_too_large', { limit: LIMITS.requestBytes });
  if (status < 500) return new Refusal('invalid_input');
  return new Refusal(
    DATABASE_UNAVAILABLE_CODE.test(redactError(error).code ?? '') ? 'unavailable' : 'server_error',
  );
}

export const sendRefusal: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const refusal = toRefusal(error);
  const { code, details } = refusal;
  const status = ERROR_STATUS[code];
  response.locals.outcome = { refusal: code, fault: status >= 500 ? redactError(error) : undefined };
  if (response.headersSent) return void response.destroy();
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  const message = getErrorMessage(refusal, pickLanguage(request.acceptsLanguages()));
  response.status(status).json({ error: { code, message, ...details } });
};
