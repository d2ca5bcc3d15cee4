import { formsPage } from '@/components/forms/lazyPage';

export default formsPage('FillPage');
