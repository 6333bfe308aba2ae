import { createBrowserRouter, Navigate } from 'react-router';
import { OfficeLayout } from './layout/OfficeLayout';
import { Root } from './layout/Root';
import { SignInPage } from './pages/account/SignInPage';
import { SignUpPage } from './pages/account/SignUpPage';
import { WelcomePage } from './pages/account/WelcomePage';
import { CrashPage, NotFoundPage } from './pages/ErrorPages';
import { ReportsPage } from './pages/reports/ReportsPage';

const officePages = [
  { index: true, element: <Navigate to="/jobs" replace /> },
  { path: 'reports', Component: ReportsPage },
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
