import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Divider} from '../../../components/base/Divider';
import {Button} from '../../../components/buttons/Button';
import {formatCount} from '../../../utils/numberFormat';

const EXPANSION_ROW_COUNT = 50;

interface ExpandableRowsProps<Item> {
  items: Item[];
  /** The number of items in the file; the server lists only the first ones. */
  totalCount: number;
  initialCount: number;
  renderItem: (item: Item) => ReactNode;
}

/** Rows below a card's heading. Only the first are shown, so the cards and buttons after them stay in reach. */
export function ExpandableRows<Item>({
  items,
  totalCount,
  initialCount,
  renderItem,
}: ExpandableRowsProps<Item>): ReactNode {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const canExpand = visibleCount < items.length;
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>
          <Divider />
          {renderItem(item)}
        </Fragment>
      ))}
      {canExpand && (
        <Button
          label={t('imports.showMore', {
            total: formatCount(totalCount - visibleCount),
          })}
          variant="plain"
          size="small"
          onPress={() => setVisibleCount(visibleCount + EXPANSION_ROW_COUNT)}
        />
      )}
      {!canExpand && totalCount > items.length && (
        <AppText
          variant="label"
          color="textSecondary"
          className="py-3 text-center">
          {t('imports.unlistedCount', {
            total: formatCount(totalCount - items.length),
          })}
        </AppText>
      )}
    </>
  );
}
