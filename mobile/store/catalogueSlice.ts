import { templateFinder, type FormTemplate, type Product } from '@jobcard/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '.';
import { namingFrom } from '../services/engine';
import { indexProducts, recentProducts } from '../utils/productSearch';
import { selectJobs } from './jobsSlice';
import { mirrorOf } from './mirror';

export const catalogueReducer = mirrorOf('catalogue');

const selectProducts = (state: RootState): ReadonlyMap<string, Product> => state.catalogue.products;
const selectTemplates = (state: RootState): FormTemplate[] => state.catalogue.templates;

export const selectFindTemplate = createSelector([selectTemplates], templateFinder);

export const selectNaming = createSelector([(state: RootState) => state.catalogue], namingFrom);

/** The newest version of each form that is in use, by name. */
export const selectCurrentForms = createSelector(
  [selectTemplates, selectFindTemplate],
  (templates, findTemplate) =>
    templates
      .filter((template) => template === findTemplate(template.id) && !template.archived)
      .sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectProductIndex = createSelector([selectProducts], indexProducts);
export const selectRecentProducts = createSelector([selectJobs, selectProducts], recentProducts);
