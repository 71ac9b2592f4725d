import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';
import { AppIcon, IconTile, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { PressableArea } from './PressableArea';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** A small icon before a plain title. */
  icon?: IconName;
  /** An icon in a tile before a bold title. */
  tileIcon?: IconName;
  /** A subtitle of several lines gets a bold title, with `icon` beside that title. */
  hasLongSubtitle?: boolean;
  /** A `StatusChip`, which goes below the subtitle. */
  chip?: ReactElement;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

function RowContent({
  title,
  subtitle,
  icon,
  tileIcon,
  hasLongSubtitle,
  chip,
  trailing,
  isDisabled,
}: RowContentProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const plainTitleVariant = hasLongSubtitle ? 'titleMedium' : 'bodyLarge';
  return (
    <>
      {icon && !hasLargeText && (
        <View style={hasLongSubtitle && styles.topIcon}>
          <AppIcon name={icon} color={isDisabled ? 'hint' : 'primary'} />
        </View>
      )}
      {tileIcon && !hasLargeText && (
        <IconTile name={tileIcon} tone={isDisabled ? 'neutral' : 'primary'} />
      )}
      <View style={styles.texts}>
        <AppText
          variant={tileIcon ? 'titleLarge' : plainTitleVariant}
          color={isDisabled ? 'hint' : 'onSurface'}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="bodyMedium" color={isDisabled ? 'hint' : 'onSurfaceVariant'}>
            {subtitle}
          </AppText>
        )}
        {chip && <View style={styles.chip}>{chip}</View>}
      </View>
      {trailing}
    </>
  );
}

export function RowChevron({ isDisabled }: { isDisabled?: boolean }): ReactElement {
  return (
    <View style={styles.chevron}>
      <AppIcon name="chevron-right" color={isDisabled ? 'hint' : 'primary'} />
    </View>
  );
}

/** With `onPress` the row is a button and ends in a chevron, unless `trailing` is given or null. */
export function ListRow({
  onPress,
  ...props
}: RowContentProps & { onPress?: () => void }): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...props} />
      </View>
    );
  }
  return (
    <PressableArea onPress={onPress} disabled={props.isDisabled} style={styles.row}>
      <RowContent trailing={<RowChevron isDisabled={props.isDisabled} />} {...props} />
    </PressableArea>
  );
}

interface ChoiceCardProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'isDisabled'> {
  icon: IconName;
  onPress: () => void;
}

/** One of a screen's few main choices. */
export function ChoiceCard({ icon, ...props }: ChoiceCardProps): ReactElement {
  return (
    <Card>
      <ListRow tileIcon={icon} {...props} />
    </Card>
  );
}

interface SelectableRowProps extends Omit<RowContentProps, 'trailing'> {
  isChecked: boolean;
}

export function SwitchRow({
  isChecked,
  onChange,
  ...props
}: SelectableRowProps & { onChange: (isChecked: boolean) => void }): ReactElement {
  const { colors } = useAppTheme();
  const activeColor = props.isDisabled ? colors.outline : colors.primary;
  const track = (
    <View
      style={[
        styles.track,
        isChecked
          ? { backgroundColor: activeColor, borderColor: activeColor, alignItems: 'flex-end' }
          : { borderColor: colors.outline },
      ]}
    >
      <View
        style={[styles.thumb, { backgroundColor: isChecked ? colors.onPrimary : colors.outline }]}
      />
    </View>
  );
  return (
    <PressableArea
      role="switch"
      aria-checked={isChecked}
      disabled={props.isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <RowContent {...props} trailing={track} />
    </PressableArea>
  );
}

export function RadioRow({
  isChecked,
  onSelect,
  ...props
}: SelectableRowProps & { onSelect: () => void }): ReactElement {
  const radio = (
    <AppIcon
      name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
      color={isChecked && !props.isDisabled ? 'primary' : 'outline'}
      size={28}
    />
  );
  return (
    <PressableArea
      role="radio"
      aria-checked={isChecked}
      disabled={props.isDisabled}
      onPress={onSelect}
      style={styles.row}
    >
      <RowContent {...props} trailing={radio} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET_SIZE.row,
    padding: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 2 },
  chip: { marginTop: SPACING.xs },
  topIcon: { alignSelf: 'flex-start', marginTop: 2 },
  // The glyph fills only the middle third of its box.
  chevron: { marginHorizontal: -SPACING.sm },
  track: {
    width: 52,
    height: 32,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    paddingHorizontal: 3,
    justifyContent: 'center',
  },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full },
});
