import { isRefusal } from '../errors';

/** Whether the same call may well succeed if it is simply made again. */
export function isTransient(error: unknown): boolean {
  return isRefusal(error, 'offline', 'timeout', 'server_error', 'unavailable');
}
