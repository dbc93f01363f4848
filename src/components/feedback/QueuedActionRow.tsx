import {useLinkTo} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeProblem} from '../../services/errorMessages';
import {formatInstant} from '../../services/timeFormat';
import {removeAction} from '../../store/actionQueue/actionQueueStore';
import {useSendProgressStore} from '../../store/actionQueue/sendAction';
import {
  getActionDefinition,
  type QueuedAction,
} from '../../store/actions/queuedAction';
import {requestConfirmation} from '../../store/confirmationStore';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {Button} from '../buttons/Button';
import {IconButton} from '../buttons/IconButton';
import {CloseGlyph} from '../icons/glyphs';
import {IconCircle} from '../icons/IconCircle';

export function QueuedActionRow({action}: {action: QueuedAction}): ReactNode {
  const {t} = useTranslation();
  const linkTo = useLinkTo();
  const isSending = useSendProgressStore(state => state.actionId === action.id);
  const definition = getActionDefinition(action.type);
  const {icon, title, subject} = definition.describeAction(action.payload);
  const editPath = definition.getEditPath?.(action.id, action.payload);

  async function discardAction(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('offline.discardTitle'),
      message: `${title} · ${subject}`,
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeAction(action.id);
    }
  }

  return (
    <View className="gap-1 py-2">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone={action.failure ? 'danger' : 'warning'} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="label" color="textSecondary" numberOfLines={2}>
            {subject}
          </AppText>
        </View>
        <View className="flex-row items-center">
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatInstant(action.createdAt, 'time')}
          </AppText>
          {!action.failure && (
            <View className="-mr-3">
              <IconButton
                icon={CloseGlyph}
                label={`${t('common.discard')}: ${title}`}
                variant="plain"
                isLoading={isSending}
                onPress={() => void discardAction()}
              />
            </View>
          )}
        </View>
      </View>
      {action.failure && (
        <View className="gap-2 pl-[50px]">
          <AppText variant="label" color="textDanger">
            {describeProblem(action.failure)}
          </AppText>
          <View className="flex-row flex-wrap gap-2">
            {editPath !== undefined && (
              <Button
                label={t('common.edit')}
                size="small"
                onPress={() => linkTo(`/${editPath}`)}
              />
            )}
            <Button
              label={t('common.discard')}
              size="small"
              variant="dangerOutline"
              onPress={() => void discardAction()}
            />
          </View>
        </View>
      )}
    </View>
  );
}
