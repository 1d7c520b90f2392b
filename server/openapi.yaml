openapi: 3.0.3
info:
  title: Docktally API
  version: 1.0.0
paths:
  /assets:
    get:
      operationId: listAssets
      description: Lists assets, the most recently updated first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: q
        schema:
          type: string
          maxLength: 500
        description: Part of a WMS id, marker code or SKU.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: wmsId
        schema:
          type: string
          minLength: 1
          maxLength: 500
        description: A whole WMS id.
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssetList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}:
    get:
      operationId: getAsset
      description: Returns one asset.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/{id}/events:
    get:
      operationId: listAssetEvents
      description: Lists an asset's events, the newest first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssetEventList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assets/by-marker/{code}:
    get:
      operationId: getAssetByMarker
      description: Returns the newest holder of a marker, matched exactly or else
        by its normalized form.
      parameters:
      - in: path
        name: code
        schema:
          type: string
          pattern: ^[\s\S]+$
        required: true
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - assets
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Asset'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: signIn
      description: Answers 401 for wrong credentials, and 429 after too many of them.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: signOut
      description: Revokes every token of that sign-in. Also answers 204 if it has
        already ended.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password:
    post:
      operationId: changePassword
      description: Revokes the user's other sign-ins. A wrong currentPassword is a
        422.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: E-mails a reset link. Answers 204 whether or not the account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: A refresh token stays valid until the one in this response is used.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /damage-reports:
    get:
      operationId: listDamageReports
      parameters:
      - in: query
        name: assetId
        schema:
          type: string
          format: uuid
      - in: query
        name: createdBy
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: shipmentId
        schema:
          type: string
          format: uuid
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - draft
          - submitted
          - acknowledged
          - resolved
          type: string
          x-spec-enum-id: c05623ab6bdc26cd
          minLength: 1
      - in: query
        name: typeId
        schema:
          type: string
          format: uuid
      tags:
      - damage-reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDamageReportList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createDamageReport
      description: |-
        Stores a draft, which its last photo submits.

        A repeated id answers 200. It replaces a draft, and leaves a submitted report unchanged.
      tags:
      - damage-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDamageReportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DamageReport'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DamageReport'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /damage-reports/{id}:
    get:
      operationId: getDamageReport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - damage-reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DamageReport'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: changeDamageReportStatus
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - damage-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDamageReportStatusRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DamageReport'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /damage-reports/{id}/photos:
    post:
      operationId: uploadDamagePhoto
      description: Stores one of the report's photoIds. A repeated photoId keeps its
        first file.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - damage-reports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewDamagePhotoRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DamageReport'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /damage-reports/{id}/photos/{photo_id}:
    get:
      operationId: getDamagePhoto
      description: Subclasses set queryset and narrow it in filter_queryset. Writes
        need write_roles.
      parameters:
      - in: header
        name: Range
        schema:
          type: string
        description: One byte range, such as `bytes=0-1`.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - damage-reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /damage-reports/{id}/photos/{photo_id}/thumbnail:
    get:
      operationId: getDamageThumbnail
      description: Answers with the photo itself until the background job has made
        its thumbnail.
      parameters:
      - in: header
        name: Range
        schema:
          type: string
        description: One byte range, such as `bytes=0-1`.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - damage-reports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /damage-types:
    get:
      operationId: listDamageTypes
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - damage-types
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDamageTypeList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createDamageType
      tags:
      - damage-types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDamageTypeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DamageType'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /damage-types/{id}:
    patch:
      operationId: updateDamageType
      description: Subclasses set queryset and narrow it in filter_queryset. Writes
        need write_roles.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - damage-types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDamageTypeChangeRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DamageType'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /evidence/{id}/media:
    get:
      operationId: getEvidenceMedia
      description: The still or the clip; for a clip that a phone cannot play, its
        playable copy.
      parameters:
      - in: header
        name: Range
        schema:
          type: string
        description: One byte range, such as `bytes=0-1`.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - evidence
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            video/mp4:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            video/mp4:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /evidence/{id}/thumbnail:
    get:
      operationId: getEvidenceThumbnail
      description: A JPEG of at most 480 pixels a side. 404 until the background job
        has made it.
      parameters:
      - in: header
        name: Range
        schema:
          type: string
        description: One byte range, such as `bytes=0-1`.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - evidence
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /feed-status:
    get:
      operationId: listFeedStatuses
      description: Lists when the WMS and each camera last sent data.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - feed-status
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeedStatusList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Answers while the process runs. It makes no database query.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health/ready:
    get:
      operationId: getReadiness
      description: Answers 503, with their names, while PostgreSQL, Redis or storage
        is unavailable.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ingest/assets:
    post:
      operationId: ingestAssets
      description: Upserts stock by wmsId. An omitted field keeps its value.
      tags:
      - ingest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssetBatchRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchResult'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ingest/events:
    post:
      operationId: ingestEvents
      description: Idempotent on eventId, for each site and source.
      tags:
      - ingest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventBatchRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchResult'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ingest/evidence:
    post:
      operationId: ingestEvidence
      description: |-
        Idempotent on evidenceId; the same evidenceId with a different file gets 409.

        Evidence for an event or shipment not yet received is stored as pending, and linked later.
      tags:
      - ingest
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/EvidenceUploadRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EvidenceResult'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ingest/files:
    post:
      operationId: ingestFile
      description: Imports all of a WMS export, or none of it. A shipment's rows are
        its whole manifest.
      tags:
      - ingest
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FileImportRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileError'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ingest/heartbeats:
    post:
      operationId: ingestHeartbeat
      description: A camera that sends no heartbeat for 60 seconds is offline.
      tags:
      - ingest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HeartbeatRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerTime'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ingest/shipments:
    post:
      operationId: ingestShipments
      description: Upserts by wmsShipmentId. An omitted field keeps its value; assets
        is the whole manifest.
      tags:
      - ingest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShipmentBatchRequest'
        required: true
      security:
      - integrationKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchResult'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /load-alerts:
    get:
      operationId: listLoadAlerts
      description: Lists the undismissed wrong-truck and unknown-marker loads of open
        shipments.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - load-alerts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLoadAlertList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getCurrentUser
      description: The signed-in user, with their sites in name order.
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /open-shipments:
    get:
      operationId: listOpenShipments
      description: Lists the shipments that are neither dispatched nor cancelled,
        each with its assets.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - open-shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOpenShipmentList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shipments:
    get:
      operationId: listShipments
      description: Lists shipments, the most recently updated first.
      parameters:
      - in: query
        name: atDock
        schema:
          type: boolean
        description: Only the shipments now at a dock, in dock order.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
        description: The earliest shippingDate.
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        description: The latest shippingDate.
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        description: Part of a number, WMS id, plate or order reference, or a pallet's
          whole WMS id.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - planned
          - picking
          - loading
          - loaded
          - dispatched
          - delivered
          - cancelled
          type: string
          x-spec-enum-id: 524bf8d604af24f1
          minLength: 1
      tags:
      - shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShipmentList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shipments/{id}:
    get:
      operationId: getShipment
      description: Returns one shipment.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shipment'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shipments/{id}/assets:
    get:
      operationId: listShipmentAssets
      description: Lists a shipment's manifest by WMS id.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShipmentAssetList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shipments/{id}/dock:
    put:
      operationId: assignDock
      description: Assigns a dock from now on. With startedAt, corrects the current
        assignment instead.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DockInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shipment'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shipments/{id}/evidence:
    get:
      operationId: listShipmentEvidence
      description: Lists the clips and stills of a shipment's loading, the oldest
        first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLoadEvidenceList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shipments/{id}/labels.pdf:
    get:
      operationId: getLabelsPdf
      description: One A4 page for each pallet, with a 170 mm Data Matrix of its markerCode.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shipments/{id}/load-check:
    get:
      operationId: getLoadCheck
      description: Says whether every right pallet, and no wrong one, is on the shipment's
        truck.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoadCheck'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shipments/{id}/load-check/dismissals:
    post:
      operationId: dismissDiscrepancy
      description: Dismisses a wrong_truck or unknown_marker discrepancy. No count
        changes.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DismissalInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoadCheck'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shipments/{id}/proof.pdf:
    get:
      operationId: getProofPdf
      description: 'The proof of load: pallets, discrepancies, damage reports and
        stills.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shipments/{id}/proof.zip:
    get:
      operationId: getProofZip
      description: proof.pdf with the original clips, stills and photos, and their
        SHA256SUMS.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shipments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users:
    get:
      operationId: listUsers
      description: The users of the admin's sites, in name order.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: q
        schema:
          type: string
          maxLength: 254
        description: Part of a name or an e-mail.
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: inviteUser
      description: E-mails an invitation. Answers 409 if the address already has a
        site.
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserInvitationRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}:
    get:
      operationId: getUser
      description: A user of the admin's sites.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateUser
      description: |-
        From a user who also has other sites, an admin can only remove their own (else 403).

        Answers 409 if a site would be left without an admin who can sign in.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/invitation:
    post:
      operationId: resendInvitation
      description: Voids the previous invitation. Answers 409 if the user is inactive
        or has a password.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Asset:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        wmsId:
          type: string
        markerCode:
          type: string
        shipmentId:
          type: string
          format: uuid
          nullable: true
        shipmentNumber:
          type: string
          nullable: true
        sku:
          type: string
        quantity:
          type: integer
        weightKg:
          type: number
          format: double
          nullable: true
        dims:
          allOf:
          - $ref: '#/components/schemas/Dimensions'
          nullable: true
        status:
          enum:
          - received
          - stored
          - staged
          - loaded
          - dispatched
          - delivered
          - damaged
          type: string
          x-spec-enum-id: 95953b60fee5ae33
        movementStatus:
          enum:
          - received
          - stored
          - staged
          - loaded
          - dispatched
          - delivered
          type: string
          x-spec-enum-id: cd815331cf1605f4
        location:
          type: string
        updatedAt:
          type: string
          format: date-time
      required:
      - dims
      - id
      - location
      - markerCode
      - movementStatus
      - quantity
      - shipmentId
      - shipmentNumber
      - siteId
      - sku
      - status
      - updatedAt
      - weightKg
      - wmsId
    AssetBatchRequest:
      type: object
      properties:
        assets:
          type: array
          items:
            $ref: '#/components/schemas/StockInputRequest'
          maxItems: 1000
      required:
      - assets
    AssetEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        assetId:
          type: string
          format: uuid
        shipmentId:
          type: string
          format: uuid
          nullable: true
        type:
          enum:
          - received
          - moved
          - staged
          - loaded
          - unloaded
          - dispatched
          - damage_reported
          - status_changed
          type: string
          x-spec-enum-id: be27d25b129fbc66
        status:
          enum:
          - received
          - stored
          - staged
          - loaded
          - dispatched
          - delivered
          - null
          type: string
          x-spec-enum-id: cd815331cf1605f4
          nullable: true
        at:
          type: string
          format: date-time
        location:
          type: string
        dock:
          type: string
          nullable: true
        source:
          enum:
          - vision
          - wms
          - user
          type: string
          x-spec-enum-id: 85e3f7ee3a584372
        frameUrl:
          type: string
          nullable: true
        frameThumbUrl:
          type: string
          nullable: true
      required:
      - assetId
      - at
      - dock
      - frameThumbUrl
      - frameUrl
      - id
      - location
      - shipmentId
      - siteId
      - source
      - status
      - type
    AssetInputRequest:
      type: object
      properties:
        wmsId:
          type: string
          minLength: 1
          maxLength: 100
        markerCode:
          type: string
          nullable: true
          maxLength: 500
        sku:
          type: string
          nullable: true
          maxLength: 2000
        quantity:
          type: integer
          maximum: 1000000000
          minimum: 0
          nullable: true
        weightKg:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        dims:
          allOf:
          - $ref: '#/components/schemas/DimensionsRequest'
          nullable: true
        location:
          type: string
          nullable: true
          maxLength: 200
      required:
      - wmsId
    BatchResult:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ItemResult'
      required:
      - results
    ChangeCounts:
      type: object
      properties:
        created:
          type: integer
        updated:
          type: integer
        unchanged:
          type: integer
      required:
      - created
      - unchanged
      - updated
    CurrentUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        role:
          enum:
          - operator
          - supervisor
          - admin
          type: string
          x-spec-enum-id: 980b169aeceef201
        siteIds:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
        createdAt:
          type: string
          format: date-time
        hasPassword:
          type: boolean
          description: False until the invitation is accepted.
        sites:
          type: array
          items:
            $ref: '#/components/schemas/Site'
      required:
      - active
      - createdAt
      - displayName
      - email
      - hasPassword
      - id
      - role
      - siteIds
      - sites
    DamagePhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sha256:
          type: string
      required:
      - id
      - sha256
    DamageReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        assetId:
          type: string
          format: uuid
        wmsId:
          type: string
        shipmentId:
          type: string
          format: uuid
          nullable: true
        shipmentNumber:
          type: string
          nullable: true
        typeId:
          type: string
          format: uuid
        typeLabel:
          type: string
        severity:
          enum:
          - minor
          - major
          - total
          type: string
          x-spec-enum-id: a0e40fdafbe84b25
        note:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/DamagePhoto'
          description: The photos that have arrived, in the order of photoUrls and
            thumbUrls.
        photoUrls:
          type: array
          items:
            type: string
        thumbUrls:
          type: array
          items:
            type: string
        status:
          enum:
          - draft
          - submitted
          - acknowledged
          - resolved
          type: string
          x-spec-enum-id: c05623ab6bdc26cd
        createdBy:
          type: string
          format: uuid
        createdByName:
          type: string
        createdAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        resolvedNote:
          type: string
          nullable: true
        history:
          type: array
          items:
            $ref: '#/components/schemas/DamageReportHistory'
      required:
      - assetId
      - createdAt
      - createdBy
      - createdByName
      - history
      - id
      - note
      - photoUrls
      - photos
      - receivedAt
      - resolvedNote
      - severity
      - shipmentId
      - shipmentNumber
      - siteId
      - status
      - thumbUrls
      - typeId
      - typeLabel
      - wmsId
    DamageReportHistory:
      type: object
      properties:
        status:
          enum:
          - draft
          - submitted
          - acknowledged
          - resolved
          type: string
          x-spec-enum-id: c05623ab6bdc26cd
        userName:
          type: string
        at:
          type: string
          format: date-time
        note:
          type: string
      required:
      - at
      - note
      - status
      - userName
    DamageType:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        label:
          type: string
        active:
          type: boolean
      required:
      - active
      - id
      - label
      - siteId
    Dimensions:
      type: object
      description: Length, width and height in centimetres.
      properties:
        l:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        w:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        h:
          type: number
          format: double
          maximum: 100000
          minimum: 0
      required:
      - h
      - l
      - w
    DimensionsRequest:
      type: object
      description: Length, width and height in centimetres.
      properties:
        l:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        w:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        h:
          type: number
          format: double
          maximum: 100000
          minimum: 0
      required:
      - h
      - l
      - w
    Discrepancy:
      type: object
      properties:
        id:
          type: string
        type:
          enum:
          - wrong_truck
          - unknown_marker
          - damaged
          - missing
          - dock_not_assigned
          type: string
          x-spec-enum-id: 5a0f53d04e7a92fe
        assetId:
          type: string
          format: uuid
          nullable: true
        wmsId:
          type: string
          nullable: true
        markerCode:
          type: string
          nullable: true
        shipmentId:
          type: string
          format: uuid
          nullable: true
          description: The shipment that lists the pallet.
        shipmentNumber:
          type: string
          nullable: true
        location:
          type: string
          nullable: true
        dock:
          type: string
          nullable: true
        at:
          type: string
          format: date-time
          nullable: true
        isAboard:
          type: boolean
          description: The pallet is on the truck being checked.
        frameUrl:
          type: string
          nullable: true
        frameThumbUrl:
          type: string
          nullable: true
      required:
      - assetId
      - at
      - dock
      - frameThumbUrl
      - frameUrl
      - id
      - isAboard
      - location
      - markerCode
      - shipmentId
      - shipmentNumber
      - type
      - wmsId
    DismissalInputRequest:
      type: object
      properties:
        discrepancyId:
          type: string
          minLength: 1
          maxLength: 100
        note:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - discrepancyId
      - note
    DismissedDiscrepancy:
      type: object
      properties:
        id:
          type: string
        type:
          enum:
          - wrong_truck
          - unknown_marker
          - damaged
          - missing
          - dock_not_assigned
          type: string
          x-spec-enum-id: 5a0f53d04e7a92fe
        assetId:
          type: string
          format: uuid
          nullable: true
        wmsId:
          type: string
          nullable: true
        markerCode:
          type: string
          nullable: true
        shipmentId:
          type: string
          format: uuid
          nullable: true
          description: The shipment that lists the pallet.
        shipmentNumber:
          type: string
          nullable: true
        location:
          type: string
          nullable: true
        dock:
          type: string
          nullable: true
        at:
          type: string
          format: date-time
          nullable: true
        isAboard:
          type: boolean
          description: The pallet is on the truck being checked.
        frameUrl:
          type: string
          nullable: true
        frameThumbUrl:
          type: string
          nullable: true
        note:
          type: string
        dismissedByName:
          type: string
        dismissedAt:
          type: string
          format: date-time
      required:
      - assetId
      - at
      - dismissedAt
      - dismissedByName
      - dock
      - frameThumbUrl
      - frameUrl
      - id
      - isAboard
      - location
      - markerCode
      - note
      - shipmentId
      - shipmentNumber
      - type
      - wmsId
    DockInputRequest:
      type: object
      properties:
        dock:
          type: string
          minLength: 1
          maxLength: 50
        startedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - dock
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    EventBatchRequest:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/EventInputRequest'
          maxItems: 1000
      required:
      - events
    EventInputRequest:
      type: object
      properties:
        eventId:
          type: string
          minLength: 1
          maxLength: 200
        wmsId:
          type: string
          nullable: true
          maxLength: 100
        markerCode:
          type: string
          nullable: true
          maxLength: 500
        type:
          enum:
          - received
          - moved
          - staged
          - loaded
          - unloaded
          - dispatched
          - status_changed
          type: string
          x-spec-enum-id: 6a2798a4bc5a5d2c
        status:
          enum:
          - received
          - stored
          - staged
          - loaded
          - dispatched
          - delivered
          - null
          type: string
          x-spec-enum-id: cd815331cf1605f4
          nullable: true
        at:
          type: string
          format: date-time
        dock:
          type: string
          nullable: true
          maxLength: 50
        location:
          type: string
          nullable: true
          maxLength: 200
      required:
      - at
      - eventId
      - type
    EvidenceResult:
      type: object
      properties:
        status:
          enum:
          - accepted
          - duplicate
          - pending
          type: string
          x-spec-enum-id: bb182383d2790994
        id:
          type: string
          format: uuid
      required:
      - id
      - status
    EvidenceUploadRequest:
      type: object
      properties:
        evidenceId:
          type: string
          minLength: 1
          maxLength: 250
        kind:
          enum:
          - video
          - image
          type: string
          x-spec-enum-id: 6e852665ef9e39ff
        dock:
          type: string
          minLength: 1
          maxLength: 50
        capturedAt:
          type: string
          format: date-time
        file:
          type: string
          format: binary
          description: A JPEG of up to 10 MB, or an MP4 of up to 200 MB.
        eventId:
          type: string
          minLength: 1
          description: 'For one pallet: the eventId of an event from this key''s source.'
          maxLength: 200
        wmsShipmentId:
          type: string
          minLength: 1
          description: For the whole truck.
          maxLength: 100
      required:
      - capturedAt
      - dock
      - evidenceId
      - file
      - kind
    FeedStatus:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        source:
          enum:
          - wms
          - vision
          type: string
          x-spec-enum-id: 7bce8bcb730ed156
        dock:
          type: string
          nullable: true
        lastSeenAt:
          type: string
          format: date-time
        isOnline:
          type: boolean
          nullable: true
          description: Null for the WMS.
      required:
      - dock
      - id
      - isOnline
      - lastSeenAt
      - siteId
      - source
    FileError:
      type: object
      description: faults is present where the file is rejected, and fields where
        another parameter is.
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        faults:
          type: array
          items:
            $ref: '#/components/schemas/FileFault'
      required:
      - code
      - message
    FileFault:
      type: object
      properties:
        row:
          type: integer
          nullable: true
        column:
          type: string
          nullable: true
        cause:
          type: string
        remedy:
          type: string
      required:
      - cause
      - column
      - remedy
      - row
    FileImportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: CSV or XLSX, one row per pallet.
        exportedAt:
          type: string
          format: date-time
        columnMapping:
          type: string
          minLength: 1
          description: A JSON object from heading to field name, or to null to ignore
            the column.
        dateOrder:
          enum:
          - dmy
          - mdy
          type: string
          x-spec-enum-id: 9a9bff0671ef585c
        decimalSeparator:
          enum:
          - point
          - comma
          type: string
          x-spec-enum-id: cc35b426fc136a48
        dryRun:
          type: boolean
          default: false
      required:
      - exportedAt
      - file
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HeartbeatRequest:
      type: object
      properties:
        dock:
          type: string
          minLength: 1
          maxLength: 50
        isStreaming:
          type: boolean
      required:
      - dock
      - isStreaming
    ImportReport:
      type: object
      properties:
        dryRun:
          type: boolean
        rowCount:
          type: integer
        shipments:
          $ref: '#/components/schemas/ChangeCounts'
        assets:
          $ref: '#/components/schemas/ChangeCounts'
        events:
          $ref: '#/components/schemas/ChangeCounts'
        ignoredColumns:
          type: array
          items:
            type: string
      required:
      - assets
      - dryRun
      - events
      - ignoredColumns
      - rowCount
      - shipments
    ItemResult:
      type: object
      properties:
        status:
          enum:
          - accepted
          - duplicate
          - pending
          - rejected
          type: string
          x-spec-enum-id: 5b103cff43e87ce6
        id:
          type: string
          format: uuid
        error:
          $ref: '#/components/schemas/Error'
      required:
      - status
    LoadAlert:
      type: object
      properties:
        discrepancyId:
          type: string
        discrepancyType:
          enum:
          - wrong_truck
          - unknown_marker
          type: string
          x-spec-enum-id: f3390c26074b648d
        siteId:
          type: string
          format: uuid
        shipmentId:
          type: string
          format: uuid
        shipmentNumber:
          type: string
        isAboard:
          type: boolean
        assetId:
          type: string
          format: uuid
          nullable: true
        wmsId:
          type: string
          nullable: true
        markerCode:
          type: string
        dock:
          type: string
          nullable: true
        at:
          type: string
          format: date-time
      required:
      - assetId
      - at
      - discrepancyId
      - discrepancyType
      - dock
      - isAboard
      - markerCode
      - shipmentId
      - shipmentNumber
      - siteId
      - wmsId
    LoadCheck:
      type: object
      description: 'Covers a truck: the shipment, and any other open shipment on it.'
      properties:
        isReady:
          type: boolean
        expectedAssetCount:
          type: integer
        loadedAssetCount:
          type: integer
        shipments:
          type: array
          items:
            $ref: '#/components/schemas/TruckShipment'
        discrepancies:
          type: array
          items:
            $ref: '#/components/schemas/Discrepancy'
        dismissals:
          type: array
          items:
            $ref: '#/components/schemas/DismissedDiscrepancy'
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/LoadWarning'
      required:
      - discrepancies
      - dismissals
      - expectedAssetCount
      - isReady
      - loadedAssetCount
      - shipments
      - warnings
    LoadEvidence:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        shipmentId:
          type: string
          format: uuid
        assetId:
          type: string
          format: uuid
          nullable: true
        assetWmsId:
          type: string
          nullable: true
        markerCode:
          type: string
          nullable: true
        eventType:
          enum:
          - received
          - moved
          - staged
          - loaded
          - unloaded
          - dispatched
          - damage_reported
          - status_changed
          - null
          type: string
          x-spec-enum-id: be27d25b129fbc66
          nullable: true
        dock:
          type: string
        kind:
          enum:
          - video
          - image
          type: string
          x-spec-enum-id: 6e852665ef9e39ff
        mediaUrl:
          type: string
        thumbUrl:
          type: string
          nullable: true
        capturedAt:
          type: string
          format: date-time
        durationSec:
          type: number
          format: double
          nullable: true
        sizeBytes:
          type: integer
        sha256:
          type: string
      required:
      - assetId
      - assetWmsId
      - capturedAt
      - dock
      - durationSec
      - eventType
      - id
      - kind
      - markerCode
      - mediaUrl
      - sha256
      - shipmentId
      - siteId
      - sizeBytes
      - thumbUrl
    LoadWarning:
      type: object
      properties:
        type:
          enum:
          - no_evidence
          - camera_offline
          type: string
          x-spec-enum-id: 493946c5eebdad6f
        assetId:
          type: string
          format: uuid
          nullable: true
        wmsId:
          type: string
          nullable: true
        dock:
          type: string
          nullable: true
        lastSeenAt:
          type: string
          format: date-time
          nullable: true
      required:
      - assetId
      - dock
      - lastSeenAt
      - type
      - wmsId
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    NewDamagePhotoRequest:
      type: object
      properties:
        photoId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
          description: A JPEG of at most 2 MB.
      required:
      - file
      - photoId
    NewDamageReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        wmsId:
          type: string
          minLength: 1
        shipmentId:
          type: string
          format: uuid
          nullable: true
        typeId:
          type: string
          format: uuid
        severity:
          enum:
          - minor
          - major
          - total
          type: string
          x-spec-enum-id: a0e40fdafbe84b25
        note:
          type: string
          default: ''
          maxLength: 500
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
          minItems: 1
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - photoIds
      - severity
      - siteId
      - typeId
      - wmsId
    NewDamageTypeRequest:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - label
      - siteId
    OpenShipment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        wmsShipmentId:
          type: string
        number:
          type: string
        truckPlate:
          type: string
          nullable: true
        destination:
          type: string
        carrier:
          type: string
          nullable: true
        orderReference:
          type: string
          nullable: true
        sealNumber:
          type: string
          nullable: true
        status:
          enum:
          - planned
          - picking
          - loading
          - loaded
          - dispatched
          - delivered
          - cancelled
          type: string
          x-spec-enum-id: 524bf8d604af24f1
        expectedAssetCount:
          type: integer
        loadedAssetCount:
          type: integer
        statusHistory:
          type: array
          items:
            $ref: '#/components/schemas/StatusStep'
        shippingDate:
          type: string
          format: date
          description: The site's date of dispatch, or before dispatch that of the
            current status.
        dock:
          type: string
          nullable: true
          description: The truck's current or last dock.
        dockStartedAt:
          type: string
          format: date-time
          nullable: true
        isAtDock:
          type: boolean
        hasDiscrepancy:
          type: boolean
          description: The truck has an undismissed wrong_truck or unknown_marker
            discrepancy.
        hasEvidence:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        assets:
          type: array
          items:
            $ref: '#/components/schemas/ShipmentAsset'
      required:
      - assets
      - carrier
      - destination
      - dock
      - dockStartedAt
      - expectedAssetCount
      - hasDiscrepancy
      - hasEvidence
      - id
      - isAtDock
      - loadedAssetCount
      - number
      - orderReference
      - sealNumber
      - shippingDate
      - siteId
      - status
      - statusHistory
      - truckPlate
      - updatedAt
      - wmsShipmentId
    PaginatedAssetEventList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AssetEvent'
        nextCursor:
          type: string
          nullable: true
    PaginatedAssetList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Asset'
        nextCursor:
          type: string
          nullable: true
    PaginatedDamageReportList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DamageReport'
        nextCursor:
          type: string
          nullable: true
    PaginatedDamageTypeList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DamageType'
        nextCursor:
          type: string
          nullable: true
    PaginatedFeedStatusList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FeedStatus'
        nextCursor:
          type: string
          nullable: true
    PaginatedLoadAlertList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LoadAlert'
        nextCursor:
          type: string
          nullable: true
    PaginatedLoadEvidenceList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LoadEvidence'
        nextCursor:
          type: string
          nullable: true
    PaginatedOpenShipmentList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OpenShipment'
        nextCursor:
          type: string
          nullable: true
    PaginatedShipmentAssetList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ShipmentAsset'
        nextCursor:
          type: string
          nullable: true
    PaginatedShipmentList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Shipment'
        nextCursor:
          type: string
          nullable: true
    PaginatedUserList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/User'
        nextCursor:
          type: string
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedDamageReportStatusRequest:
      type: object
      properties:
        status:
          enum:
          - acknowledged
          - resolved
          type: string
          x-spec-enum-id: d867551735754d3e
        note:
          type: string
          default: ''
          maxLength: 500
    PatchedDamageTypeChangeRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        active:
          type: boolean
    PatchedUserUpdateRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          description: Must equal the current address.
          maxLength: 254
        displayName:
          type: string
          minLength: 1
          maxLength: 100
        role:
          enum:
          - operator
          - supervisor
          - admin
          type: string
          x-spec-enum-id: 980b169aeceef201
        siteIds:
          type: array
          items:
            type: string
            format: uuid
          description: All of the user's sites, including those that the admin does
            not hold.
          maxItems: 1000
        active:
          type: boolean
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    ServerTime:
      type: object
      properties:
        serverTime:
          type: string
          format: date-time
      required:
      - serverTime
    Shipment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        wmsShipmentId:
          type: string
        number:
          type: string
        truckPlate:
          type: string
          nullable: true
        destination:
          type: string
        carrier:
          type: string
          nullable: true
        orderReference:
          type: string
          nullable: true
        sealNumber:
          type: string
          nullable: true
        status:
          enum:
          - planned
          - picking
          - loading
          - loaded
          - dispatched
          - delivered
          - cancelled
          type: string
          x-spec-enum-id: 524bf8d604af24f1
        expectedAssetCount:
          type: integer
        loadedAssetCount:
          type: integer
        statusHistory:
          type: array
          items:
            $ref: '#/components/schemas/StatusStep'
        shippingDate:
          type: string
          format: date
          description: The site's date of dispatch, or before dispatch that of the
            current status.
        dock:
          type: string
          nullable: true
          description: The truck's current or last dock.
        dockStartedAt:
          type: string
          format: date-time
          nullable: true
        isAtDock:
          type: boolean
        hasDiscrepancy:
          type: boolean
          description: The truck has an undismissed wrong_truck or unknown_marker
            discrepancy.
        hasEvidence:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - carrier
      - destination
      - dock
      - dockStartedAt
      - expectedAssetCount
      - hasDiscrepancy
      - hasEvidence
      - id
      - isAtDock
      - loadedAssetCount
      - number
      - orderReference
      - sealNumber
      - shippingDate
      - siteId
      - status
      - statusHistory
      - truckPlate
      - updatedAt
      - wmsShipmentId
    ShipmentAsset:
      type: object
      description: An asset on a manifest. After dispatch it has the data and outcome
        that it had then.
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        wmsId:
          type: string
        markerCode:
          type: string
        shipmentId:
          type: string
          format: uuid
        shipmentNumber:
          type: string
        sku:
          type: string
        quantity:
          type: integer
        weightKg:
          type: number
          format: double
          nullable: true
        dims:
          allOf:
          - $ref: '#/components/schemas/Dimensions'
          nullable: true
        status:
          enum:
          - received
          - stored
          - staged
          - loaded
          - dispatched
          - delivered
          - damaged
          type: string
          x-spec-enum-id: 95953b60fee5ae33
        movementStatus:
          enum:
          - received
          - stored
          - staged
          - loaded
          - dispatched
          - delivered
          type: string
          x-spec-enum-id: cd815331cf1605f4
        location:
          type: string
        updatedAt:
          type: string
          format: date-time
        isLoaded:
          type: boolean
        loadedAt:
          type: string
          format: date-time
          nullable: true
        loadDock:
          type: string
          nullable: true
        loadSource:
          enum:
          - vision
          - wms
          - user
          - null
          type: string
          x-spec-enum-id: 85e3f7ee3a584372
          nullable: true
      required:
      - dims
      - id
      - isLoaded
      - loadDock
      - loadSource
      - loadedAt
      - location
      - markerCode
      - movementStatus
      - quantity
      - shipmentId
      - shipmentNumber
      - siteId
      - sku
      - status
      - updatedAt
      - weightKg
      - wmsId
    ShipmentBatchRequest:
      type: object
      properties:
        shipments:
          type: array
          items:
            $ref: '#/components/schemas/ShipmentInputRequest'
          maxItems: 1000
      required:
      - shipments
    ShipmentInputRequest:
      type: object
      properties:
        wmsShipmentId:
          type: string
          minLength: 1
          maxLength: 100
        at:
          type: string
          format: date-time
        number:
          type: string
          minLength: 1
          maxLength: 100
        destination:
          type: string
          minLength: 1
          maxLength: 300
        truckPlate:
          type: string
          nullable: true
          maxLength: 50
        carrier:
          type: string
          nullable: true
          maxLength: 200
        orderReference:
          type: string
          nullable: true
          maxLength: 2000
        sealNumber:
          type: string
          nullable: true
          maxLength: 200
        status:
          enum:
          - planned
          - picking
          - loading
          - loaded
          - dispatched
          - delivered
          - cancelled
          type: string
          x-spec-enum-id: 524bf8d604af24f1
        dock:
          type: string
          nullable: true
          maxLength: 50
        expectedAssetCount:
          type: integer
          maximum: 5000
          minimum: 0
          nullable: true
        assets:
          type: array
          items:
            $ref: '#/components/schemas/AssetInputRequest'
          maxItems: 5000
      required:
      - at
      - wmsShipmentId
    Site:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timezone:
          type: string
      required:
      - id
      - name
      - timezone
    StatusStep:
      type: object
      properties:
        status:
          enum:
          - planned
          - picking
          - loading
          - loaded
          - dispatched
          - delivered
          - cancelled
          type: string
          x-spec-enum-id: 524bf8d604af24f1
        at:
          type: string
          format: date-time
      required:
      - at
      - status
    StockInputRequest:
      type: object
      properties:
        wmsId:
          type: string
          minLength: 1
          maxLength: 100
        markerCode:
          type: string
          nullable: true
          maxLength: 500
        sku:
          type: string
          nullable: true
          maxLength: 2000
        quantity:
          type: integer
          maximum: 1000000000
          minimum: 0
          nullable: true
        weightKg:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
          nullable: true
        dims:
          allOf:
          - $ref: '#/components/schemas/DimensionsRequest'
          nullable: true
        location:
          type: string
          nullable: true
          maxLength: 200
        at:
          type: string
          format: date-time
      required:
      - wmsId
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    TruckShipment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        status:
          enum:
          - planned
          - picking
          - loading
          - loaded
          - dispatched
          - delivered
          - cancelled
          type: string
          x-spec-enum-id: 524bf8d604af24f1
        expectedAssetCount:
          type: integer
        loadedAssetCount:
          type: integer
      required:
      - expectedAssetCount
      - id
      - loadedAssetCount
      - number
      - status
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        role:
          enum:
          - operator
          - supervisor
          - admin
          type: string
          x-spec-enum-id: 980b169aeceef201
        siteIds:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
        createdAt:
          type: string
          format: date-time
        hasPassword:
          type: boolean
          description: False until the invitation is accepted.
      required:
      - active
      - createdAt
      - displayName
      - email
      - hasPassword
      - id
      - role
      - siteIds
    UserInvitationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        displayName:
          type: string
          minLength: 1
          maxLength: 100
        role:
          enum:
          - operator
          - supervisor
          - admin
          type: string
          x-spec-enum-id: 980b169aeceef201
        siteIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
          minItems: 1
      required:
      - displayName
      - email
      - role
      - siteIds
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    integrationKey:
      type: http
      scheme: bearer
