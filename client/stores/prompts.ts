import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that agrees. */
  action: string;
  destructive?: boolean;
}

export const usePrompts = create<{ open: (Question & { answer(agreed: boolean): void }) | null }>(() => ({
  open: null,
}));

/** Asks in a dialog, since `Alert.alert` does nothing on the web. */
export const askToConfirm = (question: Question) =>
  new Promise<boolean>((resolve) => {
    usePrompts.getState().open?.answer(false);
    const answer = (agreed: boolean) => {
      usePrompts.setState({ open: null });
      resolve(agreed);
    };
    usePrompts.setState({ open: { ...question, answer } });
  });
