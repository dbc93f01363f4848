import {useNavigation} from '@react-navigation/native';
import Chart from 'iconsax-react-nativejs/dist/esm/Chart';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../../components/base/ListRow';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import type {RaceEntry} from '../../../services/api/generated';

interface EntrySheetProps {
  entry: RaceEntry;
  isOpen: boolean;
  onClose: () => void;
  onSearchOwner: (ownerName: string) => void;
}

export function EntrySheet({
  entry: {ringNumber, ownerName},
  isOpen,
  onClose,
  onSearchOwner,
}: EntrySheetProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={ringNumber}>
      <ListGroup>
        <ListRow
          icon={Chart}
          label={t('career.history')}
          onPress={() => {
            onClose();
            navigation.navigate('PigeonDetail', {ringNumber});
          }}
        />
        <ListRow
          icon={Profile}
          tone="positive"
          label={t('raceEntries.ownerBirds', {owner: ownerName})}
          description={t('raceEntries.ownerBirdsHint')}
          onPress={() => {
            onClose();
            onSearchOwner(ownerName);
          }}
        />
      </ListGroup>
    </ModalSheet>
  );
}
