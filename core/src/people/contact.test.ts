import { describe, expect, test } from 'vitest';
import { maskContact, parseContact } from './contact';

describe('readContact for e-mail', () => {
  test.each([
    'Sam@Example.ORG',
    '  sam@example.org\r\n',
    '\u202Asam@example.org\u202C',
    'sam\u200B@example.org\u00A0',
    'Sam Whitlock <sam@example.org>',
    '"Whitlock, Sam" <sam@example.org>;',
    'mailto:sam@example.org',
    'sam @ example.org',
    'mailto: sam@example.org ,',
    'sam@example.org\uFE0F',
    'ｓａｍ＠ｅｘａｍｐｌｅ．ｏｒｇ',
  ])('normalizes %j', (input) => {
    expect(parseContact('email', input)).toBe('sam@example.org');
  });

  test.each([
    'sam',
    'sam@example',
    'sam@@example.org',
    'sam@example..org',
    's am@example.org',
    'a@example.org, b@example.org',
    'sam@example.org\nBcc: b@example.org',
  ])('refuses %j', (input) => {
    expect(() => parseContact('email', input)).toThrow('invalid_email');
  });
});

describe('readContact for phone', () => {
  test.each([
    ['+44 7700 900123', ''],
    ['0044 7700 900123', 'US'],
    ['07700 900123', 'gb'],
    ['(07700) 900-123', 'GB'],
    ['+44 (0)7700 900123', ''],
    ['(+44) 7700.900.123', ''],
    ['\u202A+44\u00A07700\u2011900123\u202C', ''],
    ['Tel: +447700900123', ''],
    ['+٤٤٧٧٠٠٩٠٠١٢٣', ''],
  ])('normalizes %j in region %j', (input, region) => {
    expect(parseContact('phone', input, region)).toBe('+447700900123');
  });

  test.each([
    ['07700 900123', '', 'phone_needs_country'],
    ['+44 7700', '', 'invalid_phone'],
    ['+44 7700 900123 ext. 4', '', 'invalid_phone'],
    ['07400 12345', 'GB', 'invalid_phone'],
    ['06 12 34 56 78', 'US', 'invalid_phone'],
    ['call me', 'GB', 'invalid_phone'],
    [' ', 'GB', 'required'],
  ])('refuses %j in region %j with %s', (input, region, expected) => {
    expect(() => parseContact('phone', input, region)).toThrow(expected);
  });
});

test.each([
  ['email', 'sam@example.org', 's•••@example.org'],
  ['phone', '+447700900123', '•••• 0123'],
] as const)('maskContact masks the %s contact %s', (channel, contact, expected) => {
  expect(maskContact(channel, contact)).toBe(expected);
});
