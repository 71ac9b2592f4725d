import type { Address } from '@dastak/domain/shop/address';
import type { CheckoutDetails } from '@dastak/domain/shop/contracts';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { Card } from '@/components/Card';
import { FormPhoneField, FormTextField } from '@/components/FormTextField';
import { ListRow } from '@/components/ListRow';
import { useLiveList } from '@/hooks/useLiveList';
import { getLatestOrderSource } from '@/services/firebase/shopRepository';
import { SPACING } from '@/theme/theme';

export type CheckoutForm = UseFormReturn<CheckoutDetails, unknown, CheckoutDetails>;

/** Offers the latest order's address until the address field has text. */
function LastAddressOffer({ form }: { form: CheckoutForm }): ReactElement | null {
  const { t } = useTranslation();
  const lastAddress = useLiveList(getLatestOrderSource, 1).items[0]?.address;
  const line1 = useWatch({ control: form.control, name: 'address.line1' });
  if (!lastAddress || line1 !== '') return null;

  function fillAddress(address: Address): void {
    // The phone field shows the country code as its prefix.
    const phone = address.phone.replace('+91', '');
    form.setValue('address', { ...address, phone }, { shouldValidate: true });
  }

  return (
    <Card>
      <ListRow
        icon="history"
        title={t('shop.useLastAddress')}
        subtitle={`${lastAddress.line1}, ${lastAddress.city} ${lastAddress.pin}`}
        onPress={() => fillAddress(lastAddress)}
      />
    </Card>
  );
}

export function AddressFields({ form }: { form: CheckoutForm }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;

  /** Makes the keyboard's return key move to `nextField`. */
  function getNextFieldProps(nextField: keyof Address): TextInputProps {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(`address.${nextField}`),
    };
  }

  return (
    <View style={styles.fields}>
      <LastAddressOffer form={form} />
      <FormTextField
        control={control}
        {...getNextFieldProps('line1')}
        name="address.name"
        label={t('shop.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        {...getNextFieldProps('city')}
        name="address.line1"
        label={t('shop.line1')}
        hint={t('shop.line1Hint')}
        autoComplete="street-address"
        autoCapitalize="words"
        multiline
      />
      <FormTextField
        control={control}
        {...getNextFieldProps('pin')}
        name="address.city"
        label={t('shop.city')}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        {...getNextFieldProps('phone')}
        name="address.pin"
        label={t('shop.pin')}
        autoComplete="postal-code"
        keyboardType="number-pad"
      />
      <FormPhoneField
        control={control}
        name="address.phone"
        label={t('shop.phone')}
        hint={t('shop.phoneHint')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg } });
