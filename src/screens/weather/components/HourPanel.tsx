import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {Badge} from '../../../components/base/Badge';
import {Button} from '../../../components/buttons/Button';
import {SHADOWS} from '../../../constants/shadows';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import {formatDayAndTime} from '../../../services/timeFormat';
import type {HourSelection} from '../useHourSelection';
import {HourSlider} from './HourSlider';
import {HourStrip, type HourStripProps} from './HourStrip';

/** Marks the selected hour as the best of its day, or offers the nearest best hour that is still ahead. */
function BestHourControl({
  selection: {hours, hour, selectTimeMs},
}: {
  selection: HourSelection;
}): ReactNode {
  const {t} = useTranslation();
  const nowMs = useCurrentTimeMs();
  if (hour.estimate.isBest) {
    return (
      <Badge tone="positive" icon={TickCircle} label={t('weather.bestHour')} />
    );
  }
  const [nearestBestHour] = hours
    .filter(({estimate, timeMs}) => estimate.isBest && timeMs >= nowMs)
    .sort(
      (first, second) =>
        Math.abs(first.timeMs - hour.timeMs) -
        Math.abs(second.timeMs - hour.timeMs),
    );
  return (
    nearestBestHour && (
      <Button
        label={t('weather.findBestHour')}
        variant="outline"
        size="small"
        onPress={() => selectTimeMs(nearestBestHour.timeMs)}
      />
    )
  );
}

export function HourPanel(props: HourStripProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {hour, estimate, isReleased} = props.selection;
  const label = t(isReleased ? 'weather.forecastTime' : 'weather.releaseTime');
  const hazard = isReleased ? undefined : estimate?.hazards[0];
  const timeText = formatDayAndTime(
    !isReleased && estimate ? estimate.releaseAt : hour.timeMs,
    props.utcOffset,
  );
  return (
    <View
      style={[SHADOWS.sheet, {paddingBottom: insets.bottom}]}
      className="rounded-t-extraLarge bg-surfaceRaised pt-3.5">
      <View className="min-h-11 flex-row items-center gap-2 px-5">
        {/* Each text keeps to one line, so that the panel keeps its height while the slider moves. */}
        <View className="flex-1">
          <AppText
            variant="labelSmall"
            color={hazard ? 'textWarning' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {hazard ? t(`weather.hazards.${hazard}`) : label}
          </AppText>
          <AppText
            variant="titleSmall"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {timeText}
          </AppText>
        </View>
        {!isReleased && <BestHourControl selection={props.selection} />}
      </View>
      <HourStrip {...props} />
      <HourSlider
        selection={props.selection}
        label={label}
        valueText={timeText}
      />
    </View>
  );
}
