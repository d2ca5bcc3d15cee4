import { FormLists } from '@/components/forms/FormLists';
import { SplitStack } from '@/components/shell/SplitStack';

export const unstable_settings = { anchor: 'index' };

export default function FormsStack() {
  return <SplitStack list={<FormLists />} />;
}
