import {Button} from '@mantine/core';
import {IconSearchOff} from '@tabler/icons-react';
import {EmptyState} from './EmptyState.tsx';

export function NoMatches({onClear}: {onClear: () => void}) {
  return (
    <EmptyState
      icon={IconSearchOff}
      tone="neutral"
      title="Nothing matches"
      message="Check the spelling, or remove a filter."
      action={
        <Button variant="default" onClick={onClear}>
          Clear filters
        </Button>
      }
    />
  );
}
