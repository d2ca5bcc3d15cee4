import { formRoutes, submissionRoutes, type FormTemplate, type Submission } from '@muster/contract';
import { refetch, storeAnswer } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';

export function storeForm(form: FormTemplate): void {
  storeAnswer(formRoutes.get, { params: { id: form.id } }, form);
  void refetch(formRoutes.list);
}

export function storeSubmission(submission: Submission): void {
  storeAnswer(submissionRoutes.get, { params: { id: submission.id } }, submission);
  void refetch(submissionRoutes.list);
  void refetch(submissionRoutes.approvalCount);
}

onServerEvent('submission:update', ({ id }) => {
  void refetch(submissionRoutes.get, { params: { id } });
  void refetch(submissionRoutes.list);
  void refetch(submissionRoutes.approvalCount);
});
