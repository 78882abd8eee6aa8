const ownForm = { route: 'AbsenceForm', record: ['user', 'approver'] };
const activeAbsence = { route: 'AbsenceForm', record: ['user', 'director'], user: 'admin' };

export const shots = {
  form: ownForm,
  'form-errors': { ...ownForm, steps: [{ tap: 'common.save' }] },
  substitutes: { ...ownForm, steps: [{ tap: 'absences.field.substitutePlaceholder' }] },
  warning: {
    ...ownForm,
    steps: [{ tap: 'absences.field.substitutePlaceholder' }, { tapText: 'Anna Wójcik' }],
  },
  active: activeAbsence,
  refused: { ...activeAbsence, network: 'refusing', steps: [{ tap: 'common.save' }] },
};
