import {
  QR_COLORS,
  QR_ERROR_CORRECTION_LEVEL,
  QR_MAX_QUIET_ZONE_RATIO,
} from '@dastak/domain/stickers/tagArtwork';
import { SCAN_PROMPT } from '@dastak/domain/tags/tag';
import { buildScanUrl, formatTagCode } from '@dastak/domain/tags/tagCode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDependencies, useLanguage } from '@/hooks/useAppContext';
import { MAX_FONT_SCALE, RADIUS, SPACING, useAppTheme } from '@/theme/theme';
import { AppText } from './AppText';

const QR_SIZE = 174;

export const TAG_CODE_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  letterSpacing: 2,
};

/** The tag as it is printed: black on white within the brand's yellow, in both themes. */
export function QrCodeCard({ tagCode }: { tagCode: string }): ReactElement {
  const { t } = useTranslation();
  const { config } = useDependencies();
  const language = useLanguage();
  return (
    <View style={[styles.card, { backgroundColor: useAppTheme().colors.brand }]}>
      <AppText variant="titleMedium" color="onBrand" isCentered>
        {SCAN_PROMPT[language]}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('tags.qrCodeLabel', { code: formatTagCode(tagCode) })}
        style={styles.quietZone}
      >
        <QRCode
          value={buildScanUrl(config.PUBLIC_BASE_URL, tagCode)}
          size={QR_SIZE}
          ecl={QR_ERROR_CORRECTION_LEVEL}
        />
      </View>
      <AppText
        selectable
        variant="headlineMedium"
        color="onBrand"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={TAG_CODE_STYLE}
      >
        {formatTagCode(tagCode)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.md, gap: SPACING.sm, borderRadius: RADIUS.card },
  quietZone: {
    padding: QR_SIZE * QR_MAX_QUIET_ZONE_RATIO,
    borderRadius: RADIUS.control,
    backgroundColor: QR_COLORS.light,
  },
});
