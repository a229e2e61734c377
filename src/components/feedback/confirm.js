import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

export const withdrawQuestion = () =>
  useQuestion.getState().question?.answer(false);

// Resolves to whether the user agreed. A newer question declines an open one.
export function confirm(wording) {
  withdrawQuestion();
  return new Promise(resolve => {
    function answer(agreed) {
      useQuestion.setState({ question: null });
      resolve(agreed);
    }
    useQuestion.setState({ question: { ...wording, answer } });
  });
}
