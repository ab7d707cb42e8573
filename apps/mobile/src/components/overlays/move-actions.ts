import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { i18n } from '../../i18n';
import type { SheetAction } from './ActionSheet';

/** Move up and Move down, where possible, for the item at `index`. An `index` of -1 has neither. */
export function buildMoveActions(
  index: number,
  itemCount: number,
  onMove: (toIndex: number) => void,
): SheetAction[] {
  if (index < 0) return [];
  return [
    { label: i18n.t('common.actions.moveUp'), icon: ArrowUp, toIndex: index - 1 },
    { label: i18n.t('common.actions.moveDown'), icon: ArrowDown, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount)
    .map(({ toIndex, ...action }) => ({ ...action, onPress: () => onMove(toIndex) }));
}
