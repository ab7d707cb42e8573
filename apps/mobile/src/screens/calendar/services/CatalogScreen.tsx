import type { Resource, Service } from '@slatebook/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListQuery } from '../../../api/queries';
import {
  useDeleteCatalogItem,
  useRestoreCatalogItem,
  type CatalogName,
} from '../../../api/services-api';
import {
  ActionMenu,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  type SheetAction,
} from '../../../components';
import { requestConfirmation } from '../../../stores/confirmation-store';

type CatalogItem = Service | Resource;

interface CatalogScreenProps<Item extends CatalogItem> {
  catalog: CatalogName;
  query: ListQuery<Item>;
  emptyIcon: LucideIcon;
  describeItem(item: Item): { subtitle: string; leading: ReactNode };
  /** Without `id`, opens the editor for a new item. */
  onEdit(id?: string): void;
}

/** The settings list of services or of resources. */
export function CatalogScreen<Item extends CatalogItem>({
  catalog,
  query,
  emptyIcon,
  describeItem,
  onEdit,
}: CatalogScreenProps<Item>) {
  const { t } = useTranslation();
  const deleteItem = useDeleteCatalogItem(catalog);
  const restoreItem = useRestoreCatalogItem(catalog);
  const addProps = {
    icon: Plus,
    label: t(`services.${catalog}.add`),
    requiresNetwork: true,
    onPress: () => onEdit(),
  };

  function buildRemoveAction({ id, name, isInUse }: CatalogItem): SheetAction {
    const kind = isInUse ? 'archive' : 'delete';
    const label = t(isInUse ? 'services.archive' : 'common.actions.delete');
    const confirmation = {
      title: t(`services.${kind}Title`, { name }),
      message: t(`services.${kind}Message`),
      confirmLabel: label,
      isDestructive: true,
    };
    return {
      label,
      icon: isInUse ? Archive : Trash,
      isDestructive: true,
      onPress: async () => {
        if (await requestConfirmation(confirmation)) deleteItem.mutate(id);
      },
    };
  }

  function renderRow(item: Item) {
    const { id, name, isArchived, isInUse } = item;
    const actions = [
      { label: t('common.actions.edit'), icon: Pencil, onPress: () => onEdit(id) },
      isArchived && {
        label: t('services.restore'),
        icon: ArchiveRestore,
        onPress: () => restoreItem.mutate(id),
      },
      !(isArchived && isInUse) && buildRemoveAction(item),
    ];
    return (
      <ListRow
        key={id}
        title={name}
        subtitleLineCount={3}
        {...describeItem(item)}
        onPress={() => onEdit(id)}
        actions={
          <ActionMenu
            title={name}
            label={t('services.actionsFor', { name })}
            variant="plain"
            actions={actions}
          />
        }
      />
    );
  }

  function renderItems(items: Item[]) {
    const activeItems = items.filter((item) => !item.isArchived);
    const archivedItems = items.filter((item) => item.isArchived);
    return (
      <>
        {activeItems.length > 0 ? (
          <RowGroup>{activeItems.map(renderRow)}</RowGroup>
        ) : (
          <EmptyState
            icon={emptyIcon}
            title={t(`services.${catalog}.emptyTitle`)}
            message={t(`services.${catalog}.emptyMessage`)}
          >
            <Button {...addProps} />
          </EmptyState>
        )}
        {archivedItems.length > 0 && (
          <Section title={t('services.archived')}>
            <RowGroup>{archivedItems.map(renderRow)}</RowGroup>
          </Section>
        )}
      </>
    );
  }

  return (
    <Screen
      title={t(`services.${catalog}.title`)}
      subtitle={t(`services.${catalog}.subtitle`)}
      actions={<IconButton variant="primary" {...addProps} />}
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query}>{renderItems}</QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
