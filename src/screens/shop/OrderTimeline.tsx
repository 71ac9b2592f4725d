import type { Order } from '@dastak/domain/shop/order';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { useDateFormats } from '@/hooks/useDateFormats';
import { SPACING, useAppTheme } from '@/theme/theme';
import { getDisplayState, type OrderDisplayState } from './orderStates';

const MARKER_SIZE = 28;

type Step =
  | { status: OrderDisplayState; time: number }
  | { status: 'paid' | 'shipped' | 'delivered'; time: null };

/** The steps taken, then those to come. A cancelled order has none to come. */
function listSteps(order: Order): Step[] {
  const paymentSteps: Step[] =
    order.method === 'online' ? [{ status: 'paid', time: order.paidAt }] : [];
  const steps: Step[] = [
    { status: 'placed', time: order.createdAt },
    ...paymentSteps,
    { status: 'shipped', time: order.shippedAt },
    { status: 'delivered', time: order.deliveredAt },
  ];
  if (order.cancelledAt === null) return steps;
  return [
    ...steps.filter(({ time }) => time !== null),
    { status: getDisplayState(order), time: order.cancelledAt },
  ];
}

function StepMarker({ step }: { step: Step }): ReactElement {
  if (step.time === null)
    return <AppIcon name="circle-outline" color="outline" size={MARKER_SIZE} />;
  if (step.status === 'cancelled' || step.status === 'notDelivered')
    return <AppIcon name="close-circle" color="error" size={MARKER_SIZE} />;
  return <AppIcon name="check-circle" size={MARKER_SIZE} />;
}

function StepRow({ step, nextStep }: { step: Step; nextStep?: Step }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDay, formatTime } = useDateFormats();
  // Measured, because Android scales a line height non-linearly with the font scale.
  const [labelHeight, setLabelHeight] = useState(MARKER_SIZE);
  const lineColor = nextStep?.time === null ? colors.outlineVariant : colors.primary;
  return (
    <View accessible style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.marker, { height: labelHeight }]}>
          <StepMarker step={step} />
        </View>
        {nextStep && <View style={[styles.line, { backgroundColor: lineColor }]} />}
      </View>
      <View style={[styles.texts, nextStep && styles.spaced]}>
        <View onLayout={({ nativeEvent }) => setLabelHeight(nativeEvent.layout.height)}>
          {step.time === null ? (
            <AppText color="hint">{t(`orders.upcomingSteps.${step.status}`)}</AppText>
          ) : (
            <AppText variant="titleMedium">{t(`orders.states.${step.status}`)}</AppText>
          )}
        </View>
        <AppText variant="bodyMedium" color="hint">
          {step.time === null
            ? t('orders.notYet')
            : `${formatDay(step.time)}, ${formatTime(step.time)}`}
        </AppText>
      </View>
    </View>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const steps = listSteps(order);
  return (
    <View style={styles.timeline}>
      {steps.map((step, index) => (
        <StepRow key={step.status} step={step} nextStep={steps[index + 1]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { padding: SPACING.md },
  step: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  marker: { justifyContent: 'center' },
  texts: { flex: 1 },
  spaced: { paddingBottom: SPACING.md },
});
