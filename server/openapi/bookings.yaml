paths:
  bookings:
    get:
      operationId: listBookings
      summary: List bookings
      tags: [Bookings]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/RangeStart' }
        - { $ref: 'common.yaml#/parameters/RangeEnd' }
        - { name: resourceId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: bookedBy, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: status, in: query, schema: { $ref: '#/schemas/BookingStatus' } }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: '#/responses/BookingPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createBooking
      summary: Book a resource. An overlap is 422 `booking_overlap`
      tags: [Bookings]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewBooking' }
      responses:
        '201': { $ref: '#/responses/BookingWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  booking:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getBooking
      summary: Read a booking
      tags: [Bookings]
      responses:
        '200': { $ref: '#/responses/Booking' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateBooking
      summary: Change a booking that belongs to no event (its user, admins)
      tags: [Bookings]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/BookingChanges' }
      responses:
        '200': { $ref: '#/responses/BookingWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  cancel:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: cancelBooking
      summary: Cancel a booking that belongs to no event (its user, admins)
      tags: [Bookings]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/BookingWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Booking:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Booking' }
  BookingPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Booking' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  BookingWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Booking' }, { type: 'null' }] }

schemas:
  BookingStatus: { type: string, enum: [active, cancelled] }

  Booking:
    type: object
    additionalProperties: false
    required:
      [id, orgId, resourceId, start, end, purpose, userId, status, eventId, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      resourceId: { $ref: 'common.yaml#/schemas/Id' }
      start: { $ref: 'common.yaml#/schemas/Timestamp' }
      end: { $ref: 'common.yaml#/schemas/Timestamp' }
      purpose: { type: string, description: Always empty on an event's booking }
      userId: { $ref: 'common.yaml#/schemas/Id' }
      status: { $ref: '#/schemas/BookingStatus' }
      eventId: { $ref: 'common.yaml#/schemas/NullableId' }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewBooking:
    type: object
    additionalProperties: false
    required: [id, resourceId, start, end]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      resourceId: { $ref: 'common.yaml#/schemas/Id' }
      start: { $ref: 'common.yaml#/schemas/Timestamp' }
      end: { $ref: 'common.yaml#/schemas/Timestamp' }
      purpose: { type: string, description: Always empty on an event's booking }

  BookingChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      resourceId: { $ref: 'common.yaml#/schemas/Id' }
      start: { $ref: 'common.yaml#/schemas/Timestamp' }
      end: { $ref: 'common.yaml#/schemas/Timestamp' }
      purpose: { type: string, description: Always empty on an event's booking }
