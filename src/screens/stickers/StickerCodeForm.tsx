import { stickerCodeFormSchema } from '@dastak/domain/stickers/stickerCode';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { InlineNotice } from '@/components/InlineNotice';
import { TAG_CODE_STYLE } from '@/components/QrCodeCard';
import { useStickerCheck } from './useStickerCheck';

/** `children` go below the field. */
export function StickerCodeForm({
  autoFocus,
  children,
}: PropsWithChildren<{ autoFocus: boolean }>): ReactElement {
  const { t } = useTranslation();
  const [errorText, setErrorText] = useState<string | null>(null);
  const check = useStickerCheck(setErrorText);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(stickerCodeFormSchema),
    defaultValues: { tagCode: '' },
  });

  function submitCode(): void {
    setErrorText(null);
    void handleSubmit(({ tagCode }) => {
      // The keyboard would cover a refusal, which appears below the field.
      Keyboard.dismiss();
      return check.run(tagCode);
    })();
  }

  return (
    <FormScreen
      title={t('tags.linkSticker')}
      offlineHint={t('stickers.offlineHint')}
      submitButton={{ label: t('stickers.continue'), isBusy: check.isBusy, onPress: submitCode }}
    >
      <FormTextField
        control={control}
        name="tagCode"
        label={t('stickers.codeLabel')}
        hint={t('stickers.codeHint')}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChange={() => setErrorText(null)}
        onSubmitEditing={submitCode}
        style={TAG_CODE_STYLE}
      />
      {errorText !== null && <InlineNotice tone="error" text={errorText} />}
      {children}
    </FormScreen>
  );
}
