// Math.random is sufficient: these values exist only in development and tests, and Hermes has no `crypto`.

export function generateDigits(digitCount: number, radix: number): string {
  return Array.from({ length: digitCount }, () => Math.floor(Math.random() * radix).toString(radix)).join('');
}

export function generateHex(byteCount: number): string {
  return generateDigits(byteCount * 2, 16);
}

export function generateId(): string {
  return [4, 2, 2, 2, 6].map(generateHex).join('-');
}
