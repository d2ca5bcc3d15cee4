/** A phone does not print. */
export const usePrintLayout = (): (() => void) | undefined => undefined;
