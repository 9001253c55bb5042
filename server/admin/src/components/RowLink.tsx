import {Anchor} from '@mantine/core';
import type {ReactNode} from 'react';
import {Link} from 'react-router';

/** A link inside a clickable table row. */
export function RowLink({to, children}: {to: string; children: ReactNode}) {
  return (
    <Anchor
      component={Link}
      to={to}
      c="inherit"
      inherit
      onClick={event => event.stopPropagation()}>
      {children}
    </Anchor>
  );
}
