import {Card, Stack, Title} from '@mantine/core';
import type {Icon} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useEditor} from '../hooks/useEditor.ts';
import {AddButton} from './AddButton.tsx';
import {DataTable, type Column} from './DataTable.tsx';
import {EmptyState} from './EmptyState.tsx';
import {ItemMenu, type ItemActions} from './ItemMenu.tsx';
import {Page} from './Page.tsx';
import {QueryState, type Query} from './QueryState.tsx';

interface CatalogPageProps<Item> {
  title: string;
  description: string;
  /** Shown above the list. */
  notice?: ReactNode;
  addLabel: string;
  empty: {icon: Icon; title: string; message: string};
  query: Query<{items: Item[]}>;
  columns: Column<Item>[];
  /** Splits the list into one table for each distinct title. */
  getGroupTitle?: (item: Item) => string;
  getActions: (item: Item) => ItemActions;
  /** `item` is undefined for a new item. */
  renderDialog: (item: Item | undefined, onClose: () => void) => ReactNode;
}

/** Lists one kind of an event's items, which a dialog creates and edits. */
export function CatalogPage<Item extends {id: string}>({
  title,
  description,
  notice,
  addLabel,
  empty,
  query,
  columns,
  getGroupTitle,
  getActions,
  renderDialog,
}: CatalogPageProps<Item>) {
  const editor = useEditor<Item>();
  const addButton = <AddButton label={addLabel} onClick={editor.openNew} />;
  const actionsColumn: Column<Item> = {
    header: 'Actions',
    isActions: true,
    render: item => (
      <ItemMenu {...getActions(item)} onEdit={() => editor.openItem(item)} />
    ),
  };

  function renderTable(label: string, items: Item[]) {
    return (
      <DataTable
        label={label}
        columns={[...columns, actionsColumn]}
        rows={items}
        getRowKey={({id}) => id}
        onRowClick={editor.openItem}
        empty={null}
      />
    );
  }

  function renderItems({items}: {items: Item[]}) {
    if (items.length === 0) {
      return (
        <Card>
          <EmptyState {...empty} action={addButton} />
        </Card>
      );
    }
    if (!getGroupTitle) {
      return renderTable(title, items);
    }
    return [...new Set(items.map(getGroupTitle))].map(groupTitle => (
      <Stack key={groupTitle} gap="xs">
        <Title order={2}>{groupTitle}</Title>
        {renderTable(
          groupTitle,
          items.filter(item => getGroupTitle(item) === groupTitle),
        )}
      </Stack>
    ));
  }

  return (
    <Page
      title={title}
      description={description}
      actions={Boolean(query.data?.items.length) && addButton}>
      {notice}
      <QueryState query={query}>{renderItems}</QueryState>
      {editor.isOpen && renderDialog(editor.item, editor.close)}
    </Page>
  );
}
