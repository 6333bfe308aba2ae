import { v4 as uuid } from 'uuid';

export interface Random {
  /** From 0 to under 1. */
  next(): number;
  /** Both ends included. */
  int(least: number, most: number): number;
  chance(probability: number): boolean;
  /** Undefined only when there is nothing to pick from. */
  pick<T>(items: readonly [T, ...T[]]): T;
  pick<T>(items: readonly T[]): T | undefined;
  /** A key, as likely as its share of the weights. */
  weighted<K extends string>(weights: Record<K, number>): K;
  uuid(): string;
  /** A stream of its own, so that draws in one part do not shift those in another. */
  fork(): Random;
}

/** A Weyl sequence through the MurmurHash3 finaliser, with a step of its own for each stream. */
function words(start: number, step: number): () => number {
  let state = start;
  return () => {
    state = (state + step) | 0;
    const first = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
    return (second ^ (second >>> 16)) >>> 0;
  };
}

function randomFrom(word: () => number): Random {
  const next = (): number => word() / 2 ** 32;
  const int = (least: number, most: number): number => least + Math.floor(next() * (most - least + 1));
  return {
    next,
    int,
    chance: (probability) => next() < probability,
    pick: <T>(items: readonly T[]) => items[int(0, items.length - 1)] as T,
    weighted<K extends string>(weights: Record<K, number>): K {
      const entries = Object.entries(weights) as [K, number][];
      let left = next() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      const chosen = entries.find(([, weight]) => (left -= weight) < 0);
      if (!chosen) throw new Error('At least one weight must be above 0.');
      return chosen[0];
    },
    uuid: () => uuid({ random: new Uint8Array(Uint32Array.of(word(), word(), word(), word()).buffer) }),
    fork: () => randomFrom(words(word(), word() | 1)),
  };
}

export const createRandom = (seed: number): Random => randomFrom(words(seed, 0x9e3779b9)).fork();
