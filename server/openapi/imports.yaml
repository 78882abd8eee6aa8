paths:
  import:
    post:
      operationId: importSpreadsheet
      summary: Import a CSV or XLSX file of at most 25 MB and 50,000 rows (admins)
      description: >-
        Responds when the import has finished. Meanwhile the user's sockets receive `importProgress`
        with `{ kind, dryRun, processedCount, rowCount }`. An invalid or duplicate row is skipped and
        listed in `errors`. A fault of the whole file changes nothing, and is 413 `file_too_large` or
        `unpacked_file_too_large`, 415 `not_spreadsheet` or `workbook_unsupported`, or 422
        `not_utf8`, `workbook_damaged`, `no_rows`, `too_many_rows`, `too_many_columns`,
        `csv_quote_not_closed` (with `row`) or `missing_column` (with the result's `sheetName`,
        `ignoredSheetNames`, `headerRow`, `columns` and `columnMapping`).
      tags: [Imports]
      parameters:
        - name: kind
          in: path
          required: true
          schema: { type: string, enum: [companies, contacts, products, users] }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file: { type: string, format: binary, description: Required }
                dryRun: { type: boolean, description: Gives the same result and saves nothing }
                encoding:
                  type: string
                  enum: [utf-8, windows-1250]
                  description: Of a CSV file. The default is `utf-8`.
                columnMapping:
                  type: string
                  description: >-
                    JSON such as `{"name":2,"phone":null}`: a field's column index from 0, or null to
                    ignore the field. The other fields are matched by their headings.
      responses:
        '200':
          description: What was imported, or would be
          content:
            application/json:
              schema: { $ref: '#/schemas/ImportResult' }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
  ImportResult:
    type: object
    additionalProperties: false
    required:
      [
        sheetName,
        ignoredSheetNames,
        headerRow,
        columns,
        columnMapping,
        previewRows,
        createdCount,
        skippedCount,
        errors,
      ]
    properties:
      sheetName: { $ref: 'common.yaml#/schemas/NullableString' }
      ignoredSheetNames: { type: array, items: { type: string } }
      headerRow: { type: integer }
      columns:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [heading, example]
          properties:
            heading: { type: string }
            example: { type: string }
      columnMapping:
        type: object
        description: Each field's index in `columns`
        additionalProperties: { type: [integer, 'null'] }
      previewRows:
        type: array
        description: The first 50 accepted rows and the first 500 skipped rows
        items: { $ref: '#/schemas/ImportPreviewRow' }
      createdCount: { type: integer }
      skippedCount: { type: integer }
      errors:
        type: array
        description: At least one for every skipped row
        items:
          type: object
          additionalProperties: false
          required: [row, field, code]
          properties:
            row: { type: integer, description: The row's number in a spreadsheet }
            field:
              { type: [string, 'null'], description: 'Null for the whole row, as with `duplicate`' }
            code: { type: string }

  ImportPreviewRow:
    type: object
    additionalProperties: false
    required: [row, values, errors]
    properties:
      row: { type: integer }
      values:
        type: object
        description: Each field's text as the file has it
        additionalProperties: { type: string }
      errors:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [field, code]
          properties:
            field: { $ref: 'common.yaml#/schemas/NullableString' }
            code: { type: string }
