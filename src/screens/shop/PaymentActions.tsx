import { createPaymentLinkContract, reportPaymentContract } from '@dastak/domain/shop/contracts';
import { formatPaise } from '@dastak/domain/shop/money';
import type { Order } from '@dastak/domain/shop/order';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ActionButton } from '@/components/ActionButton';
import { AppDialog } from '@/components/AppDialog';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwnerScope } from '@/hooks/useAppContext';
import type { WithId } from '@/services/dependencies';
import { callFunction } from '@/services/firebase/callFunction';
import { RADIUS, SPACING } from '@/theme/theme';

const QR_SIZE = 184;

interface PaymentCodeDialogProps {
  paymentUrl: string;
  totalPaise: number;
  onDismiss: () => void;
}

function PaymentCodeDialog({
  paymentUrl,
  totalPaise,
  onDismiss,
}: PaymentCodeDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t('orders.scanToPayTitle')}
      body={t('orders.scanToPayBody', { amount: formatPaise(totalPaise) })}
      buttons={<ActionButton variant="tonal" label={t('common.close')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <View
        accessible
        role="img"
        aria-label={t('orders.paymentCodeLabel')}
        style={styles.quietZone}
      >
        <QRCode value={paymentUrl} size={QR_SIZE} />
      </View>
    </AppDialog>
  );
}

/** The buttons of an unpaid online order. On a phone without a UPI app, the link is shown as a QR code. */
export function PaymentActions({ order }: { order: WithId<Order> }): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const [unopenedUrl, setUnopenedUrl] = useState<string | null>(null);
  const isReported = order.paymentReportedAt !== null;
  const payment = useAction(async () => {
    const { paymentUrl } = await callFunction(scope, createPaymentLinkContract, {
      orderId: order.id,
    });
    await scope.device.links.open(paymentUrl).catch(() => setUnopenedUrl(paymentUrl));
  });
  const report = useAction(() => callFunction(scope, reportPaymentContract, { orderId: order.id }));

  return (
    <View style={styles.actions}>
      <ActionButton
        variant={isReported ? 'text' : 'filled'}
        label={t(isReported ? 'orders.payAgain' : 'orders.payNow')}
        isBusy={payment.isBusy}
        isDisabled={isOffline}
        onPress={payment.start}
      />
      {!isReported && (
        <ActionButton
          variant="outlined"
          label={t('orders.reportPayment')}
          isBusy={report.isBusy}
          isDisabled={isOffline}
          onPress={report.start}
        />
      )}
      {unopenedUrl !== null && (
        <PaymentCodeDialog
          paymentUrl={unopenedUrl}
          totalPaise={order.totalPaise}
          onDismiss={() => setUnopenedUrl(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  quietZone: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: 'white',
  },
});
