import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { accountScreens } from '@/screens/account/routes';
import { authScreens } from '@/screens/auth/routes';
import { callScreens } from '@/screens/calls/routes';
import { contactScreens } from '@/screens/contacts/routes';
import { settingScreens } from '@/screens/settings/routes';
import { shopScreens } from '@/screens/shop/routes';
import { stickerScreens } from '@/screens/stickers/routes';
import { tagScreens } from '@/screens/tags/routes';
import { vaultScreens } from '@/screens/vault/routes';
import { useAppTheme } from '@/theme/theme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const ownerScreens = {
  Tabs: TabNavigator,
  ...tagScreens,
  ...stickerScreens,
  ...callScreens,
  ...contactScreens,
  ...vaultScreens,
  ...shopScreens,
  ...accountScreens,
  ...settingScreens,
};

/** The first of `screens` is the initial route. `ScreenMap` has checked each screen's props. */
function ScreenStack({ screens }: { screens: Record<string, unknown> }): ReactElement {
  const { colors, dark } = useAppTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function SignedOutNavigator(): ReactElement {
  return <ScreenStack screens={authScreens} />;
}

export function SignedInNavigator(): ReactElement {
  return <ScreenStack screens={ownerScreens} />;
}
