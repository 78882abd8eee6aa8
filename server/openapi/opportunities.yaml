paths:
  opportunities:
    get:
      operationId: listOpportunities
      summary: List opportunities, newest first
      tags: [Opportunities]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - { name: companyId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: stage, in: query, schema: { $ref: '#/schemas/OpportunityStage' } }
        - { name: isOpen, in: query, schema: { type: boolean } }
      responses:
        '200': { $ref: '#/responses/OpportunityPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createOpportunity
      summary: Create an opportunity
      tags: [Opportunities]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewOpportunity' }
      responses:
        '201': { $ref: '#/responses/OpportunityWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  opportunity:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getOpportunity
      summary: Read an opportunity
      tags: [Opportunities]
      responses:
        '200': { $ref: '#/responses/Opportunity' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateOpportunity
      summary: Change an opportunity
      description: >-
        For its owner, their manager and admins. Only an admin changes the stage of a won or lost one.
        `value`, `currency` and `companyId` are locked during a process, and a later change to them
        clears `approvalStatus`.
      tags: [Opportunities]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/OpportunityChanges' }
      responses:
        '200': { $ref: '#/responses/OpportunityWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteOpportunity
      summary: Delete an opportunity
      description: Refused once other records refer to it. Only an admin deletes a won or lost one.
      tags: [Opportunities]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Opportunity:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Opportunity' }
  OpportunityPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Opportunity' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  OpportunityWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Opportunity' }, { type: 'null' }] }

schemas:
  OpportunityStage: { type: string, enum: [lead, qualified, proposal, won, lost] }

  ApprovalStatus: { type: [string, 'null'], enum: [in_workflow, approved, rejected, null] }

  StageChange:
    type: object
    additionalProperties: false
    required: [stage, value, currency, userId, at]
    properties:
      stage: { $ref: '#/schemas/OpportunityStage' }
      value: { $ref: 'common.yaml#/schemas/Decimal' }
      currency: { type: string }
      userId: { $ref: 'common.yaml#/schemas/Id' }
      at: { $ref: 'common.yaml#/schemas/Timestamp' }

  Opportunity:
    type: object
    additionalProperties: false
    required:
      [
        id,
        orgId,
        companyId,
        title,
        value,
        currency,
        stage,
        expectedClose,
        companyName,
        ownerId,
        approvalStatus,
        previousApprovalStatus,
        stageChanges,
        createdAt,
        updatedAt,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      value: { $ref: 'common.yaml#/schemas/Decimal' }
      currency: { type: string }
      stage: { $ref: '#/schemas/OpportunityStage' }
      expectedClose: { $ref: 'common.yaml#/schemas/NullableDate' }
      companyName: { type: string }
      ownerId: { $ref: 'common.yaml#/schemas/Id' }
      approvalStatus: { $ref: '#/schemas/ApprovalStatus' }
      previousApprovalStatus: { $ref: '#/schemas/ApprovalStatus' }
      stageChanges: { type: array, items: { $ref: '#/schemas/StageChange' } }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewOpportunity:
    type: object
    additionalProperties: false
    required: [id, companyId, title, value]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      value: { $ref: 'common.yaml#/schemas/Decimal' }
      currency: { type: string }
      stage: { $ref: '#/schemas/OpportunityStage' }
      expectedClose: { $ref: 'common.yaml#/schemas/NullableDate' }

  OpportunityChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      value: { $ref: 'common.yaml#/schemas/Decimal' }
      currency: { type: string }
      stage: { $ref: '#/schemas/OpportunityStage' }
      expectedClose: { $ref: 'common.yaml#/schemas/NullableDate' }
