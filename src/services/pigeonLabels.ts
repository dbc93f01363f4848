import {t} from 'i18next';
import {preventHyphenBreaks} from '../utils/lineBreaks';
import {formatCount} from '../utils/numberFormat';

const MAX_LABEL_COUNT = 3;

/** Returns "Ash, Birch, Cedar and 297 more". `labels` names the first of `pigeonCount` pigeons. */
export function formatPigeonLabels(
  labels: string[],
  pigeonCount: number,
): string {
  const shownLabels = labels.slice(0, MAX_LABEL_COUNT);
  const names = shownLabels
    .map(preventHyphenBreaks)
    .join(t('myRaces.nameSeparator'));
  const remainingCount = pigeonCount - shownLabels.length;
  return remainingCount > 0
    ? t('myRaces.namesAndMore', {names, total: formatCount(remainingCount)})
    : names;
}
