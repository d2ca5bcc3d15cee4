/** Whether a key belongs to an input method. Safari ends the composition first, and marks its Enter only by key code. */
export const isComposingKey = ({ isComposing, keyCode }: KeyboardEvent) => isComposing || keyCode === 229;
