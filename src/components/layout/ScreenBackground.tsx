import type {ReactNode} from 'react';
import {RadialGradients, type Gradient} from '../artwork/RadialGradients';

const GRADIENTS: Gradient[] = [
  {
    color: 'primary',
    cx: '5%',
    cy: 40,
    rx: 280,
    ry: 270,
    opacity: {light: 0.5, dark: 0.16},
  },
  {
    color: 'loftMarker',
    cx: '103%',
    cy: 170,
    rx: 270,
    ry: 330,
    opacity: {light: 0.28, dark: 0.26},
  },
  {
    color: 'loftMarker',
    cx: '0%',
    cy: 690,
    rx: 260,
    ry: 260,
    opacity: {light: 0.12, dark: 0.12},
  },
];

/** Fills its parent with the lime and periwinkle gradients. */
export function ScreenBackground(): ReactNode {
  return <RadialGradients gradients={GRADIENTS} />;
}
