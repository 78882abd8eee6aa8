paths:
  sync:
    get:
      operationId: readSyncPage
      summary: Read the changes after a cursor
      description: >-
        Without a valid cursor the response starts a bounded snapshot. In a snapshot, an open process
        comes with its target and the target's comments, which can take a page past `limit`.
      tags: [Sync]
      parameters:
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 200, default: 200 },
          }
      responses:
        '200': { $ref: '#/responses/SyncPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  SyncPage:
    description: One page of changes
    content:
      application/json:
        schema: { $ref: '#/schemas/SyncPage' }

schemas:
  SyncPage:
    type: object
    additionalProperties: false
    required: [isReset, isSnapshot, changes, cursor, hasMore]
    properties:
      isReset:
        { type: boolean, description: The client clears its cache before it applies this page }
      isSnapshot: { type: boolean }
      changes: { type: array, items: { $ref: '#/schemas/SyncChange' } }
      cursor: { type: string }
      hasMore: { type: boolean }

  SyncChange:
    type: object
    additionalProperties: false
    required: [entity, id, record]
    properties:
      entity: { type: string }
      id: { $ref: 'common.yaml#/schemas/Id' }
      record: { type: [object, 'null'], description: Null if the record is deleted or not readable }
