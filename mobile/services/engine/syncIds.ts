const COUNTER_DIGITS = 4;

/**
 * Makes UUIDs for rows, from a random prefix and a counter. They zip to a few bytes each, where random ones
 * take 20. The prefix keeps 106 random bits, and is drawn again when the counter runs out.
 */
export function countedIds(randomUuid: () => string): () => string {
  let prefix = '';
  let count = 0;
  return () => {
    if (count === 0) prefix = randomUuid().slice(0, -COUNTER_DIGITS);
    const id = prefix + count.toString(16).padStart(COUNTER_DIGITS, '0');
    count = (count + 1) % 16 ** COUNTER_DIGITS;
    return id;
  };
}
