export type KeyActions = Partial<Record<' ' | `Arrow${'Up' | 'Down' | 'Left' | 'Right'}`, () => void>>;

/** Returns a function that stops listening. React Native reports no hardware keys outside a text field. */
export function listenToKeys(_actions: KeyActions): () => void {
  return () => {};
}
