import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/buttons/IconButton';
import {ChevronUpGlyph} from '../../../components/icons/glyphs';

/** Floats at the top centre of its parent. */
export function ScrollToTopButton({onPress}: {onPress: () => void}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="absolute top-2 self-center">
      <IconButton
        icon={ChevronUpGlyph}
        label={t('results.scrollToTop')}
        variant="action"
        onPress={onPress}
      />
    </View>
  );
}
