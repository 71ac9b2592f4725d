import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@dastak/domain/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card, Section } from '@/components/Card';
import { ConfirmButton } from '@/components/ConfirmButton';
import { ChoiceCard, ListRow, RadioRow } from '@/components/ListRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { APP_VERSION } from '@/config/appConfig';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useLanguage, useOwner, useOwnerScope } from '@/hooks/useAppContext';
import { useSignOut } from '@/hooks/useSignOut';
import { preventLineBreaks } from '@/locales/preventLineBreaks';
import type { ScreenProps } from '@/navigation/routes';
import { updateOwner } from '@/services/firebase/ownerRepository';
import { AlertChannelSection } from './AlertChannelSection';

function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const currentLanguage = useLanguage();
  const update = useAction((language: Language) => updateOwner(scope, { language }), {
    allowsConcurrentRuns: true,
  });
  return (
    <Section title={t('settings.language')}>
      <Card>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isChecked={language === currentLanguage}
            isDisabled={isOffline}
            onSelect={() => update.start(language)}
          />
        ))}
      </Card>
      <AppText variant="bodyMedium" color="hint">
        {t('settings.languageHint')}
      </AppText>
    </Section>
  );
}

function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const phone = preventLineBreaks(useOwner()?.maskedPhone ?? t('common.appName'));
  const signOut = useSignOut();
  return (
    <ConfirmButton
      variant="outlined"
      icon="logout"
      label={t('settings.signOut')}
      isBusy={signOut.isBusy}
      dialog={{
        title: t('settings.signOutTitle', { phone }),
        body: t('settings.signOutBody'),
        confirmLabel: t('settings.confirmSignOut'),
      }}
      onConfirm={signOut.start}
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const owner = useOwner();
  return (
    <ScreenFrame title={t('settings.title')}>
      <ScrollContent>
        {owner && (
          <ChoiceCard
            icon="account-outline"
            title={owner.displayName ?? t('settings.addName')}
            subtitle={owner.maskedPhone}
            onPress={() => navigation.navigate('DisplayName')}
          />
        )}
        <LanguageSection />
        {owner && <AlertChannelSection owner={owner} />}
        <Section title={t('settings.account')}>
          <Card>
            <ListRow
              icon="shield-lock-outline"
              title={t('settings.yourData')}
              onPress={() => navigation.navigate('YourData')}
            />
            <ListRow
              icon="account-remove-outline"
              title={t('settings.deleteAccount')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Card>
        </Section>
        <SignOutButton />
        <AppText variant="bodyMedium" color="hint" isCentered>
          {t('settings.version', { version: APP_VERSION })}
        </AppText>
      </ScrollContent>
    </ScreenFrame>
  );
}
