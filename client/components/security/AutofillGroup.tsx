export { Fragment as AutofillGroup } from 'react';
