import { MINUTE_MS } from '@dastak/domain/durations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/ScreenStates';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useLiveList } from '@/hooks/useLiveList';
import { getCallListSource } from '@/services/firebase/callRepository';
import { CallRow } from './CallRow';
import { useBlockedCallers } from './useBlockedCallers';

export function CallsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatTime } = useDateFormats();
  const calls = useLiveList(getCallListSource);
  const blockedCallerIds = new Set(useBlockedCallers().items.map(({ id }) => id));
  // Keeps "Today" and "Yesterday" current.
  useCurrentTime(MINUTE_MS);

  return (
    <ScreenFrame
      title={t('common.tabs.Calls')}
      tabIcon="phone-outline"
      offlineHint={t('calls.offlineHint')}
      action={{
        label: t('calls.blockedList'),
        icon: 'cancel',
        onPress: () => navigation.navigate('BlockedCallers'),
      }}
    >
      <PagedList
        list={calls}
        layout="rows"
        renderItem={(call) => (
          <CallRow
            call={call}
            timeText={`${formatDay(call.startedAt)}, ${formatTime(call.startedAt)}`}
            isCallerBlocked={blockedCallerIds.has(call.callerId)}
          />
        )}
        emptyState={
          <EmptyState icon="phone-lock" title={t('calls.emptyTitle')} body={t('calls.emptyBody')}>
            <ChoiceCard
              icon="account-heart"
              title={t('contacts.title')}
              subtitle={t('calls.contactsHint')}
              onPress={() => navigation.navigate('EmergencyContacts')}
            />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}
