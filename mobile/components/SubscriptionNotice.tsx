import type { SubscriptionStatus } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { Notice } from './Notice';

const WARNINGS: Partial<Record<SubscriptionStatus, string>> = {
  past_due: "Your company's payment is overdue. Ask your admin to renew.",
  expired:
    "Your company's subscription has expired, so new jobs and call-outs cannot be started. Started jobs can be finished, and your work still syncs. Ask your admin to renew.",
};

export function SubscriptionNotice({ status }: { status: SubscriptionStatus | undefined }): ReactElement {
  return <Notice tone="warning" message={status && WARNINGS[status]} />;
}
