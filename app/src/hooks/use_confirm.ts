import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export const usePendingQuestion = create<(Question & { answer(yes: boolean): void }) | null>(() => null);

/** Asks in a dialog, and resolves to whether to go ahead. */
export function confirm(question: Question): Promise<boolean> {
  usePendingQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      usePendingQuestion.setState(null, true);
      resolve(yes);
    };
    usePendingQuestion.setState({ ...question, answer }, true);
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });
}
