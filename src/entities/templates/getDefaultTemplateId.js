/** The only template needs no choosing. */
export function getDefaultTemplateId(templates) {
  return templates.length === 1 ? templates[0].id : null;
}
