parameters:
  Id: { name: id, in: path, required: true, schema: { type: string } }
  Search:
    name: q
    in: query
    description: Word prefixes that must all match. Letter case and diacritics are ignored.
    allowEmptyValue: true
    allowReserved: true
    schema: { type: string, maxLength: 200 }
  Limit:
    name: limit
    in: query
    schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
  Cursor:
    name: cursor
    in: query
    allowEmptyValue: true
    schema: { type: string, maxLength: 4000 }
  BaseUpdatedAt:
    name: baseUpdatedAt
    in: query
    allowReserved: true
    schema: { $ref: '#/schemas/Timestamp' }
  RangeStart:
    name: from
    in: query
    description: Only records that end after this time
    allowReserved: true
    schema: { $ref: '#/schemas/Timestamp' }
  RangeEnd:
    name: to
    in: query
    description: Only records that start before this time
    allowReserved: true
    schema: { $ref: '#/schemas/Timestamp' }
  IdempotencyKey:
    name: Idempotency-Key
    in: header
    description: A repeat has no effect, and returns the first status with the record as it is now.
    schema: { type: string, minLength: 1, maxLength: 200 }
  DeviceId:
    name: X-Device-Id
    in: header
    description: Earlier writes by the same user from the same device are not conflicts.
    schema: { type: string, minLength: 1, maxLength: 200 }

responses:
  Problem:
    description: An error, as RFC 9457 problem JSON
    content:
      application/problem+json:
        schema: { $ref: '#/schemas/Problem' }

schemas:
  Id:
    type: string
    description: A UUID
    pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
  NullableId:
    type: [string, 'null']
    pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
  NullableString: { type: [string, 'null'] }
  Decimal: { type: string, description: 'A decimal number, such as "100.50"' }
  NullableDecimal: { type: [string, 'null'], description: 'A decimal number, such as "100.50"' }
  Date: { type: string, format: date }
  NullableDate: { type: [string, 'null'], format: date }
  Timestamp: { type: string, format: date-time }
  NullableTimestamp: { type: [string, 'null'], format: date-time }

  Command:
    type: object
    additionalProperties: false
    properties:
      baseUpdatedAt: { $ref: '#/schemas/Timestamp' }

  FieldError:
    type: object
    required: [field, code]
    properties:
      field: { type: string, description: 'A dotted path, such as `steps.0.name`' }
      code: { type: string }

  Problem:
    type: object
    required: [type, title, status, code, detail]
    properties:
      type: { type: string }
      title: { type: string }
      status: { type: integer }
      code: { type: string, description: Stable across releases }
      detail: { type: string }
      errors: { type: array, items: { $ref: '#/schemas/FieldError' } }
      record: { type: [object, 'null'], description: 'On 409, the record as it is now' }
      changedBy: { $ref: '#/schemas/NullableId' }
      conflictingBooking:
        type: object
        description: With `booking_overlap`, the earliest booking in the way
        required: [id, resourceId, userId, start, end]
        properties:
          id: { $ref: '#/schemas/Id' }
          resourceId: { $ref: '#/schemas/Id' }
          userId: { $ref: '#/schemas/Id' }
          start: { $ref: '#/schemas/Timestamp' }
          end: { $ref: '#/schemas/Timestamp' }
