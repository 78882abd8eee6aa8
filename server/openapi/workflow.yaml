paths:
  processes:
    get:
      operationId: listProcesses
      summary: List processes, newest first
      tags: [Workflow]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - {
            name: status,
            in: query,
            schema: { type: array, items: { $ref: '#/schemas/ProcessStatus' } },
          }
        - { name: targetType, in: query, schema: { $ref: '#/schemas/TargetType' } }
        - { name: targetId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: ownerId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - {
            name: assigneeId,
            in: query,
            description: The assignee of the active step,
            schema: { $ref: 'common.yaml#/schemas/Id' },
          }
      responses:
        '200': { $ref: '#/responses/ProcessPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: startProcess
      summary: Start a process from a template
      tags: [Workflow]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewProcess' }
      responses:
        '201': { $ref: '#/responses/ProcessWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  process:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getProcess
      summary: Read a process
      tags: [Workflow]
      responses:
        '200': { $ref: '#/responses/Process' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  cancel:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: cancelProcess
      summary: Cancel a running process
      tags: [Workflow]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ProcessCancellation' }
      responses:
        '200': { $ref: '#/responses/ProcessWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  steps:
    get:
      operationId: listSteps
      summary: List the signed-in user's steps
      tags: [Workflow]
      parameters:
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - {
            name: status,
            in: query,
            schema:
              {
                type: string,
                enum: [waiting, active, done, approved, rejected, skipped],
                default: active,
              },
          }
      responses:
        '200': { $ref: '#/responses/StepPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  step:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getStep
      summary: Read a step
      tags: [Workflow]
      responses:
        '200': { $ref: '#/responses/Step' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  complete:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: completeStep
      summary: Complete a task step
      tags: [Workflow]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/schemas/StepDecision' }
      responses:
        '200': { $ref: '#/responses/ProcessWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  approve:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: approveStep
      summary: Approve an approval step
      tags: [Workflow]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/schemas/StepDecision' }
      responses:
        '200': { $ref: '#/responses/ProcessWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  reject:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: rejectStep
      summary: Reject an approval step, with a comment
      tags: [Workflow]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/schemas/StepDecision' }
      responses:
        '200': { $ref: '#/responses/ProcessWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  reassign:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: reassignStep
      summary: Hand the active step to another user
      tags: [Workflow]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewAssignee' }
      responses:
        '200': { $ref: '#/responses/ProcessWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Process:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Process' }
  ProcessPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Process' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  Step:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Step' }
  StepPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Step' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  ProcessWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Process' }, { type: 'null' }] }

schemas:
  TargetType: { type: string, enum: [document, expense_claim, opportunity, none] }

  ProcessStatus: { type: string, enum: [running, completed, rejected, cancelled] }

  StepKind: { type: string, enum: [task, approval] }

  Process:
    type: object
    description: "`name` is the template's and `title` the target's, both as they were at the start."
    additionalProperties: false
    required:
      [
        id,
        orgId,
        templateId,
        name,
        title,
        description,
        targetType,
        targetId,
        status,
        currentStep,
        startedBy,
        ownerId,
        requesterId,
        startedAt,
        finishedAt,
        cancelledBy,
        cancelReason,
        steps,
        updatedAt,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      templateId: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      title: { type: string }
      description: { type: string }
      targetType: { $ref: '#/schemas/TargetType' }
      targetId: { $ref: 'common.yaml#/schemas/NullableId' }
      status: { $ref: '#/schemas/ProcessStatus' }
      currentStep: { type: integer }
      startedBy: { $ref: 'common.yaml#/schemas/Id' }
      ownerId:
        $ref: 'common.yaml#/schemas/Id'
        description: The starter, or whoever took the process over at their deactivation
      requesterId: { $ref: 'common.yaml#/schemas/Id' }
      startedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      finishedAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      cancelledBy: { $ref: 'common.yaml#/schemas/NullableId' }
      cancelReason: { $ref: 'common.yaml#/schemas/NullableString' }
      steps: { type: array, items: { $ref: '#/schemas/Step' } }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  Step:
    type: object
    description: '`absentUserId` is the user whom the assignee substitutes.'
    additionalProperties: false
    required:
      [
        id,
        instanceId,
        order,
        name,
        kind,
        instructions,
        assigneeRole,
        assigneeUserId,
        dueDays,
        minAmount,
        isBelowThreshold,
        assigneeId,
        absentUserId,
        status,
        activatedAt,
        dueAt,
        finishedAt,
        finishedBy,
        comment,
        reassignments,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      instanceId: { $ref: 'common.yaml#/schemas/Id' }
      order: { type: integer }
      name: { type: string }
      kind: { $ref: '#/schemas/StepKind' }
      instructions: { type: string }
      assigneeRole: { type: [string, 'null'], enum: [employee, approver, admin, null] }
      assigneeUserId: { $ref: 'common.yaml#/schemas/NullableId' }
      dueDays: { type: integer }
      minAmount: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      isBelowThreshold:
        type: boolean
        description: The target's amount was below `minAmount`, so the step is skipped and has no assignee.
      assigneeId: { $ref: 'common.yaml#/schemas/NullableId' }
      absentUserId: { $ref: 'common.yaml#/schemas/NullableId' }
      status: { type: string, enum: [waiting, active, done, approved, rejected, skipped] }
      activatedAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      dueAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      finishedAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      finishedBy: { $ref: 'common.yaml#/schemas/NullableId' }
      comment: { $ref: 'common.yaml#/schemas/NullableString' }
      reassignments: { type: array, items: { $ref: '#/schemas/Reassignment' } }

  Reassignment:
    type: object
    description: One that an absence caused has `absentUserId`, and a null `byUserId`.
    additionalProperties: false
    required: [fromUserId, toUserId, byUserId, comment, at]
    properties:
      fromUserId: { $ref: 'common.yaml#/schemas/Id' }
      toUserId: { $ref: 'common.yaml#/schemas/Id' }
      byUserId: { $ref: 'common.yaml#/schemas/NullableId' }
      absentUserId: { $ref: 'common.yaml#/schemas/Id' }
      comment: { $ref: 'common.yaml#/schemas/NullableString' }
      at: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewProcess:
    type: object
    description: A process with `targetType` `none` needs a `title`.
    additionalProperties: false
    required: [id, templateId, targetType]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      templateId: { $ref: 'common.yaml#/schemas/Id' }
      targetType: { $ref: '#/schemas/TargetType' }
      targetId: { $ref: 'common.yaml#/schemas/NullableId' }
      title: { type: string }
      description: { type: string }

  StepDecision:
    type: object
    description: "`baseUpdatedAt` is the process's `updatedAt`, and `targetBaseUpdatedAt` its target's."
    additionalProperties: false
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      targetBaseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      comment: { $ref: 'common.yaml#/schemas/NullableString' }

  NewAssignee:
    type: object
    additionalProperties: false
    required: [assigneeId]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      assigneeId: { $ref: 'common.yaml#/schemas/Id' }
      comment: { $ref: 'common.yaml#/schemas/NullableString' }

  ProcessCancellation:
    type: object
    additionalProperties: false
    required: [reason]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      reason: { type: string }
