import { publishingPage } from '@/components/publishing/lazyPage';

export default publishingPage('NewPublication');
