import {Fragment, type ReactNode} from 'react';
import {AppText} from '../base/AppText';
import {Card} from '../base/Card';
import {Divider} from '../base/Divider';
import {Touchable} from '../base/Touchable';
import type {Option} from '../buttons/SegmentedControl';
import {CheckGlyph} from '../icons/glyphs';
import {IconCircle} from '../icons/IconCircle';
import {ModalSheet} from './ModalSheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
}

/** Lets the user pick one option, then closes. */
export function OptionSheet<Value extends string | number>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={title}>
      <Card role="radiogroup" className="px-4 py-1">
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {index > 0 && <Divider />}
            <Touchable
              role="radio"
              aria-checked={option.value === value}
              className="min-h-14 flex-row items-center gap-3 py-2"
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}>
              <AppText variant="bodyLarge" className="flex-1">
                {option.label}
              </AppText>
              {option.value === value && (
                <IconCircle icon={CheckGlyph} tone="primary" size={28} />
              )}
            </Touchable>
          </Fragment>
        ))}
      </Card>
    </ModalSheet>
  );
}
