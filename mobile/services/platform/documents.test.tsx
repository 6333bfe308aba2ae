import AsyncStorage from '@react-native-async-storage/async-storage';
import { addAnHour, job, kill, launch, reconnect, startJobOffline } from '../../testing/app';

it('brings work back from the documents folder after AsyncStorage has wiped itself', async () => {
  await startJobOffline();
  await addAnHour();
  const waiting = job().outbox.map(({ id }) => id);
  await kill();
  await AsyncStorage.clear();
  await launch();

  expect(job().card.timeEntries).toHaveLength(1);
  expect(job().outbox.map(({ id }) => id)).toEqual(waiting);
  await reconnect();
  expect(job().outbox).toEqual([]);
});
