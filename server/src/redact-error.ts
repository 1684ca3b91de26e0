interface RedactedError {
  type: string;
  code?: string;
  frames: string[];
}

/**
 * What may be logged of an error. Its message may not: Drizzle's quotes the statement's parameters,
 * and a mail server's quotes the address.
 */
export function redactError(error: unknown): RedactedError {
  if (!(error instanceof Error)) return { type: typeof error, frames: [] };
  const code =
    (error as NodeJS.ErrnoException).code ?? (error.cause ? redactError(error.cause).code : undefined);
  const frames = (error.stack ?? '').replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [];
  return { type: error.constructor.name, code: code?.toString(), frames };
}
