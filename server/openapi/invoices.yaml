paths:
  parse:
    post:
      operationId: parseInvoice
      summary: Read an FA(3) or FA(2) invoice of at most 3 MB
      description: >-
        Stores nothing, and does not check that the invoice is in KSeF. An unreadable file is 413
        `file_too_large`, 415 `not_xml`, or 422 `xml_not_utf8`, `xml_has_doctype`, `xml_malformed`,
        `xml_too_deep`, `not_invoice`, `invoice_version_unsupported` or `invoice_invalid`.
      tags: [Invoices]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file: { type: string, format: binary, description: Required }
      responses:
        '200':
          description: The invoice's content
          content:
            application/json:
              schema: { $ref: '#/schemas/Invoice' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  duplicate:
    get:
      operationId: findDuplicateInvoice
      summary: Find a registered invoice with this counterparty and sender's number
      description: Searches the whole organisation, and reveals only the register number.
      tags: [Invoices]
      parameters:
        - {
            name: counterpartyId,
            in: query,
            required: true,
            schema: { $ref: 'common.yaml#/schemas/Id' },
          }
        - name: externalNumber
          in: query
          required: true
          description: Letter case and spacing are ignored.
          allowReserved: true
          schema: { type: string, maxLength: 200 }
        - name: documentId
          in: query
          description: The document being checked, which is no duplicate of itself.
          schema: { $ref: 'common.yaml#/schemas/Id' }
      responses:
        '200':
          description: The number of the first such invoice, or null
          content:
            application/json:
              schema: { $ref: '#/schemas/DuplicateInvoice' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  unpaidCounts:
    get:
      operationId: countUnpaidInvoices
      summary: Count the unpaid invoices that the user may read
      tags: [Invoices]
      parameters:
        - name: today
          in: query
          required: true
          description: An invoice due before this date is overdue.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: { $ref: '#/schemas/UnpaidInvoiceCounts' }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
  UnpaidInvoiceCounts:
    type: object
    additionalProperties: false
    required: [unpaidCount, overdueCount]
    properties:
      unpaidCount: { type: integer }
      overdueCount: { type: integer }

  DuplicateInvoice:
    type: object
    additionalProperties: false
    required: [registerNo]
    properties:
      registerNo: { $ref: 'common.yaml#/schemas/NullableString' }

  Invoice:
    type: object
    additionalProperties: false
    required:
      [
        kind,
        externalNumber,
        docDate,
        saleDate,
        sellerTaxId,
        sellerName,
        sellerAddress,
        buyerTaxId,
        buyerName,
        buyerAddress,
        currency,
        amountNet,
        amountVat,
        amountGross,
        amountDue,
        orderAmountGross,
        dueDate,
        paymentMethod,
        isPaid,
        isSplitPayment,
        bankAccounts,
        correctionReason,
        correctedNumbers,
        lines,
        orderLines,
      ]
    properties:
      kind: { type: string, enum: [standard, simplified, advance, final, correction] }
      externalNumber: { type: string }
      docDate: { $ref: 'common.yaml#/schemas/Date' }
      saleDate: { $ref: 'common.yaml#/schemas/NullableDate' }
      sellerTaxId: { type: string }
      sellerName: { type: string }
      sellerAddress: { $ref: 'common.yaml#/schemas/NullableString' }
      buyerTaxId: { $ref: 'common.yaml#/schemas/NullableString' }
      buyerName: { $ref: 'common.yaml#/schemas/NullableString' }
      buyerAddress: { $ref: 'common.yaml#/schemas/NullableString' }
      currency: { type: string }
      amountNet: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      amountVat: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      amountGross: { $ref: 'common.yaml#/schemas/Decimal' }
      amountDue: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      orderAmountGross: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      dueDate: { $ref: 'common.yaml#/schemas/NullableDate' }
      paymentMethod:
        {
          type: [string, 'null'],
          enum: [cash, card, voucher, cheque, credit, transfer, mobile, null],
        }
      isPaid: { type: boolean }
      isSplitPayment: { type: boolean }
      bankAccounts: { type: array, items: { $ref: '#/schemas/InvoiceBankAccount' } }
      correctionReason: { $ref: 'common.yaml#/schemas/NullableString' }
      correctedNumbers: { type: array, items: { type: string } }
      lines: { type: array, items: { $ref: '#/schemas/InvoiceLine' } }
      orderLines: { type: array, items: { $ref: '#/schemas/InvoiceLine' } }

  InvoiceLine:
    type: object
    additionalProperties: false
    required:
      [description, quantity, unit, unitPrice, amountNet, amountGross, vatRate, isBeforeCorrection]
    properties:
      description: { $ref: 'common.yaml#/schemas/NullableString' }
      quantity: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      unit: { $ref: 'common.yaml#/schemas/NullableString' }
      unitPrice: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      amountNet: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      amountGross: { $ref: 'common.yaml#/schemas/NullableDecimal' }
      vatRate: { $ref: 'common.yaml#/schemas/NullableString' }
      isBeforeCorrection: { type: boolean }

  InvoiceBankAccount:
    type: object
    additionalProperties: false
    required: [number, bankName, swift, isFactor]
    properties:
      number: { type: string }
      bankName: { $ref: 'common.yaml#/schemas/NullableString' }
      swift: { $ref: 'common.yaml#/schemas/NullableString' }
      isFactor: { type: boolean }
