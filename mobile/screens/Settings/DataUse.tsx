import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';
import { Fact } from '../../components/Fact';
import { FieldMessage } from '../../components/TextField';
import { WaitingPhotosNotice } from '../../components/WaitingPhotosNotice';
import { shared } from '../../constants/sharedStyles';
import { useAttempt } from '../../hooks/useAttempt';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setPhotosOnWifiOnly } from '../../store/syncSlice';
import { formatData } from '../../utils/syncWords';

const WIFI_ONLY = 'Send photos only on Wi-Fi';

export function DataUse(): ReactElement {
  const dispatch = useAppDispatch();
  const { dataUsed, photosOnWifiOnly } = useAppSelector((state) => state.sync);
  const { error, run } = useAttempt();
  const toggle = (): void => void run(() => dispatch(setPhotosOnWifiOnly(!photosOnWifiOnly)));
  return (
    <>
      <Fact label="Used this month" value={formatData(dataUsed)} />
      <View style={shared.row}>
        <Text aria-hidden variant="bodyLarge" onPress={toggle} style={styles.label}>
          {WIFI_ONLY}
        </Text>
        <Switch aria-label={WIFI_ONLY} value={photosOnWifiOnly} onValueChange={toggle} />
      </View>
      <FieldMessage message={error} />
      <WaitingPhotosNotice />
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, paddingVertical: 13 },
});
