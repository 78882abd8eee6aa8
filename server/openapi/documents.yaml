paths:
  documents:
    get:
      operationId: listDocuments
      summary: List documents, newest first
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
        - {
            name: type,
            in: query,
            schema: { type: array, items: { $ref: '#/schemas/DocumentType' } },
          }
        - {
            name: status,
            in: query,
            schema: { type: array, items: { $ref: '#/schemas/DocumentStatus' } },
          }
        - name: isUnpaidInvoice
          in: query
          description: Only invoices that are not paid, rejected or archived. Without `q`, the earliest due date comes first and undated invoices last
          schema: { type: boolean, enum: [true] }
        - { name: ownerId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: counterpartyId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
      responses:
        '200': { $ref: '#/responses/DocumentPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createDocument
      summary: Create a draft
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewDocument' }
      responses:
        '201': { $ref: '#/responses/DocumentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  document:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getDocument
      summary: Read a document
      tags: [Documents]
      responses:
        '200': { $ref: '#/responses/Document' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateDocument
      summary: Change a document
      description: A change returns an approved document to `registered`.
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/DocumentChanges' }
      responses:
        '200': { $ref: '#/responses/DocumentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteDocument
      summary: Delete a draft
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

  register:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: registerDocument
      summary: Give a draft its register number
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/DocumentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  archive:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: archiveDocument
      summary: Archive a document
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/DocumentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  unarchive:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: unarchiveDocument
      summary: Return an archived document to its earlier status
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/DocumentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  markPaid:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: markInvoicePaid
      summary: Mark a numbered invoice as paid (admins and `canManageFinance`)
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/DocumentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  markUnpaid:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: markInvoiceUnpaid
      summary: Undo `mark-paid`
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/DocumentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  share:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: shareDocument
      summary: Set who else may read a document
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/DocumentSharing' }
      responses:
        '200': { $ref: '#/responses/DocumentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  removeAttachment:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: removeAttachment
      summary: Remove an attachment from a draft
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/AttachmentRemoval' }
      responses:
        '200': { $ref: '#/responses/DocumentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  versions:
    get:
      operationId: listVersions
      summary: List a document's versions
      tags: [Documents]
      parameters:
        - {
            name: documentId,
            in: query,
            required: true,
            schema: { $ref: 'common.yaml#/schemas/Id' },
          }
      responses:
        '200': { $ref: '#/responses/DocumentVersionPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: addVersion
      summary: Attach an uploaded file to a document
      tags: [Documents]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewDocumentVersion' }
      responses:
        '201': { $ref: '#/responses/DocumentWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  version:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getVersion
      summary: Read a version
      tags: [Documents]
      responses:
        '200': { $ref: '#/responses/DocumentVersion' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Document:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/Document' }
  DocumentPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Document' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  DocumentVersion:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/DocumentVersion' }
  DocumentVersionPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/DocumentVersion' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  DocumentWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/Document' }, { type: 'null' }] }

schemas:
  DocumentType: { type: string, enum: [incoming, outgoing, internal, contract, invoice] }

  DocumentStatus:
    { type: string, enum: [draft, registered, in_workflow, approved, rejected, archived] }

  Document:
    type: object
    additionalProperties: false
    required:
      [
        id,
        orgId,
        registerNo,
        title,
        type,
        counterpartyId,
        addresseeId,
        docDate,
        description,
        externalNumber,
        amountGross,
        currency,
        dueDate,
        status,
        previousStatus,
        counterpartyName,
        duplicateOfRegisterNo,
        ownerId,
        isSharedWithCompany,
        sharedWithUserIds,
        versions,
        paidAt,
        paidBy,
        registeredAt,
        registeredBy,
        createdAt,
        updatedAt,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      registerNo: { $ref: 'common.yaml#/schemas/NullableString' }
      title: { type: string }
      type: { $ref: '#/schemas/DocumentType' }
      counterpartyId: { $ref: 'common.yaml#/schemas/NullableId' }
      addresseeId: { $ref: 'common.yaml#/schemas/NullableId' }
      docDate: { $ref: 'common.yaml#/schemas/Date' }
      description: { type: string }
      externalNumber: { $ref: 'common.yaml#/schemas/NullableString' }
      amountGross: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      currency: { $ref: 'common.yaml#/schemas/NullableString' }
      dueDate: { $ref: 'common.yaml#/schemas/NullableDate' }
      status: { $ref: '#/schemas/DocumentStatus' }
      previousStatus: { $ref: 'common.yaml#/schemas/NullableString' }
      counterpartyName: { $ref: 'common.yaml#/schemas/NullableString' }
      duplicateOfRegisterNo:
        type: [string, 'null']
        description: The number of an earlier invoice with the same counterparty and sender's number
      ownerId: { $ref: 'common.yaml#/schemas/Id' }
      isSharedWithCompany: { type: boolean }
      sharedWithUserIds: { type: array, items: { $ref: 'common.yaml#/schemas/Id' } }
      versions: { type: array, items: { $ref: '#/schemas/DocumentVersion' } }
      paidAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      paidBy: { $ref: 'common.yaml#/schemas/NullableId' }
      registeredAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      registeredBy: { $ref: 'common.yaml#/schemas/NullableId' }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewDocument:
    type: object
    additionalProperties: false
    required: [id, title, type, docDate]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      type: { $ref: '#/schemas/DocumentType' }
      counterpartyId: { $ref: 'common.yaml#/schemas/NullableId' }
      addresseeId: { $ref: 'common.yaml#/schemas/NullableId' }
      docDate: { $ref: 'common.yaml#/schemas/Date' }
      description: { type: string }
      externalNumber: { $ref: 'common.yaml#/schemas/NullableString' }
      amountGross: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      currency: { $ref: 'common.yaml#/schemas/NullableString' }
      dueDate: { $ref: 'common.yaml#/schemas/NullableDate' }

  DocumentChanges:
    type: object
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      title: { type: string }
      type: { $ref: '#/schemas/DocumentType' }
      counterpartyId: { $ref: 'common.yaml#/schemas/NullableId' }
      addresseeId: { $ref: 'common.yaml#/schemas/NullableId' }
      docDate: { $ref: 'common.yaml#/schemas/Date' }
      description: { type: string }
      externalNumber: { $ref: 'common.yaml#/schemas/NullableString' }
      amountGross: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      currency: { $ref: 'common.yaml#/schemas/NullableString' }
      dueDate: { $ref: 'common.yaml#/schemas/NullableDate' }

  DocumentSharing:
    type: object
    additionalProperties: false
    required: [isSharedWithCompany, sharedWithUserIds]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      isSharedWithCompany: { type: boolean }
      sharedWithUserIds: { type: array, maxItems: 1000, items: { $ref: 'common.yaml#/schemas/Id' } }

  AttachmentRemoval:
    type: object
    additionalProperties: false
    required: [attachmentId]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      attachmentId: { $ref: 'common.yaml#/schemas/Id' }

  DocumentVersion:
    type: object
    additionalProperties: false
    required:
      [
        id,
        documentId,
        attachmentId,
        versionNo,
        fileKey,
        fileName,
        mimeType,
        sizeBytes,
        createdBy,
        createdAt,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      documentId: { $ref: 'common.yaml#/schemas/Id' }
      attachmentId: { $ref: 'common.yaml#/schemas/Id' }
      versionNo: { type: integer }
      fileKey: { $ref: 'common.yaml#/schemas/Id' }
      fileName: { type: string }
      mimeType: { type: string }
      sizeBytes: { type: integer }
      createdBy: { $ref: 'common.yaml#/schemas/Id' }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  NewDocumentVersion:
    type: object
    description: Without an `attachmentId` of the document, the version starts a new attachment.
    additionalProperties: false
    required: [id, documentId, fileKey]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      documentId: { $ref: 'common.yaml#/schemas/Id' }
      attachmentId: { $ref: 'common.yaml#/schemas/Id' }
      fileKey: { $ref: 'common.yaml#/schemas/Id' }
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
