import type { FieldType, ListedSubmission } from '@muster/contract';
import type { IconName, Tone } from '@/components/ui';

export const FIELD_KINDS: Record<FieldType, { label: string; icon: IconName }> = {
  text: { label: 'Text', icon: 'notes' },
  number: { label: 'Number', icon: 'numbers' },
  date: { label: 'Date', icon: 'event' },
  dateRange: { label: 'Date range', icon: 'date-range' },
  choice: { label: 'Choice', icon: 'radio-button-checked' },
  attachment: { label: 'Attachment', icon: 'attach-file' },
};

export const SUBMISSION_STATES: Record<ListedSubmission['state'], { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'muted' },
  pending: { label: 'Pending', tone: 'link' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'muted' },
};
