export const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, at) => item === b[at]);

/** Keeps a value until one of its inputs changes identity, so that screens redraw only what has changed. */
export class Memo<T> {
  private last: { inputs: readonly unknown[]; value: T } | undefined;

  get(inputs: readonly unknown[], compute: () => T): T {
    if (!this.last || !sameItems(this.last.inputs, inputs)) this.last = { inputs, value: compute() };
    return this.last.value;
  }

  /** The value, if it was last worked out from these inputs. */
  peek(inputs: readonly unknown[]): T | undefined {
    return this.last && sameItems(this.last.inputs, inputs) ? this.last.value : undefined;
  }
}

/** Works a value out when it is first asked for. */
export function lazily<T>(compute: () => T): () => T {
  const memo = new Memo<T>();
  return () => memo.get([], compute);
}

/** A memo for each key. */
export class Memos<T> {
  private readonly memos = new Map<string, Memo<T>>();

  get(key: string, inputs: readonly unknown[], compute: () => T): T {
    let memo = this.memos.get(key);
    if (!memo) this.memos.set(key, (memo = new Memo<T>()));
    return memo.get(inputs, compute);
  }
}
