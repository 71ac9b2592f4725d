import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { IconTile } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { buildDataUri, type VaultFile } from '@/services/vault/importFile';
import { RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';
import { useFileDescription } from './useFileDescription';

/** Multiplied by the font scale, so that the button wraps below large text. */
const MIN_DESCRIPTION_WIDTH = 160;

interface PickedFileCardProps {
  file: VaultFile;
  onReplace: () => void;
}

export function PickedFileCard({ file, onReplace }: PickedFileCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const description = useFileDescription(file.contentType, file.bytes.length);
  const isPdf = file.contentType === 'application/pdf';
  const source = useMemo(() => (isPdf ? null : { uri: buildDataUri(file) }), [file, isPdf]);
  return (
    <Card>
      <View style={styles.row}>
        <View style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
          {source ? (
            <Image
              accessible
              aria-label={t('vault.photoPreview')}
              source={source}
              resizeMethod="resize"
              style={[styles.thumbnail, { borderColor: colors.outlineVariant }]}
            />
          ) : (
            <IconTile name="file-pdf-box" />
          )}
          <AppText variant="bodyMedium">{description}</AppText>
        </View>
        <ActionButton variant="text" label={t('vault.replaceFile')} onPress={onReplace} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  description: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  thumbnail: {
    width: TARGET_SIZE.control,
    height: TARGET_SIZE.control,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
