import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/base/AppText';
import {QueuedLabel} from '../../components/feedback/QueuedLabel';
import {StatusBars} from '../../components/layout/Screen';
import {MapHeader} from '../../components/map/MapHeader';
import {MapPanel} from '../../components/map/MapPanel';
import {ForecastCredit} from '../../components/weather/ForecastCredit';
import {FullBleedWeatherMap} from '../../components/weather/FullBleedWeatherMap';
import {useContentBottomPadding} from '../../hooks/device/useBottomInsets';
import {useCurrentTimeMs} from '../../hooks/device/useCurrentTimeMs';
import {useLineLabels} from '../../hooks/lines/useLineLabels';
import type {MyLine} from '../../hooks/lines/useSavedLines';
import {useLineWeather} from '../../hooks/weather/useLineWeather';
import {convertToLineCoordinates} from '../../utils/lineGeometry';
import type {ScreenProps} from '../screenProps';
import {LineOptionsButton} from './components/LineOptionsButton';
import {LineSummaryCard} from './components/LineSummaryCard';
import {SavedLineLoader} from './components/SavedLineLoader';

function LineDetail({line}: {line: MyLine}): ReactNode {
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const paddingBottom = useContentBottomPadding();
  const labels = useLineLabels(line.end);
  const {state, refetch} = useLineWeather(line);

  function openWeather(): void {
    navigation.navigate('LineWeather', {
      ...convertToLineCoordinates(line),
      name: line.name,
    });
  }

  return (
    <View className="flex-1 bg-surfaceSheet">
      <FullBleedWeatherMap
        line={line}
        {...labels}
        state={state}
        timeMs={nowMs}
        onOpenWeather={openWeather}
        onRetry={() => void refetch()}
        className="min-h-[360px] flex-1"
      />
      <MapHeader
        action={
          <LineOptionsButton
            line={line}
            variant="overlay"
            onDeleted={() => navigation.goBack()}
          />
        }
      />
      <MapPanel>
        <ScrollView>
          <View className="px-4 pt-5" style={{paddingBottom}}>
            <StatusBars />
            <View className="px-1 pb-2.5">
              <AppText role="heading" variant="titleMedium">
                {line.name}
              </AppText>
              {line.isQueued && <QueuedLabel />}
            </View>
            <LineSummaryCard
              line={line}
              state={state}
              nowMs={nowMs}
              onOpenWeather={openWeather}
            />
            {'weather' in state && <ForecastCredit />}
          </View>
        </ScrollView>
      </MapPanel>
    </View>
  );
}

export function LineDetailScreen({
  route,
}: ScreenProps<'LineDetail'>): ReactNode {
  return (
    <SavedLineLoader
      lineId={route.params.lineId}
      renderLine={line => <LineDetail line={line} />}
    />
  );
}
