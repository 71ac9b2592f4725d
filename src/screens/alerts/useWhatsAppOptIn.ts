import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '@/hooks/useAction';
import { useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import { updateOwner } from '@/services/firebase/ownerRepository';

export function useWhatsAppOptIn(): Action<[]> {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const showNotice = useShowNotice();
  return useAction(async () => {
    await updateOwner(scope, { whatsappOptIn: true });
    showNotice({ tone: 'success', text: t('alerts.whatsAppEnabled') });
  });
}
