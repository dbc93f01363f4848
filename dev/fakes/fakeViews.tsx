import {useId, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, TextInput, useWindowDimensions, View} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../src/hooks/theme/useTheme';
import type {
  DateTimePickerProps,
  GradientProps,
} from '../../src/platform/views';

const PHONE_INSETS = {top: 50, right: 0, bottom: 34, left: 0};
const styles = StyleSheet.create({
  pickerInput: {
    fontFamily: 'Poppins-SemiBold',
    fontSize: 28,
    padding: 24,
    textAlign: 'center',
    width: '100%',
  },
});

export function FakeSafeAreaProvider({children}: PropsWithChildren): ReactNode {
  const {width, height} = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export function FakeGradient({
  colors,
  direction,
  style,
}: GradientProps): ReactNode {
  const id = useId();
  return (
    <View style={style}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={id}
            x1={0}
            y1={0}
            x2={direction === 'right' ? 1 : 0}
            y2={direction === 'down' ? 1 : 0}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** A text input labelled "date picker" or "time picker" that takes 2026-11-14 or 07:30. */
export function FakeDateTimePicker({
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const {colors} = useTheme();
  const parts = {
    date: value.toISOString().slice(0, 10),
    time: value.toISOString().slice(11, 16),
  };

  function changePart(text: string): void {
    const nextParts = {...parts, [mode]: text};
    const nextValue = new Date(`${nextParts.date}T${nextParts.time}Z`);
    if (!Number.isNaN(nextValue.getTime())) {
      onChange(nextValue);
    }
  }

  return (
    <TextInput
      aria-label={`${mode} picker`}
      defaultValue={parts[mode]}
      onChangeText={changePart}
      style={[styles.pickerInput, {color: colors.textPrimary}]}
    />
  );
}
