// Plain blue squares. Decoders ignore what follows an image's end, so a tag there makes each file unique.
const JPEG = Buffer.from(
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////2wBDAf//////////////////////////////////////////////////////////////////////////////////////wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAf/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AIAQ/9k=',
  'base64',
);
const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWMwqdqBFTEMLQkA18ZZgWWVyJAAAAAASUVORK5CYII=',
  'base64',
);

export const sampleJpeg = (tag: string): Buffer => Buffer.concat([JPEG, Buffer.from(tag)]);
export const samplePng = (tag: string): Buffer => Buffer.concat([PNG, Buffer.from(tag)]);
