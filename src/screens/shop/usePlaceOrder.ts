import { hasErrorCode } from '@dastak/domain/errors';
import { placeOrderContract, type CheckoutDetails } from '@dastak/domain/shop/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '@/hooks/useAction';
import { useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import type { ScreenProps } from '@/navigation/routes';
import { writeCart } from '@/services/cartStorage';
import { callFunction } from '@/services/firebase/callFunction';
import type { CheckoutForm } from './AddressFields';
import type { ShopRoutes } from './routes';

interface OrderPlacement extends Action<[expectedTotalPaise: number]> {
  /** The server's total, while the owner has yet to accept or decline it. */
  changedTotalPaise: number | null;
  declineChangedTotal: () => void;
}

/** Validates `form` and places the order. The cart is emptied only once the order exists. */
export function usePlaceOrder(
  form: CheckoutForm,
  { items, idempotencyKey }: ShopRoutes['Checkout'],
): OrderPlacement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Checkout'>['navigation']>();
  const scope = useOwnerScope();
  const showNotice = useShowNotice();
  const playHaptic = useHaptics();
  const [changedTotalPaise, setChangedTotalPaise] = useState<number | null>(null);

  async function placeOrder(details: CheckoutDetails, expectedTotalPaise: number): Promise<void> {
    const { orderId, paymentUrl } = await callFunction(scope, placeOrderContract, {
      ...details,
      items: items.map(({ productId, qty }) => ({ productId, qty })),
      idempotencyKey,
      expectedTotalPaise,
    });
    await writeCart(scope, null);
    playHaptic('success');
    showNotice({ tone: 'success', text: t('shop.placed') });
    navigation.popToTop();
    navigation.navigate('Orders');
    navigation.navigate('OrderDetail', { orderId });
    if (paymentUrl === undefined) return;
    await scope.device.links
      .open(paymentUrl)
      .catch(() => showNotice({ tone: 'error', text: t('orders.noPaymentApp') }));
  }

  const action = useAction(
    (expectedTotalPaise: number) => {
      setChangedTotalPaise(null);
      return form.handleSubmit((details) => placeOrder(details, expectedTotalPaise))();
    },
    {
      onError(text, error) {
        if (hasErrorCode(error, 'priceChanged'))
          setChangedTotalPaise(Number(error.details.totalPaise));
        else showNotice({ tone: 'error', text });
      },
    },
  );
  return { ...action, changedTotalPaise, declineChangedTotal: () => setChangedTotalPaise(null) };
}
