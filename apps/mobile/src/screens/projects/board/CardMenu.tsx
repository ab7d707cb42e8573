import type { Board, ProjectCard } from '@slatebook/contracts';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAfterId } from '../../../api/board-updates';
import { ActionSheet, buildMoveActions } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { StatusSheet } from '../components/StatusSheet';
import { useMoveProject } from '../useMoveProject';

interface CardMenuProps {
  board: Board;
  /** The menu shows while there is a card. */
  card: ProjectCard | undefined;
  onClose(): void;
}

/** Everything that a drag does, without a gesture. */
export function CardMenu({ board, card, onClose }: CardMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const moveProject = useMoveProject();
  const [movingCard, setMovingCard] = useState<ProjectCard>();
  const cards = board.columns.find(({ status }) => status === card?.status)?.results ?? [];
  const index = cards.findIndex(({ id }) => id === card?.id);

  function moveToIndex(newIndex: number): void {
    if (card)
      moveProject(card, { status: card.status, afterId: getAfterId(cards, card.id, newIndex) });
  }

  return (
    <>
      <ActionSheet
        title={card?.title ?? ''}
        isVisible={card !== undefined}
        onClose={onClose}
        actions={[
          {
            label: t('projects.move.to'),
            icon: ArrowRightLeft,
            onPress: () => setMovingCard(card),
          },
          index > 1 && {
            label: t('projects.move.toTop'),
            icon: ArrowUpToLine,
            onPress: () => moveToIndex(0),
          },
          ...buildMoveActions(index, cards.length, moveToIndex),
          {
            label: t('projects.details.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('ProjectEditor', { projectId: card?.id }),
          },
        ]}
      />
      <StatusSheet project={movingCard} onClose={() => setMovingCard(undefined)} />
    </>
  );
}
