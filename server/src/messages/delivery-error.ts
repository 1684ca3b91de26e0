import type { DeliveryFailure } from '@handfast/core/agreement/model';

/** `refused` is final. `unreachable` may pass. */
export class DeliveryError extends Error {
  constructor(
    readonly failure: DeliveryFailure,
    /** The transport's own code, for the log. Its message is left behind, since it can quote the address. */
    readonly code: string,
  ) {
    super(failure);
  }
}
