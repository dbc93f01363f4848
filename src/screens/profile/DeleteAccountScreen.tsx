import {StackActions, useNavigation} from '@react-navigation/native';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/base/AppText';
import {Button} from '../../components/buttons/Button';
import {Banner} from '../../components/feedback/Banner';
import {NoticeSections} from '../../components/layout/NoticeSections';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {ConnectionRequiredBanner} from '../../components/organizers/ConnectionRequiredBanner';
import {useDeleteAccount} from '../../hooks/account/useDeleteAccount';
import {useRequiredProfile} from '../../hooks/account/useRequiredProfile';
import {useIsOnline} from '../../hooks/device/useIsOnline';
import {describeError} from '../../services/errorMessages';
import {showToast} from '../../services/toast';
import {requestConfirmation} from '../../store/confirmationStore';

const SECTIONS = [
  {name: 'deleted', icon: Trash, tone: 'danger'},
  {name: 'organizer', icon: Buildings, tone: 'warning'},
  {name: 'retained', icon: Cup, tone: 'positive'},
] as const;

export function DeleteAccountScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useRequiredProfile();
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount(() => {
    navigation.dispatch(StackActions.popToTop());
    showToast({message: t('accountDeletion.done')});
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('accountDeletion.confirmTitle'),
      message: t('accountDeletion.confirmMessage'),
      confirmLabel: t('accountDeletion.confirm'),
      cancelLabel: t('accountDeletion.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(profile.id);
    }
  }

  return (
    <Screen header={<StackHeader title={t('accountDeletion.title')} />}>
      <ScrollContent>
        <AppText variant="bodyLarge" className="px-1 pb-1">
          {t('accountDeletion.introduction', {email: profile.authSubject})}
        </AppText>
        <NoticeSections
          sections={SECTIONS.filter(
            ({name}) => name !== 'organizer' || profile.organizerId !== null,
          ).map(({name, ...appearance}) => ({
            ...appearance,
            title: t(`accountDeletion.sections.${name}.title`),
            body: t(`accountDeletion.sections.${name}.body`),
          }))}
        />
      </ScrollContent>
      <ScreenFooter>
        <ConnectionRequiredBanner />
        {isOnline && deletion.error && (
          <Banner tone="danger" message={describeError(deletion.error)} />
        )}
        <Button
          label={t('accountDeletion.submit')}
          variant="danger"
          isDisabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={() => void confirmDeletion()}
        />
      </ScreenFooter>
    </Screen>
  );
}
