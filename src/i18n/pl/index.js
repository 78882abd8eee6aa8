import absences from './absences.json';
import account from './account.json';
import admin from './admin.json';
import attachments from './attachments.json';
import auth from './auth.json';
import calendar from './calendar.json';
import comments from './comments.json';
import common from './common.json';
import companies from './companies.json';
import crm from './crm.json';
import documents from './documents.json';
import errors from './errors.json';
import expenses from './expenses.json';
import exportTexts from './exports.json';
import fields from './fields.json';
import finance from './finance.json';
import history from './history.json';
import home from './home.json';
import imports from './imports.json';
import invoices from './invoices.json';
import more from './more.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import periods from './periods.json';
import products from './products.json';
import reports from './reports.json';
import resources from './resources.json';
import search from './search.json';
import settings from './settings.json';
import tasks from './tasks.json';
import team from './team.json';
import templates from './templates.json';
import users from './users.json';
import workflow from './workflow.json';

export const pl = {
  absences,
  account,
  admin,
  attachments,
  auth,
  calendar,
  comments,
  common,
  companies,
  crm,
  documents,
  errors,
  expenses,
  exports: exportTexts,
  fields,
  finance,
  history,
  home,
  imports,
  invoices,
  more,
  navigation,
  notifications,
  periods,
  products,
  reports,
  resources,
  search,
  settings,
  templates,
  tasks,
  team,
  users,
  workflow,
};
