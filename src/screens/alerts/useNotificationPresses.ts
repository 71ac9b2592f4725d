import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOwnerScope } from '@/hooks/useAppContext';
import { markAlertRead } from '@/services/firebase/alertRepository';

/** Opens the alert, or the Calls tab, of a pressed notification. */
export function useNotificationPresses(): void {
  const scope = useOwnerScope();
  const navigation = useNavigation();

  useEffect(
    () =>
      scope.device.notifications.subscribeToPresses(({ kind, id }) => {
        const options = { pop: true };
        if (kind === 'callRecord') return navigation.navigate('Tabs', { screen: 'Calls' }, options);
        navigation.navigate('Tabs', { screen: 'Alerts', params: { alertId: id } }, options);
        // If this fails, the alert stays visibly unread, or a message has replaced it.
        markAlertRead(scope, id).catch(() => undefined);
      }),
    [scope, navigation],
  );
}
