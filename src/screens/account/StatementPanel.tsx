import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Card';
import { ICON_SIZE, SPACING, TONE_ROLES, type Tone } from '@/theme/theme';

interface StatementPanelProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title: string;
  body: string;
}

/** `children` follow the body. */
export function StatementPanel({
  tone,
  icon,
  title,
  body,
  children,
}: StatementPanelProps): ReactElement {
  return (
    <Panel tone={tone}>
      <View style={styles.heading}>
        <AppIcon name={icon} color={TONE_ROLES[tone].text} size={ICON_SIZE.tile} />
        <AppText role="heading" variant="titleLarge">
          {title}
        </AppText>
      </View>
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {body}
      </AppText>
      {children ? <View style={styles.action}>{children}</View> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  action: { marginTop: SPACING.sm },
});
