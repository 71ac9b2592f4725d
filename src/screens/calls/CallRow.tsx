import {
  formatCallDuration,
  type CallOutcome,
  type CallRecord,
} from '@dastak/domain/calls/callRecord';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon, CATEGORY_ICONS, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { StatusChip } from '@/components/StatusChip';
import { ICON_SIZE, SPACING, type Tone } from '@/theme/theme';
import { CallerSummary } from './CallerSummary';

const OUTCOME_STYLES: Record<CallOutcome, { icon: IconName; tone: Tone }> = {
  answered: { icon: 'phone-incoming', tone: 'success' },
  rolled_over: { icon: 'phone-forward', tone: 'primary' },
  missed: { icon: 'phone-missed', tone: 'warning' },
  blocked: { icon: 'cancel', tone: 'error' },
};

function CallDetail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detail}>
      <AppIcon name={icon} color="onSurfaceVariant" size={ICON_SIZE.chip} />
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
    <View style={styles.row}>
      <CallerSummary
        callerId={call.callerId}
        maskedCaller={call.maskedCaller}
        isBlocked={isCallerBlocked}
        subtitle={timeText}
      />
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
    </View>
  );
});

const styles = StyleSheet.create({
  row: { padding: SPACING.md, gap: SPACING.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: SPACING.sm,
  },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
