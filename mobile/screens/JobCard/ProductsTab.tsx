import { describeLine, formatRand, lineName } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { selectNaming } from '../../store/catalogueSlice';
import { useAppSelector } from '../../store/hooks';
import type { JobView } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { canCapture } from '../../utils/jobRows';
import { CardRows } from './CardRows';

export function ProductsTab({ job }: { job: JobView }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { loaded, stores } = useAppSelector((state) => state.catalogue);
  const naming = useAppSelector(selectNaming);
  if (!loaded) return <Skeleton cards={1} />;

  const { id: jobId, cardWithAdditions: card } = job;
  const rows = card.jobProducts.map((line) => {
    const { sku, unit } = lineName(line, naming);
    const store = stores.find(({ id }) => id === line.storeId);
    const price =
      line.unitPriceCents === null ? 'the office prices it' : `${formatRand(line.unitPriceCents)} each`;
    const details = line.productId === null ? ['Not in the catalogue', price] : [sku, unit, store?.name];
    return {
      id: line.id,
      title: describeLine(line, naming),
      detail: details.filter(Boolean).join(' · '),
      correct: () => navigation.navigate('ProductLine', { jobId, corrects: line.id }),
    };
  });
  return (
    <>
      {canCapture(job) && (
        <ActionButton
          label="Add product"
          icon="plus"
          mode="outlined"
          onPress={() => navigation.navigate('ProductLine', { jobId })}
        />
      )}
      {rows.length > 0 && <CardRows job={job} rows={rows} />}
      {rows.length === 0 && card.status !== 'scheduled' && (
        <EmptyState
          icon="package-variant-closed"
          title="No products used"
          advice="Products on the card come off the store's stock when the job is completed."
        />
      )}
    </>
  );
}
