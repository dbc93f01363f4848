import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {TONES} from '../../../components/base/tones';
import type {
  ImportError,
  ImportWarning,
  Race,
} from '../../../services/api/generated';
import {formatInstant} from '../../../services/timeFormat';
import {preventHyphenBreaks} from '../../../utils/lineBreaks';
import {formatKilometers} from '../../../utils/numberFormat';

interface IssueRowProps {
  issue: ImportError | ImportWarning;
  tone: 'danger' | 'warning';
  race: Race;
}

/** The line, the cause, and a sentence that starts with the cell's value. */
export function IssueRow({issue, tone, race}: IssueRowProps): ReactNode {
  const {t} = useTranslation();
  const {lineNumber, column, code, value, relatedValue} = issue;
  const {className, color} = TONES[tone];
  const values = {
    column: column ? t(`imports.columns.${column}`) : '',
    relatedValue: relatedValue ?? t('imports.thisLine'),
    releaseTime: formatInstant(
      race.releaseAt,
      'timeWithSeconds',
      race.utcOffset,
    ),
    releaseDate: formatInstant(race.releaseAt, 'date', race.utcOffset),
    distanceKm: formatKilometers(race.distanceM),
  };
  return (
    <View accessible className="flex-row items-start gap-3 py-3">
      <View
        className={clsx(
          'min-h-[46px] min-w-[50px] items-center justify-center rounded-[14px] px-1.5',
          className,
        )}>
        <AppText
          variant="labelSmall"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          color={color}>
          {t('imports.line')}
        </AppText>
        <AppText
          variant="headline"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          color={color}>
          {lineNumber}
        </AppText>
      </View>
      <View className="flex-1">
        <AppText variant="bodyStrong">
          {t(`imports.issues.${code}.title`, values)}
        </AppText>
        <AppText color="textSecondary">
          {value !== '' && (
            <AppText variant="bodyStrong" color={color}>
              {`${value} `}
            </AppText>
          )}
          {preventHyphenBreaks(t(`imports.issues.${code}.detail`, values))}
        </AppText>
      </View>
    </View>
  );
}
