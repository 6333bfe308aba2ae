import sharp, { type Sharp } from 'sharp';

const draw = (width: number, height: number, shapes: string): Sharp =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );

/** A drawing of a pipe and its valve, as a JPEG. Each `variant` gives other bytes. */
export const samplePhoto = (variant = 0): Promise<Buffer> =>
  draw(
    1200,
    900,
    `<rect width="1200" height="900" fill="hsl(${(205 + variant * 47) % 360}, 18%, 84%)"/>
     <path d="M0 620H760V0" fill="none" stroke="#b87333" stroke-width="90" stroke-linejoin="round"/>
     <rect x="290" y="550" width="200" height="140" rx="24" fill="#c9a227"/>
     <path d="M390 550V470H640" fill="none" stroke="#c62828" stroke-width="36" stroke-linecap="round"/>`,
  )
    .jpeg({ quality: 70 })
    .toBuffer();

/** A scribble, as a PNG. */
export const sampleSignature = (): Promise<Buffer> =>
  draw(
    600,
    240,
    `<rect width="600" height="240" fill="#fff"/>
     <path d="M50 170C120 20 170 40 130 150S220 60 250 130 310 90 340 135 430 80 550 120"
       fill="none" stroke="#111" stroke-width="5" stroke-linecap="round"/>`,
  )
    .png()
    .toBuffer();

/** A drop on a disc, as a PNG. */
export const sampleLogo = (colour = '#0A7F3F'): Promise<Buffer> =>
  draw(
    256,
    256,
    `<circle cx="128" cy="128" r="128" fill="${colour}"/>
     <path d="M128 48C160 96 180 122 180 152A52 52 0 0 1 76 152C76 122 96 96 128 48Z" fill="#fff"/>`,
  )
    .png()
    .toBuffer();

/** A multipart body with these fields, then the image as `file`. */
export function imageForm(image: Buffer, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(image)]), 'image');
  return form;
}
