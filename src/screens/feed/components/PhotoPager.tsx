import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {IconButton} from '../../../components/buttons/IconButton';
import {
  ChevronLeftGlyph,
  ChevronRightGlyph,
} from '../../../components/icons/glyphs';

interface PhotoPagerProps {
  index: number;
  count: number;
  onChange: (index: number) => void;
}

/** The position in the viewer, with buttons as an alternative to swiping. */
export function PhotoPager({
  index,
  count,
  onChange,
}: PhotoPagerProps): ReactNode {
  const {t} = useTranslation();
  if (count < 2) {
    return <View className="h-11" />;
  }
  return (
    <View className="flex-row items-center justify-center gap-5">
      <IconButton
        icon={ChevronLeftGlyph}
        label={t('feed.previousPhoto')}
        variant="overlay"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText
        variant="headline"
        aria-live="polite"
        className="min-w-14 text-center">
        {`${index + 1} / ${count}`}
      </AppText>
      <IconButton
        icon={ChevronRightGlyph}
        label={t('feed.nextPhoto')}
        variant="overlay"
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}
