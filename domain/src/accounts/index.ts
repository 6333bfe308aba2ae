export * from './replies';
export type * from './inputs';
export { inviteSchema, loginSchema, setPasswordSchema, signUpSchema, userPatchSchema } from './inputs';
