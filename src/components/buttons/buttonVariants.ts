import type {ViewStyle} from 'react-native';
import type {ColorName} from '../../constants/colors';
import {SHADOWS} from '../../constants/shadows';

export type ButtonVariant =
  | 'action'
  | 'primary'
  | 'danger'
  | 'outline'
  | 'dangerOutline'
  | 'raised'
  | 'selected'
  | 'overlay'
  | 'plain'
  | 'disabled';

export const BUTTON_VARIANTS: Record<
  ButtonVariant,
  {className: string; color: ColorName; style?: ViewStyle}
> = {
  action: {className: 'bg-action', color: 'onAction'},
  primary: {className: 'bg-primary', color: 'onPrimary'},
  danger: {className: 'bg-danger', color: 'onDanger'},
  outline: {className: 'border border-borderControl', color: 'textPrimary'},
  dangerOutline: {
    className: 'border border-borderControl',
    color: 'textDanger',
  },
  raised: {
    className: 'border border-border bg-surfaceRaised',
    color: 'textPrimary',
    style: SHADOWS.control,
  },
  selected: {
    className: 'border border-chartTailwind bg-primarySubtle',
    color: 'textPositive',
  },
  overlay: {
    className: 'border border-overlayBorder bg-overlayTranslucent',
    color: 'onOverlay',
  },
  plain: {className: '', color: 'textAccent'},
  disabled: {className: 'bg-divider', color: 'textSecondary'},
};
