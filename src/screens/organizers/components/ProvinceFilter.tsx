import {clsx} from 'clsx';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {Touchable} from '../../../components/base/Touchable';
import {Button} from '../../../components/buttons/Button';
import {BUTTON_VARIANTS} from '../../../components/buttons/buttonVariants';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {RowSkeleton} from '../../../components/feedback/Skeleton';
import {ChevronDownGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import {useProvinceCounts} from '../../../hooks/organizers/useOrganizerDirectory';
import {formatProvince} from '../../../services/provinceNames';
import {ProvinceChecklist} from './ProvinceChecklist';

interface ProvinceFilterProps {
  /** Empty selects every province. */
  value: string[];
  onChange: (provinces: string[]) => void;
}

export function ProvinceFilter({
  value,
  onChange,
}: ProvinceFilterProps): ReactNode {
  const {t} = useTranslation();
  const query = useProvinceCounts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('organizers.provinceFilter.title');
  const allLabel = t('organizers.provinceFilter.all');
  const summary =
    value.map(formatProvince).join(t('organizers.provinceFilter.separator')) ||
    allLabel;
  const {className, color} =
    BUTTON_VARIANTS[value.length > 0 ? 'selected' : 'outline'];

  function clearSelection(): void {
    onChange([]);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${summary}`}
        className={clsx(
          'min-h-11 shrink flex-row items-center gap-1.5 rounded-full px-3.5',
          className,
        )}
        onPress={() => setIsSheetOpen(true)}>
        <Icon icon={Location} size={18} color={color} />
        <AppText
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          variant="bodyStrong"
          color={color}
          numberOfLines={1}
          className="shrink">
          {summary}
        </AppText>
        <Icon icon={ChevronDownGlyph} size={16} color={color} />
      </Touchable>
      <ModalSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}>
        {query.data ? (
          <ProvinceChecklist
            provinceCounts={query.data}
            value={value}
            onChange={onChange}
          />
        ) : (
          <QueryFallback
            isCompact
            query={query}
            skeleton={<RowSkeleton count={2} />}
          />
        )}
        <Button
          label={t('organizers.provinceFilter.apply')}
          onPress={() => setIsSheetOpen(false)}
        />
        <Button
          label={allLabel}
          variant="outline"
          size="medium"
          onPress={clearSelection}
        />
      </ModalSheet>
    </>
  );
}
