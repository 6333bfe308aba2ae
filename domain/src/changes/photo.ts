import { object, string } from 'yup';
import type { Photo } from '../card/types';
import { LIMITS } from '../limits';
import { id, isUpsertOf, moment, nothing, quoting } from './fields';
import type { ChangeKind, Description, UpsertOf } from './kind';
import { edited, editTime, lastWrite } from './lastWrite';
import { isVoided, replacing } from './rows';

type Payload = Pick<Photo, 'jobId' | 'takenAt' | 'updatedAt' | 'source'> & { caption?: string | null };

export const describePhoto = ({ caption }: Payload): Description =>
  caption ? quoting('Photo', caption) : { summary: 'Photo' };

/** Adds a photo, or gives it a new caption. Its file travels apart. */
export const photo: ChangeKind<UpsertOf<'photo', Payload>> = {
  matches: isUpsertOf('photo'),
  schema: object({
    jobId: id,
    takenAt: moment,
    updatedAt: moment,
    caption: string()
      .strict()
      .nullable()
      .max(LIMITS.captionLength, 'A caption can have at most ${max} characters.'),
    source: string().oneOf(['gallery'], 'source must be gallery, or be left out.'),
  }),
  protocol: ({ payload }) => (payload.source ? 2 : 1),
  references: () => ({ row: 'photo' }),
  office: false,
  problem: nothing,
  merge({ card }, { entityId, payload }, context, log) {
    if (isVoided(card, entityId, log)) return {};
    const standing = card.photos.find((candidate) => candidate.id === entityId);
    const incoming = { value: payload.caption || null, at: editTime(payload.updatedAt, context) };
    if (!standing) {
      const added = {
        id: entityId,
        ...payload,
        caption: incoming.value,
        updatedAt: incoming.at,
        remoteKey: null,
      };
      // A new caption replaces a photo's waiting op, so the order of arrival is not the order of taking.
      const at = card.photos.filter(({ takenAt }) => takenAt <= added.takenAt).length;
      return edited(card, log, { photos: [...card.photos.slice(0, at), added, ...card.photos.slice(at)] });
    }
    if (payload.caption === undefined) return {};
    const won = lastWrite(
      'Photo caption',
      { value: standing.caption, at: standing.updatedAt },
      incoming,
      log,
    );
    const captioned = { ...standing, caption: won.value, updatedAt: won.at };
    return { card: { ...card, photos: replacing(card.photos, standing, captioned) } };
  },
  replaces: ({ entityId }) => `photo/${entityId}`,
  describe: ({ payload }) => describePhoto(payload),
};
