import { Box, Link, Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import {
  fromThousandths,
  PALETTE,
  toThousandths,
  type ProductListItem,
  type StockLevel,
  type Store,
} from '@jobcard/domain';
import { Pill } from '../../components/Pill';

/** Past this many stores, a row gives the total and only the levels that stand out. */
const MOST_LISTED = 3;

export const standsOut = ({ quantity, alertOpen }: StockLevel): boolean => quantity < 0 || alertOpen;

/** A product's level in each of `stores` that has ever held it. */
export function StockLevels({
  product,
  stores,
}: {
  product: ProductListItem;
  stores: Store[];
}): ReactElement {
  const [showAll, setShowAll] = useState(false);
  const held = stores.flatMap((store) =>
    product.levels.filter((level) => level.storeId === store.id).map((level) => ({ store, level })),
  );
  if (held.length === 0)
    return (
      <Typography variant="body2" color="textSecondary">
        Not stocked
      </Typography>
    );
  const isLong = held.length > MOST_LISTED;
  const total = fromThousandths(held.reduce((sum, { level }) => sum + toThousandths(level.quantity), 0));
  const listed = held.filter(({ level }) => !isLong || showAll || standsOut(level));
  return (
    <Stack spacing={0.5}>
      {isLong && (
        <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'baseline', columnGap: 1 }}>
          <strong>
            {total} {product.unit}
          </strong>
          <Link
            component="button"
            variant="body2"
            aria-expanded={showAll}
            onClick={() => setShowAll(!showAll)}
            sx={{ py: 1.25, my: -1.25 }}
          >
            in {held.length} stores
          </Link>
        </Stack>
      )}
      {listed.map(({ store, level }) => (
        <Stack key={store.id} direction="row" sx={{ flexWrap: 'wrap', alignItems: 'baseline', columnGap: 1 }}>
          <Box component="strong" sx={isLong ? { fontWeight: 400 } : undefined}>
            {level.quantity} {product.unit}
          </Box>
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
