import {
  assertDocumentCapacity,
  DOCUMENT_TYPES,
  MAX_DOCUMENT_COUNT,
} from '@dastak/domain/vault/vaultDocument';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { Card, Section } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/ScreenStates';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/hooks/useAppContext';
import { useLiveList } from '@/hooks/useLiveList';
import { getVaultListSource } from '@/services/firebase/vaultRepository';
import { DocumentRow } from './DocumentRow';

export function VaultScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  // Grouping needs every document, so the first page is the whole vault.
  const list = useLiveList(getVaultListSource, MAX_DOCUMENT_COUNT);
  const groups = DOCUMENT_TYPES.map((type) => ({
    id: type,
    documents: list.items.filter((document) => document.type === type),
  })).filter(({ documents }) => documents.length > 0);
  const addition = useAction(() => {
    assertDocumentCapacity(list.items.length);
    return Promise.resolve(navigation.navigate('AddDocument'));
  });
  const addAction = {
    label: t('common.add'),
    icon: 'plus',
    isDisabled: isOffline,
    onPress: addition.start,
  } as const;

  return (
    <ScreenFrame
      title={t('common.tabs.Vault')}
      tabIcon="folder-lock-outline"
      offlineHint={t('vault.offlineHint')}
      action={groups.length > 0 ? addAction : undefined}
      footer={
        list.status === 'ready' &&
        groups.length === 0 && <ActionButton {...addAction} label={t('vault.addDocument')} />
      }
    >
      <PagedList
        list={{ ...list, items: groups }}
        layout="cards"
        renderItem={({ id, documents }) => (
          <Section title={t(`vault.types.${id}`)}>
            <Card>
              {documents.map((document) => (
                <DocumentRow
                  key={document.id}
                  document={document}
                  onPress={() => navigation.navigate('DocumentDetail', { docId: document.id })}
                />
              ))}
            </Card>
          </Section>
        )}
        emptyState={
          <EmptyState
            icon="folder-lock-outline"
            title={t('vault.emptyTitle')}
            body={t('vault.emptyBody')}
          />
        }
      />
    </ScreenFrame>
  );
}
