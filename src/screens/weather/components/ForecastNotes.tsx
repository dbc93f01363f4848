import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Touchable} from '../../../components/base/Touchable';
import {showErrorToast} from '../../../services/toast';

const LICENSE = {
  name: 'CC BY 4.0',
  url: 'https://creativecommons.org/licenses/by/4.0/',
};

/** Explains the estimate. MET Norway's licence requires the credit, the link and the statement that data was changed. */
export function ForecastNotes(): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="px-1 pt-1">
      <AppText variant="labelSmall" color="textSecondary">
        {t('weather.estimateNote')}
      </AppText>
      <Touchable
        role="link"
        onPress={() => void Linking.openURL(LICENSE.url).catch(showErrorToast)}
        className="min-h-11 justify-center pt-2">
        <AppText variant="labelSmall" color="textSecondary">
          {t('weather.attribution')} ·{' '}
          <AppText variant="badge" color="textAccent" className="underline">
            {LICENSE.name}
          </AppText>
        </AppText>
      </Touchable>
    </View>
  );
}
