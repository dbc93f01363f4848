import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {RingText} from '../../../components/pigeons/RingText';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';

/** The screen width, divided by the font scale, that fits a ring beside a speed. */
const MIN_TWO_COLUMN_WIDTH = 310;

interface ResultColumnsProps {
  ringNumber: string;
  owner: string;
  speed: string;
  time: string;
  isClaimed: boolean;
}

/** The ring and owner beside the speed and time, or above them with large system text. */
export function ResultColumns({
  ringNumber,
  owner,
  speed,
  time,
  isClaimed,
}: ResultColumnsProps): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const isStacked = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  return (
    <View className={isStacked ? 'flex-1' : 'flex-1 flex-row gap-1'}>
      <View className={isStacked ? '' : 'flex-1'}>
        <RingText variant={isNarrowScreen ? 'labelStrong' : 'bodyStrong'}>
          {ringNumber}
        </RingText>
        <AppText
          variant={isClaimed ? 'labelStrong' : 'label'}
          color={isClaimed ? 'textPositive' : 'textSecondary'}
          numberOfLines={1}>
          {owner}
        </AppText>
      </View>
      <View
        className={
          isStacked
            ? 'flex-row flex-wrap items-center justify-between gap-x-2'
            : 'items-end'
        }>
        <AppText variant={isNarrowScreen ? 'labelStrong' : 'headline'}>
          {speed}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {time}
        </AppText>
      </View>
    </View>
  );
}
