import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {SHADOWS} from '../../constants/shadows';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="tablist"
      style={SHADOWS.control}
      className={clsx(
        'flex-row rounded-full border border-border bg-surfaceRaised px-[3px]',
        className,
      )}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-1 py-[3px]">
            <View
              className={clsx(
                'min-h-10 grow justify-center rounded-full px-1',
                isSelected ? 'bg-action' : 'bg-surfaceRaised',
              )}>
              <AppText
                variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
                color={isSelected ? 'onAction' : 'textSecondary'}
                maxFontSizeMultiplier={1.2}
                className="text-center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
