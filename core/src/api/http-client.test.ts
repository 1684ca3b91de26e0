import { expect, test } from 'vitest';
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
