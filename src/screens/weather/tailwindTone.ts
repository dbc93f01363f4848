import type {Tone} from '../../components/base/tones';
import {isHeadwind} from '../../services/weatherFormat';

const MIN_STRONG_TAILWIND_MPS = 3;

export function getTailwindTone(tailwindMps: number, isGreyed: boolean): Tone {
  if (isGreyed) {
    return 'neutral';
  }
  if (isHeadwind(tailwindMps)) {
    return 'warning';
  }
  return tailwindMps >= MIN_STRONG_TAILWIND_MPS ? 'primary' : 'positive';
}
