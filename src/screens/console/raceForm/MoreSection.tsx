import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {TouchableCard} from '../../../components/base/Card';
import {
  ChevronDownGlyph,
  ChevronUpGlyph,
} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {IconCircle} from '../../../components/icons/IconCircle';

interface MoreSectionProps {
  /** Expands the section, which then stays open while the error is corrected. */
  hasError: boolean;
  children: ReactNode;
}

export function MoreSection({hasError, children}: MoreSectionProps): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <>
      <TouchableCard
        aria-label={t('raceForm.more')}
        accessibilityHint={t('raceForm.moreHint')}
        aria-expanded={isExpanded}
        className="flex-row items-center gap-3 px-4 py-3"
        onPress={() => setIsExpanded(!isExpanded)}>
        <IconCircle icon={Setting4} />
        <View className="flex-1">
          <AppText variant="headline">{t('raceForm.more')}</AppText>
          <AppText variant="label" color="textSecondary">
            {t('raceForm.moreHint')}
          </AppText>
        </View>
        <Icon
          icon={isExpanded ? ChevronUpGlyph : ChevronDownGlyph}
          size={18}
          color="textSecondary"
        />
      </TouchableCard>
      {isExpanded && children}
    </>
  );
}
