import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ChevronRightGlyph} from '../icons/glyphs';
import {Icon} from '../icons/Icon';
import {AppText, COMPACT_FONT_SCALE} from './AppText';
import {Touchable} from './Touchable';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  onPress?: () => void;
}

function StatColumn({
  label,
  value,
  unit,
  onPress,
  hasDivider,
}: Stat & {hasDivider: boolean}): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      onPress={onPress}
      className={clsx(
        'min-h-11 shrink grow',
        hasDivider && 'border-l border-divider pl-3',
      )}>
      <View className="flex-row items-center gap-0.5">
        <AppText
          variant="labelSmall"
          color={onPress ? 'textAccent' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink">
          {label}
        </AppText>
        {onPress && (
          <Icon icon={ChevronRightGlyph} size={13} color="textAccent" />
        )}
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <AppText
          variant="titleSmall"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {value}
        </AppText>
        {unit !== undefined && (
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {unit}
          </AppText>
        )}
      </View>
    </Container>
  );
}

export function StatGroup({stats}: {stats: Stat[]}): ReactNode {
  return (
    <View className="flex-row gap-2">
      {stats.map((stat, index) => (
        <StatColumn key={stat.label} {...stat} hasDivider={index > 0} />
      ))}
    </View>
  );
}
