import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/ScreenStates';
import { useDateFormats } from '@/hooks/useDateFormats';
import { SPACING } from '@/theme/theme';
import { CallerSummary } from './CallerSummary';
import { useBlockedCallers } from './useBlockedCallers';

export function BlockedCallersScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormats();
  const callers = useBlockedCallers();

  return (
    <ScreenFrame title={t('calls.blockedTitle')} offlineHint={t('calls.offlineHint')}>
      <PagedList
        list={callers}
        layout="rows"
        header={
          <Panel style={styles.introduction}>
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {t('calls.blockedIntro')}
            </AppText>
          </Panel>
        }
        renderItem={(caller) => (
          <CallerSummary
            isBlocked
            callerId={caller.id}
            maskedCaller={caller.maskedDisplay}
            subtitle={t('calls.firstCall', { day: formatDay(caller.createdAt) })}
          />
        )}
        emptyState={
          <EmptyState
            icon="phone-cancel"
            title={t('calls.blockedEmptyTitle')}
            body={t('calls.blockedEmptyBody')}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { margin: SPACING.md, marginBottom: 0 },
});
