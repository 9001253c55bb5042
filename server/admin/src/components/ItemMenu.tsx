import {Menu} from '@mantine/core';
import {
  IconArchive,
  IconArchiveOff,
  IconPencil,
  IconTrash,
} from '@tabler/icons-react';
import {confirmAction} from '../utils/confirmAction.tsx';
import {notifyOutcome} from '../utils/notify.tsx';
import {RowMenu} from './RowMenu.tsx';

export interface ItemActions {
  name: string;
  archive?: {
    isArchived: boolean;
    setArchived: (isArchived: boolean) => Promise<unknown>;
  };
  /** Absent when the item cannot be deleted. */
  onDelete?: () => Promise<unknown>;
}

interface ItemMenuProps extends ItemActions {
  onEdit: () => void;
}

/** Edit, Archive or Restore, and Delete. */
export function ItemMenu({name, onEdit, archive, onDelete}: ItemMenuProps) {
  return (
    <RowMenu name={name}>
      <Menu.Item leftSection={<IconPencil size={16} />} onClick={onEdit}>
        Edit
      </Menu.Item>
      {archive?.isArchived === false && (
        <Menu.Item
          leftSection={<IconArchive size={16} />}
          onClick={() =>
            notifyOutcome(archive.setArchived(true), `${name} archived`)
          }>
          Archive
        </Menu.Item>
      )}
      {archive?.isArchived && (
        <Menu.Item
          leftSection={<IconArchiveOff size={16} />}
          onClick={() =>
            notifyOutcome(archive.setArchived(false), `${name} restored`)
          }>
          Restore
        </Menu.Item>
      )}
      {onDelete && (
        <Menu.Item
          c="danger"
          leftSection={<IconTrash size={16} />}
          onClick={() =>
            confirmAction({
              title: `Delete ${name}?`,
              message: 'This can’t be undone.',
              confirmLabel: 'Delete',
              onConfirm: () => notifyOutcome(onDelete(), `${name} deleted`),
            })
          }>
          Delete
        </Menu.Item>
      )}
    </RowMenu>
  );
}
