import type {TFunction} from 'i18next';
import type {MyPigeon} from '../../hooks/pigeons/useMyPigeons';

/** Returns "Hen · Blue bar", or an empty string when neither is known. */
export function formatPigeonTraits(
  {sex, color}: MyPigeon,
  t: TFunction,
): string {
  return [sex !== 'unknown' && t(`pigeons.sexes.${sex}`), color]
    .filter(Boolean)
    .join(' · ');
}
