import {useNavigation} from '@react-navigation/native';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import People from 'iconsax-react-nativejs/dist/esm/People';
import ProfileRemove from 'iconsax-react-nativejs/dist/esm/ProfileRemove';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../../components/base/ListRow';
import {useUserId} from '../../../hooks/account/useUserId';

export function CommunityLinks(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = useUserId();
  return (
    <ListGroup>
      {userId !== undefined && (
        <ListRow
          icon={Messages2}
          label={t('me.myPosts')}
          onPress={() => navigation.navigate('UserProfile', {userId})}
        />
      )}
      {userId !== undefined && (
        <ListRow
          icon={ProfileRemove}
          label={t('me.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      )}
      <ListRow
        icon={People}
        label={t('me.communityRules')}
        onPress={() => navigation.navigate('CommunityRules')}
      />
      <ListRow
        icon={ShieldTick}
        label={t('me.privacyNotice')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </ListGroup>
  );
}
