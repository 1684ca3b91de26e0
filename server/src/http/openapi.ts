import { REQUESTS } from '@handfast/core/api/requests';
import { OPERATIONS, ROUTES, type AuthRequirement, type Operation } from '@handfast/core/api/routes';
import { ERROR_STATUS } from '@handfast/core/errors';
import * as z from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

const sentCodes = Object.entries(ERROR_STATUS).flatMap(([code, status]) => (status ? code : []));
const refusal = z
  .object({
    error: z.looseObject({ code: z.enum(sentCodes), message: z.string(), field: z.string().optional() }),
  })
  .meta({ id: 'Refusal' });

const SECURITY: Record<AuthRequirement, Record<string, string[]>[]> = {
  none: [],
  account: [{ account: [] }],
  eligible: [{ account: [] }],
  ceremony: [{ ceremony: [] }],
  party: [{ account: [] }, { ceremony: [] }],
};

function describeOperation(operation: Operation): ZodOpenApiOperationObject {
  const [method, path, bearer] = ROUTES[operation];
  const fields = (inPath: boolean): z.ZodObject =>
    z.object(
      Object.fromEntries(
        Object.entries(REQUESTS[operation].shape).filter(
          ([name]) => path.split('/').includes(`:${name}`) === inPath,
        ),
      ),
    );
  const rest = fields(false);
  const takesBody = method !== 'GET' && Object.keys(rest.shape).length > 0;
  return {
    operationId: operation,
    security: SECURITY[bearer],
    requestParams: { path: fields(true), ...(method === 'GET' && { query: rest }) },
    ...(takesBody && { requestBody: { content: { 'application/json': { schema: rest } } } }),
    responses: {
      200: { description: operation === 'exportFile' ? 'The file' : 'The answer, as JSON' },
      default: { description: 'A refusal', content: { 'application/json': { schema: refusal } } },
    },
  };
}

/** Made from the schemas that check requests, so the two cannot drift apart. */
export function openApiDocument(publicUrl: string): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const operation of OPERATIONS) {
    const [method, pattern] = ROUTES[operation];
    const path = pattern.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [method.toLowerCase()]: describeOperation(operation) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Handfast', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: {
        account: { type: 'http', scheme: 'bearer', description: 'From POST /auth/verify' },
        ceremony: { type: 'http', scheme: 'bearer', description: 'From POST /signing/otp/verify' },
      },
    },
  });
}
