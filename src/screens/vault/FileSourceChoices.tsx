import { hasErrorCode } from '@dastak/domain/errors';
import { MAX_FILE_MEGABYTES } from '@dastak/domain/vault/vaultFile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineNotice } from '@/components/InlineNotice';
import { ChoiceCard } from '@/components/ListRow';
import { LoadingState } from '@/components/ScreenStates';
import { ScrollContent } from '@/components/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useDependencies, useIsOffline } from '@/hooks/useAppContext';
import { importFile, type FileSource, type VaultFile } from '@/services/vault/importFile';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'image-outline' },
  { source: 'pdf', icon: 'file-pdf-box' },
] as const;

export function FileSourceChoices({ onPick }: { onPick: (file: VaultFile) => void }): ReactElement {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState<{ text: string; error: unknown } | null>(null);
  const picking = useAction(
    async (source: FileSource) => {
      setFailure(null);
      const file = await importFile(device, source);
      if (file) onPick(file);
    },
    { onError: (text, error) => setFailure({ text, error }) },
  );
  const settingsOpening = useAction(device.links.openAppSettings, { worksOffline: true });
  const settingsAction = { label: t('vault.openSettings'), onPress: settingsOpening.start };
  const isCameraDenied = hasErrorCode(failure?.error, 'vaultCameraDenied');

  if (picking.isBusy) return <LoadingState text={t('vault.preparing')} />;
  return (
    <ScrollContent>
      {failure && (
        <InlineNotice
          tone={isCameraDenied ? 'warning' : 'error'}
          icon={isCameraDenied ? 'camera-off-outline' : undefined}
          text={failure.text}
          action={isCameraDenied ? settingsAction : undefined}
        />
      )}
      {SOURCES.map(({ source, icon }) => (
        <ChoiceCard
          key={source}
          icon={icon}
          title={t(`vault.sources.${source}.title`)}
          subtitle={t(`vault.sources.${source}.hint`, { maxMegabytes: MAX_FILE_MEGABYTES })}
          isDisabled={isOffline}
          onPress={() => picking.start(source)}
        />
      ))}
      <InlineNotice tone="neutral" icon="shield-lock-outline" text={t('vault.addNote')} />
    </ScrollContent>
  );
}
