import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import Wind from 'iconsax-react-nativejs/dist/esm/Wind';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../buttons/Button';
import {MAP_HEADER_HEIGHT} from '../map/MapHeader';
import {MAP_PANEL_OVERLAP} from '../map/MapPanel';
import {WeatherMap, type WeatherMapProps} from './WeatherMap';

const NOTICE_MARGIN = 8;

interface FullBleedWeatherMapProps extends Omit<
  WeatherMapProps,
  'insets' | 'noticeTop' | 'action'
> {
  onOpenWeather: () => void;
  onRetry: () => void;
}

/** The map between a MapHeader and a MapPanel, with a button that opens the weather or requests it again. */
export function FullBleedWeatherMap({
  onOpenWeather,
  onRetry,
  ...mapProps
}: FullBleedWeatherMapProps): ReactNode {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const buttonProps =
    mapProps.state.status === 'unavailable'
      ? {label: t('common.tryAgain'), icon: Refresh, onPress: onRetry}
      : {label: t('weather.open'), icon: Wind, onPress: onOpenWeather};
  return (
    <WeatherMap
      {...mapProps}
      insets={{top: top + MAP_HEADER_HEIGHT, bottom: MAP_PANEL_OVERLAP}}
      noticeTop={top + NOTICE_MARGIN}
      action={
        mapProps.state.status !== 'notStored' && (
          <Button {...buttonProps} variant="overlay" size="small" />
        )
      }
    />
  );
}
