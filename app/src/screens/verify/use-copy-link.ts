import { useToast } from '@/components/toast';
import { useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { caseFileWords } from '@/lang/case-file';

/** The returned function copies `url` and confirms in a toast. If the clipboard is blocked, the toast shows `url`. */
export function useCopyLink(): (url: string) => Promise<void> {
  const { linkCopied } = useWords(caseFileWords);
  const { clipboard } = useServices();
  const showToast = useToast();
  return async (url) => {
    const isCopied = await clipboard.copy(url);
    showToast({ message: isCopied ? linkCopied : url });
  };
}
