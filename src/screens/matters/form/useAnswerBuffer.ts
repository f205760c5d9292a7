import {useMemo} from 'react';
import type {Answer, Answers} from '../../../../domain/matters/formSchema';
import {answersChanged, draftSaved} from '../../../shared/redux/drafts';
import {useAppStore} from '../../../shared/redux/hooks';

const FLUSH_DELAY_MS = 300;

/** Stores a draft's unsaved answers in batches, so that a key press does not wait for the store. */
export const useAnswerBuffer = (draftId: string) => {
  const store = useAppStore();
  return useMemo(() => {
    let bufferedAnswers: Answers | undefined;

    const flushAnswers = () => {
      if (bufferedAnswers) {
        store.dispatch(answersChanged({draftId, answers: bufferedAnswers}));
        bufferedAnswers = undefined;
      }
    };

    return {
      addAnswer(key: string, answer: Answer) {
        if (!bufferedAnswers) {
          // The timer is not cleared on unmount, so leaving the screen loses nothing.
          setTimeout(flushAnswers, FLUSH_DELAY_MS);
        }
        bufferedAnswers = {...bufferedAnswers, [key]: answer};
      },

      clearAnswers() {
        bufferedAnswers = undefined;
        store.dispatch(draftSaved(draftId));
      },
    };
  }, [store, draftId]);
};
