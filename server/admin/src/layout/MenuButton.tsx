import {Box, Text, UnstyledButton} from '@mantine/core';
import {IconSelector} from '@tabler/icons-react';
import type {ComponentProps, ReactNode} from 'react';
import classes from './MenuButton.module.css';

interface MenuButtonProps extends ComponentProps<'button'> {
  label: string;
  caption: string;
  leading?: ReactNode;
}

/** The target of each menu in the sidebar. */
export function MenuButton({
  label,
  caption,
  leading,
  ...props
}: MenuButtonProps) {
  return (
    <UnstyledButton {...props} className={classes.button}>
      {leading}
      <Box flex={1} miw={0}>
        <Text size="sm" fw={700} truncate>
          {label}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {caption}
        </Text>
      </Box>
      <IconSelector size={16} color="var(--foyer-neutral)" />
    </UnstyledButton>
  );
}
