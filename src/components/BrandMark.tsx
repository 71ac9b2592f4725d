import { BRAND_MARK_PATH } from '@dastak/domain/brandMark';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useAppTheme } from '@/theme/theme';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-5 -6 36 36">
      <Rect x={-5} y={-6} width={36} height={36} rx={9} fill={colors.brand} />
      <Path d={BRAND_MARK_PATH} fillRule="evenodd" fill={colors.onBrand} />
    </Svg>
  );
}
