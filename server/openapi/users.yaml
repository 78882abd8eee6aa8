paths:
  users:
    get:
      operationId: listUsers
      summary: List users
      tags: [Users]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: '#/responses/UserPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createUser
      summary: Add a user (admins only)
      tags: [Users]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewUser' }
      responses:
        '201': { $ref: '#/responses/User' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  me:
    get:
      operationId: getCurrentUser
      summary: Read the signed-in user
      tags: [Users]
      responses:
        '200': { $ref: '#/responses/User' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  user:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getUser
      summary: Read a user
      tags: [Users]
      responses:
        '200': { $ref: '#/responses/User' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateUser
      summary: Change a user (admins only)
      tags: [Users]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/UserChanges' }
      responses:
        '200': { $ref: '#/responses/User' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  activationLink:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: createActivationLink
      summary: Create the link where a user sets or resets their password (admins only)
      description: The link works once within 72 hours, and replaces the user's previous link.
      tags: [Users]
      responses:
        '200':
          description: The link
          content:
            application/json:
              schema: { $ref: '#/schemas/ActivationLink' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  deactivate:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: deactivateUser
      summary: Deactivate a user (admins only)
      description: Revokes the user's tokens, and hands their open work and records to the successor.
      tags: [Users]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/Deactivation' }
      responses:
        '200': { $ref: '#/responses/User' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  reactivate:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: reactivateUser
      summary: Let a deactivated user sign in again (admins only)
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
        '200': { $ref: '#/responses/User' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  User:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/User' }
  UserPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/User' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }

schemas:
  Role: { type: string, enum: [employee, approver, admin] }

  User:
    type: object
    description: Only the user and admins get `authSubject`, `email` and `isActivated`.
    additionalProperties: false
    required:
      [
        id,
        orgId,
        displayName,
        role,
        managerId,
        canManageFinance,
        active,
        absence,
        sequence,
        createdAt,
        updatedAt,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      displayName: { type: string }
      role: { $ref: '#/schemas/Role' }
      managerId: { $ref: 'common.yaml#/schemas/NullableId' }
      canManageFinance: { type: boolean }
      active: { type: boolean }
      authSubject: { type: string }
      email: { type: string }
      isActivated: { type: boolean }
      absence: { anyOf: [{ $ref: 'absences.yaml#/schemas/Absence' }, { type: 'null' }] }
      sequence:
        type: integer
        description: Orders users by creation, also those of one import, who share `createdAt`.
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewUser:
    type: object
    additionalProperties: false
    required: [id, displayName, email, role]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      displayName: { type: string }
      email: { type: string }
      role: { $ref: '#/schemas/Role' }
      managerId: { $ref: 'common.yaml#/schemas/NullableId' }
      canManageFinance: { type: boolean }

  UserChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      displayName: { type: string }
      email: { type: string }
      role: { $ref: '#/schemas/Role' }
      managerId: { $ref: 'common.yaml#/schemas/NullableId' }
      canManageFinance: { type: boolean }

  Deactivation:
    type: object
    additionalProperties: false
    required: [successorId]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      successorId: { $ref: 'common.yaml#/schemas/Id' }

  ActivationLink:
    type: object
    additionalProperties: false
    required: [url]
    properties:
      url: { type: string }
