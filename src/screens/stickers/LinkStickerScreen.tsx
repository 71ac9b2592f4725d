import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { InlineNotice } from '@/components/InlineNotice';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useAppContext';
import { StickerCodeForm } from './StickerCodeForm';
import { StickerScanner } from './StickerScanner';
import { useCameraAccess } from './useCameraAccess';

export function LinkStickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { links } = useDependencies().device;
  const { access, requestAccess, markUnavailable } = useCameraAccess();
  const settings = useAction(links.openAppSettings, { worksOffline: true });
  const [prefersTyping, setPrefersTyping] = useState(false);
  const canScan = access === null || access === 'granted';

  if (canScan && !prefersTyping) {
    return (
      <StickerScanner
        hasCameraAccess={access === 'granted'}
        onCameraError={markUnavailable}
        onChooseTyping={() => setPrefersTyping(true)}
      />
    );
  }
  return (
    <StickerCodeForm autoFocus={prefersTyping}>
      {canScan && (
        <ActionButton
          variant="tonal"
          icon="qrcode-scan"
          label={t('stickers.scanInstead')}
          onPress={() => setPrefersTyping(false)}
        />
      )}
      {access === 'unavailable' && (
        <InlineNotice
          tone="neutral"
          icon="camera-off-outline"
          text={t('stickers.cameraUnavailable')}
        />
      )}
      {(access === 'denied' || access === 'blocked') && (
        <InlineNotice
          tone="warning"
          icon="camera-off-outline"
          title={t('stickers.cameraDeniedTitle')}
          text={t('stickers.cameraDeniedBody')}
          action={
            access === 'denied'
              ? { label: t('stickers.allowCamera'), onPress: requestAccess }
              : { label: t('stickers.openSettings'), onPress: settings.start }
          }
        />
      )}
    </StickerCodeForm>
  );
}
