import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme, type ColorRole, type TextVariant } from '@/theme/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'bodyLarge',
  color = 'onSurface',
  isCentered,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      {...props}
      variant={variant}
      style={[
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
