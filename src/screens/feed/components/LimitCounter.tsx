import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';

interface LimitCounterProps {
  label: string;
  count: number;
  limit: number;
}

/** A field's label, with the part of its limit that is used. */
export function LimitCounter({
  label,
  count,
  limit,
}: LimitCounterProps): ReactNode {
  return (
    <View className="flex-row justify-between gap-2">
      <AppText variant="label" color="textSecondary" className="shrink">
        {label}
      </AppText>
      <AppText
        variant="label"
        color={count > limit ? 'textDanger' : 'textSecondary'}>
        {`${count} / ${limit}`}
      </AppText>
    </View>
  );
}
