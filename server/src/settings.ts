import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isSupportedCountry } from '@handfast/core/people/contact';
import * as z from 'zod';
import { isLoopback } from './loopback';

/** A reason not to start, in one line for the operator. */
export class StartError extends Error {}

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, abort: true, error: `must be an address such as ${example}` });
const createListSchema = (
  isValidItem: (item: string) => boolean,
  error: string,
): z.ZodType<string[], string> =>
  z
    .string()
    .transform((text) =>
      text
        .toUpperCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.string().refine(isValidItem, error)));

/** A setting that names a PEM file, and gives what `read` makes of it. */
function pemFile<T>(holds: string, read: (pem: string) => T | undefined): z.ZodType<T, string> {
  return z.string().transform((path, check) => {
    let cause = '';
    try {
      const value = read(readFileSync(path, 'utf8'));
      if (value !== undefined) return value;
    } catch (error) {
      cause = ` (${(error as NodeJS.ErrnoException).code})`;
    }
    check.addIssue(`must name a readable PEM file that holds ${holds}${cause}`);
    return z.NEVER;
  });
}

const environment = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/handfast'),
    PUBLIC_URL: address(/^https?$/, 'https://sign.example.org')
      .transform((url) => new URL(url))
      .refine(
        (url) => url.protocol === 'https:' || isLoopback(url.hostname),
        'must be https, except for localhost',
      )
      .refine((url) => url.href === `${url.origin}/`, 'must have no path or query')
      .transform((url) => url.origin),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
    MAIL_FROM: z
      .string()
      .regex(
        /^([^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
        'must be an e-mail address, or Name <address>',
      ),
    SECRET: z.string().min(32, 'must have 32 or more characters'),
    SEAL_KEY_FILE: pemFile('a P-256 private key', (pem) => {
      const key = createPrivateKey(pem);
      return key.asymmetricKeyDetails?.namedCurve === 'prime256v1'
        ? key.export({ type: 'pkcs8', format: 'pem' }).toString()
        : undefined;
    }),
    SEAL_CERT_FILE: pemFile('a certificate', (pem) => new X509Certificate(pem).toString()),
    SEAL_OLD_CERTS_FILE: pemFile('one or more certificates', (pem) =>
      pem
        .match(/-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g)
        ?.map((one) => new X509Certificate(one).toString()),
    ).default([]),
    SMS_URL: address(/^https?$/, 'http://127.0.0.1:13013/cgi-bin/sendsms?username=u&password=p').optional(),
    SMS_COUNTRIES: createListSchema(
      isSupportedCountry,
      'must list two-letter country codes, such as GB,FR',
    ).optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
    TRUST_PROXY: z.coerce
      .number('must be the number of proxies in front of the server')
      .int()
      .min(0)
      .default(0),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
      .default('info'),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_CONTACT: z.string().optional(),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be the team id, a dot and the bundle identifier')
      .optional(),
    ANDROID_PACKAGE: z
      .string()
      .regex(/^\w+(\.\w+)+$/, 'must be a package name such as org.example.handfast')
      .optional(),
    ANDROID_CERT_SHA256: createListSchema(
      (fingerprint) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(fingerprint),
      'must list SHA-256 fingerprints, as keytool prints them',
    ).default([]),
  })
  .transform((env, check) => {
    if (!new X509Certificate(env.SEAL_CERT_FILE).checkPrivateKey(createPrivateKey(env.SEAL_KEY_FILE))) {
      check.addIssue({
        code: 'custom',
        path: ['SEAL_CERT_FILE'],
        message: 'is not the certificate of the key in SEAL_KEY_FILE',
      });
    }
    return {
      databaseUrl: env.DATABASE_URL,
      publicUrl: env.PUBLIC_URL,
      smtpUrl: env.SMTP_URL,
      mailFrom: env.MAIL_FROM,
      secret: env.SECRET,
      seal: {
        keyPem: env.SEAL_KEY_FILE,
        certificatePem: env.SEAL_CERT_FILE,
        oldCertificatePems: env.SEAL_OLD_CERTS_FILE,
      },
      smsUrl: env.SMS_URL,
      smsCountries: env.SMS_COUNTRIES,
      host: env.HOST,
      port: env.PORT,
      trustProxy: env.TRUST_PROXY,
      logLevel: env.LOG_LEVEL,
      operator: {
        name: env.OPERATOR_NAME ?? new URL(env.PUBLIC_URL).hostname,
        contact: env.OPERATOR_CONTACT ?? env.MAIL_FROM.replace(/^.*<|>$/g, ''),
      },
      iosAppId: env.IOS_APP_ID,
      androidPackage: env.ANDROID_PACKAGE,
      androidCertificates: env.ANDROID_CERT_SHA256,
    };
  });

export type Settings = z.output<typeof environment>;

/** A setting left empty counts as not given. No value is ever quoted back, since several hold passwords. */
export function readSettings(source: Record<string, string | undefined> = process.env): Settings {
  const given = Object.fromEntries(
    Object.entries(source).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = environment.safeParse(given);
  if (parsed.success) return parsed.data;
  const lines = parsed.error.issues.map(
    ({ path: [name], message }) => `${String(name)} ${given[String(name)] ? message : 'is not set'}.`,
  );
  throw new StartError([...new Set(lines)].join('\n'));
}
