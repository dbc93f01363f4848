import {useNavigation} from '@react-navigation/native';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ShortcutButton} from '../../../components/buttons/ShortcutButton';

export function HomeShortcuts(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="-mx-2 mb-1 mt-1.5 flex-row">
      <ShortcutButton
        icon={Buildings}
        label={t('races.organizers')}
        onPress={() => navigation.navigate('OrganizerDirectory')}
      />
      <ShortcutButton
        icon={Routing}
        label={t('home.drawLine')}
        onPress={() => navigation.navigate('DrawLine')}
      />
      <ShortcutButton
        icon={Timer1}
        label={t('home.training')}
        onPress={() => navigation.navigate('TrainingReleases')}
      />
      <ShortcutButton
        icon={SearchNormal1}
        label={t('home.ringSearch')}
        onPress={() => navigation.navigate('RingSearch')}
      />
    </View>
  );
}
