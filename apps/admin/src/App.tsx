import { QueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Admin, CustomRoutes, memoryStore, Resource } from 'react-admin';
import { Route } from 'react-router-dom';
import { dataProvider } from './api/dataProvider';
import { authProvider } from './auth/authProvider';
import { SignInPage } from './auth/SignInPage';
import { LoadingState } from './components/LoadingState';
import { DispatchPage } from './dispatch/DispatchPage';
import { ImportDetailPage } from './imports/ImportDetailPage';
import { ImportPage } from './imports/ImportPage';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { CrashPage, NotFoundPage } from './layout/errorPages';
import { OrderList } from './orders/OrderList';
import { OrderPage } from './orders/OrderPage';
import { OverviewPage } from './overview/OverviewPage';
import { RECORD_RESOURCES } from './recordResources';
import { RefundList } from './refunds/RefundList';
import { theme } from './theme';

// A request fails at once, also offline, and the operator decides whether to repeat it.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

// List filters can hold a shopper's phone number, so they are not written to localStorage.
const store = memoryStore();

export function App(): ReactElement {
  return (
    <Admin
      title="Pasyal Admin"
      theme={theme}
      darkTheme={null}
      layout={ConsoleLayout}
      dashboard={OverviewPage}
      loginPage={SignInPage}
      loading={LoadingState}
      catchAll={NotFoundPage}
      error={CrashPage}
      authProvider={authProvider}
      dataProvider={dataProvider}
      queryClient={queryClient}
      store={store}
      requireAuth
      disableTelemetry
    >
      <Resource name="orders" list={OrderList} show={OrderPage} />
      <Resource name="refunds" list={RefundList} />
      {RECORD_RESOURCES.map(resource => (
        <Resource key={resource.name} {...resource} />
      ))}
      <CustomRoutes>
        <Route path="/dispatch" element={<DispatchPage />} />
        <Route path="/imports" element={<ImportPage />} />
        <Route path="/imports/:id" element={<ImportDetailPage />} />
      </CustomRoutes>
    </Admin>
  );
}
