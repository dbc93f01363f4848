import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSyncStatus} from '../../hooks/actionQueue/useSyncStatus';
import {getLastUpdateTimeMs} from '../../services/queryClient';
import {computeDayOffset, formatInstant} from '../../services/timeFormat';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {Divider} from '../base/Divider';
import {ThemeScope} from '../base/ThemeScope';
import {Touchable} from '../base/Touchable';
import {ChevronDownGlyph, ChevronUpGlyph, OfflineGlyph} from '../icons/glyphs';
import {Icon} from '../icons/Icon';
import {QueuedActionRow} from './QueuedActionRow';

function LastUpdateLabel(): ReactNode {
  const {t} = useTranslation();
  const [timeMs] = useState(getLastUpdateTimeMs);
  if (timeMs === 0) {
    return null;
  }
  return (
    <AppText
      variant="label"
      color="onOverlaySecondary"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {t('offline.updatedAt', {
        time: formatInstant(
          timeMs,
          computeDayOffset(timeMs) === 0 ? 'time' : 'monthDay',
        ),
      })}
    </AppText>
  );
}

/** Shown while the phone is offline or an action is stuck; it expands to the queued actions. */
export function OfflineBar(): ReactNode {
  const {t} = useTranslation();
  const {problem, actions, failedCount} = useSyncStatus();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!problem) {
    return null;
  }
  const hasActions = actions.length > 0;
  return (
    <View className="mb-2.5 overflow-hidden rounded-large bg-surfaceRaised">
      <ThemeScope colorScheme="dark">
        <Touchable
          aria-expanded={isExpanded}
          disabled={!hasActions}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-[52px] flex-row items-center gap-2.5 bg-overlay px-4 py-2">
          <Icon
            icon={problem === 'failed' ? Danger : OfflineGlyph}
            color="textWarning"
          />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
            <AppText
              variant="headline"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`offline.status.${problem}`)}
            </AppText>
            {problem === 'offline' && <LastUpdateLabel />}
          </View>
          {hasActions && (
            <>
              <AppText
                variant="label"
                color={failedCount > 0 ? 'textDanger' : 'textWarning'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {failedCount > 0
                  ? t('offline.failedCount', {total: failedCount})
                  : t('offline.waitingCount', {total: actions.length})}
              </AppText>
              <Icon
                icon={isExpanded ? ChevronUpGlyph : ChevronDownGlyph}
                size={18}
              />
            </>
          )}
        </Touchable>
      </ThemeScope>
      {isExpanded && hasActions && (
        <ScrollView
          className="max-h-72"
          contentContainerClassName="px-4 pb-1.5 pt-3">
          {failedCount < actions.length && (
            <AppText color="textSecondary">{t('offline.queueHint')}</AppText>
          )}
          {actions.map((action, index) => (
            <Fragment key={action.id}>
              {index > 0 && <Divider className="ml-[50px]" />}
              <QueuedActionRow action={action} />
            </Fragment>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
