import {Box, Group, Stack, Text, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import type {ReactNode} from 'react';
import {useOptionalEvent, useOrganization} from '../layout/scope.ts';

interface PageProps {
  title: string;
  description?: ReactNode;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({title, description, actions, children}: PageProps) {
  const {organizationName} = useOrganization();
  const scopeName = useOptionalEvent()?.name ?? organizationName;
  useDocumentTitle(`${title} · ${scopeName} · Foyer`);

  return (
    <Stack gap="lg" maw={1160} mx="auto" pb="xl">
      <Group justify="space-between" align="flex-end">
        <Box flex="1 1 320px" miw={0}>
          <Text className="overline" truncate>
            {scopeName}
          </Text>
          <Title order={1}>{title}</Title>
          {description && (
            <Text c="dimmed" size="sm" mt={4}>
              {description}
            </Text>
          )}
        </Box>
        {actions && <Group gap="sm">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
