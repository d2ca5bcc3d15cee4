import { FormLists } from '@/components/forms/FormLists';
import { ListOrPrompt } from '@/components/shell/SplitStack';

export default function FormsStart() {
  return <ListOrPrompt list={<FormLists />} icon="description" prompt="Choose a form or a submission" />;
}
