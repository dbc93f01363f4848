import {useNavigation} from '@react-navigation/native';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/base/ListRow';
import {useProfile} from '../../../hooks/account/useProfile';
import {useApprovedOrganizerId} from '../../../hooks/account/useUserId';

export function OrganizerRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useProfile()?.organizerStatus;
  if (useApprovedOrganizerId()) {
    return (
      <ListRow
        icon={Buildings}
        tone="positive"
        label={t('me.organizerConsole')}
        onPress={() => navigation.navigate('Console')}
      />
    );
  }
  return (
    <ListRow
      icon={Buildings}
      label={t(status ? 'me.organizerApplication' : 'me.becomeOrganizer')}
      description={status ? t(`me.organizerStatus.${status}`) : undefined}
      onPress={() => navigation.navigate('OrganizerApplication')}
    />
  );
}
