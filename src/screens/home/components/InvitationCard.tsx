import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {BrandGradient} from '../../../components/artwork/BrandGradient';
import {StandingPigeon} from '../../../components/artwork/StandingPigeon';
import {AppText} from '../../../components/base/AppText';
import {ThemeScope} from '../../../components/base/ThemeScope';
import {Button} from '../../../components/buttons/Button';
import {useRequireSignIn} from '../../../hooks/account/useRequireSignIn';
import {useIsSignedIn} from '../../../hooks/account/useUserId';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import {useLayoutSize} from '../../../hooks/device/useLayoutSize';

/** Replaces the live card while there is no race to show. */
export function InvitationCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isNarrowScreen = useIsNarrowScreen();
  const [size, handleLayout] = useLayoutSize();
  const action = useIsSignedIn()
    ? {
        label: t('pigeons.title'),
        onPress: () => navigation.navigate('MyPigeons'),
      }
    : {label: t('signIn.title'), onPress: () => void requireSignIn()};
  return (
    <ThemeScope colorScheme="dark">
      <View
        onLayout={handleLayout}
        className="gap-1 overflow-hidden rounded-large bg-overlay p-4">
        {size && (
          <View aria-hidden className="absolute inset-0">
            <Svg {...size}>
              <BrandGradient {...size} radius={0} />
            </Svg>
          </View>
        )}
        <AppText role="heading" variant="titleMedium">
          {t('liveCard.invitationTitle')}
        </AppText>
        <View className="flex-row items-end gap-2">
          <View className="flex-1 items-start gap-4">
            <AppText color="onOverlaySecondary">
              {t('liveCard.invitationMessage')}
            </AppText>
            <Button {...action} variant="primary" size="small" />
          </View>
          <StandingPigeon width={isNarrowScreen ? 72 : 112} />
        </View>
      </View>
    </ThemeScope>
  );
}
