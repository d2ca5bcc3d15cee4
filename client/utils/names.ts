/** The words of a name, without case or accents. */
export const foldedWords = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s-]+/);

/** Whether each typed word is the start of a word in the name. */
export const startsWords = (typed: string, name: string) =>
  foldedWords(typed).every((start) => foldedWords(name).some((word) => word.startsWith(start)));
