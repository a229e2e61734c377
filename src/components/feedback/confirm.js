import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

// Resolves to whether the user agreed. A newer question declines an open one.
export function confirm(wording) {
  useQuestion.getState().question?.answer(false);
  return new Promise(resolve => {
    function answer(agreed) {
      useQuestion.setState({ question: null });
      resolve(agreed);
    }
    useQuestion.setState({ question: { ...wording, answer } });
  });
}
