import type { EmergencyContact } from '@dastak/domain/calls/emergencyContact';
import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { NumberText } from '@/components/NumberText';
import { PressableArea } from '@/components/PressableArea';
import { useIsOffline } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { WithId } from '@/services/dependencies';
import { RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';

export const DRAG_DELAY_MS = 250;
/** Keeps the priority and a name of 15 letters on one line of a 360-wide screen. */
const MAX_NAME_FONT_SCALE = 1.5;

interface CardActionProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  isDisabled: boolean;
  onPress: () => void;
}

function CardAction({
  icon,
  label,
  accessibilityLabel,
  isDisabled,
  onPress,
}: CardActionProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const color = isDisabled ? 'outline' : 'primary';
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.action}
    >
      {!hasLargeText && <AppIcon name={icon} color={color} />}
      <AppText variant="labelLarge" color={color}>
        {label}
      </AppText>
    </PressableArea>
  );
}

interface ContactCardProps {
  contact: WithId<EmergencyContact>;
  index: number;
  contactCount: number;
  onMove: (toIndex: number) => void;
}

export function ContactCard({
  contact,
  index,
  contactCount,
  onMove,
}: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const playHaptic = useHaptics();
  const hasLargeText = useHasLargeText();
  const startDrag = useReorderableDrag();
  const { id: contactId, name, phone } = contact;
  const isDraggable = contactCount > 1 && !isOffline;

  function handleLongPress(): void {
    playHaptic('tap');
    startDrag();
  }

  return (
    <Card style={[styles.card, { backgroundColor: colors.background }]}>
      <Pressable
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={isDraggable ? handleLongPress : undefined}
        style={styles.summary}
      >
        {!hasLargeText && (
          <View style={[styles.priority, { backgroundColor: colors.primary }]}>
            <AppText variant="titleLarge" color="onPrimary">
              {index + 1}
            </AppText>
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="titleLarge" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {hasLargeText ? `${index + 1}. ${name}` : name}
          </AppText>
          <NumberText variant="bodyMedium" color="onSurfaceVariant">
            {formatMobileNumber(phone)}
          </NumberText>
        </View>
        {isDraggable && !hasLargeText && (
          <View style={styles.dragHandle}>
            <AppIcon name="drag-horizontal-variant" color="outline" />
          </View>
        )}
      </Pressable>
      <View style={styles.actions}>
        {contactCount > 1 && (
          <>
            <CardAction
              icon="arrow-up"
              label={t('contacts.moveUp')}
              accessibilityLabel={t('contacts.moveContactUp', { name })}
              isDisabled={isOffline || index === 0}
              onPress={() => onMove(index - 1)}
            />
            <CardAction
              icon="arrow-down"
              label={t('contacts.moveDown')}
              accessibilityLabel={t('contacts.moveContactDown', { name })}
              isDisabled={isOffline || index === contactCount - 1}
              onPress={() => onMove(index + 1)}
            />
          </>
        )}
        <CardAction
          icon="pencil-outline"
          label={t('common.edit')}
          accessibilityLabel={t('contacts.editContact', { name })}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('EditContact', { contactId, name, phone })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // ReorderableList computes drop positions from cell heights, so the spacing is inside the cell.
  card: { marginBottom: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACING.md },
  priority: {
    minWidth: 40,
    minHeight: 40,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  dragHandle: { marginLeft: -SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    minHeight: TARGET_SIZE.control,
    paddingHorizontal: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
