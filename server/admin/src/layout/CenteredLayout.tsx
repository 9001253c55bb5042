import {Center, Loader, Stack} from '@mantine/core';
import type {ReactNode} from 'react';

/** For pages outside an organization. */
export function CenteredLayout({children}: {children: ReactNode}) {
  return (
    <Center component="main" mih="100dvh" p="lg">
      <Stack w="100%" maw={400} gap="lg">
        {children}
      </Stack>
    </Center>
  );
}

export function FullPageLoader() {
  return (
    <Center mih="100dvh" role="status" aria-label="Loading">
      <Loader />
    </Center>
  );
}
