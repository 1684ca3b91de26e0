import type { CeremonyFlow } from '@handfast/core/ceremony/flow-types';
import type { CeremonyState } from '@handfast/core/ceremony/state';

export interface StepProps {
  flow: CeremonyFlow;
  state: CeremonyState;
  /** The state's problem, in the reader's words. */
  fault: string | null;
}
