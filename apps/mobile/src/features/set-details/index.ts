export { SetDetailsFields } from './set-details-fields';
export { type SetDetails, type SetDetailsForm, useSetDetailsForm } from './use-set-details-form';
