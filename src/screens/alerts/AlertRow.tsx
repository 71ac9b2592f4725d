import { REPLY_TEXTS } from '@dastak/domain/scans/presets';
import { getMessageText, type ScanEvent } from '@dastak/domain/scans/scanEvent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { CATEGORY_ICONS, IconTile } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import { StatusChip } from '@/components/StatusChip';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useLanguage, useOwnerScope } from '@/hooks/useAppContext';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { WithId } from '@/services/dependencies';
import { markAlertRead } from '@/services/firebase/alertRepository';
import { SPACING, useAppTheme } from '@/theme/theme';
import { LocationButton } from './LocationButton';

const UNREAD_MARKER_WIDTH = 4;
/** In a narrower window, the two buttons fit one line only without the reply icon. */
const MIN_TWO_ICON_WINDOW_WIDTH = 360;

/** A tap marks it read. */
function AlertSummary({ alert }: { alert: WithId<ScanEvent> }): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const time = useDateFormats().formatTime(alert.at);
  const markingRead = useAction(() => markAlertRead(scope, alert.id));
  const message = getMessageText(alert, language);
  const text = message ?? t('tags.scanWithoutMessage');
  const replyText =
    alert.replyKey && t('alerts.replied', { reply: REPLY_TEXTS[alert.replyKey][language] });
  const labelParts = [!alert.read && t('alerts.unread'), alert.tagLabel, text, time, replyText];

  const content = (
    <>
      {!hasLargeText && <IconTile name={CATEGORY_ICONS[alert.tagCategory]} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant={alert.read ? 'bodyLarge' : 'titleMedium'}
            color={alert.read ? 'onSurfaceVariant' : 'onSurface'}
            style={[styles.title, hasLargeText && styles.fullWidthTitle]}
          >
            {alert.tagLabel}
          </AppText>
          <AppText
            variant={alert.read ? 'bodyMedium' : 'labelLarge'}
            color={alert.read ? 'onSurfaceVariant' : 'primary'}
          >
            {time}
          </AppText>
        </View>
        {message === null ? (
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {text}
          </AppText>
        ) : (
          <AppText style={styles.message}>{message}</AppText>
        )}
        {replyText !== null && (
          <View style={styles.reply}>
            <StatusChip tone="success" icon="check" label={replyText} />
          </View>
        )}
      </View>
    </>
  );
  const props = { 'aria-label': labelParts.filter(Boolean).join(', '), style: styles.summary };

  return alert.read ? (
    <View accessible {...props}>
      {content}
    </View>
  ) : (
    <PressableArea
      accessibilityHint={t('alerts.markReadHint')}
      onPress={markingRead.start}
      {...props}
    >
      {content}
    </PressableArea>
  );
}

interface AlertRowProps {
  alert: WithId<ScanEvent>;
  /** Absent when the finder can no longer see a reply. */
  onReply?: () => void;
}

export function AlertRow({ alert, onReply }: AlertRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isOffline = useIsOffline();
  const { width } = useWindowDimensions();
  const { lat, lng } = alert;
  const hasLocation = lat !== null && lng !== null;
  const hasReply = alert.replyKey !== null;
  const hasReplyIcon = !hasLocation || width >= MIN_TWO_ICON_WINDOW_WIDTH;

  return (
    <View>
      <AlertSummary alert={alert} />
      {(hasLocation || onReply) && (
        <View style={styles.actions}>
          {hasLocation && <LocationButton lat={lat} lng={lng} style={styles.action} />}
          {onReply && (
            <ActionButton
              variant={hasReply ? 'outlined' : 'filled'}
              icon={hasReplyIcon ? 'reply' : undefined}
              label={t(hasReply ? 'alerts.changeReply' : 'alerts.reply')}
              accessibilityLabel={t(hasReply ? 'alerts.changeReplyLabel' : 'alerts.reply')}
              isDisabled={isOffline}
              onPress={onReply}
              style={styles.action}
            />
          )}
        </View>
      )}
      {!alert.read && <View style={[styles.unreadMarker, { backgroundColor: colors.primary }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 12, padding: SPACING.md },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  // A long label wraps beside the time; with large text, the time moves below it.
  title: { flexGrow: 1, flexBasis: 136 },
  fullWidthTitle: { flexBasis: '100%' },
  message: { fontWeight: '500' },
  reply: { marginTop: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  unreadMarker: { position: 'absolute', top: 0, bottom: 0, width: UNREAD_MARKER_WIDTH },
});
