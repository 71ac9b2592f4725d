import { parseScanUrl } from '@dastak/domain/stickers/stickerCode';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { InlineNotice } from '@/components/InlineNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useDependencies } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import { useStickerCheck } from './useStickerCheck';
import { Viewfinder } from './Viewfinder';

interface StickerScannerProps {
  hasCameraAccess: boolean;
  onCameraError: () => void;
  onChooseTyping: () => void;
}

export function StickerScanner({
  hasCameraAccess,
  onCameraError,
  onChooseTyping,
}: StickerScannerProps): ReactElement {
  const { t } = useTranslation();
  const { QrCamera } = useDependencies().device.scanner;
  const playHaptic = useHaptics();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);
  const check = useStickerCheck(setErrorText);
  // The camera reports a code several times a second; each content is handled once per attempt.
  const handledContents = useRef(new Set<string>());

  useEffect(() => {
    if (!isFocused) return;
    handledContents.current.clear();
    return () => setIsTorchOn(false);
  }, [isFocused]);

  function handleRead(content: string): void {
    if (check.isBusy || handledContents.current.has(content)) return;
    handledContents.current.add(content);
    const tagCode = parseScanUrl(content);
    playHaptic(tagCode === null ? 'error' : 'tap');
    setErrorText(tagCode === null ? t('stickers.notDastakCode') : null);
    if (tagCode !== null) check.start(tagCode);
  }

  function retryScan(): void {
    handledContents.current.clear();
    setErrorText(null);
  }

  function getBusyText(): string | undefined {
    if (!hasCameraAccess) return t('stickers.startingCamera');
    return check.isBusy ? t('stickers.checking') : undefined;
  }

  return (
    <ScreenFrame
      title={t('tags.linkSticker')}
      offlineHint={t('stickers.offlineHint')}
      footer={
        <>
          <ActionButton
            variant={isTorchOn ? 'filled' : 'tonal'}
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'stickers.torchOff' : 'stickers.torchOn')}
            isDisabled={!hasCameraAccess}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <ActionButton
            variant="outlined"
            icon="keyboard-outline"
            label={t('stickers.typeCode')}
            onPress={onChooseTyping}
          />
        </>
      }
    >
      <ScrollContent>
        {errorText === null ? (
          <AppText isCentered>{t('stickers.scanHint')}</AppText>
        ) : (
          <InlineNotice
            tone="error"
            text={errorText}
            action={{ label: t('common.retry'), onPress: retryScan }}
          />
        )}
        <Viewfinder busyText={getBusyText()}>
          {hasCameraAccess && isFocused && (
            <QrCamera isTorchOn={isTorchOn} onRead={handleRead} onError={onCameraError} />
          )}
        </Viewfinder>
      </ScrollContent>
    </ScreenFrame>
  );
}
