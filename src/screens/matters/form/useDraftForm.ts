import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useForm, type Resolver} from 'react-hook-form';
import type {
  Answer,
  Answers,
  FormField,
} from '../../../../domain/matters/formSchema';
import {validateAnswers} from '../../../../domain/matters/formValidation';
import type {Matter} from '../../../../domain/matters/matterSchemas';
import {redactAnswer} from '../../../../domain/matters/redaction';
import {SECOND, toRegionalDate} from '../../../../domain/time';
import {useLanguage} from '../../../language/useLanguage';
import {useSaveDraft} from '../../../network/applications';
import {selectNow} from '../../../shared/redux/clock';
import {draftOpened} from '../../../shared/redux/drafts';
import {useAppStore} from '../../../shared/redux/hooks';
import {useAnswerBuffer} from './useAnswerBuffer';

const AUTOSAVE_INTERVAL = 4 * SECOND;

/** Form state for one draft. Each change is stored on the phone, and `save` stores all answers on the server. */
export const useDraftForm = (
  draftId: string,
  matter: Matter,
  savedAnswers: Answers,
) => {
  const {id: matterId, name: matterName, category} = matter;
  const {fields} = matter.formSchema;
  const store = useAppStore();
  const language = useLanguage();
  const answerBuffer = useAnswerBuffer(draftId);
  const manualSave = useSaveDraft({id: draftId, matterId});
  const autosave = useSaveDraft({id: draftId, matterId}, {background: true});
  const [isSaved, setIsSaved] = useState(false);
  const [hasUnsavedIdNumber, setHasUnsavedIdNumber] = useState(false);

  // `names` is the changed field on a key press, and every field on submit.
  const resolver: Resolver<Answers> = (values, _context, {names}) => {
    const today = toRegionalDate(selectNow(store.getState()));
    const errors = Object.entries(
      validateAnswers(fields, values, today, names).errors,
    );
    return {
      values: {},
      errors: Object.fromEntries(
        errors.map(([key, message]) => [
          key,
          {type: 'validate', message: message[language]},
        ]),
      ),
    };
  };
  const [defaultValues] = useState(() => ({
    // react-hook-form would default to `undefined`, which is not a valid answer.
    ...Object.fromEntries(fields.map(({key}) => [key, null])),
    ...savedAnswers,
    ...store.getState().drafts.unsavedAnswers[draftId],
  }));
  const form = useForm<Answers>({
    defaultValues,
    resolver,
    mode: 'all',
    shouldFocusError: false,
  });

  useEffect(() => {
    store.dispatch(draftOpened({id: draftId, matterId, matterName, category}));
  }, [store, draftId, matterId, matterName, category]);

  const recordChange = useCallback(
    (field: FormField, answer: Answer) => {
      const redactedAnswer = redactAnswer(field, answer);
      answerBuffer.addAnswer(field.key, redactedAnswer);
      setIsSaved(false);
      if (redactedAnswer !== answer) {
        setHasUnsavedIdNumber(true);
      }
    },
    [answerBuffer],
  );

  const saveAnswers = ({mutate}: typeof manualSave, onSaved?: () => void) => {
    const sentAnswers = {...form.getValues()};
    mutate(sentAnswers, {
      onSuccess: () => {
        answerBuffer.clearAnswers();
        setIsSaved(true);
        setHasUnsavedIdNumber(false);
        // Answers typed while the request was in flight are still unsaved.
        const currentAnswers = form.getValues();
        fields
          .filter(
            ({key}) => String(currentAnswers[key]) !== String(sentAnswers[key]),
          )
          .forEach(field =>
            recordChange(field, currentAnswers[field.key] ?? null),
          );
        onSaved?.();
      },
    });
  };

  // The phone may not store an ID number, so only the server's copy survives a restart.
  const saveInBackground = useEffectEvent(() => {
    if (!autosave.isPending) {
      saveAnswers(autosave);
    }
  });
  useEffect(() => {
    if (hasUnsavedIdNumber) {
      const timer = setInterval(() => saveInBackground(), AUTOSAVE_INTERVAL);
      return () => clearInterval(timer);
    }
  }, [hasUnsavedIdNumber]);

  return {
    form,
    recordChange,
    hasUnsavedIdNumber,
    isSaved,
    isSaving: manualSave.isPending,
    saveError: manualSave.error,
    save: (onSaved?: () => void) => saveAnswers(manualSave, onSaved),
  };
};
