import { formsOn, isBlankForm, type CardForm } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import type { BadgeLook } from '../../components/Badges';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { Skeleton } from '../../components/Skeleton';
import { shared } from '../../constants/sharedStyles';
import { selectFindTemplate } from '../../store/catalogueSlice';
import { useAppSelector } from '../../store/hooks';
import type { JobView } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { formProgress } from '../../utils/answerText';

function lookOf(form: CardForm): Pick<BadgeLook, 'icon' | 'tone'> {
  if (form.missing.length > 0) return { icon: 'progress-pencil', tone: 'warning' };
  return isBlankForm(form)
    ? { icon: 'file-outline', tone: 'neutral' }
    : { icon: 'check-circle-outline', tone: 'success' };
}

export function FormsTab({ job }: { job: JobView }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const loaded = useAppSelector((state) => state.catalogue.loaded);
  const forms = formsOn(job.card, useAppSelector(selectFindTemplate));
  if (!loaded) return <Skeleton cards={1} />;
  if (forms.length === 0) {
    return (
      <EmptyState
        icon="format-list-checks"
        title="No forms on this job"
        advice="The office attaches the forms that a job needs."
      />
    );
  }
  if (job.card.status === 'scheduled') {
    return (
      <Text variant="bodyMedium" style={shared.muted}>
        {`To fill in: ${forms.map(({ template }) => template.name).join(', ')}`}
      </Text>
    );
  }
  return (
    <>
      {forms.map((form) => {
        const { template, missing } = form;
        const ready = missing.length === 0;
        return (
          <LinkRow
            key={template.id}
            {...lookOf(form)}
            title={template.name}
            detail={`${formProgress(form)}${ready ? '' : `, ${missing.length} still required`}`}
            onPress={() => navigation.navigate('FormFill', { jobId: job.id, templateId: template.id })}
          />
        );
      })}
    </>
  );
}
