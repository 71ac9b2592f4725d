import {
  buildTagTextLines,
  QR_COLORS,
  QR_ERROR_CORRECTION_LEVEL,
  QR_MAX_QUIET_ZONE_RATIO,
  TAG_ARTWORK,
  type TagTextLine,
} from '@dastak/domain/stickers/tagArtwork';
import { buildScanUrl } from '@dastak/domain/tags/tagCode';
import type { ReactElement, Ref } from 'react';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { useDependencies } from '@/hooks/useAppContext';
import { useAppTheme } from '@/theme/theme';
import { HINDI_PROMPT_OUTLINE } from './hindiPromptOutline';

/** A white margin, because chat apps show transparent corners as black. */
const MARGIN = 5;
const VIEW_WIDTH = TAG_ARTWORK.width + 2 * MARGIN;
const VIEW_HEIGHT = TAG_ARTWORK.height + 2 * MARGIN;
const DISPLAY_SCALE = 2.4;

function ArtworkLine({
  text,
  baselineY,
  fontSize,
  isBold,
  letterSpacing,
}: TagTextLine): ReactElement {
  const { colors, fonts } = useAppTheme();
  const centerX = TAG_ARTWORK.width / 2;
  if (text === HINDI_PROMPT_OUTLINE.text) {
    const scale = fontSize / HINDI_PROMPT_OUTLINE.unitsPerEm;
    return (
      <Path
        d={HINDI_PROMPT_OUTLINE.path}
        transform={`translate(${centerX} ${baselineY}) scale(${scale})`}
        fill={colors.onBrand}
      />
    );
  }
  return (
    <Text
      x={centerX}
      y={baselineY}
      textAnchor="middle"
      fontFamily={fonts.bodyLarge.fontFamily}
      fontSize={fontSize}
      fontWeight={isBold ? 'bold' : 'normal'}
      letterSpacing={letterSpacing}
      fill={colors.onBrand}
    >
      {text}
    </Text>
  );
}

/** The printed tag as one SVG, whose `toDataURL` gives a PNG at the screen's pixel density. */
export function TagImage({ tagCode, ref }: { tagCode: string; ref: Ref<Svg> }): ReactElement {
  const { config } = useDependencies();
  const { colors } = useAppTheme();
  const { width, height, cornerRadius, qrPanel } = TAG_ARTWORK;
  const codeSize = Math.floor(qrPanel.size / (1 + 2 * QR_MAX_QUIET_ZONE_RATIO));
  const quietZoneSize = (qrPanel.size - codeSize) / 2;
  return (
    <Svg
      ref={ref}
      width={VIEW_WIDTH * DISPLAY_SCALE}
      height={VIEW_HEIGHT * DISPLAY_SCALE}
      viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Rect
        x={-MARGIN}
        y={-MARGIN}
        width={VIEW_WIDTH}
        height={VIEW_HEIGHT}
        fill={QR_COLORS.light}
      />
      <Rect width={width} height={height} rx={cornerRadius} fill={colors.brand} />
      <G transform={`translate(${qrPanel.x} ${qrPanel.y})`}>
        <Rect
          width={qrPanel.size}
          height={qrPanel.size}
          rx={qrPanel.cornerRadius}
          fill={QR_COLORS.light}
        />
        <G transform={`translate(${quietZoneSize} ${quietZoneSize})`}>
          <QRCode
            value={buildScanUrl(config.PUBLIC_BASE_URL, tagCode)}
            size={codeSize}
            ecl={QR_ERROR_CORRECTION_LEVEL}
          />
        </G>
      </G>
      {buildTagTextLines(tagCode).map((line) => (
        <ArtworkLine key={line.text} {...line} />
      ))}
    </Svg>
  );
}
