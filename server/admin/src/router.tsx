import {createBrowserRouter, type RouteObject} from 'react-router';
import {OrganizationLayout} from './layout/OrganizationLayout.tsx';
import {
  CrashPage,
  FirstPageRedirect,
  NotFoundPage,
  PageGuard,
} from './layout/PageGuard.tsx';
import {RequireSession} from './layout/RequireSession.tsx';
import {OrganizationsPage} from './pages/organizations/OrganizationsPage.tsx';
import {PAGES, type ConsolePage} from './pages/pages.ts';

function createRoutes(scope: ConsolePage['scope']): RouteObject[] {
  return [
    {index: true, element: <FirstPageRedirect scope={scope} />},
    ...PAGES.filter(page => page.scope === scope).map(page => ({
      path: page.path,
      element: <PageGuard page={page} />,
      errorElement: <CrashPage />,
    })),
  ];
}

export const router = createBrowserRouter(
  [
    {
      element: <RequireSession />,
      errorElement: <CrashPage />,
      children: [
        {index: true, element: <OrganizationsPage />},
        {
          path: 'organizations/:organizationId',
          element: <OrganizationLayout />,
          children: [
            ...createRoutes('organization'),
            {path: 'events/:eventId', children: createRoutes('event')},
            {path: '*', element: <NotFoundPage />},
          ],
        },
        {path: '*', element: <NotFoundPage />},
      ],
    },
  ],
  {basename: import.meta.env.BASE_URL},
);
