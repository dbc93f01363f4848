import Slider from '@react-native-community/slider';
import {clsx} from 'clsx';
import {scaleLinear} from 'd3-scale';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStrokeGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import type {HourSelection} from '../useHourSelection';

const THUMB_SIZE = 32;
const TICK_COUNT = 10;
const SLIDER_STYLE = {height: 46};
const ThumbGlyph = createStrokeGlyph('M9 7l-5 5 5 5m6-10l5 5-5 5', 2.4);

interface HourSliderProps {
  selection: HourSelection;
  label: string;
  valueText: string;
}

/** The track, its ticks and the thumb. It spans the positions of the thumb's centre. */
function SliderTrack({
  selectedIndex,
  lastIndex,
}: {
  selectedIndex: number;
  lastIndex: number;
}): ReactNode {
  const percentScale = scaleLinear([0, lastIndex], [0, 100]);
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-x-4 inset-y-0 justify-center">
      <View className="-mx-1.5 h-1.5 rounded-full bg-divider" />
      <View
        className="absolute -left-1.5 h-1.5 rounded-full bg-action"
        style={{width: `${percentScale(selectedIndex)}%`}}
      />
      {percentScale.ticks(Math.min(TICK_COUNT, lastIndex)).map(index => (
        <View
          key={index}
          className={clsx(
            'absolute -ml-px h-[3px] w-[3px] rounded-full',
            index < selectedIndex ? 'bg-onAction' : 'bg-borderControl',
          )}
          style={{left: `${percentScale(index)}%`}}
        />
      ))}
      <View
        className="absolute -ml-4 h-8 w-8 items-center justify-center rounded-full border-2 border-action bg-surfaceRaised"
        style={{left: `${percentScale(selectedIndex)}%`}}>
        <Icon icon={ThumbGlyph} size={20} />
      </View>
    </View>
  );
}

/** The native slider handles gestures and screen readers. Its track and thumb cannot be themed, so they are transparent. */
export function HourSlider({
  selection: {hours, hour, selectTimeMs},
  label,
  valueText,
}: HourSliderProps): ReactNode {
  const selectedIndex = hours.indexOf(hour);
  const lastIndex = hours.length - 1;
  return (
    <View className="mx-4">
      <SliderTrack selectedIndex={selectedIndex} lastIndex={lastIndex} />
      <Slider
        // The library passes its props to the native view, which ignores aria-* names.
        accessibilityLabel={label}
        accessibilityValue={{text: valueText}}
        minimumValue={0}
        maximumValue={lastIndex}
        step={1}
        value={selectedIndex}
        onValueChange={index => selectTimeMs((hours[index] ?? hour).timeMs)}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor="transparent"
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        style={SLIDER_STYLE}
      />
    </View>
  );
}
