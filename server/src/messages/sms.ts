import { redactError } from '../redact-error';
import { DeliveryError } from './delivery-error';

export interface SmsSender {
  /** Rejects with `DeliveryError`. */
  send(to: string, text: string): Promise<void>;
}

const TIMEOUT = 10_000;
/** The characters of GSM 03.38's basic set that we rely on. Any other needs UCS-2, or arrives as "?". */
const GSM = /^[A-Za-z\d\n !"#$%&'()*+,\-./:;<=>?@_£èéùìòÇÉàäöñüÄÖÑÜß]*$/;

/** Speaks Kannel's `sendsms`. */
export function createSmsSender(gatewayUrl: string): SmsSender {
  return {
    async send(to, text) {
      const url = new URL(gatewayUrl);
      const query = { to, text, charset: 'UTF-8', coding: GSM.test(text) ? '0' : '2' };
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT), redirect: 'error' }).catch(
        (error: unknown) => {
          throw new DeliveryError('unreachable', redactError(error).code ?? 'fetch');
        },
      );
      await response.body?.cancel();
      if (response.ok) return;
      // Only 400 is about this message or number. Any other status, such as 403 for a wrong password, is retried.
      throw new DeliveryError(response.status === 400 ? 'refused' : 'unreachable', `HTTP ${response.status}`);
    },
  };
}
