import { LIGHT_PALETTE } from '@dastak/domain/palette';
import type { ProductPictureName } from '@dastak/domain/shop/product';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { RADIUS, useAppTheme } from '@/theme/theme';

// The objects keep their colours in both themes; only the backdrop changes.
const YELLOW = LIGHT_PALETTE.brand;
const INK = LIGHT_PALETTE.onBrand;
const DARK_YELLOW = '#E0A100';
const BLUE = '#1E66C8';
const DARK_BLUE = '#0D47A1';
const GLASS = '#BBDEFB';
const STEEL = '#90A4AE';
const TYRE = '#37474F';
const FUR = '#D39A5C';
const DARK_FUR = '#8D5A2B';
const CREAM = '#FBEBD3';

/** Three finder patterns and a few modules in a 17 by 17 box. It suggests a QR code and encodes nothing. */
const CODE_PATH =
  'M0 0h7v7H0zm1.2 1.2v4.6h4.6V1.2zm1 1h2.6v2.6H2.2zM10 0h7v7h-7zm1.2 1.2v4.6h4.6V1.2zm1 1h2.6v2.6h-2.6zM0 10h7v7H0zm1.2 1.2v4.6h4.6v-4.6zm1 1h2.6v2.6H2.2zM9 9h3v2H9zm5 0h3v3h-3zm-3 3h3v2h-3zm-2 2h2v3H9zm5 1h3v2h-3z';

/** A white panel with a code, `size` wide and centred on `x`, `y`. */
function CodePanel({ x, y, size }: { x: number; y: number; size: number }): ReactElement {
  return (
    <G transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / 21})`}>
      <Rect width={21} height={21} rx={2} fill="white" />
      <Path transform="translate(2 2)" d={CODE_PATH} fillRule="evenodd" fill={INK} />
    </G>
  );
}

/** A 30 by 42 sticker centred on the origin of `transform`. */
function Sticker({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect
        x={-15}
        y={-21}
        width={30}
        height={42}
        rx={4}
        fill={YELLOW}
        stroke={DARK_YELLOW}
        strokeWidth={0.8}
      />
      <Path d="M-9-16H9M-6 16H6" stroke={INK} strokeWidth={1.8} strokeLinecap="round" />
      <CodePanel x={0} y={0} size={23} />
    </G>
  );
}

/** Each is drawn in a 96 by 96 box. */
const DRAWINGS: Record<ProductPictureName, ReactElement> = {
  car: (
    <>
      <Rect x={13} y={62} width={13} height={16} rx={4} fill={TYRE} />
      <Rect x={56} y={62} width={13} height={16} rx={4} fill={TYRE} />
      <Path
        d="M23 20h36q5 0 6 4l5 19q4 2 4 7v16q0 4-4 4H12q-4 0-4-4V50q0-5 4-7l5-19q1-4 6-4z"
        fill={BLUE}
      />
      <Path d="M23 25h36l5 17H18z" fill={GLASS} />
      <Rect x={22} y={31} width={7} height={9} rx={1.5} fill={YELLOW} />
      <Circle cx={19} cy={54} r={5} fill="white" />
      <Rect x={30} y={52} width={22} height={9} rx={3} fill={DARK_BLUE} />
      <Sticker transform="translate(70 62) rotate(8)" />
    </>
  ),
  keys: (
    <>
      <G transform="rotate(28 42 28)">
        <Path
          d="M42 30a12 12 0 0 1 4 23.3V80l-4 5-4-4v-4l3-3-3-3 3-3-3-3V53.3A12 12 0 0 1 42 30zm0 4a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z"
          fillRule="evenodd"
          fill={BLUE}
        />
      </G>
      <G transform="rotate(-16 56 36)">
        <Rect x={40} y={29} width={34} height={52} rx={11} fill={YELLOW} />
        <Circle cx={57} cy={36} r={3} fill={INK} />
        <CodePanel x={57} y={59} size={25} />
      </G>
      <Circle cx={47} cy={25} r={14} fill="none" stroke={STEEL} strokeWidth={3} />
    </>
  ),
  luggage: (
    <>
      <Path d="M29 30V14h18v16" fill="none" stroke={STEEL} strokeWidth={4} strokeLinejoin="round" />
      <Circle cx={24} cy={82} r={4} fill={TYRE} />
      <Circle cx={52} cy={82} r={4} fill={TYRE} />
      <Rect x={14} y={27} width={48} height={54} rx={8} fill={BLUE} />
      <Path
        d="M26 37v34M38 37v34M50 37v34"
        stroke={DARK_BLUE}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M47 20q16 0 20 18"
        fill="none"
        stroke={DARK_FUR}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Sticker transform="translate(70 56) rotate(-10)" />
    </>
  ),
  pet: (
    <>
      <Path d="M22 96q2-30 14-42h24q12 12 14 42z" fill={FUR} />
      <Rect x={30} y={50} width={36} height={11} rx={5} fill={BLUE} />
      <Rect x={28} y={10} width={40} height={44} rx={19} fill={FUR} />
      <Path d="M36 12Q20 10 18 32q0 9 7 8t11-28zM60 12q16-2 18 20 0 9-7 8T60 12z" fill={DARK_FUR} />
      <Rect x={37} y={34} width={22} height={18} rx={9} fill={CREAM} />
      <Circle cx={40} cy={29} r={2.2} fill={INK} />
      <Circle cx={56} cy={29} r={2.2} fill={INK} />
      <Path d="M44 37h8q1 4-4 6-5-2-4-6z" fill={INK} />
      <Path d="M43 46q5 3 10 0" fill="none" stroke={INK} strokeWidth={1.4} strokeLinecap="round" />
      <Circle cx={48} cy={75} r={16} fill={YELLOW} stroke={DARK_YELLOW} />
      <CodePanel x={48} y={75} size={20} />
    </>
  ),
  home: (
    <>
      <Path d="M17 84V40a31 31 0 0 1 62 0v44z" fill={GLASS} />
      <Path d="M22 84V40a26 26 0 0 1 52 0v44z" fill={BLUE} />
      <Rect x={31} y={69} width={34} height={10} rx={2} fill={DARK_BLUE} />
      <Circle cx={68} cy={58} r={2.8} fill="white" />
      <Rect x={11} y={83} width={74} height={5} rx={2.5} fill={STEEL} />
      <Sticker transform="translate(47 44) scale(0.92)" />
    </>
  ),
  pack: (
    <>
      <Rect x={14} y={52} width={68} height={20} fill={DARK_BLUE} />
      <Sticker transform="translate(27 43) rotate(-20)" />
      <Sticker transform="translate(69 43) rotate(20)" />
      <Sticker transform="translate(48 36) scale(1.1)" />
      <Path d="M14 56l34 10 34-10v24q0 5-5 5H19q-5 0-5-5z" fill={BLUE} />
      <Path d="M16 83l32-17 32 17q-1 2-3 2H19q-2 0-3-2z" fill={DARK_BLUE} />
    </>
  ),
};

/** Decorative: the product's name is always beside it. */
export function ProductPicture({
  name,
  size,
}: {
  name: ProductPictureName;
  size: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.backdrop, { backgroundColor: useAppTheme().colors.primaryContainer }]}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        {DRAWINGS[name]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { borderRadius: RADIUS.control, overflow: 'hidden' },
});
