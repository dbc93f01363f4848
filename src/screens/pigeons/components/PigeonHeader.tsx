import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StandingPigeon} from '../../../components/artwork/StandingPigeon';
import {AppText} from '../../../components/base/AppText';
import {QueuedLabel} from '../../../components/feedback/QueuedLabel';
import {PhotoImage} from '../../../components/media/PhotoImage';
import {RingText} from '../../../components/pigeons/RingText';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import {useLayoutSize} from '../../../hooks/device/useLayoutSize';
import type {MyPigeon} from '../../../hooks/pigeons/useMyPigeons';
import {formatPigeonTraits} from '../pigeonTraits';

const MAX_LARGE_NAME_LENGTH = 20;

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});

interface PigeonHeaderProps {
  ringNumber: string;
  pigeon: MyPigeon | undefined;
  /** The owner in the latest race, shown when the ring is not one of the user's pigeons. */
  ownerName: string | undefined;
}

function PigeonIllustration(): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} className="aspect-square w-[42%] self-end">
      <View className="absolute inset-2 rounded-full bg-surface opacity-70" />
      <View className="absolute left-0 top-1" style={styles.mirrored}>
        {size && <StandingPigeon width={size.width} />}
      </View>
    </View>
  );
}

export function PigeonHeader({
  ringNumber,
  pigeon,
  ownerName,
}: PigeonHeaderProps): ReactNode {
  const {t} = useTranslation();
  const name = pigeon?.name ?? t('career.unnamed');
  const isCompact = useIsNarrowScreen() || name.length > MAX_LARGE_NAME_LENGTH;
  const subtitle = pigeon ? formatPigeonTraits(pigeon, t) : (ownerName ?? '');
  return (
    <View className="flex-row gap-1">
      <View className="flex-1 items-start justify-center gap-0.5 pb-5 pl-1">
        <AppText
          role="heading"
          variant={isCompact ? 'titleMedium' : 'titleLarge'}
          className="self-stretch">
          {name}
        </AppText>
        {subtitle !== '' && (
          <AppText
            variant="bodyMedium"
            color="textSecondary"
            className="self-stretch">
            {subtitle}
          </AppText>
        )}
        <View className="mt-2 min-h-8 max-w-full justify-center rounded-small bg-primary px-2.5">
          <RingText selectable color="onPrimary" maxFontSizeMultiplier={1.2}>
            {ringNumber}
          </RingText>
        </View>
        {pigeon?.isQueued && <QueuedLabel />}
      </View>
      {pigeon?.photo ? (
        <PhotoImage
          photo={pigeon.photo}
          className="mb-3 aspect-square w-[38%] self-center rounded-extraLarge"
        />
      ) : (
        <PigeonIllustration />
      )}
    </View>
  );
}
