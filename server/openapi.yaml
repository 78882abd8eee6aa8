openapi: 3.1.0
info:
  title: Parafa API
  version: 1.0.0
servers:
  - url: /
security:
  - accessToken: []

paths:
  /health: { $ref: 'openapi/health.yaml#/paths/health' }

  /auth/authorize: { $ref: 'openapi/auth.yaml#/paths/authorize' }
  /auth/token: { $ref: 'openapi/auth.yaml#/paths/token' }
  /auth/refresh: { $ref: 'openapi/auth.yaml#/paths/refresh' }
  /auth/revoke: { $ref: 'openapi/auth.yaml#/paths/revoke' }
  /auth/activate: { $ref: 'openapi/auth.yaml#/paths/activate' }

  /account/password: { $ref: 'openapi/account.yaml#/paths/password' }
  /account/sessions: { $ref: 'openapi/account.yaml#/paths/sessions' }
  /account/sessions/{id}: { $ref: 'openapi/account.yaml#/paths/session' }

  /history/{entity}/{id}: { $ref: 'openapi/history.yaml#/paths/history' }

  /search: { $ref: 'openapi/search.yaml#/paths/search' }

  /sync: { $ref: 'openapi/sync.yaml#/paths/sync' }

  /organisation: { $ref: 'openapi/organisation.yaml#/paths/organisation' }

  /users: { $ref: 'openapi/users.yaml#/paths/users' }
  /users/me: { $ref: 'openapi/users.yaml#/paths/me' }
  /users/{id}: { $ref: 'openapi/users.yaml#/paths/user' }
  /users/{id}/activation-link: { $ref: 'openapi/users.yaml#/paths/activationLink' }
  /users/{id}/deactivate: { $ref: 'openapi/users.yaml#/paths/deactivate' }
  /users/{id}/reactivate: { $ref: 'openapi/users.yaml#/paths/reactivate' }
  /users/{id}/set-absence: { $ref: 'openapi/absences.yaml#/paths/set' }
  /users/{id}/end-absence: { $ref: 'openapi/absences.yaml#/paths/end' }

  /bookings: { $ref: 'openapi/bookings.yaml#/paths/bookings' }
  /bookings/{id}: { $ref: 'openapi/bookings.yaml#/paths/booking' }
  /bookings/{id}/cancel: { $ref: 'openapi/bookings.yaml#/paths/cancel' }

  /companies: { $ref: 'openapi/companies.yaml#/paths/companies' }
  /companies/{id}: { $ref: 'openapi/companies.yaml#/paths/company' }
  /companies/{id}/archive: { $ref: 'openapi/companies.yaml#/paths/archive' }
  /companies/{id}/unarchive: { $ref: 'openapi/companies.yaml#/paths/unarchive' }
  /contacts: { $ref: 'openapi/contacts.yaml#/paths/contacts' }
  /contacts/{id}: { $ref: 'openapi/contacts.yaml#/paths/contact' }
  /opportunities: { $ref: 'openapi/opportunities.yaml#/paths/opportunities' }
  /opportunities/{id}: { $ref: 'openapi/opportunities.yaml#/paths/opportunity' }
  /activities: { $ref: 'openapi/activities.yaml#/paths/activities' }
  /activities/{id}: { $ref: 'openapi/activities.yaml#/paths/activity' }

  /documents: { $ref: 'openapi/documents.yaml#/paths/documents' }
  /documents/{id}: { $ref: 'openapi/documents.yaml#/paths/document' }
  /documents/{id}/register: { $ref: 'openapi/documents.yaml#/paths/register' }
  /documents/{id}/archive: { $ref: 'openapi/documents.yaml#/paths/archive' }
  /documents/{id}/unarchive: { $ref: 'openapi/documents.yaml#/paths/unarchive' }
  /documents/{id}/mark-paid: { $ref: 'openapi/documents.yaml#/paths/markPaid' }
  /documents/{id}/mark-unpaid: { $ref: 'openapi/documents.yaml#/paths/markUnpaid' }
  /documents/{id}/share: { $ref: 'openapi/documents.yaml#/paths/share' }
  /documents/{id}/remove-attachment: { $ref: 'openapi/documents.yaml#/paths/removeAttachment' }
  /versions: { $ref: 'openapi/documents.yaml#/paths/versions' }
  /versions/{id}: { $ref: 'openapi/documents.yaml#/paths/version' }

  /events: { $ref: 'openapi/events.yaml#/paths/events' }
  /events/{id}: { $ref: 'openapi/events.yaml#/paths/event' }

  /expenses: { $ref: 'openapi/expenses.yaml#/paths/claims' }
  /expenses/{id}: { $ref: 'openapi/expenses.yaml#/paths/claim' }
  /expenses/{id}/save-line: { $ref: 'openapi/expenses.yaml#/paths/saveLine' }
  /expenses/{id}/remove-line: { $ref: 'openapi/expenses.yaml#/paths/removeLine' }
  /expenses/{id}/submit: { $ref: 'openapi/expenses.yaml#/paths/submit' }
  /expenses/{id}/withdraw: { $ref: 'openapi/expenses.yaml#/paths/withdraw' }
  /expenses/{id}/approve: { $ref: 'openapi/expenses.yaml#/paths/approve' }
  /expenses/{id}/reject: { $ref: 'openapi/expenses.yaml#/paths/reject' }
  /expenses/{id}/mark-paid: { $ref: 'openapi/expenses.yaml#/paths/markPaid' }
  /expenses/{id}/return: { $ref: 'openapi/expenses.yaml#/paths/return' }
  /expense-categories: { $ref: 'openapi/expenseCategories.yaml#/paths/categories' }
  /expense-categories/{id}: { $ref: 'openapi/expenseCategories.yaml#/paths/category' }
  /mileage-rates: { $ref: 'openapi/mileageRates.yaml#/paths/rates' }
  /mileage-rates/{id}: { $ref: 'openapi/mileageRates.yaml#/paths/rate' }

  /exports/{kind}: { $ref: 'openapi/exports.yaml#/paths/export' }
  /exports/{kind}/summary: { $ref: 'openapi/exports.yaml#/paths/summary' }

  /files: { $ref: 'openapi/files.yaml#/paths/files' }
  /files/{key}: { $ref: 'openapi/files.yaml#/paths/file' }

  /imports/{kind}: { $ref: 'openapi/imports.yaml#/paths/import' }
  /invoices/duplicate: { $ref: 'openapi/invoices.yaml#/paths/duplicate' }
  /invoices/parse: { $ref: 'openapi/invoices.yaml#/paths/parse' }
  /invoices/unpaid-counts: { $ref: 'openapi/invoices.yaml#/paths/unpaidCounts' }

  /comments: { $ref: 'openapi/comments.yaml#/paths/comments' }
  /comments/{id}: { $ref: 'openapi/comments.yaml#/paths/comment' }

  /reports/pipeline: { $ref: 'openapi/reports.yaml#/paths/pipeline' }
  /reports/pipeline/opportunities: { $ref: 'openapi/reports.yaml#/paths/pipelineOpportunities' }
  /reports/pipeline/opportunities/summary:
    { $ref: 'openapi/reports.yaml#/paths/pipelineOpportunitiesSummary' }
  /reports/spending: { $ref: 'openapi/reports.yaml#/paths/spending' }
  /reports/spending/lines: { $ref: 'openapi/reports.yaml#/paths/spendingLines' }
  /reports/spending/lines/summary: { $ref: 'openapi/reports.yaml#/paths/spendingLinesSummary' }
  /reports/workflow: { $ref: 'openapi/reports.yaml#/paths/workflow' }
  /reports/workflow/steps: { $ref: 'openapi/reports.yaml#/paths/workflowSteps' }
  /reports/workflow/steps/summary: { $ref: 'openapi/reports.yaml#/paths/workflowStepsSummary' }

  /resources: { $ref: 'openapi/resources.yaml#/paths/resources' }
  /resources/{id}: { $ref: 'openapi/resources.yaml#/paths/resource' }

  /notifications: { $ref: 'openapi/notifications.yaml#/paths/notifications' }
  /notifications/{id}: { $ref: 'openapi/notifications.yaml#/paths/notification' }
  /notifications/{id}/read: { $ref: 'openapi/notifications.yaml#/paths/read' }
  /notifications/{id}/read-all: { $ref: 'openapi/notifications.yaml#/paths/readAll' }

  /tasks: { $ref: 'openapi/tasks.yaml#/paths/tasks' }
  /tasks/{id}: { $ref: 'openapi/tasks.yaml#/paths/task' }
  /tasks/{id}/complete: { $ref: 'openapi/tasks.yaml#/paths/complete' }
  /tasks/{id}/reopen: { $ref: 'openapi/tasks.yaml#/paths/reopen' }

  /team/documents: { $ref: 'openapi/team.yaml#/paths/documents' }
  /team/processes: { $ref: 'openapi/team.yaml#/paths/processes' }
  /team/tasks: { $ref: 'openapi/team.yaml#/paths/tasks' }

  /products: { $ref: 'openapi/products.yaml#/paths/products' }
  /products/{id}: { $ref: 'openapi/products.yaml#/paths/product' }

  /templates: { $ref: 'openapi/templates.yaml#/paths/templates' }
  /templates/{id}: { $ref: 'openapi/templates.yaml#/paths/template' }

  /workflow/instances: { $ref: 'openapi/workflow.yaml#/paths/processes' }
  /workflow/instances/{id}: { $ref: 'openapi/workflow.yaml#/paths/process' }
  /workflow/instances/{id}/cancel: { $ref: 'openapi/workflow.yaml#/paths/cancel' }
  /steps: { $ref: 'openapi/workflow.yaml#/paths/steps' }
  /steps/{id}: { $ref: 'openapi/workflow.yaml#/paths/step' }
  /steps/{id}/complete: { $ref: 'openapi/workflow.yaml#/paths/complete' }
  /steps/{id}/approve: { $ref: 'openapi/workflow.yaml#/paths/approve' }
  /steps/{id}/reject: { $ref: 'openapi/workflow.yaml#/paths/reject' }
  /steps/{id}/reassign: { $ref: 'openapi/workflow.yaml#/paths/reassign' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer }
