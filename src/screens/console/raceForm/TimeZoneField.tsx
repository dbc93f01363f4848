import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Touchable} from '../../../components/base/Touchable';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {SearchField} from '../../../components/forms/SearchField';
import {SelectButton} from '../../../components/forms/SelectButton';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import {useTimeZones} from '../../../hooks/console/useTimeZones';
import type {TimeZone} from '../../../services/api/generated';

/** Listed while the search is empty. */
const COMMON_ZONE_NAMES = [
  'Asia/Shanghai',
  'Europe/Amsterdam',
  'Europe/Brussels',
  'Europe/London',
];
const MAX_MATCH_COUNT = 20;

function searchTimeZones(timeZones: TimeZone[], search: string): TimeZone[] {
  const searchText = search.trim().toLowerCase();
  if (searchText === '') {
    return timeZones.filter(({name}) => COMMON_ZONE_NAMES.includes(name));
  }
  return timeZones
    .filter(
      ({name, displayName}) =>
        name.toLowerCase().includes(searchText.replaceAll(' ', '_')) ||
        displayName.toLowerCase().includes(searchText),
    )
    .slice(0, MAX_MATCH_COUNT);
}

function TimeZoneSearch({
  onSelect,
}: {
  onSelect: (name: string) => void;
}): ReactNode {
  const {t} = useTranslation();
  const query = useTimeZones();
  const [search, setSearch] = useState('');
  if (!query.data) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock className="h-12 rounded-full" />
        <SkeletonBlock className="h-60 rounded-large" />
      </Skeleton>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  const matches = searchTimeZones(query.data, search);
  return (
    <>
      <SearchField
        placeholder={t('raceForm.timeZoneSearch')}
        value={search}
        onChangeText={setSearch}
      />
      <Card className="px-4 py-1">
        {matches.map(({name, displayName}, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <Touchable className="py-2" onPress={() => onSelect(name)}>
              <AppText variant="bodyLarge">{name}</AppText>
              <AppText variant="label" color="textSecondary">
                {displayName}
              </AppText>
            </Touchable>
          </Fragment>
        ))}
        {matches.length === 0 && (
          <AppText color="textSecondary" className="py-4 text-center">
            {t('raceForm.noTimeZone')}
          </AppText>
        )}
      </Card>
    </>
  );
}

interface TimeZoneFieldProps {
  value: string | undefined;
  utcOffset: string | undefined;
  errorMessage: string | undefined;
  onChange: (name: string) => void;
}

export function TimeZoneField({
  value,
  utcOffset,
  errorMessage,
  onChange,
}: TimeZoneFieldProps): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('raceForm.timeZone');
  return (
    <FieldFrame
      label={label}
      hint={utcOffset && t('raceForm.offsetHint', {utcOffset})}
      errorMessage={errorMessage}>
      <SelectButton
        label={label}
        value={value}
        placeholder={t('raceForm.timeZonePlaceholder')}
        hasError={errorMessage !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}>
        <TimeZoneSearch
          onSelect={name => {
            setIsOpen(false);
            onChange(name);
          }}
        />
      </ModalSheet>
    </FieldFrame>
  );
}
