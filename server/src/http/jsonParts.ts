import { errors, type HttpError } from './errors';

/** Far more than any batch has. Five megabytes of nothing else would take 150 MB and a second to parse. */
const MOST_CONTAINERS = 300_000;

/** The refusal of JSON that has too many objects and lists to be worth parsing. */
export function tooManyContainers(json: string): HttpError | undefined {
  let [count, inString] = [0, false];
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') inString = !inString;
    else if (inString) at += Number(character === '\\');
    else if ((character === '{' || character === '[') && ++count > MOST_CONTAINERS) {
      return errors.tooLarge(`A request can have at most ${MOST_CONTAINERS} objects and lists.`);
    }
  }
  return undefined;
}
