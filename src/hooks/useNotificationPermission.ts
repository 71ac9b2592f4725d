import { useStore } from 'zustand';
import type { NotificationPermissionStatus } from '@/services/device/notification/NotificationDevice';
import { useAction } from './useAction';
import { useDependencies } from './useAppContext';

interface NotificationPermission {
  status: NotificationPermissionStatus;
  /** False until the system has been queried; `status` is `undetermined` until then. */
  isLoaded: boolean;
  /** Shows the system's dialog, or its settings after a denial. Never rejects. */
  request: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications, links } = useDependencies().device;
  const status = useStore(notifications.permissionStore, (state) => state.status);
  const { run } = useAction(
    status === 'denied' ? links.openAppSettings : notifications.requestPermission,
    { worksOffline: true },
  );
  return { status: status ?? 'undetermined', isLoaded: status !== null, request: run };
}
