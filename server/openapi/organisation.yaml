paths:
  organisation:
    get:
      operationId: getOrganisation
      summary: Read the signed-in user's organisation
      tags: [Organisation]
      responses:
        '200': { $ref: '#/responses/Organisation' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateOrganisation
      summary: Change the organisation (admins only)
      tags: [Organisation]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/OrganisationChanges' }
      responses:
        '200': { $ref: '#/responses/Organisation' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Organisation:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Organisation' }

schemas:
  Organisation:
    type: object
    additionalProperties: false
    required: [id, workspace, name, currency, language, timeZone, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      workspace: { type: string }
      name: { type: string }
      currency: { type: string }
      language: { type: string, enum: [pl, en] }
      timeZone: { type: string }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  OrganisationChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      name: { type: string }
      currency: { type: string }
      timeZone: { type: string, description: 'An IANA name, such as `Europe/Warsaw`' }
