import {useNavigation} from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/base/Card';
import {Button} from '../../components/buttons/Button';
import {IconButton} from '../../components/buttons/IconButton';
import {Banner} from '../../components/feedback/Banner';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import type {ScreenProps} from '../screenProps';
import {PigeonTagField} from './components/PigeonTagField';
import {PostPhotosField} from './components/PostPhotosField';
import {PostTextField} from './components/PostTextField';
import {PublisherField} from './components/PublisherField';
import {usePostForm} from './usePostForm';

export function ComposeScreen({route}: ScreenProps<'Compose'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {form, organizer, isDraft, hasSavedDraft, publishPost, discardDraft} =
    usePostForm(route.params ?? {});
  const {control, formState} = form;
  const header = (
    <StackHeader
      title={t('compose.title')}
      subtitle={hasSavedDraft ? t('compose.draftSaved') : undefined}
      action={
        hasSavedDraft && (
          <IconButton
            icon={Trash}
            label={t('compose.discardDraft')}
            variant="dangerOutline"
            onPress={() => void discardDraft()}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <Card className="gap-3 p-4">
          <PublisherField control={control} organizer={organizer} />
          <PostTextField control={control} />
          <PostPhotosField form={form} isDraft={isDraft} />
        </Card>
        <PigeonTagField control={control} />
        <Button
          label={t('me.communityRules')}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </ScrollContent>
      <ScreenFooter>
        <Banner tone="danger" message={formState.errors.root?.message} />
        <Button
          label={t('compose.submit')}
          isLoading={formState.isSubmitting}
          onPress={() => void publishPost()}
        />
      </ScreenFooter>
    </Screen>
  );
}
