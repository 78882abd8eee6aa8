# These routes check their own input, because their errors are pages or RFC 6749 bodies.
paths:
  authorize:
    get:
      operationId: getSignInPage
      summary: Show the sign-in form
      tags: [Sign-in]
      security: []
      parameters:
        - { name: workspace, in: query, required: true, schema: { type: string } }
        - { name: response_type, in: query, required: true, schema: { type: string, enum: [code] } }
        - { name: client_id, in: query, required: true, schema: { $ref: '#/schemas/ClientId' } }
        - { name: redirect_uri, in: query, required: true, schema: { type: string } }
        - { name: state, in: query, required: true, schema: { type: string } }
        - { name: code_challenge, in: query, required: true, schema: { type: string } }
        - name: code_challenge_method
          in: query
          required: true
          schema: { type: string, enum: [S256] }
        - { $ref: '#/parameters/UiLocales' }
      responses:
        '200': { description: The form, content: { text/html: {} } }
        '303': { $ref: '#/responses/Redirect' }
        '400': { $ref: '#/responses/UnregisteredClient' }
    post:
      operationId: submitSignInForm
      summary: Sign in
      tags: [Sign-in]
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              description: The credentials, with every query parameter of the page.
              required: [email, password]
              additionalProperties: { type: string }
              properties:
                email: { type: string }
                password: { type: string }
      responses:
        '303': { $ref: '#/responses/Redirect' }
        '400': { $ref: '#/responses/UnregisteredClient' }
        '401': { description: 'Wrong workspace, e-mail or password', content: { text/html: {} } }
        '429': { description: Too many failed attempts, content: { text/html: {} } }

  token:
    post:
      operationId: exchangeCode
      summary: Exchange an authorization code for tokens
      description: A code works once within 60 seconds, and a second exchange revokes the sign-in. The body of `/auth/refresh`, with its `grant_type`, is accepted too.
      tags: [Sign-in]
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/schemas/CodeGrant' }
          application/json:
            schema: { $ref: '#/schemas/CodeGrant' }
      responses:
        '200': { $ref: '#/responses/Tokens' }
        '400': { $ref: '#/responses/OAuthError' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens
      description: A refresh token works for 90 days, or until one of its successors is used. Using it after a successor revokes the sign-in.
      tags: [Sign-in]
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/schemas/RefreshGrant' }
          application/json:
            schema: { $ref: '#/schemas/RefreshGrant' }
      responses:
        '200': { $ref: '#/responses/Tokens' }
        '400': { $ref: '#/responses/OAuthError' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  revoke:
    post:
      operationId: revokeToken
      summary: Sign out
      description: Revokes every token of the sign-in that `token` belongs to.
      tags: [Sign-in]
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/schemas/Revocation' }
          application/json:
            schema: { $ref: '#/schemas/Revocation' }
      responses:
        '200':
          {
            description: The token is revoked or unknown,
            content: { application/json: { schema: { type: object } } },
          }
        '400': { $ref: '#/responses/OAuthError' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  activate:
    get:
      operationId: getActivationPage
      summary: Show the form that sets or resets a password
      tags: [Sign-in]
      security: []
      parameters:
        - { name: token, in: query, required: true, schema: { type: string } }
        - { $ref: '#/parameters/UiLocales' }
      responses:
        '200': { description: The form, content: { text/html: {} } }
        '410': { $ref: '#/responses/ExpiredLink' }
    post:
      operationId: submitActivationForm
      summary: Set the password and revoke all of the user's tokens
      tags: [Sign-in]
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [token, password]
              properties:
                token: { type: string }
                password: { type: string, minLength: 12, maxLength: 128 }
      responses:
        '200': { description: The password is set, content: { text/html: {} } }
        '410': { $ref: '#/responses/ExpiredLink' }
        '422': { description: The password is too short or too long, content: { text/html: {} } }

parameters:
  UiLocales:
    name: ui_locales
    in: query
    description: Space-separated language tags. Without `pl` or `en`, Accept-Language decides.
    schema: { type: string }

responses:
  Redirect:
    description: To `redirect_uri`, with `state` and either `code` and `iss`, or `error`
    headers:
      Location: { schema: { type: string } }
  UnregisteredClient:
    description: '`client_id` or `redirect_uri` is not registered'
    content: { text/html: {} }
  ExpiredLink:
    description: The link is unknown, used, replaced or older than 72 hours
    content: { text/html: {} }
  Tokens:
    description: New tokens
    content:
      application/json:
        schema: { $ref: '#/schemas/Tokens' }
  OAuthError:
    description: An error, as in RFC 6749, section 5.2
    content:
      application/json:
        schema:
          type: object
          required: [error, error_description, code]
          properties:
            error: { $ref: '#/schemas/OAuthErrorCode' }
            error_description: { type: string }
            code: { $ref: '#/schemas/OAuthErrorCode' }

schemas:
  ClientId: { type: string, enum: [parafa-mobile] }

  OAuthErrorCode:
    type: string
    enum: [invalid_request, invalid_client, invalid_grant, unsupported_grant_type]

  CodeGrant:
    type: object
    required: [grant_type, client_id, code, redirect_uri, code_verifier]
    properties:
      grant_type: { type: string, enum: [authorization_code] }
      client_id: { $ref: '#/schemas/ClientId' }
      code: { type: string }
      redirect_uri: { type: string }
      code_verifier: { type: string }
      device_name:
        type: string
        description: Names the device in the user's list of sessions. Only 200 characters are kept.

  RefreshGrant:
    type: object
    required: [refresh_token]
    properties:
      grant_type: { type: string, enum: [refresh_token] }
      client_id: { $ref: '#/schemas/ClientId' }
      refresh_token: { type: string }

  Revocation:
    type: object
    required: [token]
    properties:
      token: { type: string, description: A refresh token or an access token }

  Tokens:
    type: object
    required: [access_token, token_type, expires_in, refresh_token]
    properties:
      access_token: { type: string }
      token_type: { type: string, enum: [Bearer] }
      expires_in: { type: integer, description: Seconds }
      refresh_token: { type: string }
