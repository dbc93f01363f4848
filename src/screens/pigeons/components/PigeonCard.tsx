import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {TouchableCard} from '../../../components/base/Card';
import {QueuedLabel} from '../../../components/feedback/QueuedLabel';
import {ChevronRightGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {PigeonPhoto} from '../../../components/pigeons/PigeonPhoto';
import {RingText} from '../../../components/pigeons/RingText';
import type {MyPigeon} from '../../../hooks/pigeons/useMyPigeons';
import {formatPigeonTraits} from '../pigeonTraits';

export function PigeonCard({pigeon}: {pigeon: MyPigeon}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const traits = formatPigeonTraits(pigeon, t);

  function openPigeon(): void {
    // The server has not checked a queued ring, so it has no career yet.
    if (pigeon.isQueued) {
      navigation.navigate('PigeonForm', {pigeonId: pigeon.id});
    } else {
      navigation.navigate('PigeonDetail', {ringNumber: pigeon.ringNumber});
    }
  }

  return (
    <TouchableCard
      className="flex-row items-center gap-3 p-2 pr-4"
      onPress={openPigeon}>
      <PigeonPhoto photo={pigeon.photo} size={72} />
      <View className="flex-1">
        {pigeon.name === null ? (
          <RingText>{pigeon.ringNumber}</RingText>
        ) : (
          <>
            <AppText variant="headline" numberOfLines={2}>
              {pigeon.name}
            </AppText>
            <RingText variant="label" color="textSecondary">
              {pigeon.ringNumber}
            </RingText>
          </>
        )}
        {traits !== '' && (
          <AppText variant="label" color="textSecondary" numberOfLines={2}>
            {traits}
          </AppText>
        )}
        {pigeon.isQueued && <QueuedLabel />}
      </View>
      <Icon icon={ChevronRightGlyph} size={18} color="textSecondary" />
    </TouchableCard>
  );
}
