paths:
  files:
    post:
      operationId: uploadFile
      summary: Upload a file of at most 25 MB
      description: >-
        Repeating an upload with the same `fileKey` and bytes stores nothing new. Any other reuse of
        a `fileKey` is 409.
      tags: [Files]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/schemas/FileUpload' }
      responses:
        '201': { $ref: '#/responses/StoredFile' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  file:
    parameters: [{ name: key, in: path, required: true, schema: { type: string } }]
    get:
      operationId: downloadFile
      summary: Download an own upload, or a file of a readable record
      tags: [Files]
      responses:
        '200':
          description: The file's bytes, as an attachment
          content:
            '*/*': {}
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  StoredFile:
    description: The stored file
    content:
      application/json:
        schema: { $ref: '#/schemas/StoredFile' }

schemas:
  # The request validator runs before the parts are read, so the route checks that `file` is present.
  FileUpload:
    type: object
    properties:
      file: { type: string, format: binary, description: Required }
      fileKey: { $ref: 'common.yaml#/schemas/Id' }
      fileName: { type: string, description: Overrides the name of the `file` part }

  StoredFile:
    type: object
    additionalProperties: false
    required: [fileKey, fileName, mimeType, sizeBytes]
    properties:
      fileKey: { $ref: 'common.yaml#/schemas/Id' }
      fileName: { type: string }
      mimeType: { type: string }
      sizeBytes: { type: integer }
