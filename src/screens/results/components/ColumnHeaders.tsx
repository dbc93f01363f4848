import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {CardSegment} from '../../../components/base/Card';
import type {Race} from '../../../services/api/generated';
import {formatForeignOffset} from '../../../services/timeFormat';

export function ColumnHeaders({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const offset = formatForeignOffset(race.releaseAt, race.utcOffset);
  const textProps = {
    variant: 'labelSmall',
    color: 'textSecondary',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;
  return (
    <CardSegment
      isFirst
      isLast={false}
      className="flex-row items-end gap-2 pb-1.5 pl-3 pr-3.5 pt-2.5">
      <AppText {...textProps} className="min-w-9 text-center">
        {t('results.columns.rank')}
      </AppText>
      <AppText {...textProps}>{t('results.columns.ringAndOwner')}</AppText>
      <AppText {...textProps} className="flex-1 text-right">
        {t('results.columns.speedAndArrival')}
        {offset && ` ${offset}`}
      </AppText>
    </CardSegment>
  );
}
