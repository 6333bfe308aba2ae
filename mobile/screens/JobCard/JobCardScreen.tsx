import { formatMoment } from '@jobcard/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, StatusPill, syncBadgeOf } from '../../components/Badges';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Revealed } from '../../components/Revealed';
import { WithJob } from '../../components/WithJob';
import { shared } from '../../constants/sharedStyles';
import { useSubscription } from '../../hooks/useSubscription';
import type { JobView } from '../../types/phone';
import type { CardTab, ScreenProps } from '../../types/routes';
import { CardActions } from './CardActions';
import { CardNotices } from './CardNotices';
import { CardTabs } from './CardTabs';
import { ClientCard } from './ClientCard';
import { FormsTab } from './FormsTab';
import { NotesTab } from './NotesTab';
import { PhotosTab } from './PhotosTab';
import { ProductsTab } from './ProductsTab';
import { TimeTab } from './TimeTab';

const PANELS: Record<CardTab, ComponentType<{ job: JobView; showMissing: boolean; adding: boolean }>> = {
  time: TimeTab,
  products: ProductsTab,
  forms: FormsTab,
  photos: PhotosTab,
  notes: NotesTab,
};

function StartHint(): ReactElement | null {
  if (useSubscription() === 'expired') return null;
  return <Notice tone="neutral" message="Tap Start to begin. You can then fill in this card." />;
}

export function JobCardScreen({ navigation, route }: ScreenProps<'JobCard'>): ReactElement {
  const { jobId, tab, showMissing = false, adding = false } = route.params;
  const shown = tab ?? 'time';
  const Panel = PANELS[shown];
  // Coming back from a save brings the tab, and so the new line, into view.
  const focused = useIsFocused();

  return (
    <WithJob jobId={jobId}>
      {(job) => (
        <Page footer={(job.editable || job.canAdd) && <CardActions job={job} />}>
          <Heading title={job.card.number} detail={formatMoment(job.card.scheduledAt)}>
            <View style={[shared.tight, { alignItems: 'flex-end' }]}>
              <View>
                <StatusPill job={job} />
              </View>
              <View>
                <Badge {...syncBadgeOf(job)} />
              </View>
            </View>
          </Heading>
          <CardNotices job={job} />
          <ClientCard job={job} />
          <Revealed when={focused && tab} style={shared.stack}>
            <CardTabs
              job={job}
              shown={shown}
              onShow={(next) => navigation.setParams({ tab: next, showMissing: false })}
            />
            {job.editable && job.card.status === 'scheduled' && <StartHint />}
            <Panel job={job} showMissing={showMissing} adding={adding} />
          </Revealed>
        </Page>
      )}
    </WithJob>
  );
}
