paths:
  notifications:
    get:
      operationId: listNotifications
      summary: List the user's notifications, newest first
      description: A notification is listed only while the user may read its target.
      tags: [Notifications]
      parameters:
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - { name: isUnread, in: query, schema: { type: boolean } }
      responses:
        '200': { $ref: '#/responses/NotificationPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  notification:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getNotification
      summary: Read a notification
      tags: [Notifications]
      responses:
        '200': { $ref: '#/responses/Notification' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  read:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: markNotificationRead
      summary: Mark a notification as read
      description: It never conflicts. An id that is not the user's has no effect.
      tags: [Notifications]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/NotificationWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  readAll:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: markAllNotificationsRead
      summary: Mark a notification and all earlier ones as read
      description: It never conflicts. An id that is not the user's has no effect.
      tags: [Notifications]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/NotificationWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Notification:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Notification' }
  NotificationPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Notification' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  NotificationWrite:
    description: The record as it is now, or null if the user may not read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Notification' }, { type: 'null' }] }

schemas:
  NotificationKind:
    type: string
    enum:
      - approval_assigned
      - step_assigned
      - step_due_soon
      - step_overdue
      - process_approved
      - process_rejected
      - process_completed
      - process_cancelled
      - claim_assigned
      - claim_due_soon
      - claim_overdue
      - claim_approved
      - claim_rejected
      - claim_returned
      - claim_paid
      - task_assigned
      - task_completed
      - task_due_soon
      - task_overdue
      - document_addressed
      - document_shared
      - invoice_due_soon
      - contract_due_soon
      - event_invitation
      - event_changed
      - comment
      - mention

  Notification:
    type: object
    additionalProperties: false
    required:
      [
        id,
        orgId,
        sequence,
        kind,
        actorId,
        targetType,
        targetId,
        targetTitle,
        readAt,
        isReadWatermark,
        createdAt,
        updatedAt,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      sequence: { type: integer, description: Higher for a later notification }
      kind: { $ref: '#/schemas/NotificationKind' }
      actorId: { $ref: 'common.yaml#/schemas/NullableId' }
      targetType: { type: string, enum: [document, event, expense_claim, process, task] }
      targetId: { $ref: 'common.yaml#/schemas/Id' }
      targetTitle: { type: string, description: The target's title at the time of the request }
      readAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      isReadWatermark: { type: boolean, description: Every earlier notification is read too }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
