import {StackActions, useNavigation} from '@react-navigation/native';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {StackHeader} from '../../../components/layout/StackHeader';

export function NoSessionView(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title={t('navigation.title')} />}>
      <ScrollContent>
        <EmptyState
          title={t('navigation.noSession.title')}
          message={t('navigation.noSession.message')}
          action={{
            label: t('navigation.noSession.action'),
            icon: Routing,
            onPress: () =>
              navigation.dispatch(StackActions.replace('OrganizerDirectory')),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
