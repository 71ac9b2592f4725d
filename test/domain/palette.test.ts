import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@dastak/domain/palette';

type Role = keyof Palette;

const PAGE_TEXT_ROLES: Role[] = [
  'onSurface',
  'onSurfaceVariant',
  'hint',
  'primary',
  'success',
  'warning',
  'error',
];
const TEXT_PAIRS: [Role, Role][] = [
  ...PAGE_TEXT_ROLES.flatMap((role): [Role, Role][] => [
    [role, 'background'],
    [role, 'surfaceVariant'],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['primary', 'primaryContainer'],
  ['onSurface', 'primaryContainer'],
  ['onSurfaceVariant', 'primaryContainer'],
  ['onHeader', 'header'],
  ['onHeader', 'headerControl'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['onSurfaceDisabled', 'surfaceDisabled'],
  ['onBrand', 'brand'],
];

/** WCAG 2 relative luminance. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(...colors: string[]) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 7:1', (textRole, backgroundRole) => {
    expect(computeContrast(palette[textRole], palette[backgroundRole])).toBeGreaterThanOrEqual(7);
  });

  test('a control border has a contrast of at least 3:1', () => {
    expect(computeContrast(palette.outline, palette.background)).toBeGreaterThanOrEqual(3);
  });
});
