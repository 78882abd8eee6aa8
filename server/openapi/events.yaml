paths:
  events:
    get:
      operationId: listEvents
      summary: List events
      tags: [Events]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/RangeStart' }
        - { $ref: 'common.yaml#/parameters/RangeEnd' }
        - {
            name: participantId,
            in: query,
            description: The owner or an attendee,
            schema: { $ref: 'common.yaml#/schemas/Id' },
          }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: '#/responses/EventPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createEvent
      summary: Create an event and book its resource
      tags: [Events]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewEvent' }
      responses:
        '201': { $ref: '#/responses/EventWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  event:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getEvent
      summary: Read an event
      tags: [Events]
      responses:
        '200': { $ref: '#/responses/Event' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateEvent
      summary: Change an event and its booking (its owner, admins)
      tags: [Events]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/EventChanges' }
      responses:
        '200': { $ref: '#/responses/EventWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteEvent
      summary: Delete an event and cancel its booking (its owner, admins)
      tags: [Events]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Event:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Event' }
  EventPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Event' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  EventWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Event' }, { type: 'null' }] }

schemas:
  Event:
    type: object
    additionalProperties: false
    required: [id, orgId, title, start, end, attendeeIds, resourceId, ownerId, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      start: { $ref: 'common.yaml#/schemas/Timestamp' }
      end: { $ref: 'common.yaml#/schemas/Timestamp' }
      attendeeIds: { type: array, maxItems: 1000, items: { $ref: 'common.yaml#/schemas/Id' } }
      resourceId: { $ref: 'common.yaml#/schemas/NullableId' }
      ownerId: { $ref: 'common.yaml#/schemas/Id' }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewEvent:
    type: object
    additionalProperties: false
    required: [id, title, start, end]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      start: { $ref: 'common.yaml#/schemas/Timestamp' }
      end: { $ref: 'common.yaml#/schemas/Timestamp' }
      attendeeIds: { type: array, maxItems: 1000, items: { $ref: 'common.yaml#/schemas/Id' } }
      resourceId: { $ref: 'common.yaml#/schemas/NullableId' }

  EventChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      title: { type: string }
      start: { $ref: 'common.yaml#/schemas/Timestamp' }
      end: { $ref: 'common.yaml#/schemas/Timestamp' }
      attendeeIds: { type: array, maxItems: 1000, items: { $ref: 'common.yaml#/schemas/Id' } }
      resourceId: { $ref: 'common.yaml#/schemas/NullableId' }
