paths:
  history:
    get:
      operationId: listHistory
      summary: List who changed a record and when, newest first
      description: >-
        Includes the events of the record's processes. The events of a draft are listed only for its
        owner at the time.
      tags: [History]
      parameters:
        - name: entity
          in: path
          required: true
          schema: { type: string, enum: [company, document, expense_claim, opportunity] }
        - { $ref: 'common.yaml#/parameters/Id' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200':
          description: One page of entries
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/HistoryEntry' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
  HistoryEntry:
    type: object
    additionalProperties: false
    required: [id, entity, action, userId, onBehalfOfId, occurredAt, subject, comment, changes]
    properties:
      id: { type: integer, description: Unique within this history }
      entity: { type: string, description: "The record's entity, or `process`" }
      action: { type: string, description: 'Such as `create`, `update` or `restore_backup`' }
      userId: { $ref: 'common.yaml#/schemas/NullableId' }
      onBehalfOfId: { $ref: 'common.yaml#/schemas/NullableId' }
      occurredAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      subject:
        type: [string, 'null']
        description: The name of the file, line, process or step
      comment: { $ref: 'common.yaml#/schemas/NullableString' }
      changes: { type: array, items: { $ref: '#/schemas/FieldChange' } }

  FieldChange:
    type: object
    required: [field, oldValue, newValue]
    properties:
      field: { type: string }
      oldValue: { description: "In the field's own type, or null" }
      newValue: { description: "In the field's own type, or null" }
