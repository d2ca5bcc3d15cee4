import { publicationFieldsSchema, publicationRoutes } from '@muster/contract';
import type { Attachment, Publication, PublicationFields } from '@muster/contract';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useUploads } from '@/hooks/files/useUploads';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { goBack, type AppPath } from '@/hooks/useOpen';
import { api, ApiError, hasCode } from '@/services/api';
import { changedFields, isNobody, publicationDraftFrom, publicationDraftOf } from '@/services/publishing/draft';
import { publicationFieldsOf, type PublicationDraft } from '@/services/publishing/draft';
import { refetchPublication } from '@/services/publishing/live';
import { storedValue } from '@/services/storage/storedValue';
import { BLANK_DRAFT, prefilledDraft } from '@/services/tasks/draft';
import { toast } from '@/services/toast';
import { deviceTimeZone } from '@/utils/dates';

const draftSchema = publicationFieldsSchema
  .refine(({ audience }) => !isNobody(audience), { path: ['audience'], error: 'Choose who gets it' })
  .refine(({ repeat, dueDate }) => !repeat?.until || repeat.until >= dueDate!, {
    path: ['repeat'],
    error: 'The repeat ends before the task is due',
  });

/** `id` is kept with a draft, so that one whose answer was lost is not published twice. */
type Written = { id?: string; values: PublicationDraft; attachments: Attachment[] };
const unsent = storedValue<Written>('draft:publication');

function newStart(isFromTaskEditor: boolean): Written & { isRestored?: boolean } {
  const [handed, kept] = [isFromTaskEditor ? prefilledDraft.read() : undefined, unsent.read()];
  if (kept && !handed) return { ...kept, isRestored: true };
  return { values: publicationDraftFrom(handed?.draft ?? BLANK_DRAFT), attachments: handed?.attachments ?? [] };
}

const fileIdsOf = (attachments: Attachment[]) => attachments.map(({ fileId }) => fileId);

/** The editor's state. A new publication is kept on the device until it is sent or discarded. */
export function usePublicationForm(publication: Publication | undefined, isFromTaskEditor: boolean) {
  const [start] = useState<ReturnType<typeof newStart>>(() =>
    publication
      ? { values: publicationDraftOf(publication), attachments: publication.attachments }
      : newStart(isFromTaskEditor),
  );
  const baseVersion = useRef(publication?.version ?? 0);
  const attemptedId = useRef<string>(undefined);
  const uploads = useUploads(`publication:${publication?.id ?? 'new'}`, start.attachments);
  const [isNarrowed, setNarrowed] = useState(false);

  async function saveChanges(id: string, draft: PublicationDraft, from: Written) {
    const changes = changedFields(
      { ...publicationFieldsOf(draft), fileIds: uploads.fileIds },
      { ...publicationFieldsOf(from.values), fileIds: fileIdsOf(from.attachments) },
    );
    try {
      return await api(publicationRoutes.update, {
        params: { id },
        body: { ...changes, baseVersion: baseVersion.current },
      });
    } catch (error) {
      if (!hasCode(error, 'editConflict')) throw error;
      // The person is now told, so saving again replaces the other change knowingly.
      baseVersion.current = ((error as ApiError).body as unknown as { publication: Publication }).publication.version;
      const message = 'Someone else has changed the same part of this task. Save again to replace their change.';
      throw new ApiError({ code: 'editConflict', message });
    }
  }

  /** If an earlier attempt arrived after all, what was corrected since is saved to it. */
  async function publish(id: string, draft: PublicationDraft, fields: PublicationFields) {
    const body = { ...fields, id, groupMode: draft.groupMode, fileIds: uploads.fileIds, timeZone: deviceTimeZone() };
    const isRetry = attemptedId.current === id;
    attemptedId.current = id;
    try {
      return await api(publicationRoutes.create, { body });
    } catch (error) {
      if (!isRetry || !hasCode(error, 'alreadySent')) throw error;
      const first = await api(publicationRoutes.get, { params: { id }, query: {} });
      if (first.groupMode !== draft.groupMode) throw error;
      baseVersion.current = first.version;
      return saveChanges(id, draft, { values: publicationDraftOf(first), attachments: first.attachments });
    }
  }

  const form = useForm({
    id: start.id,
    initial: start.values,
    schema: draftSchema,
    toInput: publicationFieldsOf,
    async onSubmit(fields, { id }): Promise<string> {
      const draft: PublicationDraft = form.values;
      const saved = await (publication ? saveChanges(publication.id, draft, start) : publish(id, draft, fields));
      refetchPublication(saved.id);
      return saved.id;
    },
  });

  const isEdit = !!publication;
  const alreadySent = useApiQuery(
    publicationRoutes.get,
    { params: { id: start.id ?? '' }, query: {} },
    { enabled: !!start.id },
  );
  const alreadySentId = form.values === start.values ? alreadySent.data?.id : undefined;
  useEffect(() => void (alreadySentId && toast.done('What you had written was published after all')), [alreadySentId]);
  const savedId = form.result ?? alreadySentId;
  const exit: AppPath | false = savedId ? `/tasks/published/${savedId}` : isNarrowed && '/tasks/new?draft=published';
  const hasNewFiles = uploads.isBusy || uploads.fileIds.join() !== fileIdsOf(start.attachments).join();
  const isUnsaved = !exit && (form.values !== start.values || hasNewFiles || (!isEdit && !!start.values.title));
  const isDiscarded = useRef(false);
  function forgetDraft() {
    isDiscarded.current = true;
    if (!isEdit) unsent.remove();
  }
  useLeaveGuard(isUnsaved, undefined, forgetDraft);
  useEffect(() => void (isFromTaskEditor && prefilledDraft.remove()), [isFromTaskEditor]);
  useEffect(() => {
    if (isUnsaved && !isEdit && !isDiscarded.current)
      unsent.write({ id: attemptedId.current ?? start.id, values: form.values, attachments: uploads.attachments });
  });
  useEffect(() => {
    if (!exit) return;
    if (isEdit) return goBack(exit);
    unsent.remove();
    router.replace(exit);
  }, [exit, isEdit]);

  return {
    form,
    uploads,
    isRestored: !!start.isRestored,
    isSaving: form.isPending || uploads.isBusy || !!exit,
    forgetDraft,
    /** Takes what was written back to the ordinary editor. */
    assignToOne() {
      const { audience, groupMode, publishAt, ...draft } = form.values;
      const checkedBy = draft.checkedBy && 'creator';
      prefilledDraft.write({ draft: { ...draft, checkedBy }, attachments: uploads.attachments });
      setNarrowed(true);
    },
  };
}
