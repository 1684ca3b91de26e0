import { encodeHex } from '@handfast/core/text/hex';
import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';

/** Hashes are lower-case hex. */
export const crypto = {
  randomId: (): string => randomUUID(),
  sha256: (text: string): Promise<string> => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  async sha256OfBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    return encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  },
};
