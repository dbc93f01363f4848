import type {ColorName} from '../../constants/colors';

/** Background and foreground pairs with a contrast of at least 4.5:1. */
export const TONES = {
  primary: {className: 'bg-primary', color: 'onPrimary'},
  positive: {className: 'bg-primarySubtle', color: 'textPositive'},
  accent: {className: 'bg-secondarySubtle', color: 'textAccent'},
  neutral: {className: 'bg-surfaceMuted', color: 'textSecondary'},
  warning: {className: 'bg-warningSubtle', color: 'textWarning'},
  danger: {className: 'bg-dangerSubtle', color: 'textDanger'},
} satisfies Record<string, {className: string; color: ColorName}>;

export type Tone = keyof typeof TONES;

/** Derives one of `tones` from `name`, so that the name has the same tone on every screen. */
export function selectTone(name: string, tones: Tone[]): Tone {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return tones[checksum % tones.length] ?? 'accent';
}
