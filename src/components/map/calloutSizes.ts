import type {Size} from '../../utils/mapProjection';
import type {MapNotice} from './mapChips';

// A native marker is a bitmap that cannot be measured before it is positioned, so sizes come from the text.

/** Approximate advance widths of Poppins, in em. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijlI.,: ·]/, 0.28],
  [/[1frt°]/, 0.41],
  [/[s/]/, 0.55],
  [/[mwMW\u2e80-\uffff]/, 1.03],
  [/[A-DGHNOQU]/, 0.76],
];
const DEFAULT_CHARACTER_WIDTH = 0.66;
const CHIP_HEIGHT = 32;
const MAX_LABEL_WIDTH = 144;

function estimateTextWidth(text: string, fontSize: number): number {
  const widthEm = Array.from(text)
    .map(
      character =>
        CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
        DEFAULT_CHARACTER_WIDTH,
    )
    .reduce((sum, width) => sum + width, 0);
  return Math.ceil(widthEm * fontSize);
}

/** Returns the size of a MapLabel. */
export function estimateLabelSize(text: string): Size {
  const paddingWidth = 23;
  return {
    width: Math.min(
      MAX_LABEL_WIDTH,
      estimateTextWidth(text, 13) + paddingWidth,
    ),
    height: 28,
  };
}

export function estimateNoticeSize({text, icon}: MapNotice): Size {
  const iconAndPaddingWidth = icon ? 42 : 24;
  return {
    width: estimateTextWidth(text, 14) + iconAndPaddingWidth,
    height: CHIP_HEIGHT,
  };
}

export function estimateSampleChipSize(text: string): Size {
  const iconsAndPaddingWidth = 64;
  return {
    width: estimateTextWidth(text, 14) + iconsAndPaddingWidth,
    height: CHIP_HEIGHT,
  };
}
