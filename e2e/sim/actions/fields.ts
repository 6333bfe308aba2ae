import { formsOn, templateFinder, type FormField } from '@jobcard/domain';
import type { Edit } from '../work';
import { addPhoto } from './rows';
import { edit, type Visit } from './save';

export async function writeNotes(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const value = `Note ${world.serial()}.`;
  const work: Edit = { kind: 'edit', field: { of: 'notes', jobId: job.id }, value, over: job.card.notes };
  await edit(visit, 'write notes', [work], () => handset.app.capture.saveNotes(job.id, value));
}

export async function addNote(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const [value, over] = [`Note ${world.serial()}.`, job.cardWithAdditions.notes];
  const work: Edit = { kind: 'edit', field: { of: 'notes', jobId: job.id }, value, over };
  await edit(visit, 'add a note', [work], () => handset.app.capture.addNote(job.id, value));
}

export async function editContact(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const name = world.random.pick(['contactName', 'email']) as 'contactName' | 'email';
  const value = `contact${world.serial()}@example.com`;
  const field = { of: 'contact', clientId: job.card.clientId, name } as const;
  await edit(visit, 'edit a contact', [{ kind: 'edit', field, value, over: job.client[name] }], () =>
    handset.app.capture.saveContact(job.id, { [name]: value }, field.clientId),
  );
}

export async function answerForm(visit: Visit, onlyMissing = false): Promise<void> {
  const { world, handset, job } = visit;
  const [form] = formsOn(job.card, templateFinder(handset.app.view().catalogue.templates));
  const fields = onlyMissing ? form?.missing : form?.template.fields.filter(() => world.random.chance(0.6));
  if (!form || !fields?.length) return;
  const templateId = form.template.id;
  const valueFor = ({ type }: FormField): string | number =>
    type === 'number' ? world.serial() : `Answer ${world.serial()}.`;
  const answers = Object.fromEntries(fields.map((field) => [field.key, valueFor(field)]));
  const works = Object.entries(answers).map(([key, value]): Edit => {
    const field = { of: 'answer', jobId: job.id, templateId, key } as const;
    return { kind: 'edit', field, value, over: form.answers[key] };
  });
  await edit(visit, 'answer a form', works, () =>
    handset.app.capture.saveAnswers(job.id, templateId, answers),
  );
}

export async function captionPhoto(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const photo = world.random.pick(job.card.photos);
  if (!photo) return addPhoto(visit);
  const value = `Caption ${world.serial()}.`;
  const field = { of: 'caption', jobId: job.id, photoId: photo.id } as const;
  await edit(visit, 'caption a photo', [{ kind: 'edit', field, value, over: photo.caption }], () =>
    handset.app.capture.saveCaption(job.id, photo.id, value),
  );
}
