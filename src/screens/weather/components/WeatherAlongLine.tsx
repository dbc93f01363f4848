import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import RowVertical from 'iconsax-react-nativejs/dist/esm/RowVertical';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/buttons/IconButton';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {StackHeader} from '../../../components/layout/StackHeader';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {WeatherState} from '../../../hooks/weather/useWeatherState';
import {formatCourse} from '../../../services/lineFormat';
import type {WeatherSubject} from '../weatherSubject';
import {HourlyWeather} from './HourlyWeather';
import {WeatherFallback} from './WeatherFallback';

interface WeatherAlongLineProps {
  subject: WeatherSubject;
  state: WeatherState;
  onRefresh: () => Promise<unknown>;
}

export function WeatherAlongLine({
  subject,
  state,
  onRefresh,
}: WeatherAlongLineProps): ReactNode {
  const {t} = useTranslation();
  const [isMapShown, setIsMapShown] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const subtitleParts = [subject.name, formatCourse(subject.line)].filter(
    Boolean,
  );
  const hasWeather = 'weather' in state;
  return (
    <Screen
      header={
        <StackHeader
          title={t('weather.title')}
          subtitle={isNarrow ? subtitleParts[0] : subtitleParts.join(' · ')}
          action={
            hasWeather && (
              <IconButton
                icon={isMapShown ? RowVertical : Map1}
                label={t(isMapShown ? 'weather.showTable' : 'weather.showMap')}
                onPress={() => setIsMapShown(!isMapShown)}
              />
            )
          }
        />
      }>
      {hasWeather ? (
        <HourlyWeather
          subject={subject}
          state={state}
          isMapShown={isMapShown}
          onRefresh={onRefresh}
        />
      ) : (
        <ScrollContent onRefresh={onRefresh}>
          <WeatherFallback
            state={state}
            utcOffset={subject.utcOffset}
            onRetry={() => void onRefresh()}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
