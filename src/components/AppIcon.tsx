import type { TagCategory } from '@dastak/domain/tags/tag';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ICON_SIZE,
  MAX_FONT_SCALE,
  RADIUS,
  TONE_ROLES,
  useAppTheme,
  type ColorRole,
  type Tone,
} from '@/theme/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

export const CATEGORY_ICONS: Record<TagCategory, IconName> = {
  car: 'car',
  luggage: 'bag-suitcase',
  pet: 'paw',
  keys: 'key-variant',
  home: 'home',
  other: 'tag',
};

interface AppIconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the text beside an icon carries its meaning. */
export function AppIcon({
  name,
  color = 'primary',
  size = ICON_SIZE.row,
}: AppIconProps): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={useAppTheme().colors[color]} />
  );
}

/** A small icon within a line of text, which it grows with. */
export function InlineIcon({ name, color }: { name: IconName; color: ColorRole }): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
      name={name}
      size={ICON_SIZE.chip}
      color={useAppTheme().colors[color]}
    />
  );
}

export function IconTile({
  name,
  tone = 'primary',
}: {
  name: IconName;
  tone?: Tone;
}): ReactElement {
  const { text, container } = TONE_ROLES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: useAppTheme().colors[container] }]}>
      <AppIcon name={name} color={text} size={ICON_SIZE.tile} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
