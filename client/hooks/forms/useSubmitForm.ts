import { answersSchema, formRoutes, messagesByField, submissionRoutes } from '@muster/contract';
import type { Answers, FieldDef, Submission } from '@muster/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useNewId } from '@/hooks/useNewId';
import { api, ApiError, messageOf } from '@/services/api';
import { answersFrom, unsentEntries, type Entry } from '@/services/forms/entries';
import { storeSubmission } from '@/services/forms/live';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { isOffline } from '@/stores/connection';

const NEEDS_CONNECTION = 'Sending a form needs a connection. Your answers are kept on this device.';

export interface FormToFill {
  templateId: string;
  templateVersion: number;
  fields: FieldDef[];
  draft?: Submission;
}

/** The answers on screen, and sending them as a submission or a draft. */
export function useSubmitForm({ templateId, templateVersion, fields, draft }: FormToFill) {
  const newId = useNewId();
  const unsent = unsentEntries(templateId, fields, draft);
  const [entries, setEntries] = useState(unsent.read);
  // Uploads in two fields can end before the next render.
  const latest = useRef(entries);
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const [problem, setProblem] = useState<string>();

  const sending = useMutation({
    mutationFn: (content: { answers: Answers; draft: boolean }) =>
      api(submissionRoutes.save, { body: { id: draft?.id ?? newId, templateId, templateVersion, ...content } }),
    onSuccess(submission) {
      unsent.remove();
      storeSubmission(submission);
      if (submission.state === 'draft') toast.done('Draft saved in My submissions');
      if (!draft) router.replace(`/forms/submissions/${submission.id}`);
    },
    onError(error) {
      const code = error instanceof ApiError && error.code;
      if (code !== 'formChanged') return setProblem(code === 'noConnection' ? NEEDS_CONNECTION : messageOf(error));
      toast.problem(error);
      void refetch(formRoutes.get, { params: { id: templateId } });
    },
  });

  function enter(key: string, entry?: Entry) {
    latest.current = { ...latest.current, [key]: entry };
    setEntries(latest.current);
    unsent.write(latest.current);
    setErrors((all) => Object.fromEntries(Object.entries(all).filter(([path]) => path.split('.')[0] !== key)));
    setProblem(undefined);
  }

  function send(isDraft: boolean) {
    if (sending.isPending) return;
    const parsed = answersSchema(fields, { isDraft }).safeParse(answersFrom(fields, entries));
    setErrors(parsed.error ? messagesByField(parsed.error) : {});
    if (!parsed.success) return setProblem('Check the answers marked above.');
    if (isOffline()) return setProblem(NEEDS_CONNECTION);
    setProblem(undefined);
    sending.mutate({ answers: parsed.data, draft: isDraft });
  }

  return {
    entries,
    errors,
    problem,
    enter,
    submit: () => send(false),
    saveDraft: () => send(true),
    isSubmitting: sending.isPending && !sending.variables.draft,
    isSavingDraft: sending.isPending && sending.variables.draft,
  };
}
