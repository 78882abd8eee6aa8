export const shots = {
  form: { route: 'AbsenceForm', record: ['user', 'approver'] },
};
