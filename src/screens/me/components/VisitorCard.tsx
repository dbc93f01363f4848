import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StandingPigeon} from '../../../components/artwork/StandingPigeon';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Button} from '../../../components/buttons/Button';
import {useRequireSignIn} from '../../../hooks/account/useRequireSignIn';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';

export function VisitorCard(): ReactNode {
  const {t} = useTranslation();
  const requireSignIn = useRequireSignIn();
  const isNarrowScreen = useIsNarrowScreen();
  const invitation = (
    <AppText color="textSecondary">{t('signIn.invitation')}</AppText>
  );
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <AppText variant="titleMedium">{t('me.visitorTitle')}</AppText>
          {!isNarrowScreen && invitation}
        </View>
        <View className="h-[104px] w-[104px] items-center justify-center rounded-full bg-primarySubtle">
          <StandingPigeon width={96} />
        </View>
      </View>
      {isNarrowScreen && invitation}
      <Button label={t('signIn.title')} onPress={() => void requireSignIn()} />
    </Card>
  );
}
