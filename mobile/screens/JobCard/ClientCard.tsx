import { clientOn, formatLocation, formatMoment, localPhone, type Timestamp } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '../../components/IconAction';
import { shared } from '../../constants/sharedStyles';
import { useBrand } from '../../hooks/useBrand';
import type { JobView } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { toast } from '../../utils/toast';

function Stamp({
  label,
  at,
  place,
}: {
  label: string;
  at: Timestamp | null;
  place: string;
}): ReactElement | null {
  if (!at) return null;
  return (
    <View accessible style={styles.stamp}>
      {[`${label} ${formatMoment(at)}`, place].map((part) => (
        <Text key={part} variant="bodySmall" style={shared.muted}>
          {part}
        </Text>
      ))}
    </View>
  );
}

const call = (phone: string): void =>
  void Linking.openURL(`tel:${phone}`).catch(() => toast('danger', 'This device cannot make calls.'));

/** Who the job is for, and what is to be done. */
export function ClientCard({ job }: { job: JobView }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { primary } = useBrand();
  const { card } = job;
  const client = clientOn(card, job.client);
  const { contactName, phone, email } = client;
  const contact = [contactName, localPhone(phone), email].filter(Boolean);
  return (
    <View style={shared.card}>
      <View style={[styles.part, styles.first]}>
        <Text variant="titleMedium">{client.name}</Text>
        <Text selectable variant="bodyMedium" style={shared.muted}>
          {client.address}
        </Text>
      </View>
      <View style={styles.contact}>
        <Text selectable variant="bodyMedium" style={[shared.fill, contact.length === 0 && shared.muted]}>
          {contact.join('\n') || 'No contact details'}
        </Text>
        {phone && (
          <IconAction
            icon="phone-outline"
            label={`Call ${localPhone(phone)}`}
            colour={primary}
            onPress={() => call(phone)}
          />
        )}
        {job.editable && (
          <IconAction
            icon="pencil-outline"
            label="Edit contact"
            colour={primary}
            onPress={() => navigation.navigate('Contact', { jobId: job.id })}
          />
        )}
      </View>
      <View style={[shared.ruled, styles.part]}>
        <Text selectable variant="bodyLarge">
          {card.description}
        </Text>
        <Stamp
          label="Started"
          at={card.startedAt}
          place={formatLocation(card.startLat, card.startLng, card.startAccuracy)}
        />
        <Stamp
          label="Completed"
          at={card.completedAt}
          place={formatLocation(card.completeLat, card.completeLng, card.completeAccuracy)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: 14, paddingVertical: 12, gap: 4 },
  stamp: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
  first: { paddingBottom: 0, gap: 2 },
  contact: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 40,
    paddingLeft: 14,
    paddingRight: 2,
    paddingVertical: 6,
  },
});
