import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING, TONE_ROLES, useAppTheme, type Tone } from '@/theme/theme';
import { AppText } from './AppText';

export function RowDivider(): ReactElement {
  return (
    <View style={[styles.divider, { backgroundColor: useAppTheme().colors.outlineVariant }]} />
  );
}

/** A flat outlined card, with a divider between its children. */
export function Card({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  return (
    <View style={[styles.card, { borderColor: useAppTheme().colors.outlineVariant }, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <RowDivider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A padded, filled block. */
export function Panel({
  children,
  tone = 'neutral',
  style,
}: PropsWithChildren<{ tone?: Tone; style?: StyleProp<ViewStyle> }>): ReactElement {
  const backgroundColor = useAppTheme().colors[TONE_ROLES[tone].container];
  return <View style={[styles.panel, { backgroundColor }, style]}>{children}</View>;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="titleMedium">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  divider: { height: 1 },
  panel: { borderRadius: RADIUS.card, padding: SPACING.md, gap: SPACING.sm },
  section: { gap: SPACING.sm },
});
