import { publicationFieldsSchema, publicationRoutes, type Attachment, type Publication } from '@muster/contract';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useUploads } from '@/hooks/files/useUploads';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { goBack, type AppPath } from '@/hooks/useOpen';
import { api, ApiError, hasCode } from '@/services/api';
import { changedFields, isNobody, publicationDraftFrom, publicationDraftOf } from '@/services/publishing/draft';
import { publicationFieldsOf, type PublicationDraft } from '@/services/publishing/draft';
import { refetchPublication } from '@/services/publishing/live';
import { storedValue } from '@/services/storage/storedValue';
import { BLANK_DRAFT, prefilledDraft } from '@/services/tasks/draft';
import { deviceTimeZone } from '@/utils/dates';

const draftSchema = publicationFieldsSchema
  .refine(({ audience }) => !isNobody(audience), { path: ['audience'], error: 'Choose who gets it' })
  .refine(({ repeat, dueDate }) => !repeat?.until || repeat.until >= dueDate!, {
    path: ['repeat'],
    error: 'The repeat ends before the task is due',
  });

type Written = { values: PublicationDraft; attachments: Attachment[] };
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
  const uploads = useUploads(`publication:${publication?.id ?? 'new'}`, start.attachments);
  const [isNarrowed, setNarrowed] = useState(false);

  async function saveChanges(id: string, draft: PublicationDraft) {
    const changes = changedFields(
      { ...publicationFieldsOf(draft), fileIds: uploads.fileIds },
      { ...publicationFieldsOf(start.values), fileIds: fileIdsOf(start.attachments) },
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

  const form = useForm({
    initial: start.values,
    schema: draftSchema,
    toInput: publicationFieldsOf,
    async onSubmit(fields, { id }): Promise<string> {
      const draft: PublicationDraft = form.values;
      const body = { ...fields, id, groupMode: draft.groupMode, fileIds: uploads.fileIds, timeZone: deviceTimeZone() };
      const saved = await (publication ? saveChanges(publication.id, draft) : api(publicationRoutes.create, { body }));
      refetchPublication(saved.id);
      return saved.id;
    },
  });

  const isEdit = !!publication;
  const exit: AppPath | false = form.result
    ? `/tasks/published/${form.result}`
    : isNarrowed && '/tasks/new?draft=published';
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
      unsent.write({ values: form.values, attachments: uploads.attachments });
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
