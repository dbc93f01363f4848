import {zodResolver} from '@hookform/resolvers/zod';
import {t as translate} from 'i18next';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../../components/base/Card';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import {FormTextField} from '../../../components/forms/FormTextField';
import {RING_INPUT_PROPS} from '../../../components/pigeons/ringInputProps';
import {setFormError} from '../../../hooks/forms/formErrors';
import {useRingLookup} from '../../../hooks/pigeons/useCareer';
import {zPigeonInput} from '../../../services/api/generated/zod.gen';

const formSchema = z.object({
  // The server checks the format, but text such as ".." would change the request's path.
  ringNumber: zPigeonInput.shape.ringNumber.regex(/[\d０-９]/, {
    error: () => translate('errors.invalidRingNumber'),
  }),
});

/** `onFound` receives the ring in its stored form. */
export function RingSearchForm({
  onFound,
}: {
  onFound: (ringNumber: string) => void;
}): ReactNode {
  const {t} = useTranslation();
  const ringLookup = useRingLookup();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {ringNumber: ''},
  });
  const {errors, isSubmitting} = form.formState;

  const searchRing = form.handleSubmit(async ({ringNumber}) => {
    try {
      const career = await ringLookup.mutateAsync(ringNumber);
      onFound(career.ringNumber);
    } catch (error) {
      setFormError(form, error);
    }
  });

  return (
    <Card className="gap-3 p-4">
      <FormTextField
        control={form.control}
        name="ringNumber"
        label={t('pigeons.ringNumber')}
        hint={t('pigeons.ringHint')}
        autoFocus
        {...RING_INPUT_PROPS}
        enterKeyHint="search"
        onSubmitEditing={() => void searchRing()}
      />
      <Banner tone="danger" message={errors.root?.message} />
      <Button
        label={t('ringSearch.submit')}
        icon={SearchNormal1}
        isLoading={isSubmitting}
        onPress={() => void searchRing()}
      />
    </Card>
  );
}
