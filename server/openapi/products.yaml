paths:
  products:
    get:
      operationId: listProducts
      summary: List products and services by name, or search results newest first
      tags: [Products]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - { name: active, in: query, schema: { type: boolean } }
        - { name: kind, in: query, schema: { $ref: '#/schemas/ProductKind' } }
      responses:
        '200': { $ref: '#/responses/ProductPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createProduct
      summary: Create a product (admins)
      tags: [Products]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewProduct' }
      responses:
        '201': { $ref: '#/responses/ProductWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  product:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getProduct
      summary: Read a product
      tags: [Products]
      responses:
        '200': { $ref: '#/responses/Product' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateProduct
      summary: Change a product (admins)
      tags: [Products]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ProductChanges' }
      responses:
        '200': { $ref: '#/responses/ProductWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteProduct
      summary: Delete a product (admins)
      tags: [Products]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Product:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Product' }
  ProductPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Product' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  ProductWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Product' }, { type: 'null' }] }

schemas:
  ProductKind: { type: string, enum: [product, service] }

  Product:
    type: object
    additionalProperties: false
    required:
      [
        id,
        orgId,
        code,
        name,
        kind,
        unit,
        netPrice,
        vatRate,
        grossPrice,
        active,
        createdAt,
        updatedAt,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      code: { type: string, description: 'Unique in the organisation, in any letter case' }
      name: { type: string }
      kind: { $ref: '#/schemas/ProductKind' }
      unit: { type: string }
      netPrice: { $ref: 'common.yaml#/schemas/Decimal' }
      vatRate: { type: string, description: 'A percentage from "0" to "99.99"' }
      active: { type: boolean, description: False when archived }
      grossPrice: { $ref: 'common.yaml#/schemas/Decimal' }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewProduct:
    type: object
    additionalProperties: false
    required: [id, code, name, unit, netPrice, vatRate]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      code: { type: string, description: 'Unique in the organisation, in any letter case' }
      name: { type: string }
      kind: { $ref: '#/schemas/ProductKind' }
      unit: { type: string }
      netPrice: { $ref: 'common.yaml#/schemas/Decimal' }
      vatRate: { type: string, description: 'A percentage from "0" to "99.99"' }
      active: { type: boolean, description: False when archived }

  ProductChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      code: { type: string, description: 'Unique in the organisation, in any letter case' }
      name: { type: string }
      kind: { $ref: '#/schemas/ProductKind' }
      unit: { type: string }
      netPrice: { $ref: 'common.yaml#/schemas/Decimal' }
      vatRate: { type: string, description: 'A percentage from "0" to "99.99"' }
      active: { type: boolean, description: False when archived }
