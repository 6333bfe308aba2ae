/** `1 change`, `3 changes` */
export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** One line of at most `length` characters. */
export function excerpt(text: string, length = 60): string {
  const characters = [
    ...text
      .trim()
      .slice(0, length * 4)
      .replace(/\s+/g, ' '),
  ];
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : characters.join('');
}

/** Text as searches compare it: without case or accents, and with a phone keyboard's curly apostrophe as a plain one. */
export const searchable = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

/** A record matches when its searchable text holds every one of these. */
export const searchWords = (query: string): string[] => searchable(query).split(/\s+/).filter(Boolean);
