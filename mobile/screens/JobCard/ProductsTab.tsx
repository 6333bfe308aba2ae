import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useAppSelector } from '../../store/hooks';
import type { JobView } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { canCapture } from '../../utils/jobRows';
import { CardRows } from './CardRows';

export function ProductsTab({ job }: { job: JobView }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { loaded, products, stores } = useAppSelector((state) => state.catalogue);
  if (!loaded) return <Skeleton cards={1} />;

  const { id: jobId, card } = job;
  const rows = card.jobProducts.map((line) => {
    const product = products.get(line.productId);
    const store = stores.find(({ id }) => id === line.storeId);
    return {
      id: line.id,
      title: `${line.quantity} × ${product?.name ?? 'a product'}`,
      detail: [product?.sku, product?.unit, store?.name].filter(Boolean).join(' · '),
      correct: () => navigation.navigate('ProductLine', { jobId, corrects: line }),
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
