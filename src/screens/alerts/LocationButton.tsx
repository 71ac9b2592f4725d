import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { useDependencies, useShowNotice } from '@/hooks/useAppContext';
import { preventLineBreaks } from '@/locales/preventLineBreaks';

/** Shows a few kilometres, which suits a location rounded to about one. */
const ZOOM_LEVEL = 14;

function buildMapUrl(coordinates: string, pinLabel: string): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&z=${ZOOM_LEVEL}&q=${encodeURIComponent(pinLabel)}`
    : `geo:${coordinates}?q=${coordinates}&z=${ZOOM_LEVEL}`;
}

interface LocationButtonProps {
  lat: number;
  lng: number;
  style?: StyleProp<ViewStyle>;
}

/** Opens the phone's map app. */
export function LocationButton({ lat, lng, style }: LocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useDependencies().device;
  const showNotice = useShowNotice();
  const label = t('alerts.location');

  function openMap(): void {
    const coordinates = preventLineBreaks(`${lat}, ${lng}`);
    links
      .open(buildMapUrl(`${lat},${lng}`, label))
      .catch(() => showNotice({ tone: 'error', text: t('alerts.noMapApp', { coordinates }) }));
  }

  return (
    <ActionButton
      variant="tonal"
      icon="map-marker-outline"
      label={label}
      onPress={openMap}
      style={style}
    />
  );
}
