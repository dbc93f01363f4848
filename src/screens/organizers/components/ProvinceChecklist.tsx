import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {Touchable} from '../../../components/base/Touchable';
import {BUTTON_VARIANTS} from '../../../components/buttons/buttonVariants';
import {CheckGlyph, PlusGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import type {ProvinceCount} from '../../../services/api/generated';
import {formatProvince} from '../../../services/provinceNames';
import {formatCount} from '../../../utils/numberFormat';

interface ProvinceChecklistProps {
  provinceCounts: ProvinceCount[];
  value: string[];
  onChange: (provinces: string[]) => void;
}

export function ProvinceChecklist({
  provinceCounts,
  value,
  onChange,
}: ProvinceChecklistProps): ReactNode {
  const {t} = useTranslation();
  if (provinceCounts.length === 0) {
    return (
      <AppText
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        color="textSecondary"
        className="text-center">
        {t('organizers.provinceFilter.empty')}
      </AppText>
    );
  }
  return (
    <View className="my-1.5 flex-row flex-wrap gap-2">
      {provinceCounts.map(({province, organizerCount}) => {
        const isChecked = value.includes(province);
        const {className, color, style} =
          BUTTON_VARIANTS[isChecked ? 'selected' : 'raised'];
        return (
          <Touchable
            key={province}
            role="checkbox"
            aria-checked={isChecked}
            style={style}
            className={clsx(
              'min-h-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-full pl-3 pr-4',
              className,
            )}
            onPress={() =>
              onChange(
                isChecked
                  ? value.filter(name => name !== province)
                  : [...value, province],
              )
            }>
            <Icon
              icon={isChecked ? CheckGlyph : PlusGlyph}
              size={16}
              color={color}
            />
            <AppText
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="bodyMedium"
              color={color}
              className="shrink">
              {formatProvince(province)}
            </AppText>
            <AppText
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="labelSmall"
              color="textSecondary">
              {formatCount(organizerCount)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
