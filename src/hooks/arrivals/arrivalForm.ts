import {zodResolver} from '@hookform/resolvers/zod';
import {format} from 'date-fns/format';
import {t} from 'i18next';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import type {
  PreviewArrivalData,
  Race,
  ResultEntry,
  ResultInput,
} from '../../services/api/generated';
import {zResultInput} from '../../services/api/generated/zod.gen';
import {getProblem} from '../../services/api/problem';
import {isClockTime} from '../../utils/clockTimeInput';
import {convertToWallClock} from '../../utils/localDateTime';
import {getRaceOffset} from '../../utils/raceOffset';
import {setFormError, setFormProblem} from '../forms/formErrors';

const optionalNumberSchema = z
  .string()
  .trim()
  .transform((text): number | null | undefined =>
    text === '' ? undefined : Number(text.replace(',', '.')),
  );

const flightSchema = z.object({
  /** yyyy-MM-dd in the race's time. */
  day: z.string(),
  time: z
    .string()
    .refine(isClockTime, {error: () => t('arrivals.invalidTime')}),
  distanceM: optionalNumberSchema.pipe(zResultInput.shape.distanceM),
});

const formSchema = z.object({
  ringNumber: z.string().trim().pipe(zResultInput.shape.ringNumber),
  ownerName: z.string().trim().pipe(zResultInput.shape.ownerName),
  rank: optionalNumberSchema.pipe(zResultInput.shape.rank),
  ...flightSchema.shape,
});

type ArrivalValues = z.input<typeof formSchema>;
type ArrivalOutput = z.output<typeof formSchema>;
export type ArrivalForm = UseFormReturn<ArrivalValues, unknown, ArrivalOutput>;

export function splitInstant(
  instant: string | number,
  race: Race,
): Pick<ArrivalValues, 'day' | 'time'> {
  const wallClock = convertToWallClock(instant, getRaceOffset(race, instant));
  return {
    day: format(wallClock, 'yyyy-MM-dd'),
    time: format(wallClock, 'HH:mm:ss.SSS').replace('.000', ''),
  };
}

export function createEmptyValues(day: string): ArrivalValues {
  return {
    ringNumber: '',
    ownerName: '',
    day,
    time: '',
    rank: '',
    distanceM: '',
  };
}

function convertToValues(result: ResultEntry, race: Race): ArrivalValues {
  return {
    ringNumber: result.ringNumber,
    ownerName: result.ownerName,
    ...splitInstant(result.arrivalAt, race),
    rank: result.isProvisional ? '' : String(result.rank),
    distanceM: String(result.distanceM ?? ''),
  };
}

/** The form starts empty, on the release day. */
export function useNewArrivalForm(race: Race): ArrivalForm {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: createEmptyValues(splitInstant(race.releaseAt, race).day),
  });
}

/** A save replaces every field, so untouched fields follow `result` when it changes on the server. */
export function useStoredArrivalForm(
  race: Race,
  result: ResultEntry,
): ArrivalForm {
  return useForm({
    resolver: zodResolver(formSchema),
    values: convertToValues(result, race),
    resetOptions: {keepDirtyValues: true, keepErrors: true},
  });
}

/** A time that an offset change repeats is read as its first occurrence. */
function joinInstant(day: string, time: string, race: Race): string {
  const localTime = `${day}T${time}`;
  return localTime + getRaceOffset(race, localTime + race.utcOffset);
}

export function convertToResultInput(
  {day, time, ...fields}: ArrivalOutput,
  race: Race,
): ResultInput {
  return {...fields, arrivalAt: joinInstant(day, time, race)};
}

/** Returns undefined while the fields that decide the speed are incomplete. */
export function parseFlight(
  values: z.input<typeof flightSchema>,
  race: Race,
): PreviewArrivalData['query'] | undefined {
  const {data} = flightSchema.safeParse(values);
  return (
    data && {
      arrivalAt: joinInstant(data.day, data.time, race),
      distanceM: data.distanceM ?? undefined,
    }
  );
}

/** Shows a failed request beside the field that the server names. */
export function setArrivalError(form: ArrivalForm, error: unknown): void {
  const problem = getProblem(error);
  if (!problem?.fieldErrors) {
    setFormError(form, error);
    return;
  }
  const fieldErrors = problem.fieldErrors.map(fieldError => ({
    ...fieldError,
    field: fieldError.field.replace('rows.0.', '').replace('arrivalAt', 'time'),
  }));
  setFormProblem(form, {...problem, fieldErrors});
}
