import { DATA_INVENTORY, type CollectionName } from '@dastak/domain/account/inventory';
import {
  COLLECTION_TEXTS,
  READER_TEXTS,
  RETENTION_TEXTS,
} from '@dastak/domain/account/privacyTexts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { AppDialog } from '@/components/AppDialog';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useLanguage } from '@/hooks/useAppContext';

/** One collection's entry in the inventory. */
export function CollectionDialog({
  name,
  onDismiss,
}: {
  name: CollectionName;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, body } = COLLECTION_TEXTS[name];
  const { reader, retention } = DATA_INVENTORY[name];
  return (
    <AppDialog
      title={title[language]}
      body={body[language]}
      buttons={<ActionButton variant="tonal" label={t('common.close')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Card>
        <ListRow
          icon="eye-outline"
          title={t('account.whoCanSee')}
          subtitle={READER_TEXTS[reader][language]}
        />
        <ListRow
          icon="clock-outline"
          title={t('account.howLong')}
          subtitle={RETENTION_TEXTS[retention][language]}
        />
      </Card>
    </AppDialog>
  );
}
