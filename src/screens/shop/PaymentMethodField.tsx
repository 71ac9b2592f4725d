import type { ErrorCode } from '@dastak/domain/errors';
import type { PaymentMethod } from '@dastak/domain/shop/order';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { RadioRow } from '@/components/ListRow';

interface PaymentMethodFieldProps {
  method: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
  /** Why cash on delivery is disabled, if it is. */
  cashRefusal: ErrorCode | null;
}

export function PaymentMethodField({
  method,
  onChange,
  cashRefusal,
}: PaymentMethodFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('shop.paymentSection')}>
      <Card>
        <RadioRow
          icon="cellphone-check"
          title={t('shop.methods.online')}
          subtitle={t('shop.methodHints.online')}
          isChecked={method === 'online'}
          onSelect={() => onChange('online')}
        />
        <RadioRow
          icon={cashRefusal ? 'cash-off' : 'cash'}
          title={t('shop.methods.cod')}
          subtitle={cashRefusal ? t(`errors.${cashRefusal}`) : t('shop.methodHints.cod')}
          isChecked={method === 'cod'}
          isDisabled={cashRefusal !== null}
          onSelect={() => onChange('cod')}
        />
      </Card>
    </View>
  );
}
