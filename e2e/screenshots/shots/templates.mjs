const editor = { route: 'TemplateForm', record: ['template', 'materials'], user: 'admin' };

const newTemplate = { route: 'TemplateForm', user: 'admin' };

export const shots = {
  list: { route: 'Templates', user: 'admin' },
  editor,
  step: { ...editor, steps: [{ tapText: 'Board approval' }] },
  'editor-end': { ...editor, steps: [{ isScrolledToEnd: true }] },
  'editor-errors': { ...newTemplate, steps: [{ tap: 'common.save' }] },
  'step-errors': { ...newTemplate, steps: [{ tap: 'templates.step.add' }, { tap: 'common.done' }] },
};
