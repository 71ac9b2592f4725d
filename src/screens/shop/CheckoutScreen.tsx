import { checkoutSchema, type CheckoutDetails } from '@dastak/domain/shop/contracts';
import { formatPaise } from '@dastak/domain/shop/money';
import type { OrderItem } from '@dastak/domain/shop/order';
import { buildOrderItem, computeTotals, getCashRefusal } from '@dastak/domain/shop/pricing';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { AppDialog } from '@/components/AppDialog';
import { Section } from '@/components/Card';
import { FormScreen } from '@/components/FormScreen';
import type { ScreenProps } from '@/navigation/routes';
import { AddressFields } from './AddressFields';
import { OrderSummary } from './OrderSummary';
import { PaymentMethodField } from './PaymentMethodField';
import { usePlaceOrder } from './usePlaceOrder';
import { useProducts } from './useProducts';

const EMPTY_DETAILS: CheckoutDetails = {
  address: { name: '', line1: '', city: '', pin: '', phone: '' },
  method: 'online',
};

/** `items` at today's prices. One that is no longer sold stays, and the server refuses the order. */
function useRepricedItems(items: OrderItem[]): OrderItem[] {
  const products = useProducts().items;
  return items.map((item) => {
    const product = products.find(({ id }) => id === item.productId);
    return product ? buildOrderItem(item.productId, product, item.qty) : item;
  });
}

interface PriceChangeDialogProps {
  oldTotalPaise: number;
  newTotalPaise: number;
  onAccept: (totalPaise: number) => void;
  onDismiss: () => void;
}

function PriceChangeDialog({
  oldTotalPaise,
  newTotalPaise,
  onAccept,
  onDismiss,
}: PriceChangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const newAmount = formatPaise(newTotalPaise);
  return (
    <AppDialog
      title={t('shop.priceChangedTitle')}
      body={t('shop.priceChangedBody', { oldAmount: formatPaise(oldTotalPaise), newAmount })}
      onDismiss={onDismiss}
      buttons={
        <>
          <ActionButton variant="tonal" label={t('common.cancel')} onPress={onDismiss} />
          <ActionButton
            label={t('shop.acceptPrice', { amount: newAmount })}
            onPress={() => onAccept(newTotalPaise)}
          />
        </>
      }
    />
  );
}

export function CheckoutScreen({ route: { params } }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(checkoutSchema), defaultValues: EMPTY_DETAILS });
  const [pin, method] = useWatch({ control: form.control, name: ['address.pin', 'method'] });
  const placement = usePlaceOrder(form, params);
  const items = useRepricedItems(params.items);
  const totals = computeTotals(items);
  // The request carries the total that the Shop showed, so any change since is put to the owner.
  const cartTotalPaise = computeTotals(params.items).totalPaise;

  return (
    <FormScreen
      title={t('shop.checkoutTitle')}
      offlineHint={t('shop.offlineHint')}
      submitButton={{
        label: t(`shop.submit.${method}`, { amount: formatPaise(totals.totalPaise) }),
        isBusy: placement.isBusy,
        onPress: () => placement.start(cartTotalPaise),
      }}
      hasChanges={form.formState.isDirty}
    >
      <Section isForm title={t('shop.addressSection')}>
        <AddressFields form={form} />
      </Section>
      <Section isForm title={t('shop.paymentSection')}>
        <PaymentMethodField
          method={method}
          cashRefusal={getCashRefusal(totals.totalPaise, pin)}
          onChange={(selectedMethod) => form.setValue('method', selectedMethod)}
        />
      </Section>
      <Section isForm title={t('shop.summarySection')}>
        <OrderSummary items={items} totals={totals} />
      </Section>
      {placement.changedTotalPaise !== null && (
        <PriceChangeDialog
          oldTotalPaise={cartTotalPaise}
          newTotalPaise={placement.changedTotalPaise}
          onAccept={placement.start}
          onDismiss={placement.declineChangedTotal}
        />
      )}
    </FormScreen>
  );
}
