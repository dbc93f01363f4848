import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState, type ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {Card} from '../../../components/base/Card';
import {Button} from '../../../components/buttons/Button';
import {SegmentedControl} from '../../../components/buttons/SegmentedControl';
import {Banner} from '../../../components/feedback/Banner';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {FormTextField} from '../../../components/forms/FormTextField';
import {PhotoField} from '../../../components/forms/PhotoField';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {PigeonPhoto} from '../../../components/pigeons/PigeonPhoto';
import {RING_INPUT_PROPS} from '../../../components/pigeons/ringInputProps';
import {useDispatchAction} from '../../../hooks/actionQueue/useDispatchAction';
import {useDiscardGuard} from '../../../hooks/forms/useDiscardGuard';
import {useSubmitAction} from '../../../hooks/forms/useSubmitAction';
import type {MyPigeon} from '../../../hooks/pigeons/useMyPigeons';
import {
  zPigeonInput,
  zPigeonSex,
} from '../../../services/api/generated/zod.gen';
import type {Photo} from '../../../services/photos';
import {requestConfirmation} from '../../../store/confirmationStore';
import {preventHyphenBreaks} from '../../../utils/lineBreaks';

const formSchema = z.object({
  ringNumber: zPigeonInput.shape.ringNumber,
  name: zPigeonInput.shape.name.unwrap().unwrap().trim(),
  sex: zPigeonSex,
  color: zPigeonInput.shape.color.unwrap().unwrap().trim(),
  photo: z.custom<Photo | null>(),
});

interface PigeonFormProps {
  /** Undefined for a new pigeon. */
  pigeon: MyPigeon | undefined;
  /** Fills the ring field of a new pigeon. */
  initialRingNumber: string;
  failedActionId: string | undefined;
}

export function PigeonForm({
  pigeon,
  initialRingNumber,
  failedActionId,
}: PigeonFormProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(() => pigeon?.id ?? createUuid());
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ringNumber: pigeon?.ringNumber ?? initialRingNumber,
      name: pigeon?.name ?? '',
      sex: pigeon?.sex ?? 'unknown',
      color: pigeon?.color ?? '',
      photo: pigeon?.photo ?? null,
    },
  });
  const {control, formState} = form;
  const closeForm = useDiscardGuard(formState.isDirty);
  const submitAction = useSubmitAction(form, failedActionId);
  const dispatchAction = useDispatchAction();

  const savePigeon = form.handleSubmit(
    async ({photo, name, color, ...fields}) => {
      const payload = {...fields, id, name: name || null, color: color || null};
      if (
        await submitAction({
          type: 'savePigeon',
          payload,
          photos: photo ? [photo] : [],
        })
      ) {
        closeForm();
      }
    },
  );

  async function deletePigeon({ringNumber}: MyPigeon): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('pigeons.deleteTitle'),
      message: t('pigeons.deleteMessage', {
        ringNumber: preventHyphenBreaks(ringNumber),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatchAction({type: 'deletePigeon', payload: {id, ringNumber}});
      // Going back would show the deleted pigeon's detail screen.
      closeForm(() => navigation.dispatch(StackActions.popTo('MyPigeons')));
    }
  }

  return (
    <>
      <ScrollContent>
        <Card className="gap-3 p-4">
          <Controller
            control={control}
            name="photo"
            render={({field}) => (
              <PhotoField
                value={field.value}
                onChange={field.onChange}
                preview={<PigeonPhoto photo={field.value} size={80} />}
              />
            )}
          />
          <FormTextField
            control={control}
            name="ringNumber"
            label={t('pigeons.ringNumber')}
            hint={t('pigeons.ringHint')}
            {...RING_INPUT_PROPS}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('name')}
          />
          <FormTextField
            control={control}
            name="name"
            label={t('pigeons.name')}
            placeholder={t('form.optional')}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('color')}
          />
          <FieldFrame label={t('pigeons.sex')}>
            <Controller
              control={control}
              name="sex"
              render={({field}) => (
                <SegmentedControl
                  options={zPigeonSex.options.map(value => ({
                    value,
                    label: t(`pigeons.sexes.${value}`),
                  }))}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </FieldFrame>
          <FormTextField
            control={control}
            name="color"
            label={t('pigeons.color')}
            placeholder={t('form.optional')}
          />
        </Card>
        {pigeon && !failedActionId && (
          <Button
            label={t('pigeons.delete')}
            icon={Trash}
            variant="dangerOutline"
            size="medium"
            onPress={() => void deletePigeon(pigeon)}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        <Banner tone="danger" message={formState.errors.root?.message} />
        <Button
          label={t('pigeons.save')}
          isLoading={formState.isSubmitting}
          onPress={() => void savePigeon()}
        />
      </ScreenFooter>
    </>
  );
}
