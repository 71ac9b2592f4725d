import { MINUTE_MS } from '@dastak/domain/durations';
import type { Tag } from '@dastak/domain/tags/tag';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '@/components/AppIcon';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/ScreenStates';
import { useIsOffline } from '@/hooks/useAppContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useLiveList } from '@/hooks/useLiveList';
import type { WithId } from '@/services/dependencies';
import { getTagListSource } from '@/services/firebase/tagRepository';
import { AddTagChoices } from './AddTagScreen';
import { TagStatusChip } from './TagStatusChip';

function TagCard({ tag }: { tag: WithId<Tag> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelative } = useDateFormats();
  return (
    <Card>
      <ListRow
        tileIcon={CATEGORY_ICONS[tag.category]}
        title={tag.label}
        subtitle={
          tag.lastScanAt === null
            ? t('tags.neverScanned')
            : t('tags.lastScan', { time: formatRelative(tag.lastScanAt) })
        }
        chip={<TagStatusChip status={tag.status} />}
        onPress={() => navigation.navigate('TagDetail', { tagId: tag.id })}
      />
    </Card>
  );
}

export function TagsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const tags = useLiveList(getTagListSource);
  // Keeps the relative scan times current.
  useCurrentTime(MINUTE_MS);
  const addAction = {
    label: t('common.add'),
    icon: 'plus',
    isDisabled: isOffline,
    onPress: () => navigation.navigate('AddTag'),
  } as const;

  return (
    <ScreenFrame
      title={t('common.tabs.Tags')}
      tabIcon="qrcode"
      offlineHint={t('tags.offlineHint')}
      action={tags.items.length > 0 ? addAction : undefined}
    >
      <PagedList
        list={tags}
        layout="cards"
        renderItem={(tag) => <TagCard tag={tag} />}
        emptyState={
          <EmptyState icon="qrcode-plus" title={t('tags.emptyTitle')} body={t('tags.emptyBody')}>
            <AddTagChoices />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}
