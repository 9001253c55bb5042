import {Box, Text} from '@mantine/core';
import type {ReactNode} from 'react';

/** A row's name, with an optional second line. */
export function PrimaryCell({
  title,
  caption,
}: {
  title: ReactNode;
  caption?: ReactNode;
}) {
  return (
    <Box
      miw={0}
      style={{overflowWrap: 'anywhere', fontVariantNumeric: 'normal'}}>
      <Text size="sm" fw={700}>
        {title}
      </Text>
      {caption && (
        <Text size="xs" c="dimmed">
          {caption}
        </Text>
      )}
    </Box>
  );
}
