import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useLayoutSize} from '../../hooks/device/useLayoutSize';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {BackButton} from './BackButton';

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shown at the right. */
  action?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  action,
}: StackHeaderProps): ReactNode {
  const [actionSize, handleActionLayout] = useLayoutSize();
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4">
      {/* As wide as the action, which centres the title, and the first to shrink for a long one. */}
      <View
        className="min-w-11 shrink-[100]"
        style={{width: actionSize?.width}}>
        <BackButton />
      </View>
      <View className="shrink grow">
        {title !== undefined && (
          <AppText
            role="heading"
            variant="titleSmall"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="text-center">
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText
            variant="labelSmall"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="text-center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View
        onLayout={handleActionLayout}
        className="min-w-11 flex-row items-center justify-end gap-2">
        {action}
      </View>
    </View>
  );
}
