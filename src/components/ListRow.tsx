import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';
import { AppIcon, IconTile, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { PressableArea } from './PressableArea';

interface RowContentProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A small icon before a plain title. */
  icon?: IconName;
  /** An icon in a tile before a bold title. */
  tileIcon?: IconName;
  /** Beside the title; it wraps below a long one. */
  badge?: ReactNode;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

function RowContent({
  title,
  subtitle,
  icon,
  tileIcon,
  badge,
  trailing,
  isDisabled,
  children,
}: RowContentProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {icon && !hasLargeText && <AppIcon name={icon} color={isDisabled ? 'hint' : 'primary'} />}
      {tileIcon && !hasLargeText && (
        <IconTile name={tileIcon} tone={isDisabled ? 'neutral' : 'primary'} />
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant={tileIcon ? 'titleLarge' : 'bodyLarge'}
            color={isDisabled ? 'hint' : 'onSurface'}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle !== undefined && (
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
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
      <RowContent
        trailing={<AppIcon name="chevron-right" color={props.isDisabled ? 'hint' : 'primary'} />}
        {...props}
      />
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
  title: { maxWidth: '100%' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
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
