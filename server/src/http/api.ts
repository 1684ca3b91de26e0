import { parseInput } from '@handfast/core/api/requests';
import { OPERATIONS, ROUTES, type Method, type Operation } from '@handfast/core/api/routes';
import type { ExportedFile } from '@handfast/core/api/verify-views';
import { LIMITS } from '@handfast/core/limits';
import { json, Router, type Request, type RequestHandler } from 'express';
import { deletionHandlers } from '../accounts/deletion';
import { passkeyHandlers } from '../accounts/passkeys';
import { profileHandlers } from '../accounts/profile';
import { signInHandlers } from '../accounts/sign-in';
import { actionHandlers } from '../agreements/actions';
import { listHandlers } from '../agreements/list';
import { historyHandlers } from '../agreements/history-handlers';
import type { Context } from '../context';
import { exportHandlers } from '../evidence/export-handlers';
import { verifyHandlers } from '../evidence/verify-handlers';
import { linkHandlers } from '../participants/links';
import { suggestionHandlers } from '../participants/suggestions';
import { ceremonyLifecycleHandlers } from '../signing/lifecycle';
import { signHandlers } from '../signing/sign';
import { stepHandlers } from '../signing/steps';
import { authenticate } from './authentication';
import type { ApiRequest, Handlers } from './handler';

const HANDLERS: Handlers = {
  ...signInHandlers,
  ...profileHandlers,
  ...passkeyHandlers,
  ...deletionHandlers,
  ...actionHandlers,
  ...listHandlers,
  ...historyHandlers,
  ...linkHandlers,
  ...suggestionHandlers,
  ...ceremonyLifecycleHandlers,
  ...stepHandlers,
  ...signHandlers,
  ...exportHandlers,
  ...verifyHandlers,
  getService: async ({ settings: { publicUrl, operator }, sms, seal }) => ({
    publicUrl,
    operator,
    smsEnabled: sms !== null,
    sealFingerprint: seal.certificate.fingerprint,
  }),
};

async function invokeHandler<N extends Operation>(
  context: Context,
  operation: N,
  request: Request,
): Promise<unknown> {
  const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
  const caller = (await authenticate[ROUTES[operation][2]](context, token)) as ApiRequest<N>['caller'];
  return HANDLERS[operation](context, {
    caller,
    get input() {
      return parseInput(operation, {
        ...(ROUTES[operation][0] === 'GET' ? request.query : request.body),
        ...request.params,
      });
    },
    ip: request.ip ?? '',
    userAgent: request.headers['user-agent'] ?? '',
  });
}

function createRouteHandler(context: Context, operation: Operation): RequestHandler {
  return async (request, response) => {
    const output = await invokeHandler(context, operation, request);
    if (operation !== 'exportFile') return void response.json(output);
    const { name, mediaType, bytes } = output as ExportedFile;
    response.set('Content-Disposition', `attachment; filename="${name}"`).type(mediaType).send(bytes);
  };
}

export function apiRouter(context: Context): Router {
  const router = Router();
  // Whatever its content type, a body is read as JSON, so that a field is never silently ignored.
  const readBody = json({ limit: LIMITS.requestBytes, type: () => true });
  for (const operation of OPERATIONS) {
    const [method, path] = ROUTES[operation];
    router[method.toLowerCase() as Lowercase<Method>](path, readBody, createRouteHandler(context, operation));
  }
  router.get('/health', async (_request, response) => {
    await context.pool.query('select 1');
    response.json({ status: 'ok' });
  });
  router.get('/openapi.json', async (_request, response) => {
    const { openApiDocument } = await import('./openapi');
    response.json(openApiDocument(context.settings.publicUrl));
  });
  return router;
}
