import {
  formatCallDuration,
  type CallOutcome,
  type CallRecord,
} from '@dastak/domain/calls/callRecord';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS, InlineIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { StatusChip } from '@/components/StatusChip';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SPACING, type Tone } from '@/theme/theme';
import { CallerSummary } from './CallerSummary';

const OUTCOME_STYLES: Record<CallOutcome, { icon: IconName; tone: Tone }> = {
  answered: { icon: 'phone-incoming', tone: 'success' },
  rolled_over: { icon: 'phone-forward', tone: 'primary' },
  missed: { icon: 'phone-missed', tone: 'warning' },
  blocked: { icon: 'cancel', tone: 'error' },
};

function CallDetail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.detail}>
      {!hasLargeText && <InlineIcon name={icon} color="onSurfaceVariant" />}
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {text}
      </AppText>
    </View>
  );
}

interface CallRowProps {
  call: CallRecord;
  timeText: string;
  isCallerBlocked: boolean;
}

export const CallRow = memo(function CallRow({
  call,
  timeText,
  isCallerBlocked,
}: CallRowProps): ReactElement {
  const { t } = useTranslation();
  const outcomeText = t(`calls.outcomes.${call.outcome}`);
  const durationText = call.durationSec > 0 ? ` · ${formatCallDuration(call.durationSec)}` : '';
  return (
    <CallerSummary
      callerId={call.callerId}
      maskedCaller={call.maskedCaller}
      isBlocked={isCallerBlocked}
      subtitle={timeText}
    >
      <View accessible style={styles.details}>
        <StatusChip label={outcomeText + durationText} {...OUTCOME_STYLES[call.outcome]} />
        <CallDetail icon={CATEGORY_ICONS[call.tagCategory]} text={call.tagLabel} />
        {call.rolledToContactName !== null && (
          <CallDetail
            icon="account-check"
            text={t('calls.answeredBy', { name: call.rolledToContactName })}
          />
        )}
      </View>
    </CallerSummary>
  );
});

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: SPACING.sm,
  },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
