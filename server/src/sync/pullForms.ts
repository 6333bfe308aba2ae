import { formsOn, templateFinder, type FormTemplate, type JobCard } from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import { formsNamedBy, loadForms } from '../jobs/references';
import type { PullScope } from './pullJobs';

/** The version that each form is shown on, and the newest, which a Start would pin. */
export async function templatesFor({ db, user }: PullScope, cards: JobCard[]): Promise<FormTemplate[]> {
  const findTemplate = templateFinder(await loadForms(db, user.companyId, cards.flatMap(formsNamedBy)));
  const shown = cards.flatMap((card) => formsOn(card, findTemplate).map((form) => form.template));
  return [...new Set(shown.flatMap((template) => [template, findTemplate(template.id) ?? template]))];
}

/** Gives a function for the most bytes that a card's forms add to a page. It counts each version once. */
export async function formWeigher(
  { db, user }: PullScope,
  cards: JobCard[],
): Promise<(card: JobCard) => number> {
  const ids = new Set(cards.flatMap(formsNamedBy).map(({ id }) => id));
  const rows = await inChunks([...ids], (chunk) =>
    db
      .selectFrom('templates')
      .select(({ fn }) => ['id', fn.max(fn<number>('octet_length', ['fields'])).as('bytes')])
      .where('companyId', '=', user.companyId)
      .where('id', 'in', chunk)
      .groupBy('id')
      .execute(),
  );
  const largest = new Map(rows.map(({ id, bytes }) => [id, bytes]));
  const counted = new Set<string>();
  return (card) =>
    formsNamedBy(card).reduce((bytes, { id, version }) => {
      const key = `${id}/${version}`;
      if (counted.has(key)) return bytes;
      counted.add(key);
      return bytes + (largest.get(id) ?? 0);
    }, 0);
}
