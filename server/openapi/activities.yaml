paths:
  activities:
    get:
      operationId: listActivities
      summary: List activities, the most recently logged first
      tags: [Activities]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - { name: companyId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: contactId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
      responses:
        '200': { $ref: '#/responses/ActivityPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createActivity
      summary: Create an activity
      tags: [Activities]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewActivity' }
      responses:
        '201': { $ref: '#/responses/ActivityWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  activity:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getActivity
      summary: Read an activity
      tags: [Activities]
      responses:
        '200': { $ref: '#/responses/Activity' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateActivity
      summary: Change an activity
      description: For its author only.
      tags: [Activities]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ActivityChanges' }
      responses:
        '200': { $ref: '#/responses/ActivityWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteActivity
      summary: Delete an activity
      description: For its author only.
      tags: [Activities]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Activity:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Activity' }
  ActivityPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Activity' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  ActivityWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Activity' }, { type: 'null' }] }

schemas:
  ActivityType: { type: string, enum: [call, meeting, note, email] }

  Activity:
    type: object
    additionalProperties: false
    required: [id, orgId, companyId, contactId, type, body, at, userId, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      contactId: { $ref: 'common.yaml#/schemas/NullableId' }
      type: { $ref: '#/schemas/ActivityType' }
      body: { type: string }
      at: { $ref: 'common.yaml#/schemas/Timestamp' }
      userId: { $ref: 'common.yaml#/schemas/Id' }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewActivity:
    type: object
    additionalProperties: false
    required: [id, companyId, type, body]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      contactId: { $ref: 'common.yaml#/schemas/NullableId' }
      type: { $ref: '#/schemas/ActivityType' }
      body: { type: string }
      at: { $ref: 'common.yaml#/schemas/Timestamp' }

  ActivityChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      contactId: { $ref: 'common.yaml#/schemas/NullableId' }
      type: { $ref: '#/schemas/ActivityType' }
      body: { type: string }
      at: { $ref: 'common.yaml#/schemas/Timestamp' }
