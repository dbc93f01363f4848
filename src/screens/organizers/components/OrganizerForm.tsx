import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {OnlineFormFooter} from '../../../components/organizers/OnlineFormFooter';
import {setFormError} from '../../../hooks/forms/formErrors';
import {useDiscardGuard} from '../../../hooks/forms/useDiscardGuard';
import type {OrganizerDraft} from '../../../hooks/organizers/useOwnOrganizer';
import type {Organizer} from '../../../services/api/generated';
import {createOrganizerFormValues, organizerFormSchema} from '../organizerForm';
import {AboutFields} from './AboutFields';
import {VenueFields} from './VenueFields';

interface OrganizerFormProps {
  /** Null for a first application. */
  organizer: Organizer | null;
  /** Shown above the fields. */
  introduction?: ReactNode;
  submitLabel: string;
  onSubmit: (draft: OrganizerDraft) => Promise<unknown>;
  /** Called after `onSubmit` resolves; it can leave the screen without the discard question. */
  onSaved: () => void;
}

export function OrganizerForm({
  organizer,
  introduction,
  submitLabel,
  onSubmit,
  onSaved,
}: OrganizerFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(organizerFormSchema),
    // The form can open on a cached profile; a refetch then updates the fields that the user has not edited.
    values: createOrganizerFormValues(organizer),
    resetOptions: {keepDirtyValues: true},
  });
  const {errors, dirtyFields, isSubmitting} = form.formState;
  const closeForm = useDiscardGuard(Object.keys(dirtyFields).length > 0);

  const submitForm = form.handleSubmit(async draft => {
    try {
      await onSubmit(draft);
      closeForm(onSaved);
    } catch (error) {
      setFormError(form, error);
    }
  });

  return (
    <>
      <ScrollContent>
        {introduction}
        <AboutFields control={form.control} />
        <VenueFields control={form.control} />
      </ScrollContent>
      <OnlineFormFooter
        submitLabel={submitLabel}
        errors={errors}
        isSubmitting={isSubmitting}
        onSubmit={() => void submitForm()}
      />
    </>
  );
}
