import { object, string } from 'yup';
import { isFinished } from '../card/status';
import type { Signature } from '../card/types';
import { LIMITS } from '../limits';
import { id, isUpsertOf, moment, nothing } from './fields';
import type { ChangeKind, UpsertOf } from './kind';
import { edited } from './lastWrite';

export const signature: ChangeKind<UpsertOf<'signature', Omit<Signature, 'id' | 'imageKey'>>> = {
  matches: isUpsertOf('signature'),
  schema: object({
    jobId: id,
    signerName: string()
      .trim()
      .required("Enter the signer's name.")
      .max(LIMITS.nameLength, "The signer's name can have at most ${max} characters."),
    signedAt: moment,
  }),
  protocol: () => 1,
  references: () => ({ row: 'photo' }),
  office: false,
  problem: nothing,
  merge({ card }, { entityId, payload }, _context, log) {
    if (card.signature?.id === entityId) return {};
    const incoming = { id: entityId, ...payload, imageKey: null };
    // The signature that a completion was applied with stands; a later one is only history.
    const winner = isFinished(card.status) ? card.signature : incoming;
    const loser = winner === incoming ? card.signature : incoming;
    if (loser) log.lost.push({ field: 'Signature', value: loser.signerName, fileId: loser.id });
    return edited(card, log, { signature: winner });
  },
  replaces: nothing,
  describe: ({ payload }) => ({ summary: `Signature of ${payload.signerName}` }),
};
