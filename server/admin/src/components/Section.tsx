import {Box, Card, Group, Stack, Text, Title} from '@mantine/core';
import type {ReactNode} from 'react';

interface SectionProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

/** A titled card. */
export function Section({title, description, actions, children}: SectionProps) {
  return (
    <Card component="section" aria-label={title}>
      <Stack>
        <Group justify="space-between">
          <Box flex="1 1 200px" miw={0}>
            <Title order={2}>{title}</Title>
            {description && (
              <Text c="dimmed" size="sm" mt={2}>
                {description}
              </Text>
            )}
          </Box>
          {actions}
        </Group>
        {children}
      </Stack>
    </Card>
  );
}
