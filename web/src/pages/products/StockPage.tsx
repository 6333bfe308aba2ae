import type { ReactElement, ReactNode } from 'react';
import { LinkTabs } from '../../components/Filters';
import { Page } from '../../components/Page';

const TABS = [
  { label: 'Products', to: '/products' },
  { label: 'Stores', to: '/products/stores' },
];

interface Props {
  tab: 'Products' | 'Stores';
  action: ReactNode;
  children: ReactNode;
}

export function StockPage({ tab, action, children }: Props): ReactElement {
  return (
    <Page title="Products and stores" actions={action}>
      <LinkTabs current={tab} tabs={TABS} />
      {children}
    </Page>
  );
}
