paths:
  resources:
    get:
      operationId: listResources
      summary: List resources
      tags: [Resources]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { name: kind, in: query, schema: { $ref: '#/schemas/ResourceKind' } }
        - { name: active, in: query, schema: { type: boolean } }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: '#/responses/ResourcePage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createResource
      summary: Create a resource (admins)
      tags: [Resources]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewResource' }
      responses:
        '201': { $ref: '#/responses/ResourceWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  resource:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getResource
      summary: Read a resource
      tags: [Resources]
      responses:
        '200': { $ref: '#/responses/Resource' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateResource
      summary: Change a resource (admins)
      tags: [Resources]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ResourceChanges' }
      responses:
        '200': { $ref: '#/responses/ResourceWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteResource
      summary: Delete a resource, or archive one that has been booked (admins)
      tags: [Resources]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '200': { $ref: '#/responses/Resource' }
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Resource:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Resource' }
  ResourcePage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Resource' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  ResourceWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Resource' }, { type: 'null' }] }

schemas:
  ResourceKind: { type: string, enum: [room, vehicle, equipment] }

  Resource:
    type: object
    additionalProperties: false
    required: [id, orgId, name, kind, capacity, active, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      kind: { $ref: '#/schemas/ResourceKind' }
      capacity: { type: [integer, 'null'] }
      active: { type: boolean }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewResource:
    type: object
    additionalProperties: false
    required: [id, name, kind]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      kind: { $ref: '#/schemas/ResourceKind' }
      capacity: { type: [integer, 'null'] }
      active: { type: boolean }

  ResourceChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      name: { type: string }
      kind: { $ref: '#/schemas/ResourceKind' }
      capacity: { type: [integer, 'null'] }
      active: { type: boolean }
