import type { StackRoutes } from './routes';

// Types `useNavigation()` in every component.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StackRoutes {}
  }
}
