import { createHttpClient } from '@handfast/core/api/http-client';
import { encodeHex } from '@handfast/core/text/hex';

/** The pages talk only to the server that served them. */
export const api = createHttpClient('');

export async function sha256(content: string | ArrayBuffer): Promise<string> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return encodeHex(await crypto.subtle.digest('SHA-256', bytes));
}
