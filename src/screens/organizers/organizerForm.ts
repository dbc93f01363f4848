import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {Organizer} from '../../services/api/generated';
import {zOrganizerInput} from '../../services/api/generated/zod.gen';
import {createUploadedPhoto, type Photo} from '../../services/photos';
import type {GeoPoint} from '../../utils/greatCircle';

const {shape} = zOrganizerInput;
const trimmedTextSchema = z.string().trim();

export const organizerFormSchema = z.object({
  logo: z.custom<Photo | null>(),
  name: trimmedTextSchema.pipe(shape.name),
  type: shape.type,
  intro: trimmedTextSchema.pipe(shape.intro.unwrap()),
  province: trimmedTextSchema.pipe(shape.province),
  city: trimmedTextSchema.pipe(shape.city),
  addressText: trimmedTextSchema.pipe(shape.addressText),
  point: z
    .custom<GeoPoint | null>()
    .pipe(zOrganizerInput.pick({lat: true, lng: true})),
});

export type OrganizerFormValues = z.input<typeof organizerFormSchema>;
export type OrganizerFormControl = Control<
  OrganizerFormValues,
  unknown,
  z.output<typeof organizerFormSchema>
>;

export function createOrganizerFormValues(
  organizer: Organizer | null,
): OrganizerFormValues {
  return {
    logo: createUploadedPhoto(organizer?.logoUrl),
    name: organizer?.name ?? '',
    type: organizer?.type ?? 'club',
    intro: organizer?.intro ?? '',
    province: organizer?.province ?? '',
    city: organizer?.city ?? '',
    addressText: organizer?.addressText ?? '',
    point: organizer && {lat: organizer.lat, lng: organizer.lng},
  };
}
