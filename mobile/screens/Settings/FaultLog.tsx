import { formatMoment } from '@jobcard/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { ShareLogButton } from '../../components/ShareLogButton';
import { shared } from '../../constants/sharedStyles';
import { useAppSelector } from '../../store/hooks';

const SHOWN_AT_FIRST = 3;

export function FaultLog(): ReactElement {
  const faults = useAppSelector((state) => state.faults);
  const [expanded, setExpanded] = useState(false);
  if (faults.length === 0) return <Text variant="bodyMedium">No faults have been recorded.</Text>;
  const shown = expanded ? faults : faults.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Text variant="bodyMedium">It holds no passwords or client details.</Text>
      {shown.map(({ at, what, cause, count }) => (
        <View key={`${at} ${what} ${cause}`} accessible>
          <Text variant="titleSmall">{what}</Text>
          <Text selectable variant="bodyMedium">
            {cause}
          </Text>
          <Text variant="bodySmall" style={shared.muted}>
            {count > 1 ? `${count} times, last on ${formatMoment(at)}` : formatMoment(at)}
          </Text>
        </View>
      ))}
      {shown.length < faults.length && (
        <ActionButton label={`Show all ${faults.length}`} mode="text" onPress={() => setExpanded(true)} />
      )}
      <ShareLogButton />
    </>
  );
}
