paths:
  set:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: setAbsence
      summary: Set a user's substitute and dates (that user or an admin)
      description: Replaces the user's previous absence. If it has begun, their open steps and claims move at once.
      tags: [Users]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/AbsenceInput' }
      responses:
        '200': { $ref: 'users.yaml#/responses/User' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  end:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: endAbsence
      summary: End or cancel a user's absence (that user or an admin)
      description: The steps and claims that are still open return at once.
      tags: [Users]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: 'users.yaml#/responses/User' }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
  Absence:
    type: object
    description: Both dates are inclusive, in the organisation's time zone.
    additionalProperties: false
    required: [substituteId, startDate, endDate, isActive]
    properties:
      substituteId: { $ref: 'common.yaml#/schemas/Id' }
      startDate: { $ref: 'common.yaml#/schemas/Date' }
      endDate: { $ref: 'common.yaml#/schemas/Date' }
      isActive: { type: boolean }

  AbsenceInput:
    type: object
    additionalProperties: false
    required: [substituteId, startDate, endDate]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      substituteId: { $ref: 'common.yaml#/schemas/Id' }
      startDate: { $ref: 'common.yaml#/schemas/Date' }
      endDate: { $ref: 'common.yaml#/schemas/Date' }
