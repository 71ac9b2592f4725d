import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { LiveList } from '@/hooks/useLiveList';
import {
  ICON_SIZE,
  RADIUS,
  SPACING,
  TARGET_SIZE,
  TONE_ROLES,
  useAppTheme,
  type Tone,
} from '@/theme/theme';
import { ActionButton } from './ActionButton';
import { AppIcon, IconTile, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { ScrollContent } from './ScrollContent';

const SKELETON_ROW_KEYS = ['first', 'second', 'third', 'fourth'];

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  body: string;
  tone?: Tone;
}

/** Centred in the screen, and scrolls when it is taller. `children` are the next actions. */
export function EmptyState({
  icon,
  title,
  body,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactElement {
  const { text, container } = TONE_ROLES[tone];
  const backgroundColor = useAppTheme().colors[container];
  const hasLargeText = useHasLargeText();
  return (
    <ScrollContent>
      <View style={styles.centered}>
        <View style={styles.message}>
          {hasLargeText ? (
            <IconTile name={icon} tone={tone} />
          ) : (
            <View style={[styles.disc, { backgroundColor }]}>
              <AppIcon name={icon} color={text} size={ICON_SIZE.emptyState} />
            </View>
          )}
          <AppText role="heading" variant="headlineMedium" isCentered>
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" isCentered>
            {body}
          </AppText>
        </View>
        {children}
      </View>
    </ScrollContent>
  );
}

/** An item that was deleted while its screen was open. */
export function DeletedState(props: Pick<EmptyStateProps, 'icon' | 'title'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState {...props} body={t('errors.notFound')}>
      <ActionButton label={t('common.close')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function FailureState({
  icon = 'cloud-alert-outline',
  title,
  body,
  onRetry,
}: {
  icon?: IconName;
  title?: string;
  body?: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="warning"
      icon={icon}
      title={title ?? t('common.loadFailedTitle')}
      body={body ?? t('common.loadFailedBody')}
    >
      <ActionButton label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

/** A spinner with `text`, or skeleton rows without it. */
export function LoadingState({ text }: { text?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (text !== undefined) {
    return (
      <View style={styles.spinner}>
        <ActivityIndicator size="large" color={colors.primary} />
        <AppText color="onSurfaceVariant" isCentered>
          {text}
        </AppText>
      </View>
    );
  }
  const fill = { backgroundColor: colors.outlineVariant };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {SKELETON_ROW_KEYS.map((key) => (
        <View key={key} style={[styles.skeletonRow, { backgroundColor: colors.surfaceVariant }]}>
          <View style={[styles.skeletonTile, fill]} />
          <View style={styles.skeletonLines}>
            <View style={[styles.skeletonLine, fill, { width: '60%' }]} />
            <View style={[styles.skeletonLine, fill, { width: '85%' }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** What a screen shows until `list` is ready: skeleton rows, or the failure with a retry. */
export function PendingListState({
  list,
}: {
  list: Pick<LiveList<unknown>, 'status' | 'retry'>;
}): ReactElement {
  return list.status === 'loading' ? <LoadingState /> : <FailureState onRetry={list.retry} />;
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingBottom: SPACING.md },
  message: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  disc: {
    width: 120,
    height: 120,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  spinner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  skeleton: { flex: 1, overflow: 'hidden', padding: SPACING.md, gap: 12 },
  skeletonRow: {
    minHeight: TARGET_SIZE.choice,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  skeletonTile: { width: 56, height: 56, borderRadius: RADIUS.control },
  skeletonLines: { flex: 1, gap: 12 },
  skeletonLine: { height: 14, borderRadius: RADIUS.full },
});
