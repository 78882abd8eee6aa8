paths:
  comments:
    get:
      operationId: listComments
      summary: List comments, newest first
      tags: [Comments]
      parameters:
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - { name: targetType, in: query, schema: { $ref: '#/schemas/CommentTargetType' } }
        - { name: targetId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
      responses:
        '200': { $ref: '#/responses/CommentPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createComment
      summary: Comment on a record
      tags: [Comments]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewComment' }
      responses:
        '201': { $ref: '#/responses/CommentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  comment:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getComment
      summary: Read a comment
      tags: [Comments]
      responses:
        '200': { $ref: '#/responses/Comment' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateComment
      summary: Change an own comment
      tags: [Comments]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/CommentChanges' }
      responses:
        '200': { $ref: '#/responses/CommentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteComment
      summary: Delete an own comment
      tags: [Comments]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Comment:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Comment' }
  CommentPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Comment' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  CommentWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Comment' }, { type: 'null' }] }

schemas:
  CommentTargetType: { type: string, enum: [document, expense_claim, process, task] }

  MentionedUserIds:
    type: array
    description: The users to notify. The app highlights `@<display name>` in `body` for each.
    items: { $ref: 'common.yaml#/schemas/Id' }

  Comment:
    type: object
    additionalProperties: false
    required:
      [id, orgId, targetType, targetId, authorId, body, mentionedUserIds, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      targetType: { $ref: '#/schemas/CommentTargetType' }
      targetId: { $ref: 'common.yaml#/schemas/Id' }
      authorId: { $ref: 'common.yaml#/schemas/Id' }
      body: { type: string }
      mentionedUserIds: { $ref: '#/schemas/MentionedUserIds' }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewComment:
    type: object
    additionalProperties: false
    required: [id, targetType, targetId, body]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      targetType: { $ref: '#/schemas/CommentTargetType' }
      targetId: { $ref: 'common.yaml#/schemas/Id' }
      body: { type: string }
      mentionedUserIds: { $ref: '#/schemas/MentionedUserIds' }

  CommentChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt, body]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      body: { type: string }
      mentionedUserIds: { $ref: '#/schemas/MentionedUserIds' }
