import { MANAGER_APPROVAL, buildTaskStep } from '../../support/workflow.js';
import { buildCatalogueRows, buildListRows, buildSearchQuery } from '../support/buildRows.js';

function buildTemplateBody({ template, participant }) {
  const step = { ...buildTaskStep(participant), id: template.steps[0].id, templateId: template.id };
  return { name: 'Orders', category: 'custom', steps: [step, MANAGER_APPROVAL] };
}

/** A delete responds with 200 where the fixture uses the record, which is then archived. */
export const CATALOGUE_ROWS = [
  ...buildListRows('listProducts', 'product', [buildSearchQuery]),
  ...buildCatalogueRows({
    name: 'Product',
    record: 'product',
    body: () => ({ code: 'P-2', name: 'Desk', unit: 'szt.', netPrice: '900.00', vatRate: '23' }),
    deleteStatus: 204,
  }),
  ...buildListRows('listResources', 'resource', [buildSearchQuery]),
  ...buildCatalogueRows({
    name: 'Resource',
    record: 'resource',
    body: () => ({ name: 'Room B', kind: 'room' }),
    deleteStatus: 200,
  }),
  ...buildListRows('listExpenseCategories', 'category', [buildSearchQuery]),
  ...buildCatalogueRows({
    name: 'ExpenseCategory',
    record: 'category',
    body: () => ({ name: 'Hotels' }),
    deleteStatus: 200,
  }),
  ...buildListRows('listMileageRates', 'rate'),
  ...buildCatalogueRows({
    name: 'MileageRate',
    record: 'rate',
    body: () => ({ vehicle: 'Moped', ratePerKm: '0.42', validFrom: '2023-01-17' }),
    deleteStatus: 204,
  }),
  ...buildListRows('listTemplates', 'template', [buildSearchQuery]),
  ...buildCatalogueRows({
    name: 'Template',
    record: 'template',
    body: buildTemplateBody,
    opaqueIds: ['body.steps.0.id', 'body.steps.0.templateId'],
    deleteStatus: 200,
  }),
];
