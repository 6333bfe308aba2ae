import { templateFinder, type Naming } from '@jobcard/domain';
import { weakMapMemoize } from 'reselect';
import type { CatalogueView } from '../../../types/phone';

export const selectTemplateFinder = weakMapMemoize(templateFinder);

export const namingFrom = ({ products, templates }: CatalogueView): Naming => ({
  findProduct: (id) => products.get(id),
  findTemplate: selectTemplateFinder(templates),
});
