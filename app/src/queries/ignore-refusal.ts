import { isRefusal, type ErrorCode } from '@handfast/core/errors';

/** For `catch`. A call whose answer was lost meets `code` when it is retried, and that is success. */
export function ignoreRefusal(code: ErrorCode): (error: unknown) => void {
  return (error) => {
    if (!isRefusal(error, code)) throw error;
  };
}
