import type { FieldDef } from './fields';

/** Common forms that the builder offers to start from. */
export const STARTER_FORMS: { title: string; fields: FieldDef[] }[] = [
  {
    title: 'Leave request',
    fields: [
      {
        key: 'kind',
        label: 'Type of leave',
        type: 'choice',
        required: true,
        options: ['Annual', 'Sick', 'Parental', 'Unpaid'],
      },
      { key: 'dates', label: 'Dates', type: 'dateRange', required: true },
      { key: 'note', label: 'Note', type: 'text', required: false },
    ],
  },
  {
    title: 'Travel reimbursement',
    fields: [
      { key: 'purpose', label: 'Purpose of the trip', type: 'text', required: true },
      { key: 'dates', label: 'Travel dates', type: 'dateRange', required: true },
      { key: 'amount', label: 'Amount', type: 'number', required: true },
      { key: 'receipts', label: 'Receipts', type: 'attachment', required: false },
    ],
  },
];
