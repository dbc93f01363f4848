import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MyRace} from '../../services/api/generated';
import {AppText} from '../base/AppText';
import {ClaimAllButton} from './ClaimAllButton';

interface ClaimAllBannerProps extends Pick<MyRace, 'race' | 'claimableCount'> {
  className: string;
}

export function ClaimAllBanner({
  race,
  claimableCount,
  className,
}: ClaimAllBannerProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 bg-secondarySubtle',
        className,
      )}>
      <AppText variant="label" color="textAccent" className="flex-1">
        {t('claims.claimable', {count: claimableCount})}
      </AppText>
      <ClaimAllButton race={race} claimableCount={claimableCount} />
    </View>
  );
}
