import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { RecoveredJobs } from '../job/review/RecoveredJobs';
import { ExportSection } from './ExportSection';
import { PastExports } from './PastExports';
import { PdfSection } from './PdfSection';

export function ReportsPage(): ReactElement {
  return (
    <Page title="Reports" lead="A PDF job card for your client, and CSV files for your accounting package.">
      <RecoveredJobs />
      <PdfSection />
      <ExportSection />
      <PastExports />
    </Page>
  );
}
