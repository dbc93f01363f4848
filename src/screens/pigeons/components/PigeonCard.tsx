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
import type {MyPigeon} from '../../../hooks/pigeons/useMyPigeons';

export function PigeonCard({pigeon}: {pigeon: MyPigeon}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const traits = [
    pigeon.sex !== 'unknown' && t(`pigeons.sexes.${pigeon.sex}`),
    pigeon.color,
  ]
    .filter(Boolean)
    .join(' · ');
  const detailLines = [pigeon.name && pigeon.ringNumber, traits].filter(
    Boolean,
  );
  return (
    <TouchableCard
      className="flex-row items-center gap-3 p-2 pr-4"
      onPress={() => navigation.navigate('PigeonForm', {pigeonId: pigeon.id})}>
      <PigeonPhoto photo={pigeon.photo} size={72} />
      <View className="flex-1">
        <AppText variant="headline" numberOfLines={2}>
          {pigeon.name ?? pigeon.ringNumber}
        </AppText>
        {detailLines.map(line => (
          <AppText
            key={line}
            variant="label"
            color="textSecondary"
            numberOfLines={1}>
            {line}
          </AppText>
        ))}
        {pigeon.isQueued && <QueuedLabel />}
      </View>
      <Icon icon={ChevronRightGlyph} size={18} color="textSecondary" />
    </TouchableCard>
  );
}
