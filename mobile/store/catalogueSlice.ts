import { templateFinder } from '@jobcard/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '.';
import { indexProducts } from '../utils/productSearch';
import { mirrorOf } from './mirror';

export const catalogueReducer = mirrorOf('catalogue');

export const selectFindTemplate = createSelector(
  [(state: RootState) => state.catalogue.templates],
  (templates) => templateFinder(templates),
);

export const selectProductIndex = createSelector(
  [(state: RootState) => state.catalogue.products],
  indexProducts,
);
