import type { ServiceView } from '../api/views';

export interface Notice {
  title: string;
  /** Each names whoever runs this server. */
  sections: (operator: ServiceView['operator']) => { heading: string; text: string }[];
}
