import {Button} from '@mantine/core';
import {IconLock, IconMapOff, IconMoodSad} from '@tabler/icons-react';
import {Suspense} from 'react';
import {Link, Navigate} from 'react-router';
import {EmptyState} from '../components/EmptyState.tsx';
import {LoadingState} from '../components/QueryState.tsx';
import {listPermittedPages, type ConsolePage} from '../pages/pages.ts';
import {useOptionalEvent, useOrganization, usePermission} from './scope.ts';

const homeButton = (
  <Button component={Link} to="/">
    Back to the console
  </Button>
);

export function NotFoundPage() {
  return (
    <EmptyState
      icon={IconMapOff}
      title="Page not found"
      message="The link may be out of date."
      action={homeButton}
    />
  );
}

export function CrashPage() {
  return (
    <EmptyState
      icon={IconMoodSad}
      tone="danger"
      title="This page couldn’t be shown"
      message="Foyer may have been updated since you opened it. Reload to continue."
      action={<Button onClick={() => location.reload()}>Reload</Button>}
    />
  );
}

export function PageGuard({page}: {page: ConsolePage}) {
  const isPermitted = usePermission(page.permission);
  const event = useOptionalEvent();
  if (page.scope === 'event' && !event) {
    return <NotFoundPage />;
  }
  if (!isPermitted) {
    return (
      <EmptyState
        icon={IconLock}
        title="Not permitted"
        message="Only a Full Admin can open this page."
        action={homeButton}
      />
    );
  }
  // The key resets the page's filters and forms when the event changes.
  return (
    <Suspense key={`${event?.id}/${page.path}`} fallback={<LoadingState />}>
      <page.Component />
    </Suspense>
  );
}

export function FirstPageRedirect({scope}: Pick<ConsolePage, 'scope'>) {
  const [page] = listPermittedPages(scope, useOrganization().permissions);
  return page ? <Navigate to={page.path} replace /> : <NotFoundPage />;
}
