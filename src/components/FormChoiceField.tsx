import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ICON_SIZE, RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { FieldLayout } from './FormTextField';
import { PressableArea } from './PressableArea';

/** By column count. `labelWidth` fits the longest word of a label at a font scale of 1. */
const TILE_SIZES = {
  2: { flexBasis: '45%', labelWidth: 100 },
  3: { flexBasis: '30%', labelWidth: 68 },
} as const;

interface FormChoiceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  options: { value: string; label: string; icon: IconName }[];
  /** Large text widens the tiles, which then wrap to fewer columns. */
  columnCount: 2 | 3;
}

/** A radio group of icon tiles. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  columnCount,
}: FormChoiceFieldProps<Values, Output>): ReactElement {
  const { colors } = useAppTheme();
  const { field } = useController({ control, name });
  const { fontScale } = useWindowDimensions();
  const { flexBasis, labelWidth } = TILE_SIZES[columnCount];
  const tileSize = { flexBasis, minWidth: labelWidth * fontScale + 2 * SPACING.sm };
  return (
    <FieldLayout label={label}>
      <View role="radiogroup" style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === field.value;
          const color = isSelected ? 'onPrimary' : 'onSurface';
          return (
            <PressableArea
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => field.onChange(option.value)}
              style={[
                styles.tile,
                tileSize,
                { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
              ]}
            >
              <AppIcon
                name={option.icon}
                color={isSelected ? color : 'primary'}
                size={ICON_SIZE.tile}
              />
              <AppText variant={isSelected ? 'labelLarge' : 'bodyMedium'} color={color} isCentered>
                {option.label}
              </AppText>
            </PressableArea>
          );
        })}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minHeight: TARGET_SIZE.choice,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
