import {AppShell, Burger, Group, ScrollArea, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {Outlet, ScrollRestoration} from 'react-router';
import {Logo} from '../components/Logo.tsx';
import {AccountMenu} from './AccountMenu.tsx';
import {Navigation} from './Navigation.tsx';
import {OrganizationMenu} from './OrganizationMenu.tsx';
import classes from './Shell.module.css';

export function Shell() {
  const [isNavigationOpen, navigation] = useDisclosure();

  return (
    <AppShell
      classNames={classes}
      header={{height: {base: 56, md: 0}}}
      navbar={{
        width: 264,
        breakpoint: 'md',
        collapsed: {mobile: !isNavigationOpen},
      }}
      padding={{base: 'md', md: 36}}>
      <AppShell.Header hiddenFrom="md">
        <Group h="100%" px="md" gap="sm">
          <Burger
            opened={isNavigationOpen}
            onClick={navigation.toggle}
            size="sm"
            aria-label="Menu"
          />
          <Logo size={28} />
          <Text fw={800}>Foyer</Text>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar>
        <AppShell.Section p="sm">
          <OrganizationMenu />
        </AppShell.Section>
        <AppShell.Section grow component={ScrollArea} scrollbars="y">
          <Navigation onNavigate={navigation.close} />
        </AppShell.Section>
        <AppShell.Section p="sm">
          <AccountMenu />
        </AppShell.Section>
      </AppShell.Navbar>
      <AppShell.Main>
        <Outlet />
        <ScrollRestoration />
      </AppShell.Main>
    </AppShell>
  );
}
