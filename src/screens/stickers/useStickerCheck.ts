import { checkStickerContract } from '@dastak/domain/stickers/contracts';
import { useNavigation } from '@react-navigation/native';
import { useAction, type Action } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useAppContext';
import { callFunction } from '@/services/firebase/callFunction';

/** Opens the details form for a code that the owner can claim; otherwise calls `onError`. */
export function useStickerCheck(onError: (errorText: string) => void): Action<[tagCode: string]> {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  return useAction(
    async (tagCode: string) => {
      await callFunction(dependencies, checkStickerContract, { tagCode });
      if (navigation.isFocused()) navigation.navigate('StickerDetails', { tagCode });
    },
    { onError },
  );
}
