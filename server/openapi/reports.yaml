paths:
  spending:
    get:
      operationId: getSpendingReport
      summary: Spending by category and month (approvers, admins)
      description: The lines of approved and paid claims, by the line's date, in the organisation's currency.
      tags: [Reports]
      parameters:
        - { $ref: '#/parameters/Preset' }
        - { $ref: '#/parameters/From' }
        - { $ref: '#/parameters/To' }
      responses:
        '200':
          description: The figures
          content:
            application/json:
              schema: { $ref: '#/schemas/SpendingReport' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  spendingLines:
    get:
      operationId: listSpendingLines
      summary: List the claim lines behind a spending figure (approvers, admins)
      tags: [Reports]
      parameters:
        - { $ref: '#/parameters/Preset' }
        - { $ref: '#/parameters/From' }
        - { $ref: '#/parameters/To' }
        - { $ref: '#/parameters/CategoryId' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200':
          description: One page of rows, the latest first
          content:
            application/json:
              schema: { $ref: '#/schemas/SpendingLinePage' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  spendingLinesSummary:
    get:
      operationId: summarizeSpendingLines
      summary: Count and sum the claim lines that the list gives (approvers, admins)
      tags: [Reports]
      parameters:
        - { $ref: '#/parameters/Preset' }
        - { $ref: '#/parameters/From' }
        - { $ref: '#/parameters/To' }
        - { $ref: '#/parameters/CategoryId' }
      responses:
        '200':
          description: The figure that all pages add up to
          content:
            application/json:
              schema: { $ref: '#/schemas/AmountSummary' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  pipeline:
    get:
      operationId: getPipelineReport
      summary: Opportunities by currency and stage, and the win rate (approvers, admins)
      description: Those won or lost in the period, and those that are open now and were created by its end.
      tags: [Reports]
      parameters:
        - { $ref: '#/parameters/Preset' }
        - { $ref: '#/parameters/From' }
        - { $ref: '#/parameters/To' }
      responses:
        '200':
          description: The figures
          content:
            application/json:
              schema: { $ref: '#/schemas/PipelineReport' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  pipelineOpportunities:
    get:
      operationId: listPipelineOpportunities
      summary: List the opportunities behind a pipeline figure (approvers, admins)
      tags: [Reports]
      parameters:
        - { $ref: '#/parameters/Preset' }
        - { $ref: '#/parameters/From' }
        - { $ref: '#/parameters/To' }
        - { $ref: '#/parameters/Currency' }
        - { $ref: '#/parameters/Stage' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200':
          description: One page of rows, the latest first
          content:
            application/json:
              schema: { $ref: '#/schemas/PipelineOpportunityPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  pipelineOpportunitiesSummary:
    get:
      operationId: summarizePipelineOpportunities
      summary: Count and sum the opportunities that the list gives (approvers, admins)
      tags: [Reports]
      parameters:
        - { $ref: '#/parameters/Preset' }
        - { $ref: '#/parameters/From' }
        - { $ref: '#/parameters/To' }
        - { $ref: '#/parameters/Currency' }
        - { $ref: '#/parameters/Stage' }
      responses:
        '200':
          description: The figure that all pages add up to
          content:
            application/json:
              schema: { $ref: '#/schemas/AmountSummary' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  workflow:
    get:
      operationId: getWorkflowReport
      summary: Time per step and overdue steps, by template (approvers, admins)
      description: The steps finished in the period, and those that are overdue now and were due by its end.
      tags: [Reports]
      parameters:
        - { $ref: '#/parameters/Preset' }
        - { $ref: '#/parameters/From' }
        - { $ref: '#/parameters/To' }
      responses:
        '200':
          description: The figures
          content:
            application/json:
              schema: { $ref: '#/schemas/WorkflowReport' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  workflowSteps:
    get:
      operationId: listWorkflowSteps
      summary: List the steps behind a workflow figure (approvers, admins)
      tags: [Reports]
      parameters:
        - { $ref: '#/parameters/Preset' }
        - { $ref: '#/parameters/From' }
        - { $ref: '#/parameters/To' }
        - { $ref: '#/parameters/State' }
        - { $ref: '#/parameters/TemplateId' }
        - { $ref: '#/parameters/StepName' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200':
          description: One page of rows, the latest first
          content:
            application/json:
              schema: { $ref: '#/schemas/WorkflowStepPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  workflowStepsSummary:
    get:
      operationId: summarizeWorkflowSteps
      summary: Count and average the steps that the list gives (approvers, admins)
      tags: [Reports]
      parameters:
        - { $ref: '#/parameters/Preset' }
        - { $ref: '#/parameters/From' }
        - { $ref: '#/parameters/To' }
        - { $ref: '#/parameters/State' }
        - { $ref: '#/parameters/TemplateId' }
        - { $ref: '#/parameters/StepName' }
      responses:
        '200':
          description: The figure that all pages add up to
          content:
            application/json:
              schema: { $ref: '#/schemas/DurationSummary' }
        default: { $ref: 'common.yaml#/responses/Problem' }

parameters:
  Preset:
    name: preset
    in: query
    description: Applies without `from` and `to`. The default is `last_6_months`.
    schema:
      type: string
      enum:
        [this_month, last_month, this_quarter, last_6_months, last_12_months, this_year, last_year]
  From:
    name: from
    in: query
    description: The first day, in the organisation's time zone
    schema: { $ref: 'common.yaml#/schemas/Date' }
  To:
    name: to
    in: query
    description: The last day. A period touches at most 36 calendar months.
    schema: { $ref: 'common.yaml#/schemas/Date' }
  CategoryId:
    name: categoryId
    in: query
    schema: { $ref: 'common.yaml#/schemas/Id' }
  Currency:
    name: currency
    in: query
    required: true
    schema: { type: string, pattern: '^[A-Z]{3}$' }
  Stage:
    name: stage
    in: query
    schema: { type: array, items: { type: string, enum: [lead, qualified, proposal, won, lost] } }
  State:
    name: state
    in: query
    required: true
    schema: { type: string, enum: [finished, overdue] }
  TemplateId:
    name: templateId
    in: query
    schema: { $ref: 'common.yaml#/schemas/Id' }
  StepName:
    name: stepName
    in: query
    allowReserved: true
    schema: { type: string, maxLength: 200 }

schemas:
  ReportPeriod:
    type: object
    additionalProperties: false
    required: [from, to]
    properties:
      from: { $ref: 'common.yaml#/schemas/Date' }
      to: { $ref: 'common.yaml#/schemas/Date' }

  AmountFigure:
    type: object
    additionalProperties: false
    required: [count, amount]
    properties:
      count: { type: integer }
      amount: { $ref: 'common.yaml#/schemas/Decimal' }

  DurationFigure:
    type: object
    description: The time that finished steps took, or that overdue steps are late by
    additionalProperties: false
    required: [count, averageSeconds]
    properties:
      count: { type: integer }
      averageSeconds: { type: [integer, 'null'] }

  AmountSummary:
    type: object
    additionalProperties: false
    required: [period, currency, count, amount]
    properties:
      period: { $ref: '#/schemas/ReportPeriod' }
      currency: { type: string }
      count: { type: integer }
      amount: { $ref: 'common.yaml#/schemas/Decimal' }

  DurationSummary:
    type: object
    additionalProperties: false
    required: [period, state, count, averageSeconds]
    properties:
      period: { $ref: '#/schemas/ReportPeriod' }
      state: { type: string, enum: [finished, overdue] }
      count: { type: integer }
      averageSeconds: { type: [integer, 'null'] }

  SpendingMonth:
    type: object
    description: A month as `YYYY-MM`, with its days inside the period
    additionalProperties: false
    required: [month, from, to, count, amount]
    properties:
      month: { type: string }
      from: { $ref: 'common.yaml#/schemas/Date' }
      to: { $ref: 'common.yaml#/schemas/Date' }
      count: { type: integer }
      amount: { $ref: 'common.yaml#/schemas/Decimal' }

  SpendingCategory:
    type: object
    additionalProperties: false
    required: [id, name, count, amount, months]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      count: { type: integer }
      amount: { $ref: 'common.yaml#/schemas/Decimal' }
      months: { type: array, items: { $ref: '#/schemas/SpendingMonth' } }

  SpendingReport:
    type: object
    additionalProperties: false
    required: [period, currency, count, amount, months, categories]
    properties:
      period: { $ref: '#/schemas/ReportPeriod' }
      currency: { type: string }
      count: { type: integer }
      amount: { $ref: 'common.yaml#/schemas/Decimal' }
      months: { type: array, items: { $ref: '#/schemas/SpendingMonth' } }
      categories: { type: array, items: { $ref: '#/schemas/SpendingCategory' } }

  SpendingLine:
    type: object
    additionalProperties: false
    required: [id, claimId, claimTitle, userId, date, categoryName, description, amount]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      claimId: { $ref: 'common.yaml#/schemas/Id' }
      claimTitle: { type: string }
      userId: { $ref: 'common.yaml#/schemas/Id' }
      date: { $ref: 'common.yaml#/schemas/Date' }
      categoryName: { type: string }
      description: { $ref: 'common.yaml#/schemas/NullableString' }
      amount: { $ref: 'common.yaml#/schemas/Decimal' }

  SpendingLinePage:
    type: object
    additionalProperties: false
    required: [period, currency, items, nextCursor]
    properties:
      period: { $ref: '#/schemas/ReportPeriod' }
      currency: { type: string }
      items: { type: array, items: { $ref: '#/schemas/SpendingLine' } }
      nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }

  PipelineStage:
    type: object
    additionalProperties: false
    required: [stage, count, amount]
    properties:
      stage: { type: string, enum: [lead, qualified, proposal, won, lost] }
      count: { type: integer }
      amount: { $ref: 'common.yaml#/schemas/Decimal' }

  PipelineCurrency:
    type: object
    additionalProperties: false
    required: [currency, open, winRate, stages]
    properties:
      currency: { type: string }
      open: { $ref: '#/schemas/AmountFigure' }
      winRate: { type: [number, 'null'], description: 'Won of won and lost, by count, from 0 to 1' }
      stages: { type: array, items: { $ref: '#/schemas/PipelineStage' } }

  PipelineReport:
    type: object
    additionalProperties: false
    required: [period, currencies]
    properties:
      period: { $ref: '#/schemas/ReportPeriod' }
      currencies: { type: array, items: { $ref: '#/schemas/PipelineCurrency' } }

  PipelineOpportunity:
    type: object
    additionalProperties: false
    required: [id, title, companyName, ownerId, stage, amount]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      companyName: { type: string }
      ownerId: { $ref: 'common.yaml#/schemas/Id' }
      stage: { type: string, enum: [lead, qualified, proposal, won, lost] }
      amount: { $ref: 'common.yaml#/schemas/Decimal' }

  PipelineOpportunityPage:
    type: object
    additionalProperties: false
    required: [period, currency, items, nextCursor]
    properties:
      period: { $ref: '#/schemas/ReportPeriod' }
      currency: { type: string }
      items: { type: array, items: { $ref: '#/schemas/PipelineOpportunity' } }
      nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }

  WorkflowStepFigures:
    type: object
    additionalProperties: false
    required: [name, finished, overdue]
    properties:
      name: { type: string }
      finished: { $ref: '#/schemas/DurationFigure' }
      overdue: { $ref: '#/schemas/DurationFigure' }

  WorkflowTemplateFigures:
    type: object
    additionalProperties: false
    required: [id, name, finished, overdue, steps]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      finished: { $ref: '#/schemas/DurationFigure' }
      overdue: { $ref: '#/schemas/DurationFigure' }
      steps: { type: array, items: { $ref: '#/schemas/WorkflowStepFigures' } }

  WorkflowReport:
    type: object
    additionalProperties: false
    required: [period, finished, overdue, templates]
    properties:
      period: { $ref: '#/schemas/ReportPeriod' }
      finished: { $ref: '#/schemas/DurationFigure' }
      overdue: { $ref: '#/schemas/DurationFigure' }
      templates: { type: array, items: { $ref: '#/schemas/WorkflowTemplateFigures' } }

  WorkflowStepRow:
    type: object
    description: The step finished or was due `at` that time, and took or is late by `seconds`
    additionalProperties: false
    required: [id, processId, processTitle, name, assigneeId, at, seconds]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      processId: { $ref: 'common.yaml#/schemas/Id' }
      processTitle: { type: string }
      name: { type: string }
      assigneeId: { $ref: 'common.yaml#/schemas/Id' }
      at: { $ref: 'common.yaml#/schemas/Timestamp' }
      seconds: { type: integer }

  WorkflowStepPage:
    type: object
    additionalProperties: false
    required: [period, state, items, nextCursor]
    properties:
      period: { $ref: '#/schemas/ReportPeriod' }
      state: { type: string, enum: [finished, overdue] }
      items: { type: array, items: { $ref: '#/schemas/WorkflowStepRow' } }
      nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
