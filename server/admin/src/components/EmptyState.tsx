import {Stack, Text, ThemeIcon, Title} from '@mantine/core';
import type {Icon} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import type {Tone} from '../styles/theme.ts';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  /** Says what to do next. */
  message: ReactNode;
  action?: ReactNode;
  tone?: Tone;
}

export function EmptyState({
  icon: StateIcon,
  title,
  message,
  action,
  tone = 'accent',
}: EmptyStateProps) {
  return (
    <Stack align="center" gap="xs" py={56} px="md" ta="center">
      <ThemeIcon
        variant="light"
        color={tone}
        size={64}
        radius={20}
        bd={0}
        mb="xs">
        <StateIcon size={30} />
      </ThemeIcon>
      <Title order={2}>{title}</Title>
      <Text c="dimmed" size="sm" maw={400} mb="xs">
        {message}
      </Text>
      {action}
    </Stack>
  );
}
