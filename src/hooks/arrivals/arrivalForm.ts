import {zodResolver} from '@hookform/resolvers/zod';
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
import {joinInstant, splitInstant} from '../../services/arrivalTime';
import {isClockTime} from '../../utils/clockTimeInput';
import {
  createDecimalSchema,
  createIntegerSchema,
} from '../../utils/numberSchemas';
import {setFormError, setFormProblem} from '../forms/formErrors';

const {shape} = zResultInput;

const flightSchema = z.object({
  /** yyyy-MM-dd in the race's time. Empty while a new arrival's day is inferred from its time. */
  day: z.string(),
  time: z
    .string()
    .refine(isClockTime, {error: () => t('arrivals.invalidTime')}),
  distanceM: createDecimalSchema(shape.distanceM.unwrap().unwrap()),
});

const formSchema = z.object({
  ringNumber: z.string().trim().pipe(shape.ringNumber),
  ownerName: z.string().trim().pipe(shape.ownerName),
  rank: createIntegerSchema(shape.rank.unwrap().unwrap()),
  ...flightSchema.shape,
});

type ArrivalValues = z.input<typeof formSchema>;
type ArrivalOutput = z.output<typeof formSchema>;
export type ArrivalForm = UseFormReturn<ArrivalValues, unknown, ArrivalOutput>;

export const EMPTY_ARRIVAL_VALUES: ArrivalValues = {
  ringNumber: '',
  ownerName: '',
  day: '',
  time: '',
  rank: '',
  distanceM: '',
};

function convertToValues(result: ResultEntry, race: Race): ArrivalValues {
  return {
    ringNumber: result.ringNumber,
    ownerName: result.ownerName,
    ...splitInstant(result.arrivalAt, race),
    rank: result.isProvisional ? '' : String(result.rank),
    distanceM: String(result.distanceM ?? ''),
  };
}

export function useNewArrivalForm(): ArrivalForm {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: EMPTY_ARRIVAL_VALUES,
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
  if (!data?.day) {
    return undefined;
  }
  return {
    arrivalAt: joinInstant(data.day, data.time, race),
    distanceM: data.distanceM ?? undefined,
  };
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
