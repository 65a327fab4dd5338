import { stayingPlace, STAY_REASONS, type UndoPreview } from '@vitrine/domain/collections/import_undo';
import { countOf, formatCount } from '@vitrine/domain/core/wording';

const NAMED = 3;

export function undoEffects({ added, edited, changed, staying }: UndoPreview): string {
  const goes = [
    added > 0 &&
      `${countOf(added, 'item')} will move to the Trash. You have edited ${edited || 'none'} of them since.`,
    changed > 0 && `${countOf(changed, 'item')} will change back.`,
    added + changed === 0 && 'No item will change.',
  ];
  const stays = [
    `${countOf(staying.count, 'item')} will stay:`,
    ...staying.items
      .slice(0, NAMED)
      .map((item) => `• ${item.title}, in ${stayingPlace(item)}. ${STAY_REASONS[item.reason]}.`),
    staying.count > NAMED && `• and ${formatCount(staying.count - NAMED)} more`,
  ];
  const text = goes.filter(Boolean).join(' ');
  return staying.count > 0 ? `${text}\n\n${stays.filter(Boolean).join('\n')}` : text;
}
