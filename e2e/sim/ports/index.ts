export * from './clock';
export * from './device';
export * from './files';
export * from './images';
export * from './random';
export * from './routes';
export * from './storage';
export * from './transport';
