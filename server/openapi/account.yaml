paths:
  password:
    post:
      operationId: changePassword
      summary: Change the signed-in user's password
      description: >-
        Revokes every token of the user, and returns new ones for this device. After 10 wrong values
        of `currentPassword` in 15 minutes, it answers 429.
      tags: [Account]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PasswordChange' }
      responses:
        '200':
          description: The tokens of a new session
          content:
            application/json:
              schema: { $ref: 'auth.yaml#/schemas/Tokens' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  sessions:
    get:
      operationId: listSessions
      summary: List the devices where the user is signed in, the current one first
      tags: [Account]
      responses:
        '200':
          description: Every session
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/DeviceSession' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: revokeOtherSessions
      summary: Sign the user out on every other device
      tags: [Account]
      responses:
        '204': { description: Signed out }
        default: { $ref: 'common.yaml#/responses/Problem' }

  session:
    delete:
      operationId: revokeSession
      summary: Sign the user out on one device
      description: An id that is not one of the user's sessions has no effect.
      tags: [Account]
      parameters:
        - { $ref: 'common.yaml#/parameters/Id' }
      responses:
        '204': { description: Signed out }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
  PasswordChange:
    type: object
    additionalProperties: false
    required: [currentPassword, newPassword]
    properties:
      currentPassword: { type: string }
      newPassword: { type: string, description: '12 to 128 characters, and not a common password' }

  DeviceSession:
    type: object
    additionalProperties: false
    required: [id, deviceName, signedInAt, lastUsedAt, isCurrent]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      deviceName: { $ref: 'common.yaml#/schemas/NullableString' }
      signedInAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      lastUsedAt:
        type: string
        format: date-time
        description: The last token refresh, which is up to 15 minutes before the last request
      isCurrent: { type: boolean }
