import { ERROR_STATUS, Refusal, type ErrorCode, type ErrorDetails } from '../errors';
import { LIFETIME } from '../limits';
import { createClient, type ApiClient } from './client';
import { ROUTES, type Operation } from './routes';
import type { ExportedFile } from './verify-views';

export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export type HttpResponse = Pick<Response, 'ok' | 'json' | 'arrayBuffer'> & { headers: Pick<Headers, 'get'> };

/** The subset of `fetch` that the client uses. */
type SendRequest = (url: string, request: HttpRequest) => Promise<HttpResponse>;

function toRequest(operation: Operation, input: object): { method: string; path: string; body?: string } {
  const [method, pattern] = ROUTES[operation];
  const fields = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined));
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(fields.get(name)));
    fields.delete(name);
    return value;
  });
  if (method !== 'GET') return { method, path, body: JSON.stringify(Object.fromEntries(fields)) };
  const query = [...fields].map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return { method, path: query ? `${path}?${query}` : path };
}

async function parseResponse(response: HttpResponse): Promise<unknown> {
  const { headers } = response;
  const mediaType = headers.get('content-type') ?? '';
  const name = /filename="([^"]+)"/.exec(headers.get('content-disposition') ?? '')?.[1];
  if (response.ok && name) {
    const bytes = new Uint8Array(await response.arrayBuffer());
    // On Android, Expo's fetch resolves with a partial body if the connection drops or the request is aborted.
    const expectedLength = headers.get('content-encoding') ? 0 : Number(headers.get('content-length'));
    if (bytes.length < expectedLength) throw new Refusal('offline');
    return { name, mediaType, bytes } satisfies ExportedFile;
  }
  // A body that is not JSON comes from a proxy or a captive portal.
  if (!mediaType.includes('json')) throw new Refusal('unavailable');
  const body = (await response.json()) as { error?: ErrorDetails & { code: ErrorCode } };
  if (response.ok) return body;
  throw body.error && body.error.code in ERROR_STATUS
    ? new Refusal(body.error.code, body.error)
    : new Refusal('server_error');
}

export function createHttpClient(baseUrl: string, send: SendRequest = fetch): ApiClient {
  return createClient(async (operation, input, token) => {
    const { method, path, body } = toRequest(operation, input);
    const headers = {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const abort = new AbortController();
    let timer = setTimeout(() => abort.abort(), LIFETIME.call);
    try {
      const response = await send(baseUrl + path, { method, headers, body, signal: abort.signal });
      if (operation === 'exportFile') {
        clearTimeout(timer);
        timer = setTimeout(() => abort.abort(), LIFETIME.download);
      }
      return await parseResponse(response);
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal(abort.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
    }
  });
}
