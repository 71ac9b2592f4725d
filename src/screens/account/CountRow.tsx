import type { CollectionName } from '@dastak/domain/account/inventory';
import { COLLECTION_TEXTS } from '@dastak/domain/account/privacyTexts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { ListRow, RowChevron } from '@/components/ListRow';
import { useLanguage } from '@/hooks/useAppContext';
import { SPACING } from '@/theme/theme';

const COLLECTION_ICONS: Partial<Record<CollectionName, IconName>> = {
  tags: 'qrcode',
  scanEvents: 'bell-outline',
  callRecords: 'phone-outline',
  callers: 'account-voice',
  emergencyContacts: 'account-heart-outline',
  vaultDocs: 'folder-lock-outline',
  orders: 'package-variant-closed',
};

interface CountRowProps {
  name: CollectionName;
  /** Undefined until the count has loaded. */
  count: number | undefined;
  onPress?: () => void;
}

export function CountRow({ name, count, onPress }: CountRowProps): ReactElement {
  const language = useLanguage();
  const trailing = (
    <View style={styles.trailing}>
      <AppText variant="titleMedium" color={count === undefined ? 'hint' : 'onSurface'}>
        {count?.toLocaleString('en-IN') ?? '–'}
      </AppText>
      {onPress && <RowChevron />}
    </View>
  );
  return (
    <ListRow
      icon={COLLECTION_ICONS[name] ?? 'database-outline'}
      title={COLLECTION_TEXTS[name].title[language]}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
