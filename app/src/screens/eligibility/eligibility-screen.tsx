import type { ReactNode } from 'react';
import { RoundButton } from '@/components/round-button';
import { useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { accountWords } from '@/lang/account';
import { EligibilityForm } from './eligibility-form';

export function EligibilityScreen(): ReactNode {
  const { api, updateUser, end } = useSession();
  const words = useWords(accountWords);
  // The way out must not depend on a connection.
  const leave = (): void => void Promise.allSettled([api.signOut(), end('signed_out')]);
  return (
    <EligibilityForm
      leading={<RoundButton icon="close" label={words.signOut.title} onPress={leave} />}
      save={async (answers) => updateUser(await api.confirmEligibility(answers))}
    />
  );
}
