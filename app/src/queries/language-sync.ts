import type { Language } from '@handfast/core/lang/language';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/contexts/connection';
import { useLanguage } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';

/** The server writes e-mails and PDFs in the account's language, so it is told as soon as it can be reached. */
export function useLanguageSync(): void {
  const { account, api, updateUser } = useSession();
  const language = useLanguage();
  const due = useOnline() && account !== null && account.user.language !== language;
  const { mutate } = useMutation({
    mutationFn: async (chosen: Language) => updateUser(await api.updateMe({ language: chosen })),
  });
  useEffect(() => {
    if (due) mutate(language);
  }, [due, language, mutate]);
}
