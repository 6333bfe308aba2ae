export * from './imageFormat';
export * from './wire';
