import { createBrowserRouter, Navigate } from 'react-router';
import { AdminOnly, OfficeLayout } from './layout/OfficeLayout';
import { Root } from './layout/Root';
import { SignInPage } from './pages/account/SignInPage';
import { SignOutPage } from './pages/account/SignOutPage';
import { SignUpPage } from './pages/account/SignUpPage';
import { WelcomePage } from './pages/account/WelcomePage';
import { AlertsPage } from './pages/alerts/AlertsPage';
import { BillingPage } from './pages/billing/BillingPage';
import { ClientsPage } from './pages/clients/ClientsPage';
import { CompanyPage } from './pages/company/CompanyPage';
import { CrashPage, NotFoundPage } from './pages/ErrorPages';
import { EditFormPage, NewFormPage } from './pages/forms/FormBuilderPage';
import { FormsPage } from './pages/forms/FormsPage';
import { JobPage } from './pages/job/JobPage';
import { JobsPage } from './pages/jobs/JobsPage';
import { ProductsPage } from './pages/products/ProductsPage';
import { StoresPage } from './pages/products/StoresPage';
import { ReportsPage } from './pages/reports/ReportsPage';
import { UsersPage } from './pages/users/UsersPage';

const officePages = [
  { index: true, element: <Navigate to="/jobs" replace /> },
  { path: 'jobs', Component: JobsPage },
  { path: 'jobs/:id', Component: JobPage },
  { path: 'clients', Component: ClientsPage },
  { path: 'products', Component: ProductsPage },
  { path: 'products/stores', Component: StoresPage },
  { path: 'forms', Component: FormsPage },
  { path: 'forms/new', Component: NewFormPage },
  { path: 'forms/:id', Component: EditFormPage },
  { path: 'alerts', Component: AlertsPage },
  { path: 'reports', Component: ReportsPage },
  { path: 'billing', Component: BillingPage },
  { path: 'sign-out', Component: SignOutPage },
  {
    Component: AdminOnly,
    children: [
      { path: 'company', Component: CompanyPage },
      { path: 'users', Component: UsersPage },
    ],
  },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      Component: Root,
      ErrorBoundary: CrashPage,
      children: [
        { path: 'sign-in', Component: SignInPage },
        { path: 'sign-up', Component: SignUpPage },
        { path: 'welcome', Component: WelcomePage },
        { Component: OfficeLayout, children: [{ ErrorBoundary: CrashPage, children: officePages }] },
      ],
    },
  ],
  { basename: '/office' },
);
