import { billableHours, formatDuration, formsOn, workedMilliseconds, type JobCard } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Fact } from '../../components/Fact';
import { SectionTitle } from '../../components/Heading';
import { shared } from '../../constants/sharedStyles';
import { selectFindTemplate } from '../../store/catalogueSlice';
import { useAppSelector } from '../../store/hooks';
import { formProgress } from '../../utils/answerText';

/** What the client signs for. */
export function Summary({ card, timing }: { card: JobCard; timing: boolean }): ReactElement {
  const products = useAppSelector((state) => state.catalogue.products);
  const forms = formsOn(card, useAppSelector(selectFindTemplate));
  return (
    <View style={shared.card}>
      <View style={styles.section}>
        <SectionTitle>Hours</SectionTitle>
        <Fact
          label={timing ? 'Worked, timer included' : 'Worked'}
          value={formatDuration(workedMilliseconds(card.timeEntries))}
        />
        <Fact label="Billable" value={`${billableHours(card.timeEntries)} h`} />
      </View>
      <View style={[styles.section, shared.ruled]}>
        <SectionTitle>Products</SectionTitle>
        {card.jobProducts.map(({ id, productId, quantity }) => {
          const product = products.get(productId);
          return (
            <Fact
              key={id}
              label={product?.name ?? 'A product'}
              value={`${quantity} ${product?.unit ?? ''}`.trim()}
            />
          );
        })}
        {card.jobProducts.length === 0 && (
          <Text variant="bodyMedium" style={shared.muted}>
            None used
          </Text>
        )}
      </View>
      {forms.length > 0 && (
        <View style={[styles.section, shared.ruled]}>
          <SectionTitle>Forms</SectionTitle>
          {forms.map((form) => (
            <Fact key={form.template.id} label={form.template.name} value={formProgress(form)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: 14, paddingVertical: 10, gap: 4 },
});
