import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppText} from '../../components/base/AppText';
import {Card} from '../../components/base/Card';
import {ListGroup, ListRow} from '../../components/base/ListRow';
import {Button} from '../../components/buttons/Button';
import {Banner} from '../../components/feedback/Banner';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {FormTextField} from '../../components/forms/FormTextField';
import {PhotoField} from '../../components/forms/PhotoField';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {Avatar} from '../../components/media/Avatar';
import {displayNameSchema} from '../../hooks/account/displayNameSchema';
import {useRequiredProfile} from '../../hooks/account/useRequiredProfile';
import {useFailedAction} from '../../hooks/actionQueue/useQueuedActions';
import {useDiscardGuard} from '../../hooks/forms/useDiscardGuard';
import {useSubmitAction} from '../../hooks/forms/useSubmitAction';
import type {Photo} from '../../services/photos';
import type {ScreenProps} from '../screenProps';

const formSchema = z.object({
  displayName: displayNameSchema,
  avatar: z.custom<Photo | null>(),
});

export function EditProfileScreen({
  route,
}: ScreenProps<'EditProfile'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useRequiredProfile();
  const failedAction = useFailedAction('saveProfile', route.params?.actionId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: failedAction
      ? {...failedAction.payload, avatar: failedAction.photos[0] ?? null}
      : {displayName: profile.displayName, avatar: profile.avatar},
  });
  const {control, formState} = form;
  const closeForm = useDiscardGuard(formState.isDirty);
  const submitAction = useSubmitAction(form, failedAction?.id);

  const saveProfile = form.handleSubmit(async ({displayName, avatar}) => {
    const photos = avatar ? [avatar] : [];
    if (
      await submitAction({type: 'saveProfile', payload: {displayName}, photos})
    ) {
      closeForm();
    }
  });

  return (
    <Screen header={<StackHeader title={t('me.editProfile')} />}>
      <ScrollContent>
        <Card className="gap-3 p-4">
          <Controller
            control={control}
            name="avatar"
            render={({field}) => (
              <PhotoField
                value={field.value}
                onChange={field.onChange}
                preview={
                  <Avatar
                    name={profile.displayName}
                    photo={field.value}
                    size={80}
                  />
                }
              />
            )}
          />
          <FormTextField
            control={control}
            name="displayName"
            label={t('me.displayName')}
            hint={t('signIn.nameMessage')}
            autoCapitalize="words"
            autoComplete="name"
          />
          <FieldFrame label={t('signIn.email')} hint={t('profile.emailHint')}>
            <AppText variant="bodyLarge">{profile.authSubject}</AppText>
          </FieldFrame>
        </Card>
        <ListGroup>
          <ListRow
            icon={Trash}
            tone="danger"
            label={t('accountDeletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScrollContent>
      <ScreenFooter>
        <Banner tone="danger" message={formState.errors.root?.message} />
        <Button
          label={t('me.saveProfile')}
          isLoading={formState.isSubmitting}
          onPress={() => void saveProfile()}
        />
      </ScreenFooter>
    </Screen>
  );
}
