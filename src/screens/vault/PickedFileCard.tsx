import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { buildDataUri, type VaultFile } from '@/services/vault/importFile';
import { SPACING, useAppTheme } from '@/theme/theme';
import { useFileDescription } from './useFileDescription';

interface PickedFileCardProps {
  file: VaultFile;
  isDisabled: boolean;
  onReplace: () => void;
}

export function PickedFileCard({ file, isDisabled, onReplace }: PickedFileCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const description = useFileDescription(file.contentType, file.bytes.length);
  const isPdf = file.contentType === 'application/pdf';
  const source = useMemo(() => (isPdf ? null : { uri: buildDataUri(file) }), [file, isPdf]);
  return (
    <Card>
      {source && (
        <Image
          accessible
          aria-label={t('vault.photoPreview')}
          source={source}
          resizeMode="contain"
          style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}
        />
      )}
      <View style={styles.caption}>
        <View style={styles.description}>
          <AppIcon name={isPdf ? 'file-pdf-box' : 'image-outline'} />
          <AppText variant="bodyMedium">{description}</AppText>
        </View>
        <ActionButton
          variant="text"
          label={t('vault.replaceFile')}
          isDisabled={isDisabled}
          onPress={onReplace}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 140 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
  },
  description: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
