paths:
  claims:
    get:
      operationId: listExpenseClaims
      summary: List claims, newest first
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/Search' }
        - {
            name: status,
            in: query,
            schema: { type: array, items: { $ref: '#/schemas/ClaimStatus' } },
          }
        - { name: claimantId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: approverId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { $ref: 'common.yaml#/parameters/Limit' }
        - { $ref: 'common.yaml#/parameters/Cursor' }
      responses:
        '200': { $ref: '#/responses/ExpenseClaimPage' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createExpenseClaim
      summary: Create a claim
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/NewExpenseClaim' }
      responses:
        '201': { $ref: '#/responses/ExpenseClaimWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  claim:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    get:
      operationId: getExpenseClaim
      summary: Read a claim
      tags: [Expenses]
      responses:
        '200': { $ref: '#/responses/ExpenseClaim' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    patch:
      operationId: updateExpenseClaim
      summary: Change a claim
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ExpenseClaimChanges' }
      responses:
        '200': { $ref: '#/responses/ExpenseClaimWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteExpenseClaim
      summary: Delete a draft claim
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/BaseUpdatedAt' }
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      responses:
        '204': { description: Deleted }
        default: { $ref: 'common.yaml#/responses/Problem' }

  saveLine:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: saveClaimLine
      summary: Add one line, or replace the line with this id
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ClaimLineSave' }
      responses:
        '200': { $ref: '#/responses/ExpenseClaimWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  removeLine:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: removeClaimLine
      summary: Remove one line
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ClaimLineRemoval' }
      responses:
        '200': { $ref: '#/responses/ExpenseClaimWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  submit:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: submitClaim
      summary: Submit a draft or rejected claim (its claimant)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/ExpenseClaimWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  withdraw:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: withdrawClaim
      summary: Turn a submitted claim back into a draft (its claimant)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/ExpenseClaimWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  approve:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: approveClaim
      summary: Approve a submitted claim (its approver, admins)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/ExpenseClaimWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  reject:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: rejectClaim
      summary: Reject a submitted claim with a reason (its approver, admins)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/schemas/ClaimRejection' }
      responses:
        '200': { $ref: '#/responses/ExpenseClaimWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  markPaid:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: markClaimPaid
      summary: Mark an approved claim as paid (admins)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: 'common.yaml#/schemas/Command' }
      responses:
        '200': { $ref: '#/responses/ExpenseClaimWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  return:
    parameters: [{ $ref: 'common.yaml#/parameters/Id' }]
    post:
      operationId: returnClaim
      summary: Return an approved, unpaid claim with a reason (admins)
      tags: [Expenses]
      parameters:
        - { $ref: 'common.yaml#/parameters/IdempotencyKey' }
        - { $ref: 'common.yaml#/parameters/DeviceId' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/schemas/ClaimRejection' }
      responses:
        '200': { $ref: '#/responses/ExpenseClaimWrite' }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  ExpenseClaim:
    description: The record
    content:
      application/json:
        schema: { $ref: '#/schemas/ExpenseClaim' }
  ExpenseClaimPage:
    description: One page of records
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/ExpenseClaim' } }
            nextCursor: { $ref: 'common.yaml#/schemas/NullableString' }
  ExpenseClaimWrite:
    description: The record as it is now, or null if the user may no longer read it
    content:
      application/json:
        schema: { anyOf: [{ $ref: '#/schemas/ExpenseClaim' }, { type: 'null' }] }

schemas:
  ClaimStatus: { type: string, enum: [draft, submitted, approved, rejected, paid] }

  ExpenseLineKind: { type: string, enum: [purchase, mileage] }

  PaymentMethod: { type: string, enum: [private_card, company_card, cash] }

  ExpenseClaim:
    type: object
    description: Totals are in `currency`, the organisation's. `reimbursableAmount` leaves out company-card lines.
    additionalProperties: false
    required:
      [
        id,
        orgId,
        userId,
        title,
        status,
        currency,
        totalGross,
        reimbursableAmount,
        submittedAt,
        approverId,
        absentUserId,
        rejectReason,
        isInProcess,
        paidAt,
        history,
        lines,
        createdAt,
        updatedAt,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      orgId: { $ref: 'common.yaml#/schemas/Id' }
      userId: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      status: { $ref: '#/schemas/ClaimStatus' }
      currency: { type: string }
      totalGross: { $ref: 'common.yaml#/schemas/Decimal' }
      reimbursableAmount: { $ref: 'common.yaml#/schemas/Decimal' }
      submittedAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      approverId: { $ref: 'common.yaml#/schemas/NullableId' }
      absentUserId: { $ref: 'common.yaml#/schemas/NullableId' }
      rejectReason: { $ref: 'common.yaml#/schemas/NullableString' }
      isInProcess: { type: boolean }
      paidAt: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      history: { type: array, items: { $ref: '#/schemas/ClaimHistoryEntry' } }
      lines: { type: array, items: { $ref: '#/schemas/ExpenseLine' } }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }

  ExpenseLine:
    type: object
    description: >-
      `convertedAmount` is in the claim's currency. `duplicateReason` compares the line with the others
      of its claim and with the claimant's submitted, approved and paid claims.
    additionalProperties: false
    required:
      [
        id,
        kind,
        date,
        categoryId,
        description,
        amountGross,
        currency,
        exchangeRate,
        vatAmount,
        paymentMethod,
        receiptKey,
        route,
        distanceKm,
        mileageRateId,
        claimId,
        receipt,
        ratePerKm,
        convertedAmount,
        duplicateReason,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      kind: { $ref: '#/schemas/ExpenseLineKind' }
      date: { $ref: 'common.yaml#/schemas/Date' }
      categoryId: { $ref: 'common.yaml#/schemas/Id' }
      description: { type: string }
      amountGross: { $ref: 'common.yaml#/schemas/Decimal' }
      currency: { type: string }
      exchangeRate: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      vatAmount: { $ref: 'common.yaml#/schemas/Decimal' }
      paymentMethod: { $ref: '#/schemas/PaymentMethod' }
      receiptKey: { $ref: 'common.yaml#/schemas/NullableString' }
      route: { $ref: 'common.yaml#/schemas/NullableString' }
      distanceKm: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      mileageRateId: { $ref: 'common.yaml#/schemas/NullableId' }
      claimId: { $ref: 'common.yaml#/schemas/Id' }
      receipt: { anyOf: [{ $ref: '#/schemas/Receipt' }, { type: 'null' }] }
      ratePerKm: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      convertedAmount: { $ref: 'common.yaml#/schemas/Decimal' }
      duplicateReason: { type: [string, 'null'], enum: [same_receipt, same_amount, null] }

  Receipt:
    type: object
    additionalProperties: false
    required: [fileKey, fileName, mimeType, sizeBytes, sha256]
    properties:
      fileKey: { type: string }
      fileName: { type: string }
      mimeType: { type: string }
      sizeBytes: { type: integer }
      sha256: { type: string }

  ClaimHistoryEntry:
    type: object
    description: >-
      `onBehalfOfId` is the approver in whose place an admin or a substitute acts. In `substitute` and
      `end-substitution`, `userId` is the new approver.
    additionalProperties: false
    required: [action, userId, at, reason, onBehalfOfId, isOwnDecision, isByProcess]
    properties:
      action:
        {
          type: string,
          enum:
            [submit, withdraw, approve, reject, mark-paid, return, substitute, end-substitution],
        }
      userId: { $ref: 'common.yaml#/schemas/Id' }
      at: { $ref: 'common.yaml#/schemas/Timestamp' }
      reason: { $ref: 'common.yaml#/schemas/NullableString' }
      onBehalfOfId: { $ref: 'common.yaml#/schemas/NullableId' }
      isOwnDecision: { type: boolean }
      isByProcess: { type: boolean }

  ExpenseLineInput:
    type: object
    description: >-
      A purchase (the default) needs `amountGross`, and `exchangeRate` in a foreign currency. Mileage needs
      `route`, `distanceKm` and `mileageRateId`, and the server computes its amount. `claimId`, `receipt`,
      `ratePerKm`, `convertedAmount` and `duplicateReason` are ignored.
    additionalProperties: false
    required: [date, categoryId]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      kind: { $ref: '#/schemas/ExpenseLineKind' }
      date: { $ref: 'common.yaml#/schemas/Date' }
      categoryId: { $ref: 'common.yaml#/schemas/Id' }
      description: { $ref: 'common.yaml#/schemas/NullableString' }
      amountGross: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      currency: { type: string }
      exchangeRate: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      vatAmount: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      paymentMethod: { $ref: '#/schemas/PaymentMethod' }
      receiptKey: { $ref: 'common.yaml#/schemas/NullableString' }
      route: { $ref: 'common.yaml#/schemas/NullableString' }
      distanceKm: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      mileageRateId: { $ref: 'common.yaml#/schemas/NullableId' }
      claimId: { $ref: 'common.yaml#/schemas/Id' }
      receipt: { anyOf: [{ $ref: '#/schemas/Receipt' }, { type: 'null' }] }
      ratePerKm: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      convertedAmount: { $ref: 'common.yaml#/schemas/Decimal' }
      duplicateReason: { type: [string, 'null'], enum: [same_receipt, same_amount, null] }

  NewExpenseClaim:
    type: object
    description: The server computes the totals and ignores those of the request.
    additionalProperties: false
    required: [id, title]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      lines: { type: array, items: { $ref: '#/schemas/ExpenseLineInput' } }
      totalGross: { $ref: 'common.yaml#/schemas/Decimal' }
      reimbursableAmount: { $ref: 'common.yaml#/schemas/Decimal' }

  ExpenseClaimChanges:
    type: object
    description: '`lines` replaces every line. The totals of the request are ignored.'
    additionalProperties: false
    required: [baseUpdatedAt]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      title: { type: string }
      lines: { type: array, items: { $ref: '#/schemas/ExpenseLineInput' } }
      totalGross: { $ref: 'common.yaml#/schemas/Decimal' }
      reimbursableAmount: { $ref: 'common.yaml#/schemas/Decimal' }

  ClaimLineSave:
    type: object
    description: One whole line, as in `ExpenseLineInput`. Its field errors have no `lines.<index>` prefix.
    additionalProperties: false
    required: [id, date, categoryId]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      id: { $ref: 'common.yaml#/schemas/Id' }
      kind: { $ref: '#/schemas/ExpenseLineKind' }
      date: { $ref: 'common.yaml#/schemas/Date' }
      categoryId: { $ref: 'common.yaml#/schemas/Id' }
      description: { $ref: 'common.yaml#/schemas/NullableString' }
      amountGross: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      currency: { type: string }
      exchangeRate: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      vatAmount: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      paymentMethod: { $ref: '#/schemas/PaymentMethod' }
      receiptKey: { $ref: 'common.yaml#/schemas/NullableString' }
      route: { $ref: 'common.yaml#/schemas/NullableString' }
      distanceKm: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      mileageRateId: { $ref: 'common.yaml#/schemas/NullableId' }

  ClaimLineRemoval:
    type: object
    additionalProperties: false
    required: [lineId]
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      lineId: { $ref: 'common.yaml#/schemas/Id' }

  ClaimRejection:
    type: object
    additionalProperties: false
    properties:
      baseUpdatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      reason: { $ref: 'common.yaml#/schemas/NullableString' }
