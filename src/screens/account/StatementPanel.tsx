import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Panel, PanelHeading } from '@/components/Card';
import { SPACING, type Tone } from '@/theme/theme';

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
      <PanelHeading title={title} icon={icon} tone={tone} />
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {body}
      </AppText>
      {children ? <View style={styles.action}>{children}</View> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({ action: { marginTop: SPACING.sm } });
