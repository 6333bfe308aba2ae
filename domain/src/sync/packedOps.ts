import type { OutboxOp } from '../changes';
import { isRecord } from '../isRecord';

/**
 * An op with the edits of the same record that come straight after it, such as a form's answers.
 * Each keeps its own id and time, so that it counts once however the ops are grouped when sent again.
 */
export type PackedOp = OutboxOp & {
  /** Each one's id, with the fields in which its payload differs from the first op's. */
  followedBy?: ({ id: string } & Record<string, unknown>)[];
};

const fieldsOf = ({ payload }: OutboxOp): [string, unknown][] =>
  Object.entries(payload).filter(([, value]) => value !== undefined);

/** Equal for ops that differ only in their ids and their payloads' values. */
const shapeOf = (op: OutboxOp): string =>
  JSON.stringify({ ...op, id: undefined, payload: fieldsOf(op).map(([name]) => name) });

export function packOps(ops: OutboxOp[]): PackedOp[] {
  const packed: PackedOp[] = [];
  let lastShape: string | undefined;
  for (const op of ops) {
    const [first, shape] = [packed.at(-1), shapeOf(op)];
    if (first && shape === lastShape) {
      const shared = new Map(fieldsOf(first));
      const own = fieldsOf(op).filter(([name, value]) => value !== shared.get(name));
      (first.followedBy ??= []).push({ id: op.id, ...Object.fromEntries(own) });
    } else packed.push({ ...op });
    lastShape = shape;
  }
  return packed;
}

/** Lazy, so that a server can stop at its limits. Whatever is not a packed op is passed on as it is. */
export function* eachPackedOp(ops: readonly unknown[]): Generator<unknown> {
  for (const op of ops) {
    if (!isRecord(op) || !Array.isArray(op.followedBy) || !isRecord(op.payload)) {
      yield op;
      continue;
    }
    const { followedBy, ...first } = op;
    yield first;
    for (const follower of followedBy as unknown[]) {
      const { id, ...fields } = isRecord(follower) ? follower : { id: undefined };
      yield { ...first, id, payload: { ...op.payload, ...fields } };
    }
  }
}

export const unpackOps = (ops: readonly PackedOp[]): OutboxOp[] => [...eachPackedOp(ops)] as OutboxOp[];
