paths:
  export:
    parameters: &exportParameters
      - { name: kind, in: path, required: true, schema: { $ref: '#/schemas/ExportKind' } }
      - name: format
        in: query
        description: Ignored for `month-end`, which is a ZIP
        schema: { type: string, enum: [xlsx, csv], default: xlsx }
      - name: language
        in: query
        description: Of the headings and file names. The organisation's by default
        schema: { type: string, enum: [pl, en] }
      - name: from
        in: query
        description: The period's first day. Required for `documents` and `month-end`
        schema: { $ref: 'common.yaml#/schemas/Date' }
      - name: to
        in: query
        description: The period's last day. Required for `documents` and `month-end`
        schema: { $ref: 'common.yaml#/schemas/Date' }
    get:
      operationId: downloadExport
      summary: Download the records that the user may read as a file
      description: '`month-end` is for admins and users with `canManageFinance`.'
      tags: [Exports]
      responses:
        '200':
          description: The file, streamed as an attachment
          content:
            '*/*': {}
        default: { $ref: 'common.yaml#/responses/Problem' }

  summary:
    parameters: *exportParameters
    get:
      operationId: getExportSummary
      summary: Describe an export without generating it
      tags: [Exports]
      responses:
        '200':
          description: The summary
          content:
            application/json:
              schema: { $ref: '#/schemas/ExportSummary' }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
  ExportKind: { type: string, enum: [documents, companies, contacts, products, month-end] }

  ExportSummary:
    type: object
    additionalProperties: false
    required: [fileName, mimeType, isEmpty]
    properties:
      fileName: { type: string }
      mimeType: { type: string }
      isEmpty: { type: boolean, description: Whether the file would have only headings }
