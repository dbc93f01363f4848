import ProfileRemove from 'iconsax-react-nativejs/dist/esm/ProfileRemove';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useUserId} from '../../hooks/account/useUserId';
import {useModeration} from '../../hooks/moderation/useModeration';
import type {UserSummary} from '../../services/api/generated';
import {zReportReason} from '../../services/api/generated/zod.gen';
import type {ReportTarget} from '../../store/actions/moderationActions';
import {ListGroup, ListRow} from '../base/ListRow';
import {Touchable} from '../base/Touchable';
import {createStrokeGlyph} from '../icons/glyphs';
import {Icon} from '../icons/Icon';
import {ModalSheet} from '../sheets/ModalSheet';
import {OptionSheet} from '../sheets/OptionSheet';

const EllipsisGlyph = createStrokeGlyph('M5 12h.01M12 12h.01M19 12h.01', 3.4);

interface ContentMenuProps {
  target: ReportTarget;
  /** Report and Block are left out when this is the signed-in user. */
  author: UserSummary;
  canBlock?: boolean;
  deleteAction?: {label: string; onPress: () => Promise<void>};
}

/** The button and sheet that report, block or delete for a post, a comment or a profile. */
export function ContentMenu({
  target,
  author,
  canBlock = true,
  deleteAction,
}: ContentMenuProps): ReactNode {
  const {t} = useTranslation();
  const {sendReport, confirmBlock} = useModeration();
  const isOwnContent = useUserId() === author.id;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);

  function selectItem(runItem: () => unknown): void {
    setIsMenuOpen(false);
    runItem();
  }

  return (
    <>
      <Touchable
        aria-label={t(`moderation.menu.${target.targetType}`, {
          name: target.authorName,
        })}
        onPress={() => setIsMenuOpen(true)}
        className="h-11 w-11 items-center justify-center">
        <Icon icon={EllipsisGlyph} color="textSecondary" />
      </Touchable>
      <ModalSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={target.authorName}>
        <ListGroup>
          {!isOwnContent && (
            <ListRow
              icon={Warning2}
              tone="warning"
              label={t(`moderation.report.${target.targetType}`)}
              onPress={() => selectItem(() => setIsReportOpen(true))}
            />
          )}
          {!isOwnContent && canBlock && (
            <ListRow
              icon={ProfileRemove}
              tone="danger"
              label={t('moderation.blockPerson')}
              onPress={() => selectItem(() => confirmBlock(author))}
            />
          )}
          {deleteAction && (
            <ListRow
              icon={Trash}
              tone="danger"
              label={deleteAction.label}
              onPress={() => selectItem(deleteAction.onPress)}
            />
          )}
        </ListGroup>
      </ModalSheet>
      <OptionSheet
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
        title={t('moderation.reasonTitle')}
        options={zReportReason.options.map(value => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
        onSelect={reason => void sendReport(target, reason)}
      />
    </>
  );
}
