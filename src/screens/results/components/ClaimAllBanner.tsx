import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/buttons/Button';
import {formatCount} from '../../../utils/numberFormat';

export function ClaimAllBanner({
  claimableCount,
  onClaimAll,
}: {
  claimableCount: number;
  onClaimAll: () => void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-large border border-border bg-secondarySubtle p-2 pl-4">
      <AppText variant="label" color="textAccent" className="flex-1">
        {t('results.claimableCount', {total: formatCount(claimableCount)})}
      </AppText>
      <Button label={t('results.claimAll')} size="small" onPress={onClaimAll} />
    </View>
  );
}
