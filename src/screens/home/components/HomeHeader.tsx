import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/artwork/AppIcon';
import {AppText} from '../../../components/base/AppText';
import {Touchable} from '../../../components/base/Touchable';
import {Avatar} from '../../../components/media/Avatar';
import {useProfile} from '../../../hooks/account/useProfile';
import {InboxButton} from './InboxButton';

export function HomeHeader(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4">
      <AppIcon size={42} />
      <AppText
        role="heading"
        variant="titleMedium"
        numberOfLines={1}
        className="flex-1">
        {t('home.appName')}
      </AppText>
      <InboxButton />
      <Touchable
        aria-label={t('home.profile')}
        className="rounded-full border border-border"
        onPress={() => navigation.navigate('Tabs', {screen: 'Me'})}>
        <Avatar
          name={profile?.displayName ?? ''}
          photo={profile?.avatar ?? null}
          size={42}
        />
      </Touchable>
    </View>
  );
}
