import { expect, it } from 'vitest';
import { apiAt } from '../support/api';
import { setUpCompany } from '../support/company';
import { doJob } from '../support/fieldWork';
import { imageForm, sampleLogo } from '../support/images';
import { DATABASES, newInstallation, serve } from './support/jobcard';

it.each(DATABASES)('on %s, logs JSON lines that hold no token, password or personal detail', async (kind) => {
  const server = await serve({ ...(await newInstallation(kind)), LOG_LEVEL: 'debug' });
  const company = await setUpCompany(server.url, {
    fullName: 'Private Admin',
    email: 'private@example.com',
    password: 'private-password',
  });
  const { admin, technician } = company;
  const anyone = apiAt(server.url);
  const client = await company.addClient({
    name: 'Private Client',
    address: '1 Private Road',
    phone: '082 123 4567',
  });
  const job = await company.addJob({ clientId: client.id, description: 'Private work' });
  await doJob(technician.api, job.id, { notes: 'Private notes', captions: ['Private caption'] });
  const { inviteToken } = await admin.api.post('/users', {
    email: 'private2@example.com',
    fullName: 'Private User',
    role: 'manager',
  });
  const { logoUrl } = await admin.api.put('/company/logo', imageForm(await sampleLogo()));
  await anyone.bytes(logoUrl);
  await admin.api.get('/clients?q=private');
  await admin.api.bytes(`/jobs/${job.id}/pdf`);
  await anyone.post('/auth/refresh', { refreshToken: technician.refreshToken });

  const refused = [
    await anyone.send('POST', '/auth/login', { email: 'private@example.com', password: 'private-guess' }),
    await admin.api.send('POST', '/users', {
      email: 'private@example.com',
      fullName: 'Private',
      role: 'admin',
    }),
    await anyone.send('GET', '/private-path?token=private'),
    await anyone.send('GET', '/private/%E0%A4%A?q=private'),
    await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"password": private',
    }),
  ];
  expect(refused.map(({ ok }) => ok)).not.toContain(true);

  const { stdout, stderr } = await server.stop();
  const lines = stderr
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ method: 'GET', route: '/clients', status: 200 }));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/auth/login', status: 401 }));
  const tokens = [admin, technician].flatMap(({ accessToken, refreshToken }) => [accessToken, refreshToken]);
  expect(stderr).not.toMatch(/private(?!\/)|example\.com/i);
  for (const secret of [...tokens, inviteToken, logoUrl, '821234567', technician.password]) {
    expect(stdout + stderr).not.toContain(secret);
  }
});
