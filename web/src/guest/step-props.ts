import type { CeremonyFlow } from '@handfast/core/ceremony/flow-types';
import type { CeremonyState } from '@handfast/core/ceremony/state';

export interface StepProps {
  flow: CeremonyFlow;
  state: CeremonyState;
  /** The localized message for `state.problem`. */
  errorMessage: string | null;
}
