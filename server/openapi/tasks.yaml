paths:
  tasks:
    get:
      operationId: listTasks
      summary: List tasks, newest first
      tags: [Tasks]
      parameters:
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - { $ref: 'common.yaml#/parameters/Search' }
        - { name: status, in: query, schema: { $ref: '#/schemas/TaskStatus' } }
        - { name: assigneeId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: creatorId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: relatedType, in: query, schema: { $ref: '#/schemas/RelatedType' } }
        - { name: relatedId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
      responses:
        '200': { $ref: '#/responses/TaskPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createTask
      summary: Create a task
      tags: [Tasks]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewTask' }
      responses:
        '201': { $ref: '#/responses/TaskWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  task:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getTask
      summary: Read a task
      tags: [Tasks]
      responses:
        '200': { $ref: '#/responses/Task' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateTask
      summary: Change a task, as its creator or an admin
      tags: [Tasks]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/TaskChanges' }
      responses:
        '200': { $ref: '#/responses/TaskWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteTask
      summary: Delete a task with its tasks, as its creator or an admin
      tags: [Tasks]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

  complete:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: completeTask
      summary: Mark a task as done
      description: For the assignee, the creator and admins. It has no effect on a task that already has that status.
      tags: [Tasks]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/TaskWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  reopen:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: reopenTask
      summary: Mark a task as open
      description: For the assignee, the creator and admins. It has no effect on a task that already has that status.
      tags: [Tasks]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/TaskWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Task:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Task' }
  TaskPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Task' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  TaskWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Task' }, { type: 'null' }] }

schemas:
  TaskStatus: { type: string, enum: [open, done] }
  TaskPriority: { type: string, enum: [low, normal, high] }
  RelatedType: { type: string, enum: [document, company, contact, opportunity, expense_claim] }
  NullableRelatedType: { anyOf: [{ $ref: '#/schemas/RelatedType' }, { type: 'null' }] }

  Task:
    type: object
    description: A task carries only the type and id of its related record, which can be deleted or unreadable.
    additionalProperties: false
    required:
      [
        id,
        orgId,
        title,
        description,
        assigneeId,
        creatorId,
        dueAt,
        priority,
        status,
        relatedType,
        relatedId,
        completedAt,
        completedBy,
        createdAt,
        updatedAt,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      description: { type: string }
      assigneeId: { $ref: 'common.yaml#/schemas/Id' }
      dueAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      priority: { $ref: '#/schemas/TaskPriority' }
      relatedType: { $ref: '#/schemas/NullableRelatedType' }
      relatedId: { $ref: 'common.yaml#/schemas/NullableId' }
      creatorId: { $ref: 'common.yaml#/schemas/Id' }
      status: { $ref: '#/schemas/TaskStatus' }
      completedAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      completedBy: { $ref: 'common.yaml#/schemas/NullableId' }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewTask:
    type: object
    description: Without `assigneeId` the task is the creator's own.
    additionalProperties: false
    required: [id, title]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      description: { type: string }
      assigneeId: { $ref: 'common.yaml#/schemas/Id' }
      dueAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      priority: { $ref: '#/schemas/TaskPriority' }
      relatedType: { $ref: '#/schemas/NullableRelatedType' }
      relatedId: { $ref: 'common.yaml#/schemas/NullableId' }

  TaskChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      title: { type: string }
      description: { type: string }
      assigneeId: { $ref: 'common.yaml#/schemas/Id' }
      dueAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      priority: { $ref: '#/schemas/TaskPriority' }
      relatedType: { $ref: '#/schemas/NullableRelatedType' }
      relatedId: { $ref: 'common.yaml#/schemas/NullableId' }
