import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../base/AppText';

interface DetailRowProps {
  label: string;
  /** Null renders nothing. */
  value: string | null;
}

export function DetailRow({label, value}: DetailRowProps): ReactNode {
  return (
    value !== null && (
      <View
        accessible
        aria-label={`${label}: ${value}`}
        className="flex-row flex-wrap gap-x-3 py-1">
        <AppText color="textSecondary">{label}</AppText>
        <AppText variant="bodyStrong" className="grow text-right">
          {value}
        </AppText>
      </View>
    )
  );
}
