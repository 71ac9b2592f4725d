import { useAction } from './useAction';
import { useDependencies, useLanguage } from './useAppContext';

/** Returns a function that opens the privacy page in the browser, in the app's language. */
export function usePrivacyPage(): () => void {
  const { config, device } = useDependencies();
  const url = `${config.PUBLIC_BASE_URL}/showPrivacyPage?lang=${useLanguage()}`;
  return useAction(() => device.links.open(url)).start;
}
