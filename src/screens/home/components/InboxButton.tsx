import {useNavigation} from '@react-navigation/native';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {IconButton} from '../../../components/buttons/IconButton';
import {useMyRacesQuery} from '../../../hooks/myRaces/useMyRacesQuery';

const MAX_SHOWN_COUNT = 99;

export function InboxButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useMyRacesQuery().data?.[0]?.unreadNotificationCount ?? 0;
  return (
    <View>
      <IconButton
        icon={Notification}
        label={
          unreadCount > 0
            ? t('inbox.titleWithUnread', {total: unreadCount})
            : t('inbox.title')
        }
        variant="raised"
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1">
          <AppText variant="badge" color="onDanger" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT
              ? `${MAX_SHOWN_COUNT}+`
              : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}
