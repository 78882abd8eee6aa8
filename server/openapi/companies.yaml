paths:
  companies:
    get:
      operationId: listCompanies
      summary: List companies by name, or search results newest first
      tags: [Companies]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - { name: active, in: query, schema: { type: boolean } }
        - { name: taxId, in: query, schema: { type: string } }
      responses:
        '200': { $ref: '#/responses/CompanyPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createCompany
      summary: Create a company
      tags: [Companies]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewCompany' }
      responses:
        '201': { $ref: '#/responses/CompanyWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  company:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getCompany
      summary: Read a company
      tags: [Companies]
      responses:
        '200': { $ref: '#/responses/Company' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateCompany
      summary: Change a company
      tags: [Companies]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/CompanyChanges' }
      responses:
        '200': { $ref: '#/responses/CompanyWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteCompany
      summary: Delete a company
      description: A company that other records use is archived instead.
      tags: [Companies]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '200': { $ref: '#/responses/Company' }
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

  archive:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: archiveCompany
      summary: Archive a company
      tags: [Companies]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/CompanyWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  unarchive:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: unarchiveCompany
      summary: Restore an archived company
      tags: [Companies]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/CompanyWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Company:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Company' }
  CompanyPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Company' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  CompanyWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Company' }, { type: 'null' }] }

schemas:
  Company:
    type: object
    additionalProperties: false
    required: [id, orgId, name, taxId, phone, address, ownerId, active, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      taxId: { $ref: 'common.yaml#/schemas/NullableString' }
      phone: { $ref: 'common.yaml#/schemas/NullableString' }
      address: { $ref: 'common.yaml#/schemas/NullableString' }
      ownerId: { $ref: 'common.yaml#/schemas/Id' }
      active: { type: boolean }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewCompany:
    type: object
    additionalProperties: false
    required: [id, name]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      taxId: { $ref: 'common.yaml#/schemas/NullableString' }
      phone: { $ref: 'common.yaml#/schemas/NullableString' }
      address: { $ref: 'common.yaml#/schemas/NullableString' }

  CompanyChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      name: { type: string }
      taxId: { $ref: 'common.yaml#/schemas/NullableString' }
      phone: { $ref: 'common.yaml#/schemas/NullableString' }
      address: { $ref: 'common.yaml#/schemas/NullableString' }
