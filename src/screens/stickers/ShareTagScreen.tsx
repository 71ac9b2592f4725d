import { renderTagSheetContract } from '@dastak/domain/stickers/contracts';
import {
  computeTagHeight,
  PRINT_SIZE_NAMES,
  PRINT_SIZES,
  PRINT_WIDTHS_MM,
  type PrintSize,
} from '@dastak/domain/stickers/tagArtwork';
import { formatTagCode } from '@dastak/domain/tags/tagCode';
import pTimeout from 'p-timeout';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { ActionButton } from '@/components/ActionButton';
import { CATEGORY_ICONS, type IconName } from '@/components/AppIcon';
import { Card, Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useDependencies, useIsOffline, useLanguage } from '@/hooks/useAppContext';
import { useTag } from '@/hooks/useTag';
import type { ScreenProps } from '@/navigation/routes';
import { MissingTagState } from '@/screens/tags/MissingTagState';
import { callFunction } from '@/services/firebase/callFunction';
import { RADIUS, SPACING } from '@/theme/theme';
import { TagImage } from './TagImage';

const EXPORT_TIMEOUT_MS = 10_000;

const SIZE_ICONS: Record<PrintSize, IconName> = {
  windscreen: CATEGORY_ICONS.car,
  luggage: CATEGORY_ICONS.luggage,
  keyring: CATEGORY_ICONS.keys,
};

/** Returns base64. `toDataURL` reports a failure by never calling back, hence the timeout. */
function exportPng(svg: Svg | null): Promise<string> {
  const png = new Promise<string>((resolve) => svg?.toDataURL(resolve));
  return pTimeout(png, { milliseconds: EXPORT_TIMEOUT_MS });
}

function PrintSizeList(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t('stickers.sizesTitle')}>
      <Card>
        {PRINT_SIZES.map((size) => (
          <ListRow
            key={size}
            icon={SIZE_ICONS[size]}
            title={PRINT_SIZE_NAMES[size][language]}
            subtitle={t('stickers.dimensions', {
              width: PRINT_WIDTHS_MM[size],
              height: computeTagHeight(PRINT_WIDTHS_MM[size]),
            })}
          />
        ))}
      </Card>
    </Section>
  );
}

function ShareTagContent({ tagId, tagCode }: { tagId: string; tagCode: string }): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { shareFile } = dependencies.device.sharing;
  const language = useLanguage();
  const isOffline = useIsOffline();
  const svgRef = useRef<Svg>(null);

  const pdfSharing = useAction(async () => {
    const input = { tagId, language };
    const { pdfBase64: base64 } = await callFunction(dependencies, renderTagSheetContract, input);
    await shareFile({ fileName: `Dastak-${tagCode}.pdf`, mimeType: 'application/pdf', base64 });
  });
  const pngSharing = useAction(
    async () => {
      const base64 = await exportPng(svgRef.current);
      await shareFile({ fileName: `Dastak-${tagCode}.png`, mimeType: 'image/png', base64 });
    },
    { worksOffline: true },
  );

  return (
    <ScrollContent>
      <View
        accessible
        role="img"
        aria-label={t('tags.qrCodeLabel', { code: formatTagCode(tagCode) })}
        style={styles.preview}
      >
        <TagImage ref={svgRef} tagCode={tagCode} />
      </View>
      <View style={styles.actions}>
        <ActionButton
          icon="printer-outline"
          label={t('stickers.sharePdf')}
          isBusy={pdfSharing.isBusy}
          isDisabled={isOffline}
          onPress={pdfSharing.start}
        />
        <ActionButton
          variant="outlined"
          icon="image-outline"
          label={t('stickers.shareImage')}
          isBusy={pngSharing.isBusy}
          onPress={pngSharing.start}
        />
      </View>
      <PrintSizeList />
    </ScrollContent>
  );
}

export function ShareTagScreen({ route }: ScreenProps<'ShareTag'>): ReactElement {
  const { t } = useTranslation();
  const { tagId } = route.params;
  const tagList = useTag(tagId);
  const [tag] = tagList.items;
  return (
    <ScreenFrame title={t('tags.share')} offlineHint={t('stickers.printOfflineHint')}>
      {tag ? (
        <ShareTagContent tagId={tagId} tagCode={tag.code} />
      ) : (
        <MissingTagState list={tagList} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  actions: { gap: SPACING.sm },
});
