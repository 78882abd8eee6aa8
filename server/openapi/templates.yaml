paths:
  templates:
    get:
      operationId: listTemplates
      summary: List process templates
      tags: [Templates]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: '#/responses/TemplatePage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createTemplate
      summary: Create a template (admins)
      tags: [Templates]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewTemplate' }
      responses:
        '201': { $ref: '#/responses/TemplateWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  template:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getTemplate
      summary: Read a template
      tags: [Templates]
      responses:
        '200': { $ref: '#/responses/Template' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateTemplate
      summary: Change a template (admins)
      tags: [Templates]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/TemplateChanges' }
      responses:
        '200': { $ref: '#/responses/TemplateWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteTemplate
      summary: Delete a template, or archive one that has been used (admins)
      tags: [Templates]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '200': { $ref: '#/responses/Template' }
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Template:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Template' }
  TemplatePage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Template' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  TemplateWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Template' }, { type: 'null' }] }

schemas:
  TemplateCategory:
    {
      type: string,
      enum: [sales, purchasing, customer_service, controlling, product_service, custom],
    }

  Template:
    type: object
    description: An empty `targetTypes` or `documentTypes` list means no limit.
    additionalProperties: false
    required:
      [id, orgId, name, category, active, targetTypes, documentTypes, steps, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      category: { $ref: '#/schemas/TemplateCategory' }
      active: { type: boolean }
      targetTypes:
        { type: array, uniqueItems: true, items: { $ref: 'workflow.yaml#/schemas/TargetType' } }
      documentTypes:
        { type: array, uniqueItems: true, items: { $ref: 'documents.yaml#/schemas/DocumentType' } }
      steps: { type: array, items: { $ref: '#/schemas/TemplateStep' } }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  TemplateStep:
    type: object
    description: In a request, a step's position in the list is its order, and `order` and `templateId` are ignored.
    additionalProperties: false
    required: [name, kind, dueDays]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      templateId: { $ref: 'common.yaml#/schemas/Id' }
      order: { type: integer }
      name: { type: string }
      kind: { $ref: 'workflow.yaml#/schemas/StepKind' }
      instructions: { type: string }
      assigneeRole: { type: [string, 'null'], enum: [employee, approver, admin, null] }
      assigneeUserId: { $ref: 'common.yaml#/schemas/NullableId' }
      dueDays: { type: integer }
      minAmount:
        type: [string, 'null']
        description: >-
          A positive decimal in the organisation's currency, not allowed on the first step. The step
          is skipped when the magnitude of the target's amount in that currency is lower.

  NewTemplate:
    type: object
    additionalProperties: false
    required: [id, name, category, steps]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      category: { $ref: '#/schemas/TemplateCategory' }
      active: { type: boolean }
      targetTypes:
        { type: array, uniqueItems: true, items: { $ref: 'workflow.yaml#/schemas/TargetType' } }
      documentTypes:
        { type: array, uniqueItems: true, items: { $ref: 'documents.yaml#/schemas/DocumentType' } }
      steps: { type: array, items: { $ref: '#/schemas/TemplateStep' } }

  TemplateChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      name: { type: string }
      category: { $ref: '#/schemas/TemplateCategory' }
      active: { type: boolean }
      targetTypes:
        { type: array, uniqueItems: true, items: { $ref: 'workflow.yaml#/schemas/TargetType' } }
      documentTypes:
        { type: array, uniqueItems: true, items: { $ref: 'documents.yaml#/schemas/DocumentType' } }
      steps: { type: array, items: { $ref: '#/schemas/TemplateStep' } }
