openapi: 3.0.3
info:
  title: Layerworth API
  version: 1.0.0
  description: Accounts, sync and logo storage. docs/api.md explains the rules.
paths:
  /auth/account:
    get:
      operationId: getAccount
      description: Returns the signed-in account.
      tags:
      - auth
      security:
      - bearerAuth: []
      - cookieAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteAccount
      description: Deletes the account with its records, logo and tokens. Devices
        keep their own copies.
      tags:
      - auth
      security:
      - bearerAuth: []
      - cookieAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/code:
    post:
      operationId: sendCode
      description: E-mails a sign-in code. The reply is the same whether or not the
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/session:
    get:
      operationId: getSession
      description: Returns the browser's account, and sets the `csrftoken` cookie.
      tags:
      - auth
      security:
      - cookieAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
    post:
      operationId: createSession
      description: Exchanges a code for a session cookie. Needs the `X-CSRFToken`
        header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
        required: true
      security:
      - cookieAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/sign-out:
    post:
      operationId: signOut
      description: Ends the token or session that made the request, or all of the
        account's.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignOutRequest'
        required: true
      security:
      - bearerAuth: []
      - cookieAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchanges a code for a device's token. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenGrant'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Succeeds when the server can query its database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media/logo:
    get:
      operationId: getLogo
      description: Returns the account's logo. The `ETag` header is its SHA-256.
      tags:
      - media
      security:
      - bearerAuth: []
      - cookieAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: putLogo
      description: 'Replaces the logo with the body: a PNG or JPEG of at most 2 MiB
        and 25 megapixels.'
      tags:
      - media
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - bearerAuth: []
      - cookieAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredLogo'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync:
    get:
      operationId: pullChanges
      description: Returns up to 500 records that reached the server after `since`,
        oldest first.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          example: '2027-03-15T12:00:00.123456Z'
        description: The previous page's nextCursor. Omit it to get every record.
      tags:
      - sync
      security:
      - bearerAuth: []
      - cookieAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: pushChanges
      description: Stores each valid record whose `updatedAt` is later than the stored
        version's.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          example: '2027-03-15T12:00:00.123456Z'
        description: The device's cursor. A record stored after it is returned, not
          overwritten.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - bearerAuth: []
      - cookieAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Account:
      type: object
      description: Field names are snake_case in Python and camelCase in JSON.
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
        email:
          type: string
          format: email
          maxLength: 254
          example: owner@example.com
      required:
      - email
      - id
    BusinessProfile:
      type: object
      description: The account's business details and default rates.
      properties:
        id:
          type: string
          pattern: ^00000000-0000-4000-8000-000000000000$
          example: 00000000-0000-4000-8000-000000000000
          description: The same on every device.
        createdAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
        updatedAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
          description: By the device's clock. The latest version wins.
        updatedBy:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
          description: The device that made this version.
        deleted:
          type: boolean
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          example: EUR
          description: ISO 4217.
        taxPct:
          type: number
          minimum: 0
          maximum: 1000
          description: In percent.
        laborRate:
          type: number
          minimum: 0
          maximum: 1000000000
          description: Per hour.
        kwhPrice:
          type: number
          minimum: 0
          maximum: 1000000000
          description: Per kWh.
        feePct:
          type: number
          minimum: 0
          maximum: 1000
          description: In percent. Below 100, the fee on the tax included.
        feeFixed:
          type: number
          minimum: 0
          maximum: 1000000000
          description: Per payment.
        feeIncludesTax:
          type: boolean
          description: Whether the fee is also charged on the tax.
        minimumOrderPrice:
          type: number
          minimum: 0
          maximum: 1000000000
          description: In the currency's major unit.
        name:
          type: string
          maxLength: 200
        logoHash:
          type: string
          pattern: ^[0-9a-f]{64}$
          example: e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855
          nullable: true
          description: SHA-256 of the logo's bytes.
        taxId:
          type: string
          maxLength: 200
        address:
          type: string
          maxLength: 500
        contact:
          type: string
          maxLength: 500
        warrantyText:
          type: string
          maxLength: 20000
        leadTimeDays:
          type: integer
          minimum: 0
          maximum: 365
        quoteValidityDays:
          type: integer
          minimum: 1
          maximum: 365
        paymentLinkUrl:
          type: string
          maxLength: 500
          description: An https URL, or empty.
        failurePct:
          type: number
          minimum: 0
          maximum: 1000
          description: In percent.
        markupPct:
          type: number
          minimum: 0
          maximum: 1000
          description: In percent.
        depositPct:
          type: number
          minimum: 0
          maximum: 100
          description: In percent.
      required:
      - address
      - contact
      - createdAt
      - currency
      - deleted
      - depositPct
      - failurePct
      - feeFixed
      - feeIncludesTax
      - feePct
      - id
      - kwhPrice
      - laborRate
      - leadTimeDays
      - logoHash
      - markupPct
      - minimumOrderPrice
      - name
      - paymentLinkUrl
      - quoteValidityDays
      - taxId
      - taxPct
      - updatedAt
      - updatedBy
      - warrantyText
    CodeRequest:
      type: object
      description: Field names are snake_case in Python and camelCase in JSON.
      properties:
        email:
          type: string
          format: email
          maxLength: 254
          example: owner@example.com
        language:
          type: string
          enum:
          - en
          - de
          - es
          - pt
          description: Of the e-mail. English by default.
      required:
      - email
    Credentials:
      type: object
      description: Field names are snake_case in Python and camelCase in JSON.
      properties:
        email:
          type: string
          format: email
          maxLength: 254
          example: owner@example.com
        code:
          type: string
          maxLength: 32
          description: The six digits from the e-mail.
      required:
      - code
      - email
    Error:
      type: object
      description: Field names are snake_case in Python and camelCase in JSON.
      properties:
        code:
          type: string
          enum:
          - invalidRequest
          - invalidEmail
          - invalidCode
          - invalidLogo
          - notAuthenticated
          - csrfFailed
          - notFound
          - payloadTooLarge
          - tooManyRequests
          - mailUnavailable
          - databaseUnavailable
          - serverError
        detail:
          type: string
          description: The cause, in English, for developers.
        retryAfterSeconds:
          type: integer
          minimum: 0
          maximum: 2147483647
      required:
      - code
      - detail
    HardwareItem:
      type: object
      description: A bought part, such as an insert or a magnet.
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
        createdAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
        updatedAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
          description: By the device's clock. The latest version wins.
        updatedBy:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
          description: The device that made this version.
        deleted:
          type: boolean
        name:
          type: string
          maxLength: 200
          minLength: 1
        unitCost:
          type: number
          minimum: 0
          maximum: 1000000000
          description: In the currency's major unit.
      required:
      - createdAt
      - deleted
      - id
      - name
      - unitCost
      - updatedAt
      - updatedBy
    HardwareLine:
      type: object
      description: One bought part of a job.
      properties:
        itemId:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
        name:
          type: string
          maxLength: 200
          minLength: 1
        unitCost:
          type: number
          minimum: 0
          maximum: 1000000000
          description: In the currency's major unit.
        qty:
          type: integer
          minimum: 0
          maximum: 1000000
      required:
      - itemId
      - name
      - qty
      - unitCost
    Health:
      type: object
      description: Field names are snake_case in Python and camelCase in JSON.
      properties:
        status:
          type: string
          enum:
          - ok
      required:
      - status
    Job:
      type: object
      description: A print, with copies of the names and rates that priced it.
      properties:
        name:
          type: string
          maxLength: 200
        quantity:
          type: integer
          minimum: 1
          maximum: 1000000
          description: Pieces that the job produces.
        printerId:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
          nullable: true
        printer:
          allOf:
          - $ref: '#/components/schemas/JobPrinter'
          nullable: true
        plates:
          type: integer
          minimum: 1
          maximum: 10000
        printMinutes:
          type: integer
          minimum: 0
          maximum: 60000
          description: Per plate.
        weightBasis:
          type: string
          enum:
          - job
          - plate
          description: What grams, purge and colour changes refer to.
        materialLines:
          type: array
          minItems: 1
          maxItems: 64
          items:
            $ref: '#/components/schemas/MaterialLine'
        colourChanges:
          type: integer
          minimum: 0
          maximum: 1000000
        purgeGrams:
          type: number
          minimum: 0
          maximum: 100000
          nullable: true
          description: Null derives it from colourChanges.
        laborLines:
          type: array
          maxItems: 50
          items:
            $ref: '#/components/schemas/LaborLine'
        hardwareLines:
          type: array
          maxItems: 50
          items:
            $ref: '#/components/schemas/HardwareLine'
        failurePct:
          type: number
          minimum: 0
          maximum: 1000
          description: In percent.
        markupPct:
          type: number
          minimum: 0
          maximum: 1000
          description: In percent.
        sourceFileName:
          type: string
          maxLength: 255
          nullable: true
      required:
      - colourChanges
      - failurePct
      - hardwareLines
      - laborLines
      - markupPct
      - materialLines
      - name
      - plates
      - printMinutes
      - printer
      - printerId
      - purgeGrams
      - quantity
      - sourceFileName
      - weightBasis
    JobPrinter:
      type: object
      description: The printer's name and rates when the job was priced.
      properties:
        name:
          type: string
          maxLength: 200
          minLength: 1
        purchasePrice:
          type: number
          minimum: 0
          maximum: 1000000000
          description: In the currency's major unit.
        lifeHours:
          type: integer
          minimum: 0
          maximum: 1000000
          description: 0 turns depreciation off.
        powerW:
          type: number
          minimum: 0
          maximum: 100000
          description: Average draw in watts.
        nozzleCost:
          type: number
          minimum: 0
          maximum: 1000000000
          description: On a resin printer, the cost of the screen and film.
        nozzleLifeHours:
          type: integer
          minimum: 0
          maximum: 1000000
          description: 0 turns nozzle wear off.
        maintPerHour:
          type: number
          minimum: 0
          maximum: 1000000000
          description: Maintenance cost per print hour.
        purgeGramsPerChange:
          type: number
          minimum: 0
          maximum: 1000
          description: Grams per colour change.
      required:
      - lifeHours
      - maintPerHour
      - name
      - nozzleCost
      - nozzleLifeHours
      - powerW
      - purchasePrice
      - purgeGramsPerChange
    LaborLine:
      type: object
      description: One kind of manual work on a job.
      properties:
        kind:
          type: string
          enum:
          - cad
          - prep
          - supports
          - sanding
          - assembly
          - other
        hours:
          type: number
          minimum: 0
          maximum: 10000
      required:
      - hours
      - kind
    Material:
      type: object
      description: A spool of filament or a bottle of resin.
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
        createdAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
        updatedAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
          description: By the device's clock. The latest version wins.
        updatedBy:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
          description: The device that made this version.
        deleted:
          type: boolean
        name:
          type: string
          maxLength: 200
          minLength: 1
        type:
          type: string
          maxLength: 200
          minLength: 1
          description: Free text, such as PLA.
        colour:
          type: string
          pattern: ^#[0-9a-f]{6}$
          example: '#1a73e8'
        pricePerKg:
          type: number
          minimum: 0
          maximum: 1000000000
          description: In the currency's major unit.
        densityGcm3:
          type: number
          minimum: 0.3
          maximum: 10
          description: In g/cm³.
        diameterMm:
          type: number
          minimum: 0.5
          maximum: 10
          description: In millimetres.
        stockedGrams:
          type: number
          minimum: 0
          maximum: 1000000000
          description: Grams ever stocked. Devices subtract what Done orders used.
      required:
      - colour
      - createdAt
      - deleted
      - densityGcm3
      - diameterMm
      - id
      - name
      - pricePerKg
      - stockedGrams
      - type
      - updatedAt
      - updatedBy
    MaterialLine:
      type: object
      description: One material of a job.
      properties:
        materialId:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
          nullable: true
          description: Null when the price per kg was typed.
        name:
          type: string
          maxLength: 200
        colour:
          type: string
          pattern: ^#[0-9a-f]{6}$
          example: '#1a73e8'
        pricePerKg:
          type: number
          minimum: 0
          maximum: 1000000000
          description: In the currency's major unit.
        grams:
          type: number
          minimum: 0
          maximum: 100000
          description: In grams.
        purgeFraction:
          type: number
          minimum: 0
          maximum: 1
          nullable: true
          description: Share of the job's purge.
      required:
      - colour
      - grams
      - materialId
      - name
      - pricePerKg
      - purgeFraction
    Order:
      type: object
      description: A client's order, with everything needed to reproduce its price.
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
        createdAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
        updatedAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
          description: By the device's clock. The latest version wins.
        updatedBy:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
          description: The device that made this version.
        deleted:
          type: boolean
        number:
          type: integer
          minimum: 1
          maximum: 999999999
        clientName:
          type: string
          maxLength: 200
          description: Empty in a deleted order.
        clientContact:
          type: string
          maxLength: 500
        title:
          type: string
          maxLength: 200
          minLength: 1
        notes:
          type: string
          maxLength: 10000
        jobs:
          type: array
          minItems: 1
          maxItems: 50
          items:
            $ref: '#/components/schemas/Job'
        channel:
          type: string
          enum:
          - direct
          - card
          - link
        status:
          type: string
          enum:
          - open
          - queue
          - done
        deadline:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}$
          example: '2027-03-22'
        depositPct:
          type: number
          minimum: 0
          maximum: 100
          description: In percent.
        pricingSettings:
          $ref: '#/components/schemas/PricingSettings'
        discountPct:
          type: number
          minimum: 0
          maximum: 100
          description: In percent.
        shippingCost:
          type: number
          minimum: 0
          maximum: 1000000000
          description: In the currency's major unit.
        priceOverride:
          type: number
          minimum: 0
          maximum: 1000000000
          nullable: true
          description: The agreed price, tax included.
        payments:
          type: array
          maxItems: 100
          items:
            $ref: '#/components/schemas/Payment'
        completedAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
          nullable: true
          description: Set exactly when status is done.
        declinedAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
          nullable: true
        snapshot:
          $ref: '#/components/schemas/Snapshot'
      required:
      - channel
      - clientContact
      - clientName
      - completedAt
      - createdAt
      - deadline
      - declinedAt
      - deleted
      - depositPct
      - discountPct
      - id
      - jobs
      - notes
      - number
      - payments
      - priceOverride
      - pricingSettings
      - shippingCost
      - snapshot
      - status
      - title
      - updatedAt
      - updatedBy
    Payment:
      type: object
      description: Money received for an order.
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
        amount:
          type: number
          minimum: 0
          maximum: 1000000000
          description: In the currency's major unit.
        paymentDate:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}$
          example: '2027-03-22'
      required:
      - amount
      - id
      - paymentDate
    PricingSettings:
      type: object
      description: The rates that priced an order, copied from the business profile.
      properties:
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          example: EUR
          description: ISO 4217.
        taxPct:
          type: number
          minimum: 0
          maximum: 1000
          description: In percent.
        laborRate:
          type: number
          minimum: 0
          maximum: 1000000000
          description: Per hour.
        kwhPrice:
          type: number
          minimum: 0
          maximum: 1000000000
          description: Per kWh.
        feePct:
          type: number
          minimum: 0
          maximum: 1000
          description: In percent. Below 100, the fee on the tax included.
        feeFixed:
          type: number
          minimum: 0
          maximum: 1000000000
          description: Per payment.
        feeIncludesTax:
          type: boolean
          description: Whether the fee is also charged on the tax.
        minimumOrderPrice:
          type: number
          minimum: 0
          maximum: 1000000000
          description: In the currency's major unit.
      required:
      - currency
      - feeFixed
      - feeIncludesTax
      - feePct
      - kwhPrice
      - laborRate
      - minimumOrderPrice
      - taxPct
    Printer:
      type: object
      description: A machine and its running costs.
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
        createdAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
        updatedAt:
          type: string
          pattern: ^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$
          example: '2027-03-15T12:00:00.000Z'
          description: By the device's clock. The latest version wins.
        updatedBy:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
          description: The device that made this version.
        deleted:
          type: boolean
        name:
          type: string
          maxLength: 200
          minLength: 1
        purchasePrice:
          type: number
          minimum: 0
          maximum: 1000000000
          description: In the currency's major unit.
        lifeHours:
          type: integer
          minimum: 0
          maximum: 1000000
          description: 0 turns depreciation off.
        powerW:
          type: number
          minimum: 0
          maximum: 100000
          description: Average draw in watts.
        nozzleCost:
          type: number
          minimum: 0
          maximum: 1000000000
          description: On a resin printer, the cost of the screen and film.
        nozzleLifeHours:
          type: integer
          minimum: 0
          maximum: 1000000
          description: 0 turns nozzle wear off.
        maintPerHour:
          type: number
          minimum: 0
          maximum: 1000000000
          description: Maintenance cost per print hour.
        purgeGramsPerChange:
          type: number
          minimum: 0
          maximum: 1000
          description: Grams per colour change.
        technology:
          type: string
          enum:
          - fdm
          - resin
        slots:
          type: integer
          minimum: 1
          maximum: 64
          description: Materials that can be loaded at once.
      required:
      - createdAt
      - deleted
      - id
      - lifeHours
      - maintPerHour
      - name
      - nozzleCost
      - nozzleLifeHours
      - powerW
      - purchasePrice
      - purgeGramsPerChange
      - slots
      - technology
      - updatedAt
      - updatedBy
    PullResponse:
      type: object
      description: One page of changes.
      properties:
        profile:
          allOf:
          - $ref: '#/components/schemas/BusinessProfile'
          nullable: true
        printers:
          type: array
          items:
            $ref: '#/components/schemas/Printer'
        materials:
          type: array
          items:
            $ref: '#/components/schemas/Material'
        hardware:
          type: array
          items:
            $ref: '#/components/schemas/HardwareItem'
        orders:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        nextCursor:
          type: string
          example: '2027-03-15T12:00:00.123456Z'
          description: Opaque. Store it after the page's records.
        hasMore:
          type: boolean
        remainingCount:
          type: integer
          minimum: 0
          maximum: 2147483647
          description: Records after this page.
        syncEpoch:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          example: 3f2b8c1e-5a47-4d09-9b6e-0c71d2a4e858
          description: Differs between accounts, and after a database restore.
        logoHash:
          type: string
          pattern: ^[0-9a-f]{64}$
          example: e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855
          nullable: true
          description: SHA-256 of the logo that the server holds.
      required:
      - hardware
      - hasMore
      - logoHash
      - materials
      - nextCursor
      - orders
      - printers
      - profile
      - remainingCount
      - syncEpoch
    PushRequest:
      type: object
      description: At most 500 records and 10 MiB in all. Each record is validated
        on its own.
      properties:
        profile:
          allOf:
          - $ref: '#/components/schemas/BusinessProfile'
          nullable: true
        printers:
          type: array
          items:
            $ref: '#/components/schemas/Printer'
        materials:
          type: array
          items:
            $ref: '#/components/schemas/Material'
        hardware:
          type: array
          items:
            $ref: '#/components/schemas/HardwareItem'
        orders:
          type: array
          items:
            $ref: '#/components/schemas/Order'
      required:
      - hardware
      - materials
      - orders
      - printers
    PushResponse:
      type: object
      description: Every pushed record that is in neither list has been stored.
      properties:
        superseded:
          allOf:
          - $ref: '#/components/schemas/RecordLists'
          description: The stored version of each pushed record that did not replace
            it.
        rejected:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
      required:
      - rejected
      - superseded
    RecordLists:
      type: object
      description: Records by collection, deleted ones included.
      properties:
        profile:
          allOf:
          - $ref: '#/components/schemas/BusinessProfile'
          nullable: true
        printers:
          type: array
          items:
            $ref: '#/components/schemas/Printer'
        materials:
          type: array
          items:
            $ref: '#/components/schemas/Material'
        hardware:
          type: array
          items:
            $ref: '#/components/schemas/HardwareItem'
        orders:
          type: array
          items:
            $ref: '#/components/schemas/Order'
      required:
      - hardware
      - materials
      - orders
      - printers
      - profile
    Rejection:
      type: object
      description: A record that failed validation and was not stored.
      properties:
        type:
          type: string
          enum:
          - profile
          - printers
          - materials
          - hardware
          - orders
        id:
          type: string
          maxLength: 64
          description: As it was sent. Empty when it was missing or unusable.
        errors:
          type: array
          items:
            type: string
          description: 'Such as `jobs.0.plates: Must be an integer.`'
      required:
      - errors
      - id
      - type
    Session:
      type: object
      description: Field names are snake_case in Python and camelCase in JSON.
      properties:
        account:
          allOf:
          - $ref: '#/components/schemas/Account'
          nullable: true
          description: Null when nobody is signed in.
      required:
      - account
    SignOutRequest:
      type: object
      description: Field names are snake_case in Python and camelCase in JSON.
      properties:
        everywhere:
          type: boolean
          description: Also ends every other token and dashboard session.
      required:
      - everywhere
    Snapshot:
      type: object
      description: The totals that the device calculated, in the order's currency.
      properties:
        cost:
          type: number
          minimum: -1000000000000
          maximum: 1000000000000
        price:
          type: number
          minimum: -1000000000000
          maximum: 1000000000000
        fees:
          type: number
          minimum: -1000000000000
          maximum: 1000000000000
        tax:
          type: number
          minimum: -1000000000000
          maximum: 1000000000000
        net:
          type: number
          minimum: -1000000000000
          maximum: 1000000000000
      required:
      - cost
      - fees
      - net
      - price
      - tax
    StoredLogo:
      type: object
      description: Field names are snake_case in Python and camelCase in JSON.
      properties:
        url:
          type: string
          format: uri
          description: Serves the logo to its owner only.
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
          example: e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855
          description: SHA-256 of the stored bytes.
      required:
      - hash
      - url
    TokenGrant:
      type: object
      description: Field names are snake_case in Python and camelCase in JSON.
      properties:
        token:
          type: string
          description: 'Send it as `Authorization: Bearer <token>`.'
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - token
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
    cookieAuth:
      type: apiKey
      in: cookie
      name: sessionid
