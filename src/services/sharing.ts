import {LINK_PREFIX} from '../constants/links';
import {getPlatform} from '../platform/appPlatform';
import {showErrorToast} from './toast';

/** Opens the system share sheet with `text` above the app link to `linkPath`. */
export function shareLink(text: string, linkPath: string): void {
  getPlatform()
    .shareSheet.shareText(`${text}\n${LINK_PREFIX}${linkPath}`)
    .catch(showErrorToast);
}
