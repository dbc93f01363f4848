import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {CheckGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import type {ScheduleStep} from '../scheduleSteps';

const LABEL_LINE_HEIGHT = 22;
const ROW_PADDING = 5;
const MARKER_SIZE = 20;

function StepMarker({
  isDone,
  isFirst,
  isLast,
}: {
  isDone: boolean;
  isFirst: boolean;
  isLast: boolean;
}): ReactNode {
  const {fontScale} = useWindowDimensions();
  const markerTop =
    ROW_PADDING + (LABEL_LINE_HEIGHT * fontScale - MARKER_SIZE) / 2;
  return (
    <View className="items-center">
      <View
        className={clsx('w-0.5', !isFirst && 'bg-divider')}
        style={{height: markerTop}}
      />
      <View
        className={clsx(
          'h-5 w-5 items-center justify-center rounded-full',
          isDone ? 'bg-primary' : 'border-2 border-borderControl',
        )}>
        {isDone && <Icon icon={CheckGlyph} size={13} color="onPrimary" />}
      </View>
      <View className={clsx('w-0.5 flex-1', !isLast && 'bg-divider')} />
    </View>
  );
}

export function RaceSchedule({steps}: {steps: ScheduleStep[]}): ReactNode {
  return steps.map(({label, note, dayText, timeText, isDone}, index) => (
    <View key={label} accessible className="flex-row gap-2.5">
      <StepMarker
        isDone={isDone}
        isFirst={index === 0}
        isLast={index === steps.length - 1}
      />
      <View className="flex-1" style={{paddingVertical: ROW_PADDING}}>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="bodyMedium" className="shrink">
            {label}
          </AppText>
          <View className="shrink grow flex-row flex-wrap items-baseline justify-end gap-x-2">
            <AppText variant="label" color="textSecondary">
              {dayText}
            </AppText>
            <AppText variant="bodyStrong" className="min-w-[42px] text-right">
              {timeText}
            </AppText>
          </View>
        </View>
        {note !== undefined && (
          <AppText variant="labelSmall" color="textAccent">
            {note}
          </AppText>
        )}
      </View>
    </View>
  ));
}
