/** Keeps a value until one of its inputs changes identity, so that screens redraw only what has changed. */
export class Memo<T> {
  private last: { inputs: readonly unknown[]; value: T } | undefined;

  get(inputs: readonly unknown[], compute: () => T): T {
    const { last } = this;
    if (last?.inputs.length === inputs.length && inputs.every((input, at) => input === last.inputs[at]))
      return last.value;
    this.last = { inputs, value: compute() };
    return this.last.value;
  }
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
