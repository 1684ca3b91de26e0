import type { Outputs } from '@handfast/core/api/client';
import type { Input } from '@handfast/core/api/requests';
import type { Operation, ROUTES } from '@handfast/core/api/routes';
import type { Context } from '../context';
import type { CallerByAuthRequirement } from './authentication';

export interface ApiRequest<N extends Operation> {
  caller: CallerByAuthRequirement[(typeof ROUTES)[N][2]];
  /** Checked when it is read, so that a handler can put another refusal first. */
  readonly input: Input<N>;
  ip: string;
  userAgent: string;
}

export type Handler<N extends Operation> = (context: Context, call: ApiRequest<N>) => Promise<Outputs[N]>;

export type Handlers = { [N in Operation]: Handler<N> };
