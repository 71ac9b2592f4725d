import { useNavigation } from '@react-navigation/native';
import type { Notice } from '@/stores/sessionStore';
import { useShowNotice } from './useAppContext';

/** Returns a function that ends a task: it shows `text` and closes the calling screen. */
export function useCloseScreen(): (text: string, tone?: Notice['tone']) => void {
  const navigation = useNavigation();
  const showNotice = useShowNotice();
  return (text, tone = 'success') => {
    showNotice({ tone, text });
    // If the owner left during the request, `goBack` would close another screen.
    if (navigation.isFocused()) navigation.goBack();
  };
}
