import { afterEach, expect, test, vi } from 'vitest';
import { LIFETIME } from '../limits';
import { createHttpClient } from './http-client';

function downloadFourBytes(headers) {
  const response = new Response('%PDF', {
    headers: { 'content-disposition': 'attachment; filename="agreement.pdf"', ...headers },
  });
  return createHttpClient('', async () => response).exportFile({ agreementId: 'id', kind: 'pdf' });
}

test('a file shorter than its Content-Length is rejected', async () => {
  await expect(downloadFourBytes({ 'content-length': '5' })).rejects.toMatchObject({ code: 'offline' });
});

test('the Content-Length of a compressed response is not compared with the decoded file', async () => {
  const { bytes } = await downloadFourBytes({ 'content-length': '24', 'content-encoding': 'gzip' });
  expect(bytes).toHaveLength(4);
});

afterEach(() => void vi.useRealTimers());

test('the body of a file may take longer than the request timeout', async () => {
  vi.useFakeTimers();
  const sendRequest = async (_url, { signal }) => ({
    ok: true,
    headers: new Headers({ 'content-disposition': 'attachment; filename="agreement.pdf"' }),
    async arrayBuffer() {
      await vi.advanceTimersByTimeAsync(2 * LIFETIME.call);
      signal.throwIfAborted();
      return new ArrayBuffer(4);
    },
  });
  const { bytes } = await createHttpClient('', sendRequest).exportFile({ agreementId: 'id', kind: 'pdf' });
  expect(bytes).toHaveLength(4);
});
