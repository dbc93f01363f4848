import {CommonActions, useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/buttons/IconButton';
import {ShareButton} from '../../../components/buttons/ShareButton';
import {PlusGlyph} from '../../../components/icons/glyphs';
import type {MyPigeon} from '../../../hooks/pigeons/useMyPigeons';
import type {Career} from '../../../services/api/generated';
import {PostResultButton} from './PostResultButton';

interface PigeonActionsProps extends Career {
  /** Undefined when the ring is not one of the user's pigeons. */
  pigeon: MyPigeon | undefined;
}

export function PigeonActions({
  ringNumber,
  races,
  pigeon,
}: PigeonActionsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function editPigeon(pigeonId: string): void {
    // The form can change the ring, so this screen tracks the pigeon by id from here on.
    navigation.dispatch(CommonActions.setParams({pigeonId}));
    navigation.navigate('PigeonForm', {pigeonId});
  }

  return (
    <>
      <ShareButton
        text={t('career.shareText', {ringNumber})}
        linkPath={`rings/${encodeURIComponent(ringNumber)}`}
      />
      {pigeon ? (
        <>
          <PostResultButton pigeon={pigeon} races={races} />
          <IconButton
            icon={Edit2}
            label={t('pigeons.edit')}
            onPress={() => editPigeon(pigeon.id)}
          />
        </>
      ) : (
        <IconButton
          icon={PlusGlyph}
          label={t('ownerPigeons.action')}
          onPress={() => navigation.navigate('PigeonForm', {ringNumber})}
        />
      )}
    </>
  );
}
