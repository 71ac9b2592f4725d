import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { ICON_SIZE, RADIUS, SPACING, TONE_ROLES, useAppTheme, type Tone } from '@/theme/theme';
import { AppIcon, type IconName } from './AppIcon';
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

interface PanelHeadingProps {
  title: string;
  icon: IconName;
  tone: Tone;
}

export function PanelHeading({ title, icon, tone }: PanelHeadingProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const color = TONE_ROLES[tone].text;
  return (
    <View style={styles.heading}>
      {!hasLargeText && <AppIcon name={icon} color={color} size={ICON_SIZE.tile} />}
      <AppText role="heading" accessibilityLiveRegion="polite" variant="titleLarge" color={color}>
        {title}
      </AppText>
    </View>
  );
}

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A larger title, which stands out from the bold labels of a form. */
  isForm?: boolean;
}

export function Section({ title, isForm, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant={isForm ? 'titleLarge' : 'titleMedium'}>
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
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  section: { gap: SPACING.sm },
});
