export { EnrolPage } from './EnrolPage';
export { LockedPage } from './LockedPage';
export { SiteSignInPage } from './SiteSignInPage';
