import { useAction, type Action } from '@/hooks/useAction';
import { useLanguage, useOwnerScope } from '@/hooks/useAppContext';
import { shareOwnerData } from '@/services/firebase/accountRepository';

export function useDataDownload(): Action<[]> {
  const scope = useOwnerScope();
  const language = useLanguage();
  return useAction(() => shareOwnerData(scope, language));
}
