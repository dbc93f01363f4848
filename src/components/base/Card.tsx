import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {SHADOWS} from '../../constants/shadows';
import {Touchable, type TouchableProps} from './Touchable';

const CARD_CLASS_NAME = 'rounded-large border border-border bg-surface';

/** Has no padding; most callers pass `p-4`. */
export function Card({className, style, ...viewProps}: ViewProps): ReactNode {
  return (
    <View
      className={clsx(CARD_CLASS_NAME, className)}
      style={[SHADOWS.card, style]}
      {...viewProps}
    />
  );
}

export function TouchableCard({
  className,
  style,
  ...touchableProps
}: TouchableProps): ReactNode {
  return (
    <Touchable
      className={clsx(CARD_CLASS_NAME, className)}
      style={[SHADOWS.card, style]}
      {...touchableProps}
    />
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list whose rows together look like one card. */
export function CardSegment({
  isFirst,
  isLast,
  className,
  ...viewProps
}: CardSegmentProps): ReactNode {
  return (
    <View
      className={clsx(
        'border-x border-border bg-surface',
        isFirst && 'rounded-t-large border-t',
        isLast && 'rounded-b-large border-b',
        className,
      )}
      {...viewProps}
    />
  );
}
