import type { ProjectCard } from '@slatebook/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { findDisplayedPlacement, useSendMove } from '../../api/board-api';
import type { Placement, ProjectMove } from '../../api/board-updates';
import { getErrorMessage } from '../../api/error-messages';
import { i18n } from '../../i18n';
import { showErrorToast, showToast } from '../../stores/toast-store';

export type MoveProject = (project: ProjectCard, placement: Placement) => void;

function showMoveError(error: Error, { project }: ProjectMove): void {
  showErrorToast(
    i18n.t('projects.move.failed', { title: project.title, reason: getErrorMessage(error) }),
  );
}

/** Moves a project optimistically and offers Undo. */
export function useMoveProject(): MoveProject {
  const client = useQueryClient();
  const { mutate: sendMove } = useSendMove(showMoveError);
  return useCallback(
    (project, placement) => {
      const previousPlacement = findDisplayedPlacement(client, project.id) ?? {
        status: project.status,
        afterId: null,
      };
      sendMove({ project, ...placement });
      const key = placement.status === project.status ? 'reordered' : 'moved';
      showToast({
        message: i18n.t(`projects.move.${key}`, {
          title: project.title,
          status: i18n.t(`projects.status.${placement.status}`),
        }),
        action: {
          label: i18n.t('common.actions.undo'),
          onPress: () => sendMove({ project, ...previousPlacement }),
        },
      });
    },
    [client, sendMove],
  );
}
