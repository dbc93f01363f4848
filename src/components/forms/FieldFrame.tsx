import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/device/useAnnouncement';
import {AppText} from '../base/AppText';

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  errorMessage?: string;
  className?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  className,
  children,
}: FieldFrameProps & {children: ReactNode}): ReactNode {
  useAnnouncement(errorMessage);
  return (
    <View className={clsx('gap-1', className)}>
      {label !== undefined && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="label" color="textDanger">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="labelSmall" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
