import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useHaptics } from '@/hooks/useHaptics';

const PRESSED_STYLE = { opacity: 0.7 };

interface PressableAreaProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, with a haptic tap and a pressed state. */
export function PressableArea({
  onPress,
  style,
  role = 'button',
  ...props
}: PressableAreaProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => {
        playHaptic('tap');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
