import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {ProgressBar} from '../../../components/base/ProgressBar';
import {Button} from '../../../components/buttons/Button';
import {FilterChip} from '../../../components/buttons/FilterChip';
import {Banner} from '../../../components/feedback/Banner';
import {CheckGlyph} from '../../../components/icons/glyphs';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ConnectionRequiredBanner} from '../../../components/organizers/ConnectionRequiredBanner';
import {useIsOnline} from '../../../hooks/device/useIsOnline';
import type {ImportMode} from '../../../hooks/imports/useImport';
import type {ImportReport} from '../../../services/api/generated';
import {showToast} from '../../../services/toast';
import {formatCount} from '../../../utils/numberFormat';
import type {StepProps} from './stepProps';

const MODES: ImportMode[] = ['merge', 'replace'];

/** When stored rows are absent from the file, no mode is preselected and the import waits for one. */
export function PreviewFooter({
  flow,
  selection,
  report,
}: StepProps & {report: ImportReport}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {rowCount, addedCount, changedCount, absentCount} = report;
  const [mode, setMode] = useState<ImportMode | undefined>(
    absentCount > 0 ? undefined : 'merge',
  );
  const rowCountValues = {count: rowCount, total: formatCount(rowCount)};

  function handleSaved(): void {
    showToast({message: t('imports.imported', rowCountValues)});
    navigation.goBack();
  }

  if (addedCount + changedCount + absentCount === 0) {
    return (
      <ScreenFooter>
        <Banner
          tone="positive"
          icon={CheckGlyph}
          message={t('imports.nothingNew')}
        />
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {absentCount > 0 && (
        <View role="radiogroup" className="flex-row items-center gap-2">
          <AppText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="labelStrong"
            className="flex-1 pl-1">
            {t('imports.absentChoice', {
              count: absentCount,
              total: formatCount(absentCount),
            })}
          </AppText>
          {MODES.map(value => (
            <FilterChip
              key={value}
              label={t(`imports.modes.${value}`)}
              isSelected={mode === value}
              onPress={() => setMode(value)}
            />
          ))}
        </View>
      )}
      <ConnectionRequiredBanner />
      {flow.saveMutation.isPending && (
        <ProgressBar
          fraction={flow.uploadFraction}
          label={t('imports.uploading')}
        />
      )}
      <Button
        label={
          mode === 'replace'
            ? t('imports.importAndRemove', {total: formatCount(absentCount)})
            : t('imports.importRows', rowCountValues)
        }
        variant={mode === 'replace' ? 'danger' : 'action'}
        isDisabled={!isOnline || !mode}
        isLoading={flow.saveMutation.isPending}
        onPress={() =>
          mode &&
          flow.saveMutation.mutate(
            {...selection, mode},
            {onSuccess: handleSaved},
          )
        }
      />
    </ScreenFooter>
  );
}
