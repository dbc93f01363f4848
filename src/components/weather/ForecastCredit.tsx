import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {showErrorToast} from '../../services/toast';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {Touchable} from '../base/Touchable';

const LICENSE = {
  name: 'CC\u00a0BY\u00a04.0',
  url: 'https://creativecommons.org/licenses/by/4.0/',
};

/** MET Norway's licence requires the credit, the link and the statement that data was changed wherever a forecast appears. */
export function ForecastCredit(): ReactNode {
  const {t} = useTranslation();
  return (
    <Touchable
      role="link"
      onPress={() => void Linking.openURL(LICENSE.url).catch(showErrorToast)}
      className="min-h-11 justify-center p-1 pt-2">
      <AppText
        variant="labelSmall"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('weather.attribution')} ·{' '}
        <AppText
          variant="badge"
          color="textAccent"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="underline">
          {LICENSE.name}
        </AppText>
      </AppText>
    </Touchable>
  );
}
