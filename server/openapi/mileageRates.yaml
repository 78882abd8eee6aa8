paths:
  rates:
    get:
      operationId: listMileageRates
      summary: List mileage rates, newest first
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: '#/responses/MileageRatePage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createMileageRate
      summary: Create a mileage rate (admins)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewMileageRate' }
      responses:
        '201': { $ref: '#/responses/MileageRateWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  rate:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getMileageRate
      summary: Read a mileage rate
      tags: [Expenses]
      responses:
        '200': { $ref: '#/responses/MileageRate' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateMileageRate
      summary: Change a mileage rate (admins)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/MileageRateChanges' }
      responses:
        '200': { $ref: '#/responses/MileageRateWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteMileageRate
      summary: Delete a mileage rate, or archive one that a line uses (admins)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '200': { $ref: '#/responses/MileageRate' }
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  MileageRate:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/MileageRate' }
  MileageRatePage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/MileageRate' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  MileageRateWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/MileageRate' }, { type: 'null' }] }

schemas:
  MileageRate:
    type: object
    description: A rate applies from `validFrom` until a later one of the same `vehicle` starts.
    additionalProperties: false
    required: [id, orgId, vehicle, ratePerKm, validFrom, active, currency, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      vehicle: { type: string }
      ratePerKm: { $ref: 'common.yaml#/schemas/Decimal' }
      validFrom: { $ref: 'common.yaml#/schemas/Date' }
      active: { type: boolean }
      currency: { type: string }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewMileageRate:
    type: object
    additionalProperties: false
    required: [id, vehicle, ratePerKm, validFrom]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      vehicle: { type: string }
      ratePerKm: { $ref: 'common.yaml#/schemas/Decimal' }
      validFrom: { $ref: 'common.yaml#/schemas/Date' }
      active: { type: boolean }

  MileageRateChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      vehicle: { type: string }
      ratePerKm: { $ref: 'common.yaml#/schemas/Decimal' }
      validFrom: { $ref: 'common.yaml#/schemas/Date' }
      active: { type: boolean }
