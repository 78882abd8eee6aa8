import { AbsenceFormScreen } from './screens/AbsenceFormScreen';

/** `id` is the user's. */
export const absenceRoutes = {
  AbsenceForm: { component: AbsenceFormScreen },
};
