import type {ReactNode} from 'react';
import {CardSegment} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import type {ResultEntry} from '../../../services/api/generated';
import {
  isLastPrizeWinner,
  isResultEntry,
  type ResultItem,
} from '../resultItems';
import {PrizeLine, ProvisionalLine} from './rowSeparators';

interface TableRowProps {
  items: ResultItem[];
  index: number;
  prizeCount: number | null;
  /** Their rows are highlighted, so they have no dividers. */
  myResults: ResultEntry[];
  children: ReactNode;
}

function isProvisional(item: ResultItem | undefined): boolean {
  return isResultEntry(item) && item.isProvisional;
}

/** Holds everything that depends on a row's neighbours, so that an insertion does not render the row again. */
export function TableRow({
  items,
  index,
  prizeCount,
  myResults,
  children,
}: TableRowProps): ReactNode {
  const [previousItem, item, nextItem] = [
    items[index - 1],
    items[index],
    items[index + 1],
  ];
  const isFirstProvisional =
    isProvisional(item) && !isProvisional(previousItem);
  const followsPrizeLine =
    prizeCount !== null && isLastPrizeWinner(previousItem, item, prizeCount);
  const touchesHighlight = [previousItem, item].some(
    row => isResultEntry(row) && myResults.some(({id}) => id === row.id),
  );
  const hasDivider =
    !isFirstProvisional && !followsPrizeLine && !touchesHighlight;
  return (
    <CardSegment
      isFirst={false}
      isLast={!nextItem}
      className={nextItem ? 'px-1' : 'px-1 pb-1'}>
      {isFirstProvisional && <ProvisionalLine />}
      {hasDivider && <Divider className="mx-3" />}
      {children}
      {prizeCount !== null && isLastPrizeWinner(item, nextItem, prizeCount) && (
        <PrizeLine prizeCount={prizeCount} />
      )}
    </CardSegment>
  );
}
