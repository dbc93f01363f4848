import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {OnlineFormFooter} from '../../../components/organizers/OnlineFormFooter';
import type {Race} from '../../../services/api/generated';
import {DetailFields} from './DetailFields';
import {MAIN_FIELD_NAMES, MainFields} from './MainFields';
import {MoreSection} from './MoreSection';
import {ScheduleFields} from './ScheduleFields';
import {SpeedFields} from './SpeedFields';
import {useRaceForm} from './useRaceForm';

export interface RaceFormProps {
  /** Omitted for a new race. */
  race?: Race;
  /** Moves that group of fields from "More" to the top of the form. */
  firstGroup?: 'speed';
}

export function RaceForm({race, firstGroup}: RaceFormProps): ReactNode {
  const {t} = useTranslation();
  const {form, defaults, submitForm} = useRaceForm(race);
  const {control, formState} = form;
  const hasErrorUnderMore = Object.keys(formState.errors).some(
    name => name !== 'root' && !MAIN_FIELD_NAMES.includes(name),
  );
  const speedFields = <SpeedFields control={control} defaults={defaults} />;
  return (
    <>
      <ScrollContent>
        {race && race.arrivalCount > 0 && (
          <Banner tone="accent" message={t('raceForm.recomputeNotice')} />
        )}
        {firstGroup === 'speed' && speedFields}
        <MainFields control={control} defaults={defaults} />
        <MoreSection hasError={hasErrorUnderMore}>
          <DetailFields
            control={control}
            hasEntryList={race?.hasEntryList ?? false}
          />
          <ScheduleFields control={control} defaults={defaults} />
          {firstGroup !== 'speed' && speedFields}
        </MoreSection>
      </ScrollContent>
      <OnlineFormFooter
        submitLabel={t(race ? 'raceForm.saveChanges' : 'raceForm.saveDraft')}
        errors={formState.errors}
        isSubmitting={formState.isSubmitting}
        onSubmit={() => void submitForm()}
      />
    </>
  );
}
