import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {CheckGlyph} from '../../../components/icons/glyphs';
import {IconCircle} from '../../../components/icons/IconCircle';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {ImportColumn} from '../../../services/api/generated';
import {splitInstant} from '../../../services/arrivalTime';
import {preventHyphenBreaks} from '../../../utils/lineBreaks';
import {shiftDay} from '../../../utils/localDateTime';
import type {StepProps} from './stepProps';

/** The largest scale at which the four columns fit a 390-point screen. */
const TABLE_FONT_SCALE = 1.2;

function SampleColumn({
  column,
  values,
  isFirst,
}: {
  column: ImportColumn;
  values: string[];
  isFirst: boolean;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      accessible
      className={clsx('grow', !isFirst && 'border-l border-divider')}>
      <AppText
        variant="badge"
        maxFontSizeMultiplier={TABLE_FONT_SCALE}
        color="textAccent"
        className="bg-secondarySubtle px-1 py-2 text-center">
        {t(`imports.columns.${column}`)}
      </AppText>
      {values.map(value => (
        <View
          key={value}
          className="items-center border-t border-divider px-1 py-2">
          <AppText
            variant="labelSmall"
            maxFontSizeMultiplier={TABLE_FONT_SCALE}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function FormatSample({
  race,
  target,
}: Pick<StepProps, 'race' | 'target'>): ReactNode {
  const {t} = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const isResults = target === 'results';
  const nextDay = shiftDay(splitInstant(race.releaseAt, race).day, 1);
  const notes = isResults
    ? [
        t('imports.notes.layout'),
        t('imports.notes.arrival', {nextDay: preventHyphenBreaks(nextDay)}),
        t('imports.notes.optionalColumns'),
      ]
    : [t('imports.notes.layout'), t('imports.notes.basketing')];
  return (
    <Card className="gap-3 p-4">
      <AppText role="heading" variant="headline">
        {t('imports.sampleTitle')}
      </AppText>
      <View
        className={clsx(
          'overflow-hidden rounded-small border border-divider bg-surfaceRaised',
          isNarrowScreen && '-mx-2.5',
        )}>
        <ScrollView
          horizontal
          persistentScrollbar
          contentContainerClassName="grow">
          {isResults && (
            <SampleColumn column="rank" values={['1', '2']} isFirst />
          )}
          <SampleColumn
            column="ring"
            values={['2026-01-0121317', '2026-11-0172115']}
            isFirst={!isResults}
          />
          <SampleColumn
            column="owner"
            values={[
              t('imports.firstSampleOwner'),
              t('imports.secondSampleOwner'),
            ]}
            isFirst={false}
          />
          {isResults && (
            <SampleColumn
              column="arrival"
              values={['13:20:05', '13:24:02']}
              isFirst={false}
            />
          )}
        </ScrollView>
      </View>
      {notes.map(note => (
        <View key={note} className="flex-row gap-2.5">
          <IconCircle icon={CheckGlyph} tone="positive" size={22} />
          <AppText variant="label" color="textSecondary" className="flex-1">
            {note}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
