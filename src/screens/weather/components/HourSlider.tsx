import Slider from '@react-native-community/slider';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStrokeGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import type {HourSelection} from '../useHourSelection';

const THUMB_SIZE = 32;
const THUMB_STYLE = {width: THUMB_SIZE, height: THUMB_SIZE};
const SLIDER_STYLE = {height: 46};
const ThumbGlyph = createStrokeGlyph('M9 7l-5 5 5 5m6-10l5 5-5 5', 2.4);

interface HourSliderProps {
  selection: HourSelection;
  label: string;
  valueText: string;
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
    <View className="mx-5">
      <View
        aria-hidden
        className="pointer-events-none absolute inset-0 flex-row items-center">
        <View
          className="h-1.5 rounded-l-full bg-action"
          style={{flexGrow: selectedIndex}}
        />
        <View
          className="items-center justify-center rounded-full border-2 border-action"
          style={THUMB_STYLE}>
          <Icon icon={ThumbGlyph} size={20} />
        </View>
        <View
          className="h-1.5 rounded-r-full bg-divider"
          style={{flexGrow: lastIndex - selectedIndex}}
        />
      </View>
      <Slider
        aria-label={label}
        aria-valuetext={valueText}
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
