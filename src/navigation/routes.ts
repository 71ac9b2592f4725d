import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountRoutes } from '@/screens/account/routes';
import type { AuthRoutes } from '@/screens/auth/routes';
import type { CallRoutes } from '@/screens/calls/routes';
import type { ContactRoutes } from '@/screens/contacts/routes';
import type { SettingRoutes } from '@/screens/settings/routes';
import type { ShopRoutes } from '@/screens/shop/routes';
import type { StickerRoutes } from '@/screens/stickers/routes';
import type { TagRoutes } from '@/screens/tags/routes';
import type { VaultRoutes } from '@/screens/vault/routes';

export type TabRoutes = {
  Tags: undefined;
  Alerts: { alertId: string } | undefined;
  Calls: undefined;
  Vault: undefined;
  More: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  TagRoutes &
  StickerRoutes &
  CallRoutes &
  ContactRoutes &
  VaultRoutes &
  ShopRoutes &
  AccountRoutes &
  SettingRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** The screen of each route of one area. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: ComponentType<ScreenProps<Name>>;
};
