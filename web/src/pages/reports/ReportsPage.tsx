import type { ReactElement } from 'react';
import { Page } from '../../components/Page';

export function ReportsPage(): ReactElement {
  return <Page title="Reports">{null}</Page>;
}
