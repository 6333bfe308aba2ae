import { addDays, fromLocal, localDate, toTimestamp, type JobInput, type Timestamp } from '@jobcard/domain';
import { SAMPLE_PASSWORD, setUpCompany } from '../../e2e/support/company';
import { doJob } from '../../e2e/support/fieldWork';
import { imageForm, sampleLogo } from '../../e2e/support/images';

export const SIGN_INS = {
  admin: 'admin@example.com',
  manager: 'manager@example.com',
  technician: 'technician@example.com',
  password: SAMPLE_PASSWORD,
};

const ANSWERS = { isolated: true, leaks: false, pressure: 400, serial: 'SAMPLE-0042', condition: 'Worn' };

const on = (daysFromToday: number, time: string): Timestamp =>
  fromLocal(addDays(localDate(toTimestamp(Date.now())), daysFromToday), time);

/** Enters a company through the API, with a job in each state and one that needs review. */
export async function enterSampleCompany(url: string): Promise<void> {
  const company = await setUpCompany(url, {
    email: SIGN_INS.admin,
    technician: { email: SIGN_INS.technician },
  });
  const { addClient, addProduct, addJob, admin, technician } = company;
  await company.addUser({ email: SIGN_INS.manager, fullName: 'Sample Manager', role: 'manager' });
  await admin.api.patch('/company', { primaryColor: '#0A7F3F', vatNumber: '4000000000' });
  await admin.api.put('/company/logo', imageForm(await sampleLogo()));

  const bakery = await addClient({
    name: 'Sample Bakery',
    address: '12 Sample Street, Paarl',
    contactName: 'Sample Contact',
    email: 'bakery@example.com',
    accountCode: 'BAK001',
  });
  const lodge = await addClient({
    name: 'Sample Lodge',
    address: '3 Example Road, Wellington',
    accountCode: 'LOD001',
  });
  const school = await addClient({
    name: 'Sample School',
    address: '48 Demo Avenue, Stellenbosch',
    accountCode: 'SCH001',
  });

  const valve = await addProduct({
    sku: 'VAL-15',
    name: 'Ball valve 15 mm',
    unitPriceCents: 15_000,
    stock: 24,
    lowThreshold: 5,
  });
  const element = await addProduct({
    sku: 'ELE-3K',
    name: 'Geyser element 3 kW',
    unitPriceCents: 38_500,
    stock: 4,
    lowThreshold: 3,
  });
  const pipe = await addProduct({
    sku: 'COP-15',
    name: 'Copper pipe 15 mm',
    unit: 'm',
    unitPriceCents: 8_950,
    stock: 60,
  });
  await addProduct({
    sku: 'THE-01',
    name: 'Geyser thermostat',
    unitPriceCents: 21_000,
    stock: 12,
    lowThreshold: 4,
  });
  await addProduct({ sku: 'TAP-WA', name: 'Tap washer', unitPriceCents: 450, stock: 200 });

  const template = await company.addTemplate();
  const templateIds = [template.id];
  const storeId = company.store.id;

  const past = async (daysAgo: number, job: Partial<JobInput>) => {
    const { id } = await addJob({ ...job, scheduledAt: on(-daysAgo, '09:00') });
    return { id, endedAt: Date.parse(on(-daysAgo, '11:00')) };
  };

  const invoiced = await past(4, {
    clientId: school.id,
    description: 'Repair the burst pipe behind the hall',
  });
  await doJob(technician.api, invoiced.id, {
    endedAt: invoiced.endedAt,
    lines: [{ product: pipe, storeId, quantity: 2.5 }],
    notes: 'Cut out and replaced the split length.',
  });
  const day = localDate(toTimestamp(invoiced.endedAt));
  await admin.api.post('/exports', { from: day, to: day, format: 'generic', markInvoiced: true });

  const cancelled = await past(3, { clientId: bakery.id, description: 'Quote for a second basin' });
  await admin.api.post(`/jobs/${cancelled.id}/cancel`);

  const late = await past(2, { clientId: lodge.id, description: 'Replace the stop valve at the laundry' });
  await admin.api.post(`/jobs/${late.id}/cancel`);
  await doJob(technician.api, late.id, {
    endedAt: late.endedAt,
    hours: 1,
    lines: [{ product: valve, storeId, quantity: 1 }],
    notes: 'No signal on site.',
  });

  const completed = await past(1, { clientId: lodge.id, description: 'No hot water in room 4', templateIds });
  await doJob(technician.api, completed.id, {
    endedAt: completed.endedAt,
    lines: [
      { product: element, storeId, quantity: 1 },
      { product: valve, storeId, quantity: 2 },
    ],
    forms: [{ template, answers: ANSWERS }],
    notes: 'The element had burnt out. Replaced it and both valves, and tested.',
    captions: ['Before', 'After'],
  });

  // Begun yesterday, so that any time entered for today overlaps nothing.
  const started = await addJob({
    clientId: school.id,
    description: 'Fix the dripping taps in the staff room',
    scheduledAt: on(-1, '15:00'),
  });
  await doJob(technician.api, started.id, {
    hours: 1,
    endedAt: Date.parse(on(-1, '16:00')),
    complete: false,
  });

  await addJob({ clientId: bakery.id, description: 'Replace the leaking valve under the sink' });
  await addJob({
    clientId: lodge.id,
    description: 'Yearly geyser service',
    scheduledAt: on(1, '08:30'),
    templateIds,
  });
}
