import { formRoutes, submissionRoutes, answersSchema, messagesByField, type Answers } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { api, ApiError, hasCode } from '@/services/api';
import { explainFailure, storedValuesIn } from '@/services/api/conflicts';
import { answersFrom, decimalsFrom, type Entry } from '@/services/forms/entries';
import { storeSubmission } from '@/services/forms/live';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { isOffline } from '@/stores/connection';
import { useAnswers, type FormToFill } from './useAnswers';

const NEEDS_CONNECTION = 'Sending a form needs a connection. Your answers are kept on this device.';

type Intent = 'submit' | 'saveDraft' | 'copy';

/** The server names an answer "answers.key". */
const byAnswerKey = <Value>(byPath: Record<string, Value>) =>
  Object.fromEntries(Object.entries(byPath).map(([path, value]) => [path.replace(/^answers\./, ''), value]));

/** Sends the answers on screen as a submission or a draft. */
export function useSubmitForm(form: FormToFill) {
  const { templateId, templateVersion, fields, draft } = form;
  const { id, entries, base, enter, rebase, renewId, markSaved } = useAnswers(form);
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const [problem, setProblem] = useState<string>();
  const [copyId, setCopyId] = useState<string>();

  async function save({ intent, answers }: { intent: Intent; answers: Answers }) {
    const decimals = decimalsFrom(fields, entries);
    const body = { id, templateId, templateVersion, answers, decimals, base, draft: intent !== 'submit' };
    const submission = await api(submissionRoutes.save, { body });
    storeSubmission(submission);
    markSaved();
    if (intent === 'copy') return openCopy();
    if (submission.state === 'draft') toast.done('Draft saved in My submissions');
    if (!draft) router.replace(`/forms/submissions/${submission.id}`);
  }

  async function openCopy() {
    const copy = await api(submissionRoutes.copy, { params: { id }, body: { id: copyId } });
    storeSubmission(copy);
    toast.done('Copied to a new draft. Check it, then submit.');
    router.replace(`/forms/submissions/${copy.id}`);
  }

  const saving = useGuardedMutation(save, (error) => {
    if (hasCode(error, 'formChanged') || hasCode(error, 'formClosed'))
      void refetch(formRoutes.get, { params: { id: templateId } });
    // These two take the sheet off the screen.
    if (hasCode(error, 'formChanged') || (draft && hasCode(error, 'alreadySent'))) return toast.problem(error);
    // The kept id may also be that of a draft that has since been deleted.
    if (hasCode(error, 'alreadySent') || hasCode(error, 'notFound')) renewId();
    if (error instanceof ApiError && 'hasNewerVersion' in error.body && error.body.hasNewerVersion)
      setCopyId(randomUUID());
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
    canCopy: !!copyId,
    enter(key: string, entry?: Entry) {
      enter(key, entry);
      // A copy whose answer was lost would lack this change.
      if (copyId) setCopyId(randomUUID());
      setErrors((all) => Object.fromEntries(Object.entries(all).filter(([path]) => path.split('.')[0] !== key)));
      setProblem(undefined);
    },
  };
}
