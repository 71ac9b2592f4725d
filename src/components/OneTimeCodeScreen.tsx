import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CodeEntry } from '@/hooks/useCodeEntry';
import type { ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { FormScreen, type FormScreenProps } from './FormScreen';
import { NumberText } from './NumberText';
import { OneTimeCodeField } from './OneTimeCodeField';

interface OneTimeCodeScreenProps extends Omit<FormScreenProps, 'submitButton' | 'hasChanges'> {
  entry: CodeEntry;
  /** The sentence above `phone`. */
  sentToText: string;
  phone: string | undefined;
  submitButton: Pick<ActionButtonProps, 'label' | 'icon' | 'variant'>;
}

/** `children` go below the code field. */
export function OneTimeCodeScreen({
  entry,
  sentToText,
  phone,
  submitButton,
  children,
  ...frameProps
}: OneTimeCodeScreenProps): ReactElement {
  return (
    <FormScreen
      {...frameProps}
      submitButton={{ ...submitButton, isBusy: entry.isVerifying, onPress: entry.submit }}
    >
      <View>
        <AppText color="onSurfaceVariant">{sentToText}</AppText>
        <NumberText variant="headlineSmall">{phone}</NumberText>
      </View>
      <OneTimeCodeField entry={entry} />
      {children}
    </FormScreen>
  );
}
