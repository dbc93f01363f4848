import {t} from 'i18next';
import type {PositionFailure} from '../../hooks/device/useCurrentPosition';
import {getPlatform} from '../../platform/appPlatform';
import {showErrorToast} from '../../services/toast';

type SettingsFailure = Exclude<PositionFailure, 'unavailable'>;

function openSettings(failure: SettingsFailure): Promise<void> {
  const {permissions} = getPlatform();
  return failure === 'servicesOff'
    ? permissions.openLocationSettings()
    : permissions.openSettings();
}

/** Returns a Banner link to the system settings page that resolves `failure`. */
export function createLocationSettingsLink(failure: SettingsFailure): {
  label: string;
  onPress: () => void;
} {
  return {
    label: t('common.settings'),
    onPress: () => void openSettings(failure).catch(showErrorToast),
  };
}
