/** The choice whose turn it is, starting again after the last. */
export const inRotation = <Choice>(choices: readonly Choice[], turn: number) =>
  choices[turn % choices.length] as Choice;
