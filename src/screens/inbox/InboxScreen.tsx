import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/base/AppText';
import {Banner} from '../../components/feedback/Banner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {CardSeparator, QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {useCurrentTimeMs} from '../../hooks/device/useCurrentTimeMs';
import {useInbox} from '../../hooks/notifications/useInbox';
import {usePushRegistration} from '../../hooks/notifications/usePushRegistration';
import {NotificationCard} from './components/NotificationCard';

function DeliveryNotice(): ReactNode {
  const {t} = useTranslation();
  const {isDenied, openNotificationSettings} = usePushRegistration(true);
  return (
    <View className="pb-3">
      {isDenied ? (
        <Banner
          message={t('inbox.permissionDenied')}
          link={{
            label: t('common.settings'),
            onPress: openNotificationSettings,
          }}
        />
      ) : (
        <AppText
          variant="labelSmall"
          color="textSecondary"
          className="px-1 text-center">
          {t('inbox.deliveryNote')}
        </AppText>
      )}
    </View>
  );
}

export function InboxScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const {notifications, query} = useInbox();
  return (
    <Screen header={<StackHeader title={t('inbox.title')} />}>
      <QueryList
        query={query}
        items={notifications}
        keyExtractor={notification => notification.id}
        renderItem={({item}) => (
          <NotificationCard notification={item} nowMs={nowMs} />
        )}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={DeliveryNotice}
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={{
              label: t('pigeons.title'),
              onPress: () => navigation.navigate('MyPigeons'),
            }}
          />
        }
      />
    </Screen>
  );
}
