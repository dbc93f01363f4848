import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {ChevronRightGlyph} from '../icons/glyphs';
import {Icon} from '../icons/Icon';

export function SectionHeader({
  title,
  onSeeAll,
}: {
  title: string;
  onSeeAll?: () => void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center gap-2 px-1">
      <AppText role="heading" variant="titleSmall" className="flex-1">
        {title}
      </AppText>
      {onSeeAll && (
        <Touchable
          aria-label={`${t('common.seeAll')}: ${title}`}
          onPress={onSeeAll}
          className="min-h-11 flex-row items-center gap-1 pl-3">
          <AppText
            variant="bodyStrong"
            color="textAccent"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('common.seeAll')}
          </AppText>
          <Icon icon={ChevronRightGlyph} size={16} color="textAccent" />
        </Touchable>
      )}
    </View>
  );
}

/** A quiet heading between the groups of a list. */
export function GroupLabel({label}: {label: string}): ReactNode {
  return (
    <AppText
      role="heading"
      variant="bodyStrong"
      color="textSecondary"
      className="px-1 pb-2 pt-1">
      {label}
    </AppText>
  );
}
