import type {ReactNode} from 'react';
import {AppText, type AppTextProps} from '../base/AppText';

/** A ring number on one line. Ordinary text would wrap at a hyphen; this shrinks instead. */
export function RingText(textProps: AppTextProps): ReactNode {
  return (
    <AppText
      variant="bodyStrong"
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    />
  );
}
