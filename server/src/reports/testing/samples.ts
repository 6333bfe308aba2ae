import { billFor, type Company, type JobDetail } from '@jobcard/domain';
import { sampleCard, sampleClient, sampleId } from '@jobcard/domain/samples';
import sharp from 'sharp';

export const sampleCompany = (fields: Partial<Company> = {}): Company => ({
  id: sampleId(9),
  name: 'Sample Plumbing',
  logoUrl: null,
  primaryColor: '#0A7F3F',
  secondaryColor: '#1F3759',
  vatNumber: '4000000001',
  vatRate: 0.15,
  hourlyRateCents: 45_000,
  createdAt: '2027-01-01T06:00:00.000Z',
  subscriptionStatus: 'trial',
  trialEndsAt: '2027-01-31T06:00:00.000Z',
  paidUntil: null,
  ...fields,
});

export function sampleDetail(fields: Partial<JobDetail> = {}): JobDetail {
  const card = { ...sampleCard(), ...fields };
  return {
    ...card,
    client: sampleClient(),
    assigneeName: 'Sample Technician',
    timeEntries: [],
    jobProducts: [],
    templates: [],
    needsReview: false,
    reviewVersion: 0,
    heldOps: [],
    flags: [],
    signed: null,
    review: null,
    history: [],
    totals: billFor(card, sampleCompany()).totals,
    ...fields,
  };
}

/** A JPEG as a phone sends one: 1600 px at quality 70, with shapes and grain enough to weigh 300 kB. */
export async function photoLikeJpeg(seed: number, upright = false): Promise<Buffer> {
  const [width, height] = upright ? [1200, 1600] : [1600, 1200];
  let state = seed + 1;
  const random = (): number => (state = (state * 48_271) % 2_147_483_647) % 256;
  const patches = Uint8Array.from({ length: 12 * 12 * 3 }, random);
  const pixels = await sharp(patches, { raw: { width: 12, height: 12, channels: 3 } })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  const grainy = new Uint8ClampedArray(pixels);
  for (let at = 0; at < grainy.length; at++) grainy[at] = (grainy[at] ?? 0) + (random() - 128) / 6;
  return sharp(grainy, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 70 })
    .toBuffer();
}
