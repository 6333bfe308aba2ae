import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { isLowStock, PALETTE, type ProductListItem, type StockLevel, type Store } from '@jobcard/domain';
import { Pill } from '../../components/Pill';

export const standsOut = ({ quantity, lowThreshold }: StockLevel): boolean =>
  quantity < 0 || isLowStock(quantity, lowThreshold);

/** A product's level in each store that has ever held it. */
export function StockLevels({
  product,
  stores,
}: {
  product: ProductListItem;
  stores: Store[];
}): ReactElement {
  const held = stores.flatMap((store) =>
    product.levels.filter((level) => level.storeId === store.id).map((level) => ({ store, level })),
  );
  if (held.length === 0)
    return (
      <Typography variant="body2" color="textSecondary">
        None
      </Typography>
    );
  return (
    <Stack spacing={0.5}>
      {held.map(({ store, level }) => (
        <Stack key={store.id} direction="row" sx={{ flexWrap: 'wrap', alignItems: 'baseline', columnGap: 1 }}>
          <strong>
            {level.quantity} {product.unit}
          </strong>
          <Box component="span" sx={{ color: 'text.secondary' }}>
            in {store.name}
            {level.lowThreshold !== null && `, alert at ${level.lowThreshold}`}
          </Box>
          {level.quantity < 0 ? (
            <Pill label="Negative" colour={PALETTE.danger} />
          ) : (
            standsOut(level) && <Pill label="Low" colour={PALETTE.warning} />
          )}
        </Stack>
      ))}
    </Stack>
  );
}
