import { formatDuration, formatSpan, workedMilliseconds } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Fact } from '../../components/Fact';
import { SectionTitle } from '../../components/Heading';
import { shared } from '../../constants/sharedStyles';
import { selectFindTemplate } from '../../store/catalogueSlice';
import { useAppSelector } from '../../store/hooks';
import type { SignOffPreview } from '../../types/capture';
import { formProgress } from '../../utils/answerText';
import { byStart, describeTime } from '../../utils/jobRows';

/** What the client signs for. */
export function Summary({ preview, timing }: { preview: SignOffPreview; timing: boolean }): ReactElement {
  const findTemplate = useAppSelector(selectFindTemplate);
  const { client, timeEntries, billableHours, lines, forms } = preview.summary;
  return (
    <View style={shared.card}>
      <View style={styles.section}>
        <Text variant="titleSmall">{client.name}</Text>
        <Text variant="bodyMedium" style={shared.muted}>
          {client.address}
        </Text>
      </View>
      <View style={[styles.section, shared.ruled]}>
        <SectionTitle>Hours</SectionTitle>
        {[...timeEntries].sort(byStart).map((entry) => (
          <Fact key={entry.id} label={formatSpan(entry.start, entry.end)} value={describeTime(entry)} />
        ))}
        {(timing || timeEntries.length !== 1) && (
          <Fact
            label={timing ? 'Worked, timer included' : 'Worked'}
            value={formatDuration(workedMilliseconds(preview.card.timeEntries))}
          />
        )}
        <Fact label="Billable" value={`${billableHours} h`} />
      </View>
      <View style={[styles.section, shared.ruled]}>
        <SectionTitle>Products</SectionTitle>
        {lines.map(({ id, name, quantity, unit }) => (
          <Fact key={id} label={name} value={`${quantity} ${unit}`.trim()} />
        ))}
        {lines.length === 0 && (
          <Text variant="bodyMedium" style={shared.muted}>
            None used
          </Text>
        )}
      </View>
      {forms.length > 0 && (
        <View style={[styles.section, shared.ruled]}>
          <SectionTitle>Forms</SectionTitle>
          {forms.map(({ templateId, version, answers }) => {
            const template = findTemplate(templateId, version);
            return (
              template && (
                <Fact key={templateId} label={template.name} value={formProgress({ template, answers })} />
              )
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: 14, paddingVertical: 10, gap: 4 },
});
