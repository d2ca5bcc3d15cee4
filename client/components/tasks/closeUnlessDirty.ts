import { askToConfirm } from '@/stores/prompts';

/** For a sheet with a form, which a stray tap beside it would otherwise close. */
export const closeUnlessDirty = (form: { isDirty: boolean }, close: () => void) => async () => {
  const question = { title: 'Discard what you wrote?', action: 'Discard', destructive: true };
  if (!form.isDirty || (await askToConfirm(question))) close();
};
