import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';

const ENTRIES = [
  { routeName: 'EmergencyContacts', textKey: 'contacts', icon: 'account-heart-outline' },
  { routeName: 'Shop', textKey: 'shop', icon: 'shopping-outline' },
  { routeName: 'Orders', textKey: 'orders', icon: 'package-variant-closed' },
  { routeName: 'YourData', textKey: 'yourData', icon: 'shield-lock-outline' },
  { routeName: 'Settings', textKey: 'title', icon: 'cog-outline' },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame title={t('common.tabs.More')} tabIcon="menu">
      <ScrollContent>
        <Card>
          {ENTRIES.map(({ routeName, textKey, icon }) => (
            <ListRow
              key={routeName}
              tileIcon={icon}
              title={t(`settings.${textKey}`)}
              subtitle={t(`settings.${textKey}Hint`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </Card>
      </ScrollContent>
    </ScreenFrame>
  );
}
