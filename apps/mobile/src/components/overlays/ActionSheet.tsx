import { tones, type Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeferredAction } from '../../hooks/useDeferredAction';
import { RowGroup } from '../Card';
import { IconTile } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  tone?: Tone;
  isDestructive?: boolean;
  /** Actions are disabled while offline unless this is set. */
  worksOffline?: boolean;
  /** Runs after the sheet has closed. */
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  /** `false` entries are skipped, so an action can be conditional. */
  actions: (SheetAction | false)[];
  isVisible: boolean;
  onClose(): void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { deferAction, runDeferredAction } = useDeferredAction();
  return (
    <Sheet onHidden={runDeferredAction} {...sheetProps}>
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              subtitleLineCount={3}
              titleColor={action.isDestructive ? tones.red.text : undefined}
              leading={
                <IconTile
                  icon={action.icon}
                  tone={action.isDestructive ? 'red' : (action.tone ?? 'slate')}
                />
              }
              requiresNetwork={!action.worksOffline}
              onPress={() => {
                deferAction(action.onPress);
                sheetProps.onClose();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

interface ActionMenuProps extends Pick<ActionSheetProps, 'title' | 'actions'> {
  label?: string;
  variant?: 'surface' | 'plain';
}

/** An ellipsis button with its `ActionSheet`. */
export function ActionMenu({ label, variant, ...sheetProps }: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label ?? t('common.actions.more')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
