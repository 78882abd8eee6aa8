paths:
  contacts:
    get:
      operationId: listContacts
      summary: List contacts by name, or search results newest first
      tags: [Contacts]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - { name: companyId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
      responses:
        '200': { $ref: '#/responses/ContactPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createContact
      summary: Create a contact
      tags: [Contacts]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewContact' }
      responses:
        '201': { $ref: '#/responses/ContactWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  contact:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getContact
      summary: Read a contact
      tags: [Contacts]
      responses:
        '200': { $ref: '#/responses/Contact' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateContact
      summary: Change a contact
      tags: [Contacts]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ContactChanges' }
      responses:
        '200': { $ref: '#/responses/ContactWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteContact
      summary: Delete a contact
      description: Its activities stay with the company.
      tags: [Contacts]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Contact:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Contact' }
  ContactPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Contact' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  ContactWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Contact' }, { type: 'null' }] }

schemas:
  Contact:
    type: object
    additionalProperties: false
    required: [id, orgId, companyId, name, role, phone, email, companyName, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      role: { $ref: 'common.yaml#/schemas/NullableString' }
      phone: { $ref: 'common.yaml#/schemas/NullableString' }
      email: { $ref: 'common.yaml#/schemas/NullableString' }
      companyName: { type: string }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewContact:
    type: object
    additionalProperties: false
    required: [id, companyId, name]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      role: { $ref: 'common.yaml#/schemas/NullableString' }
      phone: { $ref: 'common.yaml#/schemas/NullableString' }
      email: { $ref: 'common.yaml#/schemas/NullableString' }

  ContactChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      role: { $ref: 'common.yaml#/schemas/NullableString' }
      phone: { $ref: 'common.yaml#/schemas/NullableString' }
      email: { $ref: 'common.yaml#/schemas/NullableString' }
