paths:
  search:
    get:
      operationId: searchRecords
      summary: Search documents, companies, contacts, opportunities, tasks, claims and products
      description: >-
        Gives the newest readable matches of each entity. A `nextCursor` continues in that entity's
        own list, with the same `q`.
      tags: [Search]
      parameters:
        - name: q
          in: query
          description: >-
            Word prefixes that must all match. Only the first 200 characters count. Without a letter
            or digit it matches nothing.
          allowEmptyValue: true
          allowReserved: true
          schema: { type: string }
        - name: limit
          in: query
          description: For each entity
          schema: { type: integer, minimum: 1, maximum: 50, default: 5 }
      responses:
        '200':
          description: One page for each entity
          content:
            application/json:
              schema: { $ref: '#/schemas/SearchResults' }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
  SearchResults:
    type: object
    required: [company, contact, document, expense_claim, opportunity, product, task]
    properties:
      company:
        type: object
        required: [items, nextCursor]
        properties:
          items: { type: array, items: { $ref: 'companies.yaml#/schemas/Company' } }
          nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
      contact:
        type: object
        required: [items, nextCursor]
        properties:
          items: { type: array, items: { $ref: 'contacts.yaml#/schemas/Contact' } }
          nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
      document:
        type: object
        required: [items, nextCursor]
        properties:
          items: { type: array, items: { $ref: 'documents.yaml#/schemas/Document' } }
          nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
      expense_claim:
        type: object
        required: [items, nextCursor]
        properties:
          items: { type: array, items: { $ref: 'expenses.yaml#/schemas/ExpenseClaim' } }
          nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
      opportunity:
        type: object
        required: [items, nextCursor]
        properties:
          items: { type: array, items: { $ref: 'opportunities.yaml#/schemas/Opportunity' } }
          nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
      product:
        type: object
        required: [items, nextCursor]
        properties:
          items: { type: array, items: { $ref: 'products.yaml#/schemas/Product' } }
          nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
      task:
        type: object
        required: [items, nextCursor]
        properties:
          items: { type: array, items: { $ref: 'tasks.yaml#/schemas/Task' } }
          nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
