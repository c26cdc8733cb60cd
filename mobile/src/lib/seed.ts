/** A steady number for a text, so that a drawing varies between items and never between visits. */
export const seedOf = (text: string) =>
  [...text].reduce((seed, letter) => (seed * 31 + letter.charCodeAt(0)) % 1_000_003, 7)

export const pickBy = <Choices extends readonly [unknown, ...unknown[]]>(
  text: string,
  choices: Choices,
): Choices[number] => choices[seedOf(text) % choices.length]
