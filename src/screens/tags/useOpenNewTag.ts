import { useNavigation } from '@react-navigation/native';
import { useShowNotice } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import type { ScreenProps } from '@/navigation/routes';

/** Returns a function that replaces the screens that added a tag with its detail screen. */
export function useOpenNewTag(): (tagId: string, noticeText: string) => void {
  const navigation = useNavigation<ScreenProps<'CreateTag' | 'StickerDetails'>['navigation']>();
  const showNotice = useShowNotice();
  const playHaptic = useHaptics();
  return (tagId, noticeText) => {
    playHaptic('success');
    showNotice({ tone: 'success', text: noticeText });
    if (!navigation.isFocused()) return;
    navigation.popToTop();
    navigation.navigate('TagDetail', { tagId });
  };
}
