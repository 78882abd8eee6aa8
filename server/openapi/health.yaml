paths:
  health:
    get:
      operationId: getHealth
      summary: Check that the server and its database respond
      tags: [Operations]
      security: []
      responses:
        '200':
          description: The server is up
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: 'common.yaml#/responses/Problem' }
