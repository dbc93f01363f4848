import {clsx} from 'clsx';
import {memo, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {TONES} from '../../../components/base/tones';
import {Touchable} from '../../../components/base/Touchable';
import {BUTTON_VARIANTS} from '../../../components/buttons/buttonVariants';
import {CheckGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {getTailwindTone} from '../../../components/weather/windColors';
import {useLayoutSize} from '../../../hooks/device/useLayoutSize';
import {formatDayAndTime, formatInstant} from '../../../services/timeFormat';
import {
  formatSignedNumber,
  formatTailwind,
} from '../../../services/weatherFormat';
import type {WeatherHour} from '../../../services/weatherHours';
import {HAZARD_ICONS} from '../hazardIcons';
import type {HourSelection} from '../useHourSelection';

const CELL_WIDTH = 45;
const SCREEN_MARGIN = 16;
const CELL_STYLE = {width: CELL_WIDTH};
const CONTENT_STYLE = {paddingHorizontal: SCREEN_MARGIN};

export interface HourStripProps {
  selection: HourSelection;
  utcOffset: string | undefined;
  isGreyed: boolean;
}

interface HourCellProps extends Omit<HourStripProps, 'selection'> {
  hour: WeatherHour;
  isSelected: boolean;
  isReleased: boolean;
  onSelect: (timeMs: number) => void;
}

function HourCell({
  hour,
  isSelected,
  isReleased,
  isGreyed,
  utcOffset,
  onSelect,
}: HourCellProps): ReactNode {
  const {t} = useTranslation();
  const {timeMs, estimate} = hour;
  const hazard = isReleased ? undefined : estimate.hazards[0];
  const isBest = !isReleased && estimate.isBest;
  const {className, color} = isSelected
    ? BUTTON_VARIANTS.action
    : TONES[
        getTailwindTone(
          estimate.meanTailwindMps,
          isGreyed || hazard !== undefined,
        )
      ];
  const hourText = formatInstant(timeMs, 'time', utcOffset).slice(0, 2);
  const labelParts = [
    formatDayAndTime(timeMs, utcOffset),
    formatTailwind(estimate.meanTailwindMps),
    hazard && t(`weather.hazards.${hazard}`),
    isBest && t('weather.bestHour'),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onSelect(timeMs)}
      style={CELL_STYLE}
      className="items-center pt-2">
      <View
        className={clsx(
          'h-14 w-[42px] items-center justify-center rounded-[14px]',
          className,
        )}>
        <AppText
          variant={hourText === '00' ? 'labelStrong' : 'headline'}
          color={color}
          maxFontSizeMultiplier={1.2}>
          {hourText === '00'
            ? formatInstant(timeMs, 'weekday', utcOffset)
            : hourText}
        </AppText>
        {hazard ? (
          <Icon icon={HAZARD_ICONS[hazard]} size={18} color={color} />
        ) : (
          <AppText
            variant="labelSmall"
            color={color}
            maxFontSizeMultiplier={1.1}>
            {formatSignedNumber(estimate.meanTailwindMps)}
          </AppText>
        )}
      </View>
      {isBest && (
        <View className="absolute top-0 h-[18px] w-[18px] items-center justify-center rounded-full border-2 border-surfaceRaised bg-textPositive">
          <Icon icon={CheckGlyph} size={11} color="surfaceRaised" />
        </View>
      )}
    </Touchable>
  );
}

// A slider step then renders two cells, not all 120.
const MemoizedHourCell = memo(HourCell);

/** Compares the hours by mean tailwind, and keeps the selected one in the middle. */
export function HourStrip({
  selection,
  ...cellProps
}: HourStripProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [size, handleLayout] = useLayoutSize();
  const selectedIndex = selection.hours.indexOf(selection.hour);

  useEffect(() => {
    if (size) {
      const x =
        SCREEN_MARGIN + (selectedIndex + 0.5) * CELL_WIDTH - size.width / 2;
      scrollRef.current?.scrollTo({x: Math.max(0, x)});
    }
  }, [selectedIndex, size]);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      contentContainerStyle={CONTENT_STYLE}>
      {selection.hours.map(hour => (
        <MemoizedHourCell
          key={hour.timeMs}
          hour={hour}
          isSelected={hour === selection.hour}
          isReleased={selection.isReleased}
          onSelect={selection.selectTimeMs}
          {...cellProps}
        />
      ))}
    </ScrollView>
  );
}
