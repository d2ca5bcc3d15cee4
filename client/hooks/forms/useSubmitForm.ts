import { formRoutes, submissionRoutes, answersSchema, messagesByField, type Answers } from '@muster/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { api, ApiError, hasCode } from '@/services/api';
import { explainFailure, storedValuesIn } from '@/services/api/conflicts';
import { answersFitting, answersFrom, type Entry } from '@/services/forms/entries';
import { storeSubmission } from '@/services/forms/live';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { isOffline } from '@/stores/connection';
import { useAnswers, type FormToFill } from './useAnswers';

const NEEDS_CONNECTION = 'Sending a form needs a connection. Your answers are kept on this device.';

type Intent = 'submit' | 'saveDraft' | 'moveToCurrentVersion';

/** The server names an answer "answers.key". */
const byAnswerKey = <Value>(byPath: Record<string, Value>) =>
  Object.fromEntries(Object.entries(byPath).map(([path, value]) => [path.replace(/^answers\./, ''), value]));

/** Sends the answers on screen as a submission or a draft. */
export function useSubmitForm(form: FormToFill) {
  const { templateId, templateVersion, fields, draft } = form;
  const { id, entries, base, enter, rebase, renewId, markSaved } = useAnswers(form);
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const [problem, setProblem] = useState<string>();

  async function inCurrentVersion(answers: Answers) {
    const current = await api(formRoutes.get, { params: { id: templateId } });
    return {
      templateVersion: current.version,
      answers: answersFitting(answers, fields, current.fields),
      base: undefined,
    };
  }

  async function save({ intent, answers }: { intent: Intent; answers: Answers }) {
    const body = { id, templateId, templateVersion, answers, base, draft: intent !== 'submit' };
    const moved = intent === 'moveToCurrentVersion' && (await inCurrentVersion(answers));
    const submission = await api(submissionRoutes.save, { body: { ...body, ...moved } });
    storeSubmission(submission);
    markSaved();
    if (moved) toast.done('Your answers are in the current form. Check them, then submit.');
    else if (submission.state === 'draft') toast.done('Draft saved in My submissions');
    if (!draft) router.replace(`/forms/submissions/${submission.id}`);
  }

  const saving = useGuardedMutation(save, (error) => {
    if (hasCode(error, 'formChanged') || hasCode(error, 'formClosed'))
      void refetch(formRoutes.get, { params: { id: templateId } });
    // These two take the sheet off the screen.
    if (hasCode(error, 'formChanged') || (draft && hasCode(error, 'alreadySent'))) return toast.problem(error);
    // The kept id may also be that of a draft that has since been deleted.
    if (hasCode(error, 'alreadySent') || hasCode(error, 'notFound')) renewId();
    rebase(byAnswerKey(storedValuesIn(error)));
    if (error instanceof ApiError) setErrors(byAnswerKey(error.fields));
    setProblem(hasCode(error, 'noConnection') ? NEEDS_CONNECTION : explainFailure(error));
  });

  function send(intent: Intent) {
    if (saving.isPending) return;
    const parsed = answersSchema(fields, { isDraft: intent !== 'submit' }).safeParse(answersFrom(fields, entries));
    setErrors(parsed.error ? messagesByField(parsed.error) : {});
    if (!parsed.success) return setProblem('Check the answers marked above.');
    if (isOffline()) return setProblem(NEEDS_CONNECTION);
    setProblem(undefined);
    saving.mutate({ intent, answers: parsed.data });
  }

  return {
    entries,
    errors,
    problem,
    send,
    sending: saving.isPending ? saving.variables.intent : undefined,
    /** The draft's approver is disabled, and the form has a newer version. */
    canMove:
      saving.error instanceof ApiError && 'hasNewerVersion' in saving.error.body && !!saving.error.body.hasNewerVersion,
    enter(key: string, entry?: Entry) {
      enter(key, entry);
      setErrors((all) => Object.fromEntries(Object.entries(all).filter(([path]) => path.split('.')[0] !== key)));
      setProblem(undefined);
    },
  };
}
