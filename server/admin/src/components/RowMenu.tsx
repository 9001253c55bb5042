import {ActionIcon, Menu} from '@mantine/core';
import {IconDots} from '@tabler/icons-react';
import type {ReactNode} from 'react';

/** `children` are `Menu.Item` elements. */
export function RowMenu({name, children}: {name: string; children: ReactNode}) {
  return (
    <Menu width={200}>
      <Menu.Target>
        <ActionIcon
          variant="subtle"
          color="neutral"
          size="lg"
          display="flex"
          aria-label={`Actions for ${name}`}>
          <IconDots size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}
