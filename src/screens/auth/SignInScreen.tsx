import { requestCodeContract } from '@dastak/domain/auth/contracts';
import { getOtherLanguage, LANGUAGE_NAMES } from '@dastak/domain/language';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Panel } from '@/components/Card';
import { FormPhoneField } from '@/components/FormTextField';
import { AppIcon } from '@/components/AppIcon';
import { PressableArea } from '@/components/PressableArea';
import { ScreenBody } from '@/components/ScreenFrame';
import { HeaderButton } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useDependencies, useLanguage, useSessionStore } from '@/hooks/useAppContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePrivacyPage } from '@/hooks/usePrivacyPage';
import type { ScreenProps } from '@/navigation/routes';
import { callFunction } from '@/services/firebase/callFunction';
import { ICON_SIZE, MAX_FONT_SCALE, SPACING, useAppTheme } from '@/theme/theme';

function SignInHero({ hasTagline }: { hasTagline: boolean }): ReactElement {
  const { t } = useTranslation();
  const store = useSessionStore();
  const otherLanguage = getOtherLanguage(useLanguage());
  return (
    <View style={[styles.hero, { backgroundColor: useAppTheme().colors.header }]}>
      <View style={styles.brandLine}>
        <BrandMark size={52} />
        <AppText
          variant="headlineSmall"
          color="onHeader"
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.fill}
        >
          {t('common.appName')}
        </AppText>
        <HeaderButton
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => store.setState({ language: otherLanguage })}
        />
      </View>
      <AppText role="heading" variant="headlineLarge" color="onHeader">
        {t('auth.headline')}
      </AppText>
      {hasTagline && <AppText color="onHeader">{t('auth.tagline')}</AppText>}
    </View>
  );
}

function PrivacyPromise(): ReactElement {
  const { t } = useTranslation();
  const openPrivacyPage = usePrivacyPage();
  const hasLargeText = useHasLargeText();
  return (
    <PressableArea role="link" onPress={openPrivacyPage}>
      <Panel style={styles.promise}>
        {!hasLargeText && <AppIcon name="shield-lock-outline" size={ICON_SIZE.tile} />}
        <View style={styles.fill}>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {t('auth.promise')}
          </AppText>
          <AppText variant="labelLarge" color="primary" style={styles.link}>
            {t('auth.privacyLink')}
          </AppText>
        </View>
      </Panel>
    </PressableArea>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const dependencies = useDependencies();
  const language = useLanguage();
  // In the hero, a large tagline would push the phone field off the first screen.
  const isTaglineInHero = !useHasLargeText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestCodeContract.input.pick({ phone: true })),
    defaultValues: { phone: '' },
  });
  const sending = useAction(
    handleSubmit(async ({ phone }) => {
      // KeyboardAvoidingView ignores a keyboard that is already open when the next screen mounts.
      Keyboard.dismiss();
      await callFunction(dependencies, requestCodeContract, { phone, language });
      navigation.navigate('SignInCode', { phone });
    }),
  );

  return (
    <ScreenBody
      isForm
      footer={
        <ActionButton label={t('auth.sendCode')} isBusy={sending.isBusy} onPress={sending.start} />
      }
    >
      <View style={{ height: top, backgroundColor: colors.header }} />
      <ScrollContent isForm header={<SignInHero hasTagline={isTaglineInHero} />}>
        <FormPhoneField
          control={control}
          name="phone"
          label={t('auth.phoneLabel')}
          hint={t('auth.phoneHint')}
          returnKeyType="done"
          onSubmitEditing={() => sending.start()}
        />
        {!isTaglineInHero && <AppText>{t('auth.tagline')}</AppText>}
        <PrivacyPromise />
      </ScrollContent>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hero: { padding: SPACING.lg, gap: SPACING.sm },
  brandLine: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: SPACING.md },
  promise: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  link: { textDecorationLine: 'underline' },
});
