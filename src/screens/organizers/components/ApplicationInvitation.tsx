import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Icon} from '../../../components/icons/Icon';

const BENEFITS = [
  {name: 'directory', icon: Buildings},
  {name: 'races', icon: Flag},
  {name: 'news', icon: DocumentText},
] as const;

export function ApplicationInvitation(): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="gap-2.5 rounded-large bg-overlay p-4">
      <AppText role="heading" variant="titleSmall" color="onOverlay">
        {t('organizerApplication.invitationTitle')}
      </AppText>
      {BENEFITS.map(({name, icon}) => (
        <View key={name} className="flex-row items-center gap-2.5">
          <Icon icon={icon} variant="Bold" size={20} color="primary" />
          <AppText color="onOverlaySecondary" className="flex-1">
            {t(`organizerApplication.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
