import { create } from 'zustand';

/** Set while the person is being asked for their password again. */
export const useConfirmation = create<{ answer: ((isConfirmed: boolean) => void) | null }>(() => ({ answer: null }));

let asking: Promise<boolean> | undefined;

/** Requests that are refused together share one question. */
export const askForPassword = () =>
  (asking ??= new Promise<boolean>((resolve) =>
    useConfirmation.setState({
      answer(isConfirmed) {
        asking = undefined;
        useConfirmation.setState({ answer: null });
        resolve(isConfirmed);
      },
    }),
  ));
