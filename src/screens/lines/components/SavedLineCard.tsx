import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Touchable} from '../../../components/base/Touchable';
import {QueuedLabel} from '../../../components/feedback/QueuedLabel';
import {LineThumbnail} from '../../../components/races/LineThumbnail';
import type {MyLine} from '../../../hooks/lines/useSavedLines';
import {
  formatBearing,
  formatCompassPoint,
  formatLineKilometers,
} from '../../../services/lineFormat';
import {computeBearingDeg, computeDistanceM} from '../../../utils/greatCircle';
import {LineOptionsButton} from './LineOptionsButton';

export function SavedLineCard({line}: {line: MyLine}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const bearingDeg = computeBearingDeg(line.start, line.end);
  return (
    <Card className="flex-row items-center pr-1">
      <Touchable
        className="flex-1 flex-row items-center gap-3 p-2"
        onPress={() => navigation.navigate('LineDetail', {lineId: line.id})}>
        <LineThumbnail line={line} width={76} height={84} />
        <View className="flex-1 gap-1">
          <AppText variant="headline" numberOfLines={2}>
            {line.name}
          </AppText>
          <AppText variant="titleSmall">
            {formatLineKilometers(computeDistanceM(line.start, line.end))}{' '}
            <AppText variant="label" color="textSecondary">
              {t('units.km')} · {formatBearing(bearingDeg)}{' '}
              {formatCompassPoint(bearingDeg)}
            </AppText>
          </AppText>
          {line.isQueued && <QueuedLabel />}
        </View>
      </Touchable>
      <LineOptionsButton line={line} variant="plain" />
    </Card>
  );
}
