const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const VERIFICATION_CODE_LENGTH = 12;

/** Takes one random byte, in hex, for each character; 32 divides 256, so none is favoured. */
export function encodeVerificationCode(randomHex: string): string {
  return randomHex.replace(/../g, (byte) => CROCKFORD.charAt(parseInt(byte, 16) % 32));
}

/** Reads a code as typed, or takes it out of a verify address. Null if there is none. */
export function parseVerificationCode(input: string): string | null {
  const code = (/\/v\/([^/?#]+)/i.exec(input)?.[1] ?? input)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}._]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const valid = code.length === VERIFICATION_CODE_LENGTH && [...code].every((c) => CROCKFORD.includes(c));
  return valid ? code : null;
}

export function formatVerificationCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}

export function buildVerificationUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/v/${code}`;
}
