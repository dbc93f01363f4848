import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';

export function NotFoundScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <EmptyState
          title={t('states.notFoundTitle')}
          message={t('states.unknownLink')}
          action={{
            label: t('states.goHome'),
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Home'}, {pop: true}),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
