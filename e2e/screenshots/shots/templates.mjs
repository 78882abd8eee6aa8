const editor = { route: 'TemplateForm', record: ['template', 'materials'], user: 'admin' };

export const shots = {
  list: { route: 'Templates', user: 'admin' },
  editor,
  step: { ...editor, steps: [{ tapText: 'Board approval' }] },
};
