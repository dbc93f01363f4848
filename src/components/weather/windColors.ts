import type {ColorName} from '../../constants/colors';
import {isHeadwind} from '../../services/weatherFormat';
import type {Tone} from '../base/tones';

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

export function getTailwindColor(
  tailwindMps: number,
  isGreyed: boolean,
): ColorName {
  if (isGreyed) {
    return 'iconInactive';
  }
  return isHeadwind(tailwindMps) ? 'textWarning' : 'textPositive';
}
