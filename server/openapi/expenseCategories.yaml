paths:
  categories:
    get:
      operationId: listExpenseCategories
      summary: List expense categories, newest first
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { name: active, in: query, schema: { type: boolean } }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: '#/responses/ExpenseCategoryPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createExpenseCategory
      summary: Create an expense category (admins)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewExpenseCategory' }
      responses:
        '201': { $ref: '#/responses/ExpenseCategoryWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  category:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getExpenseCategory
      summary: Read an expense category
      tags: [Expenses]
      responses:
        '200': { $ref: '#/responses/ExpenseCategory' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateExpenseCategory
      summary: Change an expense category (admins)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ExpenseCategoryChanges' }
      responses:
        '200': { $ref: '#/responses/ExpenseCategoryWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteExpenseCategory
      summary: Delete an expense category, or archive one that a line uses (admins)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '200': { $ref: '#/responses/ExpenseCategory' }
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  ExpenseCategory:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/ExpenseCategory' }
  ExpenseCategoryPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/ExpenseCategory' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  ExpenseCategoryWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/ExpenseCategory' }, { type: 'null' }] }

schemas:
  ExpenseCategory:
    type: object
    additionalProperties: false
    required: [id, orgId, name, active, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      active: { type: boolean }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewExpenseCategory:
    type: object
    additionalProperties: false
    required: [id, name]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      active: { type: boolean }

  ExpenseCategoryChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      name: { type: string }
      active: { type: boolean }
