import {t} from 'i18next';
import type {Option} from '../../../components/buttons/SegmentedControl';
import type {ImportEncoding} from '../../../services/api/generated';
import {zImportEncoding} from '../../../services/api/generated/zod.gen';

export function listEncodingOptions(): Option<ImportEncoding>[] {
  return zImportEncoding.options.map(value => ({
    value,
    label: t(`imports.encodings.${value}`),
  }));
}
