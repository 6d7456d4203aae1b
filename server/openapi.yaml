openapi: 3.0.3
info:
  title: ClearHerd API
  version: 1.0.0
  description: |
    Times are RFC 3339 and coordinates are WGS-84. Every error is a `Problem`.
    A record outside the user's scope is 404, a stale version is 409 and a broken rule is 422.
    A client over the request rate limit gets 429 `too_many_requests` with `Retry-After`.
    While the server cannot reach its database, every route answers 503 `service_unavailable` with `Retry-After`.
security:
  - session: []

paths:
  /auth/login:
    post:
      operationId: login
      description: |
        401 for a wrong password, 403 for an unknown or disabled account, 429 with `Retry-After` when throttled.
        A first password without `newPassword` gets 403 `password_change_required`, and no session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/me:
    get:
      operationId: getCurrentUser
      responses:
        '200':
          description: The signed-in user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: logout
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }

  /auth/password:
    post:
      operationId: changePassword
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } } }
      responses:
        '204': { description: The password has changed and the user's other sessions have ended. }
        default: { $ref: '#/components/responses/Error' }

  /settings:
    get:
      operationId: getSettings
      responses:
        '200':
          description: The map tiles that the app loads.
          content: { application/json: { schema: { $ref: '#/components/schemas/Settings' } } }
        default: { $ref: '#/components/responses/Error' }

  /regions:
    get:
      operationId: listRegions
      parameters:
        - name: rootId
          in: query
          description: Defaults to the user's region.
          schema: { $ref: '#/components/schemas/Key' }
        - { name: maxLevel, in: query, schema: { $ref: '#/components/schemas/RegionLevel' } }
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: The root and its descendants, ordered by code.
          headers: { ETag: { schema: { type: string } } }
          content: { application/json: { schema: { $ref: '#/components/schemas/RegionList' } } }
        '304': { description: The list still has the ETag in If-None-Match. }
        default: { $ref: '#/components/responses/Error' }

  /vehicles:
    get:
      operationId: listVehicles
      parameters:
        - { name: vehicleId, in: query, description: Selects only this vehicle., schema: { $ref: '#/components/schemas/Key' } }
        - name: isBrief
          in: query
          description: True leaves every `currentCases` empty, so that the response does not grow with the open cases.
          schema: { type: boolean, x-go-type-skip-optional-pointer: true }
      responses:
        '200':
          description: The active vehicles in the user's scope.
          content: { application/json: { schema: { $ref: '#/components/schemas/VehicleList' } } }
        default: { $ref: '#/components/responses/Error' }

  /collectors:
    get:
      operationId: listCollectors
      responses:
        '200':
          description: The active collectors in the user's scope.
          content: { application/json: { schema: { $ref: '#/components/schemas/CollectorList' } } }
        default: { $ref: '#/components/responses/Error' }

  /dispatchers:
    get:
      operationId: listDispatchers
      responses:
        '200':
          description: The active dispatchers in the user's scope.
          content: { application/json: { schema: { $ref: '#/components/schemas/DispatcherList' } } }
        default: { $ref: '#/components/responses/Error' }

  /plants:
    get:
      operationId: listPlants
      responses:
        '200':
          description: The plants that serve a county in the user's scope.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlantList' } } }
        default: { $ref: '#/components/responses/Error' }

  /spare-tag-ranges:
    get:
      operationId: listSpareTagRanges
      responses:
        '200':
          description: A collector's own active ranges. Any other user gets those of the collectors in their scope.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpareTagRangeList' } } }
        default: { $ref: '#/components/responses/Error' }

  /size-classes:
    get:
      operationId: listSizeClasses
      responses:
        '200':
          description: The size classes that a county in the user's scope uses, by species and weight.
          content: { application/json: { schema: { $ref: '#/components/schemas/SizeClassList' } } }
        default: { $ref: '#/components/responses/Error' }

  /cases:
    get:
      operationId: listCases
      parameters:
        - name: status
          in: query
          description: One status, or several separated by commas.
          explode: false
          schema: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/CaseStatus' } }
        - name: ids
          in: query
          x-go-name: IDs
          description: Case ids separated by commas. One that is unknown or outside the user's scope is left out.
          explode: false
          schema: { type: array, minItems: 1, maxItems: 30, items: { $ref: '#/components/schemas/Id' } }
        - name: searchText
          in: query
          description: |
            Part of a reporter's name, a phone number or a case number. A village, a township or both, in Chinese, pinyin
            or initials.
          schema: { type: string, maxLength: 100, pattern: '^[^\x00]*$' }
        - name: isOwn
          in: query
          description: True selects the cases of which the user is the collector, and those that they created and that have none.
          schema: { type: boolean, x-go-type-skip-optional-pointer: true }
        - name: disposedFrom
          in: query
          description: The first business day of disposal. Selects disposed cases only.
          schema: { type: string, format: date }
        - name: scope
          in: query
          description: A region id of any level.
          schema: { $ref: '#/components/schemas/Key' }
        - name: from
          in: query
          description: The first business day of creation.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: The last business day of creation.
          schema: { type: string, format: date }
        - name: species
          in: query
          description: The inspected species, or the reported one until there is an inspection. Reports use the same.
          schema: { $ref: '#/components/schemas/Species' }
        - name: isEpidemicSuspected
          in: query
          description: Whether the report or the inspection suspects an epidemic.
          schema: { type: boolean }
        - name: verification
          in: query
          description: Selects disposed cases only. `review` includes the pending ones, as the totals of a report do.
          schema: { $ref: '#/components/schemas/Verification' }
        - name: plantId
          in: query
          description: The plant that the case is bound for, or that received it.
          schema: { $ref: '#/components/schemas/Key' }
        - name: farmId
          in: query
          description: A farm, or an alias of it.
          schema: { $ref: '#/components/schemas/Id' }
        - name: since
          in: query
          description: |
            An earlier `syncCursor`. Selects the cases written after it. May repeat a case, never skips one.
            After a restore or a failover of the database, it selects every case.
          schema: { type: string, pattern: '^[0-9]{1,18}(_[0-9]{1,18})*$' }
        - name: isBrief
          in: query
          description: True returns up to 300 `stamps` instead of `items`, and no `statusCounts`.
          schema: { type: boolean, x-go-type-skip-optional-pointer: true }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: Up to 30 cases, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCase
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewCase' } } }
      responses:
        '201':
          description: The new case.
          content: { application/json: { schema: { $ref: '#/components/schemas/Case' } } }
        default: { $ref: '#/components/responses/Error' }

  /case-deltas:
    get:
      operationId: listCaseDeltas
      parameters:
        - name: ids
          in: query
          required: true
          x-go-name: IDs
          description: Case ids separated by commas. One that is unknown or outside the user's scope is left out.
          explode: false
          schema: { type: array, minItems: 1, maxItems: 30, items: { $ref: '#/components/schemas/Id' } }
        - name: writeCounts
          in: query
          required: true
          description: The `writeCount` of the client's copy of each case, or 0 for the whole case.
          explode: false
          schema: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/WriteCount' } }
        - name: includesDetails
          in: query
          description: True returns `details` even if no write has changed them. A name or another case may have.
          schema: { type: boolean, x-go-type-skip-optional-pointer: true }
      responses:
        '200':
          description: What was written to each case after the client's copy.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseDeltaList' } } }
        default: { $ref: '#/components/responses/Error' }
  /writes:
    post:
      operationId: runWriteBatch
      description: |
        Runs writes in order, each in a transaction of its own and as its own route would. A refusal does not stop the
        next write. The batch ends early after a 5xx, after a refusal with `serverCopy`, or after 5 seconds.
      requestBody:
        required: true
        description: As `application/gzip`, it is the same JSON, compressed.
        content:
          application/json: { schema: { $ref: '#/components/schemas/WriteBatch' } }
          application/gzip: { schema: { type: string, format: binary } }
      responses:
        '200':
          description: The result of each write that ran.
          content: { application/json: { schema: { $ref: '#/components/schemas/WriteBatchResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /cases/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    get:
      operationId: getCase
      responses:
        '200':
          description: The case.
          content: { application/json: { schema: { $ref: '#/components/schemas/Case' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: editCase
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CaseEdit' } } }
      responses:
        '200':
          description: The edited case.
          content: { application/json: { schema: { $ref: '#/components/schemas/Case' } } }
        default: { $ref: '#/components/responses/Error' }

  /cases/{id}/transition:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: transitionCase
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Transition' } } }
      responses:
        '200':
          description: The case after the transition.
          content: { application/json: { schema: { $ref: '#/components/schemas/Case' } } }
        default: { $ref: '#/components/responses/Error' }

  /cases/{id}/acceptance:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: acceptCase
      description: Tells the dispatcher that the collector has seen the assignment. Leaves `version` as it is.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Acceptance' } } }
      responses:
        '200':
          description: The case. It is unchanged if it was accepted before, or has since been cancelled or reassigned.
          content: { application/json: { schema: { $ref: '#/components/schemas/Case' } } }
        default: { $ref: '#/components/responses/Error' }

  /farms:
    get:
      operationId: listFarms
      description: For every role but the plant operator. Aliases are left out.
      parameters:
        - name: searchText
          in: query
          description: Part of a keeper's name in any of its spellings, a phone number or a registration number. A village, a township or both.
          schema: { type: string, maxLength: 100, pattern: '^[^\x00]*$' }
        - { $ref: '#/components/parameters/ReportScope' }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: Up to 30 farms, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/FarmList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createFarm
      description: For dispatchers. A registration number of another farm is 422 `registration_no_taken`.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewFarm' } } }
      responses:
        '201':
          description: The new farm.
          content: { application/json: { schema: { $ref: '#/components/schemas/Farm' } } }
        default: { $ref: '#/components/responses/Error' }

  /farms/changes:
    get:
      operationId: listFarmChanges
      description: Fills the offline copy that a dispatcher or a collector has of their county's farms, aliases included.
      parameters:
        - name: since
          in: query
          description: An earlier `syncCursor`. Selects the farms written after it. May repeat a farm, never skips one.
          schema: { type: string, pattern: '^[0-9]{1,18}(_[0-9]{1,18})*$' }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: Up to 1,000 farms, without the names of their village and township.
          content: { application/json: { schema: { $ref: '#/components/schemas/FarmChanges' } } }
        default: { $ref: '#/components/responses/Error' }

  /farms/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    get:
      operationId: getFarm
      description: For every role but the plant operator.
      responses:
        '200':
          description: The farm, or for an alias the farm that it was merged into.
          content: { application/json: { schema: { $ref: '#/components/schemas/FarmDetail' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: editFarm
      description: For dispatchers. A stale version, and any edit of an alias, is 409 with `serverFarm`.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FarmEdit' } } }
      responses:
        '200':
          description: The edited farm.
          content: { application/json: { schema: { $ref: '#/components/schemas/Farm' } } }
        default: { $ref: '#/components/responses/Error' }

  /farms/{id}/merge:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: mergeFarm
      description: |
        For dispatchers. The farm becomes an alias of `intoFarmId`, which gains its cases, phones and names, and any value that it
        lacks. Two registered farms are 422 `farms_both_registered`. Two farms that are already one stay as they are.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FarmMerge' } } }
      responses:
        '200':
          description: The farm that remains.
          content: { application/json: { schema: { $ref: '#/components/schemas/Farm' } } }
        default: { $ref: '#/components/responses/Error' }

  /farms/{id}/export:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    get:
      operationId: exportFarm
      description: For dispatchers and supervisors.
      parameters:
        - { name: language, in: query, description: Defaults to `en`., schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: A workbook with the farm, its totals by species and a ledger of one row per case.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }

  /inspections:
    post:
      operationId: createInspection
      description: A case that has one gets 422 `inspection_exists` with `serverCopy`.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewInspection' } } }
      responses:
        '201':
          description: The new inspection.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/Error' }

  /inspections/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    patch:
      operationId: editInspection
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InspectionEdit' } } }
      responses:
        '200':
          description: The edited inspection, or a late copy with an id of its own if the case was closed or reassigned.
          content: { application/json: { schema: { $ref: '#/components/schemas/Inspection' } } }
        default: { $ref: '#/components/responses/Error' }

  /eartags:
    post:
      operationId: createEarTag
      description: |
        A tag of another non-cancelled case is refused with `tag_duplicate` and logged as an anomaly. These are refused and
        not logged: `tag_is_case_code`, a case's code or number; `tag_is_range`, such as B0001-B0040; `tag_digit_count`, a
        national number without exactly 15 digits; `tag_near_duplicate`, another case's number with a digit added or dropped;
        `tag_limit_reached`, a new number on a case that has 20,000.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewEarTag' } } }
      responses:
        '201':
          description: The new tag, or the existing one when the case already has this number.
          content: { application/json: { schema: { $ref: '#/components/schemas/EarTag' } } }
        default: { $ref: '#/components/responses/Error' }

  /eartags/range:
    post:
      operationId: createEarTagRun
      description: |
        Adds a spare tag for each number from the first to the last, at most 1,000, except those that the case has. If another
        case holds one, the whole run is refused with `tag_duplicate`, which names the first such `tagNo` and logs it.
        The nth tag, from 1, has the run's `id` with n XORed into its second group of digits, so a phone can void it offline.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewEarTagRun' } } }
      responses:
        '201':
          description: The run.
          content: { application/json: { schema: { $ref: '#/components/schemas/EarTagRun' } } }
        default: { $ref: '#/components/responses/Error' }

  /eartags/refusals:
    post:
      operationId: logRefusedTag
      description: Reports a tag that the phone refused offline. It logs `tag_duplicate` if another case holds the number now, and never adds the tag.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewTagRefusal' } } }
      responses:
        '201':
          description: The refusal.
          content: { application/json: { schema: { $ref: '#/components/schemas/TagRefusal' } } }
        default: { $ref: '#/components/responses/Error' }

  /eartags/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    patch:
      operationId: voidEarTag
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Voiding' } } }
      responses:
        '200':
          description: The voided tag, whose number is free again. Unchanged if the case was disposed or reassigned, and then kept as a late revision.
          content: { application/json: { schema: { $ref: '#/components/schemas/EarTag' } } }
        default: { $ref: '#/components/responses/Error' }

  /disinfections:
    post:
      operationId: createDisinfection
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewDisinfection' } } }
      responses:
        '201':
          description: The new disinfection record.
          content: { application/json: { schema: { $ref: '#/components/schemas/Disinfection' } } }
        default: { $ref: '#/components/responses/Error' }

  /disinfections/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    patch:
      operationId: editDisinfection
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DisinfectionEdit' } } }
      responses:
        '200':
          description: The edited disinfection record, or a late copy with an id of its own if the case was closed or reassigned.
          content: { application/json: { schema: { $ref: '#/components/schemas/Disinfection' } } }
        default: { $ref: '#/components/responses/Error' }

  /photos:
    post:
      operationId: createPhoto
      description: |
        For a collector or an operator; any other role gets 403 before the body is read. The response means that the file
        is stored and is not truncated. Its pixels are decoded later, which can raise `photo_unreadable` or `photo_reuse`.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/NewPhoto' } } }
      responses:
        '201':
          description: The new photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Error' }

  /photos/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    get:
      operationId: getPhotoImage
      description: The thumbnail of a file that does not decode is 422 `invalid_image`.
      parameters:
        - { name: size, in: query, schema: { $ref: '#/components/schemas/PhotoSize' } }
      responses:
        '200':
          description: The file as uploaded, or an upright JPEG thumbnail.
          content:
            image/jpeg: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: voidPhoto
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Voiding' } } }
      responses:
        '200':
          description: The voided photo. Unchanged if the case was disposed or reassigned, and then kept as a late revision.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Error' }

  /receipts:
    post:
      operationId: createReceipt
      description: Moves a delivered case to disposed. A receipt is final.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewReceipt' } } }
      responses:
        '201':
          description: The new receipt.
          content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
        default: { $ref: '#/components/responses/Error' }

  /tracks:
    post:
      operationId: uploadTrack
      description: |
        For a collector who drives the vehicle, or was assigned it on a case in the last 30 days; otherwise 403.
        A bad point is counted in `rejectedCount` and never refuses the batch. Sending a batch again is harmless.
        Over 5,000 points is 422 `invalid_field`, and a body over 2 MiB is 413.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrackBatch' } } }
      responses:
        '200':
          description: The batch is acknowledged, and the phone can drop all of it.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackBatchResult' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getTrack
      description: Not for plant operators. A range over 7 days is 422 `range_too_long`.
      parameters:
        - { name: vehicleId, in: query, required: true, schema: { $ref: '#/components/schemas/Key' } }
        - { name: from, in: query, required: true, description: Inclusive., schema: { $ref: '#/components/schemas/Time' } }
        - { name: to, in: query, required: true, description: Inclusive., schema: { $ref: '#/components/schemas/Time' } }
      responses:
        '200':
          description: The track. Its lists are empty when the vehicle sent no point in the range.
          content: { application/json: { schema: { $ref: '#/components/schemas/Track' } } }
        default: { $ref: '#/components/responses/Error' }

  /trace:
    get:
      operationId: traceCases
      description: |
        Needs at least one parameter, and returns the cases that match any of them, so text of unknown kind
        can be sent as both `tag` and `caseNo`. Text that cannot be a tag or a case number matches nothing.
      parameters:
        - name: tag
          in: query
          description: An ear tag in any spelling, or its last 4 or more characters. Voided, late and cancelled holders match too.
          schema: { $ref: '#/components/schemas/TagText' }
        - name: caseNo
          in: query
          description: A whole case number, with any or no separators.
          schema: { type: string, maxLength: 500 }
        - { name: caseId, in: query, description: The content of a scanned case code., schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: Up to 20 matching cases in the user's scope, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/TraceList' } } }
        default: { $ref: '#/components/responses/Error' }

  /reports:
    get:
      operationId: getReport
      description: |
        For dispatchers and supervisors. A range over 1,830 days is 422 `range_too_long`.
        Reports and exports wait in a queue, and get 503 after a minute in it.
        `GET /cases` with the same `scope`, `from` and `to`, and a row's key, lists the cases behind that row.
      parameters:
        - { $ref: '#/components/parameters/ReportScope' }
        - { $ref: '#/components/parameters/ReportFrom' }
        - { $ref: '#/components/parameters/ReportTo' }
      responses:
        '200':
          description: The report.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }

  /reports/export:
    get:
      operationId: exportReport
      description: For dispatchers and supervisors. More cases than the report's `exportRowLimit` is 422 `export_too_large`.
      parameters:
        - { $ref: '#/components/parameters/ReportScope' }
        - { $ref: '#/components/parameters/ReportFrom' }
        - { $ref: '#/components/parameters/ReportTo' }
        - { name: language, in: query, description: Defaults to `en`., schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: A workbook with the summary and a ledger of one row per case.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }

  /anomalies:
    get:
      operationId: listAnomalies
      description: For dispatchers and supervisors.
      parameters:
        - { $ref: '#/components/parameters/ReportScope' }
        - name: from
          in: query
          description: The first business day on which an anomaly's case was created, as in a report.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: The last business day on which an anomaly's case was created.
          schema: { type: string, format: date }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/AnomalyType' } }
        - { name: severity, in: query, schema: { $ref: '#/components/schemas/AnomalySeverity' } }
        - { name: state, in: query, schema: { $ref: '#/components/schemas/AnomalyState' } }
        - { name: caseId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: Up to 30 anomalies, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AnomalyList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: flagCase
      description: A supervisor raises a `manual_flag` on a case of any status. Leaves `version` as it is.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewFlag' } } }
      responses:
        '201':
          description: The case with its new anomaly.
          content: { application/json: { schema: { $ref: '#/components/schemas/Case' } } }
        default: { $ref: '#/components/responses/Error' }

  /anomalies/queue:
    get:
      operationId: getAnomalyQueue
      description: For supervisors. The open causes that this one may resolve, without notes.
      responses:
        '200':
          description: The 30 most urgent causes. Among those of one urgency, the oldest is first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AnomalyQueue' } } }
        default: { $ref: '#/components/responses/Error' }

  /anomalies/{id}/resolution:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: resolveAnomaly
      description: |
        For supervisors. It also resolves the other anomalies of the same cause in the user's scope, and leaves `version` as it is.
        A flag from a higher level is 403. A supervisor of a higher level than the resolver overturns a resolution by posting
        another. Any other second resolution is 422 `already_resolved`.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewResolution' } } }
      responses:
        '200':
          description: The case with its resolved anomaly.
          content: { application/json: { schema: { $ref: '#/components/schemas/Case' } } }
        default: { $ref: '#/components/responses/Error' }

  /events:
    get:
      operationId: streamEvents
      description: |
        A WebSocket. The client's first message is `{"token": "..."}`; the server then sends `LiveEvent` messages.
        With `"acceptsDeltas": true` beside the token, an event that has a `caseDelta` is a binary message of gzipped JSON.
        The server closes with code 4401 when the token is refused or its session ends.
      security: []
      responses:
        '101':
          description: The socket is open.
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveEvent' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    RecordId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeat of a successful write by the same user with the same key returns the first response. Other values get 422 `idempotency_key_reused`.
      schema: { $ref: '#/components/schemas/Key' }
    ReportScope:
      name: scope
      in: query
      description: A region id of any level in the user's subtree. Defaults to the user's region.
      schema: { $ref: '#/components/schemas/Key' }
    ReportFrom:
      name: from
      in: query
      required: true
      description: The first business day of creation.
      schema: { type: string, format: date }
    ReportTo:
      name: to
      in: query
      required: true
      description: The last business day of creation.
      schema: { type: string, format: date }

  responses:
    Error:
      description: The request failed.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }

  schemas:
    # Values
    Id: { type: string, format: uuid, description: The id of a case or record. The app creates it. }
    Key: { type: string, pattern: '^[A-Za-z0-9_.:-]{1,64}$' }
    Time: { type: string, format: date-time }
    SentAt:
      type: string
      format: date-time
      description: The time that the phone sent. Present only when the server replaced it, as it does one in the future or over 30 days old.
    ReceivedAt:
      type: string
      format: date-time
      description: When the server received the record. Present only when that was over an hour after the record's time.
    SchemaVersion:
      type: integer
      description: Rises with each migration of the database. A copy of a case with a lower one may lack fields.
    WriteCount: { type: integer, format: int64, x-go-type: int, minimum: 0, maximum: 9007199254740991 }
    Version: { type: integer, minimum: 0, maximum: 1000000 }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    HeadCount: { type: integer, minimum: 1, maximum: 100000 }
    WeightKg: { type: number, format: double, minimum: 0.1, maximum: 100000, description: Stored to two decimals. }
    AreaM2: { type: number, format: double, minimum: 0.1, maximum: 100000, description: Stored to two decimals. }
    # No NUL, and not only white space. Go's \s is ASCII, so the other spaces, such as the full-width one, are listed.
    ShortText:
      type: string
      maxLength: 60
      pattern: '^[^\x00]*[^\x00\s\v\u0085\u00A0\u1680\u2000-\u200A\u2028\u2029\u202F\u205F\u3000][^\x00]*$'
    Reason:
      type: string
      maxLength: 500
      pattern: '^[^\x00]*[^\x00\s\v\u0085\u00A0\u1680\u2000-\u200A\u2028\u2029\u202F\u205F\u3000][^\x00]*$'
    OptionalText: { type: string, maxLength: 60, pattern: '^[^\x00]*$', description: Blank text stands for no value. }
    Notes: { type: string, maxLength: 500, pattern: '^[^\x00]*$' }
    Phone:
      type: string
      maxLength: 40
      description: |
        A mobile, landline or hotline number in any ordinary spelling. Stored as its digits, and a landline's extension
        after a comma: `07136221234,801`. A landline should have its area code, and is accepted without one.
    TagText: { type: string, maxLength: 500, description: A typed or scanned ear tag. Stored in its normal form. }
    IsLate:
      type: boolean
      description: |
        The record is history and counts in no rule: it arrived after its case was cancelled, disposed or reassigned,
        a follow-up took it over, or a returning collector's record replaced it.
      x-go-type-skip-optional-pointer: true
    IsEpidemicSuspected:
      type: boolean
      description: False when absent. A case is suspected when its own value or that of its `inspection` is true.
      x-go-type-skip-optional-pointer: true
      x-omitempty: false
    IsBroughtInByKeeper:
      type: boolean
      description: |
        The keeper took the animals to the plant, so the case's site may be there. False when absent. Only a dispatcher
        may change it, and a follow-up has its original's value.
      x-go-type-skip-optional-pointer: true
      x-omitempty: false
    Role: { type: string, enum: [collector, dispatcher, plant, supervisor] }
    RegionLevel: { type: string, enum: [province, city, county, township, village] }
    Species: { type: string, enum: [pig, cattle, sheep, poultry, other] }
    CaseStatus: { type: string, enum: [new, assigned, on_site, collected, delivered, disposed, cancelled] }
    CaseOrigin:
      type: string
      description: |
        `farm` when absent. A `cull` was ordered on a farm. An `ownerless` case has no farm: its `reporterPhone` is a finder's or
        a hotline's, and its `reporterName` may be empty. Every other case needs a name. It cannot change after Collect.
      enum: [farm, ownerless, cull]
    FarmKind: { type: string, enum: [household, commercial] }
    TagMethod: { type: string, enum: [scan, manual] }
    PhotoKind: { type: string, enum: [carcass, site, tag, disinfection, receipt, signature] }
    PhotoSize: { type: string, enum: [original, thumbnail] }
    DisinfectionPlace: { type: string, enum: [site, vehicle, plant] }
    DisinfectionMethod: { type: string, enum: [spray, lime, other] }
    DisposalMethod: { type: string, enum: [rendering, incineration, burial] }
    AnomalyType:
      type: string
      enum:
        [weight_gap, tag_duplicate, head_gap, route_gap, late_delivery, manual_flag, tag_mismatch, edited_after_collection,
         cancelled_after_inspection, photo_reuse, mock_location, implausible_weight, duplicate_collection,
         site_unconfirmed, plant_unconfirmed, unexplained_stop, time_conflict, conflict_of_interest, species_mismatch,
         tag_similar, uncollected_load, photo_unreadable, size_class_mismatch, unissued_tag]
    AnomalyCause:
      type: string
      description: |
        Which rule of its type an anomaly broke, and the figures that it then has.

        site_unconfirmed:
        - `no_position`: none.
        - `evidence_elsewhere`: `observations` (the site, the record) and `distanceM`.
        - `track_elsewhere`: `observations` (the site, the track's nearest point), `distanceM` and `vehiclePlate`.
        - `no_stop`: `observations` (the site) and `vehiclePlate`.
        - `at_plant`: `observations` (the site, the plant), `distanceM` and `plantName`.
        - `far_from_pin`: `observations` (the site, the pin) and `distanceM`.

        time_conflict:
        - `out_of_order`: `observations` (the step that must be first, the one dated before it) and `durationMinutes`.
        - `too_fast`: `observations` (from, to), `distanceM` and `durationMinutes`.
        - `time_replaced`: `observations` (the step as stored, the same step as sent) and `durationMinutes`.
        - `two_places`: `observations` (the track, the other position) and `distanceM`.

        species_mismatch:
        - `tag_species`: `species` and `tagNos`.
        - `untagged_species`: `species`, `reportedSpecies` and `inspectedHead`.

        uncollected_load:
        - `not_collected`: `inspectedHead` and `inspectedWeightKg`.
        - `fewer_collected`: `staffName`, `inspectedHead`, `inspectedWeightKg` and `collectedHead`.
      enum:
        [no_position, evidence_elsewhere, track_elsewhere, no_stop, at_plant, far_from_pin, out_of_order, too_fast,
         time_replaced, two_places, tag_species, untagged_species, not_collected, fewer_collected]
    CheckedStep:
      type: string
      enum:
        [call, pin, arrival, inspection, carcass_photo, site_photo, ear_tag, disinfection, collection, track, other_case,
         approved_place, plant, delivery, disposal]
    EditedField:
      type: string
      description: The last three have no values. They mean that the case has lost that evidence.
      enum: [species, head, weightKg, groups, earTags, reporterName, reporterPhone, carcassPhoto, sitePhoto, siteDisinfection]
    MockedStep: { type: string, enum: [arrival, trip] }
    Verification:
      type: string
      description: |
        Only a disposed case has one: `rejected` with a rejected anomaly, else `review` with an open one, else `pending` while
        a check or a photo job has yet to run, else `verified`. An open note does not count. For a collector or an operator,
        no flag counts.
      enum: [verified, pending, review, rejected]
    AnomalySeverity: { type: string, description: 'A `note` is the `route_gap` of a distant arrival. No supervisor has to resolve it.', enum: [alarm, note] }
    Outcome: { type: string, description: A rejected anomaly takes its case out of the verified quantities., enum: [cleared, rejected] }
    Urgency:
      type: string
      description: Most urgent first. `not_at_plant` is a case that is not yet delivered, or was cancelled after its inspection.
      enum: [not_at_plant, flagged, routine]
    AnomalyState: { type: string, enum: [open, resolved] }
    VehicleStatus:
      type: string
      description: Offline when the newest point is over 5 minutes old or there is none. Otherwise moving from 5 km/h.
      enum: [moving, idle, offline]
    StopKind: { type: string, enum: [case, plant, other] }
    TrendBucket: { type: string, description: 'Day up to 31 days, week (from Monday) up to 182, else month.', enum: [day, week, month] }
    Language: { type: string, enum: [en, zh] }
    RecordType: { type: string, enum: [case, inspection, ear_tag, photo, disinfection] }
    CollectRequirement: { type: string, enum: [arrival, inspection, carcass_photo, site_photo, ear_tags, site_disinfection] }

    # Errors
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - invalid_field
        - request_too_large
        - unauthenticated
        - wrong_password
        - password_change_required
        - account_not_enabled
        - too_many_attempts
        - too_many_requests
        - forbidden
        - not_found
        - stale_version
        - id_already_used
        - idempotency_key_reused
        - invalid_transition
        - case_closed
        - reason_required
        - collect_requirements_missing
        - inspection_exists
        - tag_duplicate
        - tag_near_duplicate
        - tag_digit_count
        - tag_is_case_code
        - tag_is_range
        - tag_limit_reached
        - invalid_image
        - photo_in_use
        - range_too_long
        - export_too_large
        - already_resolved
        - registration_no_taken
        - farms_both_registered
        - internal_error
        - service_unavailable
    Problem:
      type: object
      description: RFC 9457 problem details. The app translates `code`.
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
        field: { type: string, description: The request field at fault., x-go-type-skip-optional-pointer: true }
        serverCopy: { $ref: '#/components/schemas/Case' }
        serverFarm: { $ref: '#/components/schemas/Farm' }
        missingRequirements:
          type: array
          items: { $ref: '#/components/schemas/CollectRequirement' }
          x-go-type-skip-optional-pointer: true
        otherCaseNo: { type: string, description: The case that holds a duplicate or near-duplicate tag. Absent outside the user's scope. }
        tagNo: { type: string, description: The tag for which a run is refused., x-go-type-skip-optional-pointer: true }
        digitCount: { type: integer, description: The number of digits that `tag_digit_count` found., x-go-type-skip-optional-pointer: true }
        isAfterRestore:
          type: boolean
          description: True on `unauthenticated` when the token was issued before the database was last restored.
          x-go-type-skip-optional-pointer: true

    # Accounts
    Credentials:
      type: object
      additionalProperties: false
      required: [username, password]
      properties:
        username: { $ref: '#/components/schemas/ShortText' }
        password: { type: string, minLength: 1, maxLength: 200 }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
        deviceToken: { $ref: '#/components/schemas/DeviceToken' }
    DeviceToken:
      type: string
      maxLength: 100
      description: |
        Names a phone and grants no access. The phone keeps the one of its last sign-in, whoever the user was, and sends
        it with the next. Wrong passwords from elsewhere then do not lock a user who has signed in on that phone before.
      x-go-type-skip-optional-pointer: true
    PasswordChange:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    NewPassword: { type: string, minLength: 8, maxLength: 72, description: 'At most 72 bytes in UTF-8, and not the current password.' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        epoch: { type: integer, format: int64, description: 0 until the database is first restored. Each restore gives it a new value. }
        deviceToken: { $ref: '#/components/schemas/DeviceToken' }
    User:
      type: object
      required: [id, username, name, phone, role, regionId, active, regionPath]
      properties:
        id: { type: string }
        username: { type: string }
        name: { type: string }
        phone: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        regionId: { type: string }
        plantId: { type: string }
        active: { type: boolean }
        regionPath:
          type: array
          description: From the province down to the user's region.
          items: { $ref: '#/components/schemas/Region' }
    Person:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }

    # Reference data
    Settings:
      type: object
      required: [tileUrlTemplates, tileAttribution]
      properties:
        tileUrlTemplates:
          type: array
          description: Leaflet URL templates, bottom layer first. `{s}` is a digit from 0 to 7.
          items: { type: string }
        tileAttribution: { type: string }
    RegionName:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }
        pinyinName: { type: string }
    Region:
      type: object
      required: [id, code, name, level]
      properties:
        id: { type: string }
        code: { type: string }
        name: { type: string }
        pinyinName: { type: string }
        level: { $ref: '#/components/schemas/RegionLevel' }
        parentId: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isRetired:
          type: boolean
          description: The region was retired, merged or moved. It keeps its cases, and is not offered for new ones.
          x-go-type-skip-optional-pointer: true
    RegionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Region' } }
    Vehicle:
      type: object
      description: The newest point's fields are absent when the vehicle has sent none, and for a plant operator.
      required: [id, plate, countyId, status, currentCases]
      properties:
        id: { type: string }
        plate: { type: string }
        countyId: { type: string }
        driverUserId: { type: string, description: The registered driver. }
        driverName: { type: string, description: 'The collector of the newest current case, one that is past Arrive first. Without a case, the registered driver.' }
        driverPhone: { type: string }
        status: { $ref: '#/components/schemas/VehicleStatus' }
        lastLat: { $ref: '#/components/schemas/Latitude' }
        lastLng: { $ref: '#/components/schemas/Longitude' }
        lastSeenAt: { $ref: '#/components/schemas/Time' }
        speedKmh: { type: number, format: double }
        headingDegrees: { type: number, format: double, description: Clockwise from north. Absent when the point had none. }
        currentCases:
          type: array
          description: The cases that are assigned, on site or collected, newest first.
          items: { $ref: '#/components/schemas/VehicleCase' }
    VehicleCase:
      type: object
      description: |
        Species and head are the inspected ones, or the reported ones until there is an inspection.
        `isEpidemicSuspected` is true when the report's or the inspection's is.
      required: [id, caseNo, status, village, species, head, lat, lng]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseNo: { type: string }
        status: { $ref: '#/components/schemas/CaseStatus' }
        village: { $ref: '#/components/schemas/RegionName' }
        township: { $ref: '#/components/schemas/RegionName' }
        species: { $ref: '#/components/schemas/Species' }
        head: { type: integer }
        isEpidemicSuspected: { $ref: '#/components/schemas/IsEpidemicSuspected' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    VehicleList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
    Collector:
      type: object
      required: [id, name, phone, countyId]
      properties:
        id: { type: string }
        name: { type: string }
        phone: { type: string }
        countyId: { type: string }
    CollectorList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Collector' } }
    Dispatcher:
      type: object
      required: [id, name, phone]
      properties:
        id: { type: string }
        name: { type: string }
        phone: { type: string }
    DispatcherList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Dispatcher' } }
    Plant:
      type: object
      required: [id, name, countyIds, lat, lng]
      properties:
        id: { type: string }
        name: { type: string }
        countyIds: { type: array, items: { type: string } }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    PlantList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Plant' } }

    SpareTagRange:
      type: object
      required: [firstTagNo, lastTagNo, collectorId]
      properties:
        firstTagNo: { type: string }
        lastTagNo: { type: string }
        collectorId: { type: string }
    SpareTagRangeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SpareTagRange' } }
    SizeClassName:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }
        englishName: { type: string }
    SizeClass:
      description: Runs from `minWeightKg` per head up to `maxWeightKg`, where the next class can begin.
      allOf:
        - { $ref: '#/components/schemas/SizeClassName' }
        - type: object
          required: [species, minWeightKg]
          properties:
            species: { $ref: '#/components/schemas/Species' }
            minWeightKg: { type: number, format: double }
            maxWeightKg: { type: number, format: double, description: Absent for no upper limit. }
    SizeClassList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SizeClass' } }

    # Live updates
    LiveEventType:
      type: string
      description: |
        `ready`: from now on no change is missed, so fetch those since the last `syncCursor`.
        `case_changed`: a case in the user's scope was written. Without `caseDelta`, fetch the changes as after `ready`.
        A session gets none for the case whose delta its batch returns. `heartbeat`: sent after 2 seconds without another message.
      enum: [ready, case_changed, heartbeat]
    LiveEvent:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
        caseId: { $ref: '#/components/schemas/Id' }
        caseDelta: { $ref: '#/components/schemas/CaseDelta' }

    # Sync
    CaseStamp:
      type: object
      description: Names one state of a case.
      additionalProperties: false
      required: [id, writeCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        writeCount: { $ref: '#/components/schemas/WriteCount' }
    CaseDelta:
      type: object
      description: |
        What was written to a case after `baseWriteCount`. It applies to a copy of the same `schemaVersion` whose `writeCount`
        is at least that, and with 0 it needs no copy. A record replaces the one with its id, and none is ever removed.
        `details` is the case with those five lists empty, and is absent when only they have changed.
      required: [id, baseWriteCount, writeCount, schemaVersion]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        baseWriteCount: { $ref: '#/components/schemas/WriteCount' }
        writeCount: { $ref: '#/components/schemas/WriteCount' }
        schemaVersion: { $ref: '#/components/schemas/SchemaVersion' }
        details: { $ref: '#/components/schemas/Case' }
        events: { type: array, items: { $ref: '#/components/schemas/CaseEvent' }, x-go-type-skip-optional-pointer: true }
        earTags: { type: array, items: { $ref: '#/components/schemas/EarTag' }, x-go-type-skip-optional-pointer: true }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' }, x-go-type-skip-optional-pointer: true }
        disinfections: { type: array, items: { $ref: '#/components/schemas/Disinfection' }, x-go-type-skip-optional-pointer: true }
        revisions: { type: array, items: { $ref: '#/components/schemas/Revision' }, x-go-type-skip-optional-pointer: true }
    CaseDeltaList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CaseDelta' } }
    WriteBatch:
      type: object
      description: With `case`, the result has that case's delta from the given `writeCount`.
      additionalProperties: false
      required: [writes]
      properties:
        writes: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/BatchedWrite' } }
        case: { $ref: '#/components/schemas/CaseStamp' }
    BatchedWrite:
      type: object
      additionalProperties: false
      required: [route, idempotencyKey, body]
      properties:
        route:
          type: string
          description: The method and path of any route that takes an `Idempotency-Key` and JSON.
          example: POST /eartags
          maxLength: 200
          pattern: '^(POST|PATCH) (/[A-Za-z0-9-]+)+$'
        idempotencyKey: { $ref: '#/components/schemas/Key' }
        body: { type: object, additionalProperties: true, x-go-type: json.RawMessage }
    WriteBatchResult:
      type: object
      required: [results]
      properties:
        results:
          type: array
          description: In the order of `writes`. A write without a result has not run.
          minItems: 1
          items: { $ref: '#/components/schemas/WriteResult' }
        caseDelta: { $ref: '#/components/schemas/CaseDelta' }
    WriteResult:
      type: object
      description: Has either `record` or `problem`.
      properties:
        record: { $ref: '#/components/schemas/WrittenRecord' }
        problem: { $ref: '#/components/schemas/Problem' }
    WrittenRecord:
      type: object
      description: The `id` and `version` in the response of the write's own route. A repeat of its key returns only these.
      required: [id]
      properties:
        id: { type: string }
        version: { type: integer }

    # Cases
    CaseLink:
      type: object
      required: [id, caseNo]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseNo: { type: string }
        createdBy: { type: string }
    VisitCase:
      type: object
      required: [id, caseNo, species, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseNo: { type: string }
        species: { $ref: '#/components/schemas/Species' }
        status: { $ref: '#/components/schemas/CaseStatus' }
    Case:
      type: object
      required:
        [id, caseNo, countyId, regionId, village, lat, lng, reporterName, reporterPhone, sourceCallPhone,
         sourceCallAt, species, reportedHead, estimatedWeightKg, status, createdBy, createdAt, updatedAt, version,
         writeCount, events, lateInspections, earTags, photos, disinfections, anomalies, revisions]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseNo: { type: string, example: 421182-20270110-003 }
        countyId: { type: string }
        regionId: { type: string, description: The village. }
        village: { $ref: '#/components/schemas/RegionName' }
        township: { $ref: '#/components/schemas/RegionName' }
        farmId: { $ref: '#/components/schemas/Id' }
        origin: { $ref: '#/components/schemas/CaseOrigin' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        reporterName: { type: string }
        reporterPhone: { type: string }
        sourceCallPhone: { type: string }
        sourceCallAt: { $ref: '#/components/schemas/Time' }
        sourceCallSentAt: { $ref: '#/components/schemas/SentAt' }
        species: { $ref: '#/components/schemas/Species' }
        reportedHead: { type: integer }
        estimatedWeightKg: { $ref: '#/components/schemas/WeightKg' }
        isEpidemicSuspected: { $ref: '#/components/schemas/IsEpidemicSuspected' }
        isBroughtInByKeeper: { $ref: '#/components/schemas/IsBroughtInByKeeper' }
        status: { $ref: '#/components/schemas/CaseStatus' }
        collectorId: { type: string }
        collectorName: { type: string }
        vehicleId: { type: string }
        vehiclePlate: { type: string }
        plantId: { type: string }
        plantName: { type: string }
        acceptedAt: { $ref: '#/components/schemas/Time' }
        acceptanceSentAt: { $ref: '#/components/schemas/SentAt' }
        cancelReason: { type: string }
        originalCase: { $ref: '#/components/schemas/CaseLink' }
        visitCaseId: { type: string, format: uuid, description: 'For another species of a visit, the first case of that visit.' }
        visitCases:
          type: array
          description: The other cases of the same visit. Absent when there is none.
          items: { $ref: '#/components/schemas/VisitCase' }
          x-go-type-skip-optional-pointer: true
        followUpCase: { $ref: '#/components/schemas/CaseLink' }
        followUpCases:
          type: array
          description: Oldest first. `followUpCase` is the first.
          items: { $ref: '#/components/schemas/CaseLink' }
        createdBy: { type: string }
        createdAt: { $ref: '#/components/schemas/Time' }
        updatedAt: { $ref: '#/components/schemas/Time' }
        version: { type: integer, description: 'Raised by an edit, an assignment or a transition.' }
        writeCount: { type: integer, format: int64, x-go-type: int, description: 'Raised by every write to the case or its records, and by a restore. The higher copy is the newer.' }
        schemaVersion: { $ref: '#/components/schemas/SchemaVersion' }
        events: { type: array, items: { $ref: '#/components/schemas/CaseEvent' } }
        inspection: { $ref: '#/components/schemas/Inspection' }
        lateInspections: { type: array, items: { $ref: '#/components/schemas/Inspection' } }
        earTags: { type: array, items: { $ref: '#/components/schemas/EarTag' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        disinfections: { type: array, items: { $ref: '#/components/schemas/Disinfection' } }
        receipt: { $ref: '#/components/schemas/Receipt' }
        verification: { $ref: '#/components/schemas/Verification' }
        anomalies: { type: array, items: { $ref: '#/components/schemas/Anomaly' } }
        revisions: { type: array, items: { $ref: '#/components/schemas/Revision' } }
    CaseList:
      type: object
      required: [items, syncCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Case' } }
        nextCursor: { type: string }
        stamps: { type: array, items: { $ref: '#/components/schemas/CaseStamp' }, x-go-type-skip-optional-pointer: true }
        syncCursor: { type: string, description: Pass the first page's value as the next `since`. }
        schemaVersion: { $ref: '#/components/schemas/SchemaVersion' }
        statusCounts:
          type: object
          description: Cases per status under every filter but `status`. Absent with `cursor` or `since`.
          additionalProperties: { type: integer }
    NewCase:
      type: object
      description: |
        With `originalCaseId`, a follow-up by a collector from whom that case was taken by a cancellation or a reassignment.
        It takes over their evidence and tag reservations. A second one needs evidence that no follow-up has taken.
        With `visitCaseId` instead, another species at a site where this collector has had that case. It gets copies of their site
        photos and site disinfections, and the collector then sends the same arrival for it.

        Without a `farmId` of its county, the case joins the farm with its `reporterPhone` and village, or creates one.
      additionalProperties: false
      required:
        [id, regionId, lat, lng, reporterPhone, sourceCallPhone, sourceCallAt, species, reportedHead,
         estimatedWeightKg, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        regionId: { $ref: '#/components/schemas/Key' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        reporterName: { $ref: '#/components/schemas/OptionalText' }
        reporterPhone: { $ref: '#/components/schemas/Phone' }
        sourceCallPhone: { $ref: '#/components/schemas/Phone' }
        sourceCallAt: { $ref: '#/components/schemas/Time' }
        species: { $ref: '#/components/schemas/Species' }
        reportedHead: { $ref: '#/components/schemas/HeadCount' }
        estimatedWeightKg: { $ref: '#/components/schemas/WeightKg' }
        isEpidemicSuspected: { $ref: '#/components/schemas/IsEpidemicSuspected' }
        isBroughtInByKeeper: { $ref: '#/components/schemas/IsBroughtInByKeeper' }
        createdAt: { $ref: '#/components/schemas/Time' }
        originalCaseId: { $ref: '#/components/schemas/Id' }
        visitCaseId: { $ref: '#/components/schemas/Id' }
        farmId: { $ref: '#/components/schemas/Id' }
        origin: { $ref: '#/components/schemas/CaseOrigin' }
    Acceptance:
      type: object
      additionalProperties: false
      required: [at]
      properties:
        at: { $ref: '#/components/schemas/Time' }
    CaseEdit:
      type: object
      additionalProperties: false
      required: [version]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        regionId: { $ref: '#/components/schemas/Key' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        reporterName: { $ref: '#/components/schemas/OptionalText' }
        reporterPhone: { $ref: '#/components/schemas/Phone' }
        sourceCallPhone: { $ref: '#/components/schemas/Phone' }
        sourceCallAt: { $ref: '#/components/schemas/Time' }
        species: { $ref: '#/components/schemas/Species' }
        reportedHead: { $ref: '#/components/schemas/HeadCount' }
        estimatedWeightKg: { $ref: '#/components/schemas/WeightKg' }
        isEpidemicSuspected: { type: boolean }
        isBroughtInByKeeper: { type: boolean, description: Only a dispatcher may change it. }
        origin: { $ref: '#/components/schemas/CaseOrigin' }
    Transition:
      type: object
      description: |
        A dispatcher reassigns by sending the case's current status as `toStatus`, with a `reason`.
        A new collector on an on-site case arrives by sending `on_site` as `toStatus`.
        `seenPin` and `seenVehicleId` are what the user saw. Each applies if the case ever had it, and otherwise the current one does.
        Only a receipt moves a case to disposed.
      additionalProperties: false
      required: [version, toStatus, at]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        toStatus: { $ref: '#/components/schemas/CaseStatus' }
        at: { $ref: '#/components/schemas/Time' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isMocked: { type: boolean }
        reason: { $ref: '#/components/schemas/Reason' }
        collectorId: { $ref: '#/components/schemas/Key' }
        vehicleId: { $ref: '#/components/schemas/Key' }
        plantId: { $ref: '#/components/schemas/Key' }
        seenPin: { $ref: '#/components/schemas/Position' }
        seenVehicleId: { $ref: '#/components/schemas/Key' }
    CaseEvent:
      type: object
      description: A status change. When both statuses are the same, a reassignment if it has `collectorId`, and otherwise a new collector's arrival.
      required: [id, toStatus, by, at]
      properties:
        id: { type: string }
        fromStatus: { $ref: '#/components/schemas/CaseStatus' }
        toStatus: { $ref: '#/components/schemas/CaseStatus' }
        by: { $ref: '#/components/schemas/Person' }
        at: { $ref: '#/components/schemas/Time' }
        sentAt: { $ref: '#/components/schemas/SentAt' }
        receivedAt: { $ref: '#/components/schemas/ReceivedAt' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isMocked: { type: boolean, description: 'True if the phone reported the position as simulated, and otherwise absent.' }
        distanceM: { type: integer, description: 'For an arrival, the distance from the pin.' }
        reason: { type: string }
        collectorId: { type: string, description: 'For an assignment, the collector.' }
        collectorName: { type: string }
        vehicleId: { type: string, description: 'For an assignment, the vehicle.' }
        vehiclePlate: { type: string }
        seenVehiclePlate: { type: string, description: 'For a move that named its vehicle, the one that its user saw.' }
    Revision:
      type: object
      description: One edit or voiding. Both maps have the changed fields' API names as keys.
      required: [id, recordType, recordId, previousValues, newValues, by, at]
      properties:
        id: { type: string }
        recordType: { $ref: '#/components/schemas/RecordType' }
        recordId: { $ref: '#/components/schemas/Id' }
        previousValues: { type: object, additionalProperties: true }
        newValues: { type: object, additionalProperties: true }
        by: { $ref: '#/components/schemas/Person' }
        at: { $ref: '#/components/schemas/Time' }
        isLate: { $ref: '#/components/schemas/IsLate' }
    Anomaly:
      type: object
      description: |
        A collector or an operator gets no `manual_flag`. A dispatcher gets it without the notes, authors and levels.
        Only the stored response of an earlier release lacks `severity`, `causeId` or a resolution's `outcome`.
      required: [id, caseId, type, figures, createdAt, resolved]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/AnomalyType' }
        severity: { $ref: '#/components/schemas/AnomalySeverity' }
        causeId: { type: string, format: uuid, description: 'Shared by the anomalies that one resolution covers, such as those of one weighing.' }
        causeCaseCount: { type: integer, description: The cases in the user's scope that have an anomaly of this cause. }
        figures: { $ref: '#/components/schemas/AnomalyFigures' }
        otherCaseId: { type: string, format: uuid, description: The case with `otherCaseNo`. }
        otherCaseNo: { type: string, description: The case that held a duplicate tag or a reused photo or that was also collected. Absent outside the user's scope. }
        createdAt: { $ref: '#/components/schemas/Time' }
        note: { type: string, description: The note of a manual_flag. }
        flaggedBy: { $ref: '#/components/schemas/Person' }
        flagLevel: { $ref: '#/components/schemas/RegionLevel' }
        resolved: { type: boolean }
        resolution: { $ref: '#/components/schemas/AnomalyResolution' }
        overturnedResolutions:
          type: array
          description: The resolutions before `resolution`, oldest first.
          items: { $ref: '#/components/schemas/AnomalyResolution' }
          x-go-type-skip-optional-pointer: true
    AnomalyResolution:
      type: object
      description: Without `note` and `by`, the server cleared the anomaly because late data removed its cause. It never clears a flag.
      required: [at]
      properties:
        outcome: { $ref: '#/components/schemas/Outcome' }
        note: { type: string }
        by: { $ref: '#/components/schemas/Person' }
        level: { $ref: '#/components/schemas/RegionLevel' }
        at: { $ref: '#/components/schemas/Time' }
    Observation:
      type: object
      description: When and where one record places a step of the case. A record may give only one of the two.
      required: [step]
      properties:
        step: { $ref: '#/components/schemas/CheckedStep' }
        at: { $ref: '#/components/schemas/Time' }
        position: { $ref: '#/components/schemas/Position' }
    AnomalyFigures:
      type: object
      description: |
        `AnomalyCause` lists the figures of the types that have a `cause`. Of the others:
        - plant_unconfirmed has `observations` (the plant, the track's nearest point), `distanceM`, `plantName` and
          `vehiclePlate`. Without any point it lacks the second observation and the distance.
        - unexplained_stop has the three `stop` figures, `durationMinutes`, `distanceM` (off its way), `vehicleId`,
          `vehiclePlate` and `observations` (the places before and after the stop).
        - conflict_of_interest has `keeperPhone`, `staffName` and `staffRole`.
        - tag_similar has `tagNo` and `otherTagNo`.
        - unissued_tag has `tagNos`, `tagCount` and the collector as `staffName`.
        - size_class_mismatch has `group`, `species`, `minKgPerHead` and, if the class has one, `maxKgPerHead`.
        - edited_after_collection of `groups` has `previousGroups` and `newGroups` in place of the two values.
      properties:
        inspectedWeightKg: { type: number, format: double }
        receivedWeightKg: { type: number, format: double }
        inspectedHead: { type: integer }
        receivedHead: { type: integer }
        tagNo: { type: string }
        transitMinutes: { type: integer, description: 'From collection to delivery, or to the check when `isUndelivered`.' }
        isUndelivered: { type: boolean, description: Marks a late_delivery whose load is still on the vehicle. }
        gapMinutes: { type: integer, description: The trip's longest time without a track point. }
        gapStartedAt: { $ref: '#/components/schemas/Time' }
        gapEndedAt: { $ref: '#/components/schemas/Time' }
        vehiclePlate: { type: string, description: The vehicle that carried the load during the gap. }
        arrivalDistanceM: { type: integer, description: Absent when the phone had no position. }
        arrivalReason: { type: string, description: The collector's reason for a distant arrival. }
        missingTagNos: { type: array, description: Collected and not re-scanned at the plant., items: { type: string } }
        extraTagNos: { type: array, description: Re-scanned at the plant and not collected., items: { type: string } }
        editedField: { $ref: '#/components/schemas/EditedField' }
        previousValue: { type: string, description: 'The value before the edit, or the voided tag. Absent for an added tag.' }
        newValue: { type: string, description: 'The value after the edit, the added tag, or the two ends of an added run. Absent for a voided tag.' }
        photoId: { $ref: '#/components/schemas/Id' }
        otherPhotoId:
          type: string
          format: uuid
          description: The earlier photo that `photoId` repeats. Absent when its case is outside the user's scope.
        isIdenticalPhoto: { type: boolean, description: False when `photoId` is an altered copy and not the same file. }
        mockedStep: { $ref: '#/components/schemas/MockedStep' }
        mockedPointCount: { type: integer, description: 'The mocked points of the trip, or 1 for an arrival.' }
        species: { $ref: '#/components/schemas/Species' }
        minKgPerHead: { type: number, format: double }
        maxKgPerHead: { type: number, format: double }
        cause: { $ref: '#/components/schemas/AnomalyCause' }
        observations: { type: array, description: The records that disagree., items: { $ref: '#/components/schemas/Observation' } }
        distanceM: { type: integer }
        durationMinutes: { type: integer }
        plantName: { type: string }
        vehicleId: { type: string }
        stopPosition: { $ref: '#/components/schemas/Position' }
        stopStartedAt: { $ref: '#/components/schemas/Time' }
        stopEndedAt: { $ref: '#/components/schemas/Time' }
        keeperPhone: { type: string }
        staffName: { type: string }
        staffRole: { $ref: '#/components/schemas/Role' }
        reportedSpecies: { $ref: '#/components/schemas/Species' }
        tagNos: { type: array, description: The first 20 tags that break the rule., items: { type: string } }
        otherTagNo: { type: string, description: The tag of another case that `tagNo` resembles. }
        collectedHead: { type: integer }
        tagCount: { type: integer }
        group: { $ref: '#/components/schemas/SizeGroup' }
        previousGroups: { $ref: '#/components/schemas/SizeGroups' }
        newGroups: { $ref: '#/components/schemas/SizeGroups' }

    # Farms
    FarmPhones: { type: array, maxItems: 50, description: The main one first. None is a hotline., items: { $ref: '#/components/schemas/Phone' } }
    HerdSizes:
      type: object
      description: The head kept of each species.
      additionalProperties: false
      properties:
        pig: { $ref: '#/components/schemas/HerdSize' }
        cattle: { $ref: '#/components/schemas/HerdSize' }
        sheep: { $ref: '#/components/schemas/HerdSize' }
        poultry: { $ref: '#/components/schemas/HerdSize' }
        other: { $ref: '#/components/schemas/HerdSize' }
    HerdSize: { type: integer, minimum: 0, maximum: 100000000 }
    Farm:
      type: object
      required: [id, countyId, regionId, keeperName, phones, kind, createdAt, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        countyId: { type: string }
        regionId: { type: string, description: The village. }
        village: { $ref: '#/components/schemas/RegionName' }
        township: { $ref: '#/components/schemas/RegionName' }
        keeperName: { type: string }
        otherNames:
          type: array
          description: The other spellings that the farm has reported under, and the keepers of the farms merged into it.
          items: { type: string }
          x-go-type-skip-optional-pointer: true
        phones: { type: array, items: { type: string } }
        kind: { $ref: '#/components/schemas/FarmKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isPinConfirmed:
          type: boolean
          description: The pin is an arrival with a real fix where the evidence was then recorded. A dispatcher's later correction replaces it.
          x-go-type-skip-optional-pointer: true
        herdSizes: { $ref: '#/components/schemas/HerdSizes' }
        registrationNo: { type: string, description: 'In upper case, without spaces and dashes.' }
        insurer: { type: string }
        policyNo: { type: string }
        mergedIntoId: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Time' }
        version: { type: integer, description: Raised by an edit or a merge. }
    FarmList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Farm' } }
        nextCursor: { type: string }
    FarmChanges:
      type: object
      required: [items, syncCursor, isWhole]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Farm' } }
        nextCursor: { type: string }
        syncCursor: { type: string, description: Pass the first page's value as the next `since`. }
        isWhole: { type: boolean, description: 'The pages have every farm, as without `since` or after a restore, so they replace the copy.' }
    FarmFigures:
      type: object
      description: The sums of a farm's cases, counted as in a report.
      required: [totals, bySpecies, yearTotals, months]
      properties:
        totals: { $ref: '#/components/schemas/ReportFigures' }
        bySpecies: { type: array, description: Each species with a case. Like `totals` it covers all cases., items: { $ref: '#/components/schemas/SpeciesRow' } }
        yearTotals: { $ref: '#/components/schemas/ReportFigures' }
        months: { type: array, description: 'This month and the 11 before it, which `yearTotals` sums.', items: { $ref: '#/components/schemas/TrendRow' } }
    FarmDetail:
      allOf:
        - { $ref: '#/components/schemas/Farm' }
        - { $ref: '#/components/schemas/FarmFigures' }
        - type: object
          required: [revisions, likelyDuplicates]
          properties:
            revisions: { type: array, description: Newest first. Those of its aliases are included., items: { $ref: '#/components/schemas/FarmRevision' } }
            likelyDuplicates:
              type: array
              description: For a dispatcher, up to 5 farms of the county that share a phone with this one, or a name and the village.
              items: { $ref: '#/components/schemas/Farm' }
    FarmRevision:
      type: object
      description: One edit or merge. Both maps have the changed fields' API names as keys.
      required: [id, previousValues, newValues, by, at]
      properties:
        id: { type: string }
        mergedFarm:
          type: object
          description: For a merge, the farm that became an alias.
          required: [id, keeperName, caseCount]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            keeperName: { type: string }
            caseCount: { type: integer }
        previousValues: { type: object, additionalProperties: true }
        newValues: { type: object, additionalProperties: true }
        by: { $ref: '#/components/schemas/Person' }
        at: { $ref: '#/components/schemas/Time' }
    NewFarm:
      type: object
      additionalProperties: false
      required: [id, regionId, keeperName, phones]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        regionId: { $ref: '#/components/schemas/Key' }
        keeperName: { $ref: '#/components/schemas/ShortText' }
        phones: { $ref: '#/components/schemas/FarmPhones' }
        kind: { $ref: '#/components/schemas/FarmKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        herdSizes: { $ref: '#/components/schemas/HerdSizes' }
        registrationNo: { $ref: '#/components/schemas/OptionalText' }
        insurer: { $ref: '#/components/schemas/OptionalText' }
        policyNo: { $ref: '#/components/schemas/OptionalText' }
    FarmEdit:
      type: object
      additionalProperties: false
      required: [version]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        regionId: { $ref: '#/components/schemas/Key' }
        keeperName: { $ref: '#/components/schemas/ShortText' }
        phones: { $ref: '#/components/schemas/FarmPhones' }
        kind: { $ref: '#/components/schemas/FarmKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        herdSizes: { $ref: '#/components/schemas/HerdSizes' }
        registrationNo: { $ref: '#/components/schemas/OptionalText' }
        insurer: { $ref: '#/components/schemas/OptionalText' }
        policyNo: { $ref: '#/components/schemas/OptionalText' }
        at: { type: string, format: date-time, description: When the user made the edit. An arrival after it still confirms the pin. }
    FarmMerge:
      type: object
      additionalProperties: false
      required: [version, intoFarmId]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        intoFarmId: { $ref: '#/components/schemas/Id' }

    # Evidence
    SizeGroup:
      type: object
      description: The animals of one size class. An inspection gets the names that the class has when it is stored, whatever is sent.
      additionalProperties: false
      required: [sizeClassId, head, weightKg]
      properties:
        sizeClassId: { $ref: '#/components/schemas/Key' }
        name: { type: string, pattern: '^[^\x00]*$', x-go-type-skip-optional-pointer: true }
        englishName: { type: string, pattern: '^[^\x00]*$' }
        head: { $ref: '#/components/schemas/HeadCount' }
        weightKg: { $ref: '#/components/schemas/WeightKg' }
    SizeGroups:
      type: array
      description: At most one group per class of the species. They must add up to `head` and `weightKg`. An empty list is no split.
      maxItems: 50
      items: { $ref: '#/components/schemas/SizeGroup' }
    Inspection:
      type: object
      description: Without `groups`, `sizeClass` is the class that its average weight had when it was stored, if any.
      required: [id, caseId, species, head, weightKg, cause, notes, sourceCallPhone, sourceCallAt, at, by, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        species: { $ref: '#/components/schemas/Species' }
        head: { type: integer }
        weightKg: { $ref: '#/components/schemas/WeightKg' }
        groups: { $ref: '#/components/schemas/SizeGroups' }
        sizeClass: { $ref: '#/components/schemas/SizeClassName' }
        cause: { type: string }
        notes: { type: string }
        isEpidemicSuspected: { $ref: '#/components/schemas/IsEpidemicSuspected' }
        sourceCallPhone: { type: string }
        sourceCallAt: { $ref: '#/components/schemas/Time' }
        sourceCallSentAt: { $ref: '#/components/schemas/SentAt' }
        at: { $ref: '#/components/schemas/Time' }
        sentAt: { $ref: '#/components/schemas/SentAt' }
        receivedAt: { $ref: '#/components/schemas/ReceivedAt' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        by: { $ref: '#/components/schemas/Person' }
        version: { type: integer }
        isLate: { $ref: '#/components/schemas/IsLate' }
    NewInspection:
      type: object
      additionalProperties: false
      required: [id, caseId, species, head, weightKg, cause, sourceCallPhone, sourceCallAt, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        species: { $ref: '#/components/schemas/Species' }
        head: { $ref: '#/components/schemas/HeadCount' }
        weightKg: { $ref: '#/components/schemas/WeightKg' }
        groups: { $ref: '#/components/schemas/SizeGroups' }
        cause: { $ref: '#/components/schemas/ShortText' }
        notes: { $ref: '#/components/schemas/Notes' }
        isEpidemicSuspected: { $ref: '#/components/schemas/IsEpidemicSuspected' }
        sourceCallPhone: { $ref: '#/components/schemas/Phone' }
        sourceCallAt: { $ref: '#/components/schemas/Time' }
        at: { $ref: '#/components/schemas/Time' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    InspectionEdit:
      type: object
      additionalProperties: false
      required: [version]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        species: { $ref: '#/components/schemas/Species' }
        head: { $ref: '#/components/schemas/HeadCount' }
        weightKg: { $ref: '#/components/schemas/WeightKg' }
        groups: { $ref: '#/components/schemas/SizeGroups' }
        cause: { $ref: '#/components/schemas/ShortText' }
        notes: { $ref: '#/components/schemas/Notes' }
        isEpidemicSuspected: { type: boolean }
        sourceCallPhone: { $ref: '#/components/schemas/Phone' }
        sourceCallAt: { $ref: '#/components/schemas/Time' }
    EarTag:
      type: object
      required: [id, caseId, tagNo, method, isSpare, scannedAt, by, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        tagNo: { type: string }
        method: { $ref: '#/components/schemas/TagMethod' }
        isSpare: { type: boolean, description: A pre-numbered tag that the collector put on an untagged animal. }
        weightKg: { $ref: '#/components/schemas/WeightKg' }
        scannedAt: { $ref: '#/components/schemas/Time' }
        sentAt: { $ref: '#/components/schemas/SentAt' }
        receivedAt: { $ref: '#/components/schemas/ReceivedAt' }
        voidReason: { type: string }
        by: { $ref: '#/components/schemas/Person' }
        version: { type: integer }
        isLate: { $ref: '#/components/schemas/IsLate' }
    NewEarTag:
      type: object
      description: '`weightKg` is that of the one animal. The app asks for it on an insured farm.'
      additionalProperties: false
      required: [id, caseId, tagNo, method, scannedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        tagNo: { $ref: '#/components/schemas/TagText' }
        method: { $ref: '#/components/schemas/TagMethod' }
        isSpare: { type: boolean, x-go-type-skip-optional-pointer: true }
        weightKg: { $ref: '#/components/schemas/WeightKg' }
        scannedAt: { $ref: '#/components/schemas/Time' }
    NewEarTagRun:
      type: object
      description: Both tags have the same prefix, and a serial of the same length, which is at most 12 digits.
      additionalProperties: false
      required: [id, caseId, firstTagNo, lastTagNo, scannedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        firstTagNo: { $ref: '#/components/schemas/TagText' }
        lastTagNo: { $ref: '#/components/schemas/TagText' }
        scannedAt: { $ref: '#/components/schemas/Time' }
    EarTagRun:
      type: object
      required: [id, caseId, firstTagNo, lastTagNo, tagCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        firstTagNo: { type: string }
        lastTagNo: { type: string }
        tagCount: { type: integer }
        isLate: { $ref: '#/components/schemas/IsLate' }
    NewTagRefusal:
      type: object
      additionalProperties: false
      required: [id, caseId, tagNo, scannedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        tagNo: { $ref: '#/components/schemas/TagText' }
        scannedAt: { $ref: '#/components/schemas/Time' }
    TagRefusal:
      type: object
      required: [id, caseId, tagNo, isLogged]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        tagNo: { type: string }
        isLogged: { type: boolean, description: False when no other case holds the number. }
    Photo:
      type: object
      required: [id, caseId, kind, remoteKey, takenAt, by, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/PhotoKind' }
        remoteKey: { type: string, description: The SHA-256 of the uploaded file. }
        signedFigures: { $ref: '#/components/schemas/SignedFigures' }
        takenAt: { $ref: '#/components/schemas/Time' }
        sentAt: { $ref: '#/components/schemas/SentAt' }
        receivedAt: { $ref: '#/components/schemas/ReceivedAt' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        voidReason: { type: string }
        by: { $ref: '#/components/schemas/Person' }
        version: { type: integer }
        isLate: { $ref: '#/components/schemas/IsLate' }
    NewPhoto:
      type: object
      additionalProperties: false
      required: [id, caseId, kind, takenAt, file]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/PhotoKind' }
        takenAt: { $ref: '#/components/schemas/Time' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        signedFigures: { $ref: '#/components/schemas/SignedFigures' }
        file: { type: string, format: binary, description: A JPEG or PNG of at most 10 MiB and 25 megapixels. }
    SignedFigures:
      type: object
      description: What the phone showed the keeper. Only a signature has it, and one from version 1.0.0 does not. In a form it is JSON.
      additionalProperties: false
      required: [keeperName, keeperPhone, species, head, weightKg, tagCount, tagChecksum]
      properties:
        keeperName: { $ref: '#/components/schemas/ShortText' }
        keeperPhone: { type: string, maxLength: 40, pattern: '^[^\x00]*$' }
        species: { $ref: '#/components/schemas/Species' }
        head: { $ref: '#/components/schemas/HeadCount' }
        weightKg: { $ref: '#/components/schemas/WeightKg' }
        groups: { $ref: '#/components/schemas/SizeGroups' }
        tagCount: { type: integer, minimum: 0 }
        tagChecksum:
          type: string
          description: The 32-bit FNV-1a hash of the sorted tag numbers, joined by commas.
          pattern: '^[0-9a-f]{8}$'
        tagNos:
          type: array
          description: Absent for over 30 tags.
          maxItems: 30
          items: { type: string, pattern: '^[A-Z0-9]{4,32}$' }
    Voiding:
      type: object
      additionalProperties: false
      required: [version, voidReason]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        voidReason: { $ref: '#/components/schemas/Reason' }
    Disinfection:
      type: object
      required: [id, caseId, place, method, agent, areaM2, photoId, at, by, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        place: { $ref: '#/components/schemas/DisinfectionPlace' }
        method: { $ref: '#/components/schemas/DisinfectionMethod' }
        agent: { type: string }
        areaM2: { $ref: '#/components/schemas/AreaM2' }
        photoId: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Time' }
        sentAt: { $ref: '#/components/schemas/SentAt' }
        receivedAt: { $ref: '#/components/schemas/ReceivedAt' }
        by: { $ref: '#/components/schemas/Person' }
        version: { type: integer }
        isLate: { $ref: '#/components/schemas/IsLate' }
    NewDisinfection:
      type: object
      additionalProperties: false
      required: [id, caseId, place, method, agent, areaM2, photoId, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        place: { $ref: '#/components/schemas/DisinfectionPlace' }
        method: { $ref: '#/components/schemas/DisinfectionMethod' }
        agent: { $ref: '#/components/schemas/ShortText' }
        areaM2: { $ref: '#/components/schemas/AreaM2' }
        photoId: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Time' }
    DisinfectionEdit:
      type: object
      additionalProperties: false
      required: [version]
      properties:
        version: { $ref: '#/components/schemas/Version' }
        place: { $ref: '#/components/schemas/DisinfectionPlace' }
        method: { $ref: '#/components/schemas/DisinfectionMethod' }
        agent: { $ref: '#/components/schemas/ShortText' }
        areaM2: { $ref: '#/components/schemas/AreaM2' }
        photoId: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Time' }
    Receipt:
      type: object
      required: [id, caseId, plantId, receivedHead, receivedWeightKg, tagNos, tagsMatched, disposalMethod, disposedAt, by]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        plantId: { type: string }
        receivedHead: { type: integer }
        receivedWeightKg: { $ref: '#/components/schemas/WeightKg' }
        tagNos: { type: array, items: { type: string } }
        tagsMatched: { type: integer }
        disposalMethod: { $ref: '#/components/schemas/DisposalMethod' }
        disposedAt: { $ref: '#/components/schemas/Time' }
        sentAt: { $ref: '#/components/schemas/SentAt' }
        receivedAt: { $ref: '#/components/schemas/ReceivedAt' }
        by: { $ref: '#/components/schemas/Person' }
    NewReceipt:
      type: object
      additionalProperties: false
      required: [id, caseId, version, receivedHead, receivedWeightKg, tagNos, disposalMethod, disposedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        version: { $ref: '#/components/schemas/Version' }
        receivedHead: { $ref: '#/components/schemas/HeadCount' }
        receivedWeightKg: { $ref: '#/components/schemas/WeightKg' }
        tagNos: { type: array, maxItems: 20000, items: { $ref: '#/components/schemas/TagText' } }
        disposalMethod: { $ref: '#/components/schemas/DisposalMethod' }
        disposedAt: { $ref: '#/components/schemas/Time' }

    # Tracks
    TrackBatch:
      type: object
      required: [vehicleId, points]
      properties:
        vehicleId: { $ref: '#/components/schemas/Key' }
        points: { type: array, maxItems: 5000, items: { $ref: '#/components/schemas/NewTrackPoint' } }
    NewTrackPoint:
      type: object
      description: |
        Rejected when it is malformed, out of range, at 0,0, over a minute in the future or over 30 days old.
        A missing or impossible speed, accuracy or heading, such as -1, is stored as unknown.
      required: [ts, lat, lng]
      properties:
        ts: { $ref: '#/components/schemas/Time' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        speedKmh: { type: number, format: double }
        accuracyM: { type: number, format: double }
        headingDegrees: { type: number, format: double }
        isMocked: { type: boolean, x-go-type-skip-optional-pointer: true }
    TrackBatchResult:
      type: object
      required: [acceptedCount, rejectedCount]
      properties:
        acceptedCount: { type: integer, description: Includes points that were already stored. }
        rejectedCount: { type: integer }
    Position:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Track:
      type: object
      required: [points, stops, gaps, distanceM, omittedPointCount]
      properties:
        points:
          type: array
          description: |
            In time order, thinned so that linear interpolation in time stays on the route. Two points can be
            hours apart without a gap: only `gaps` says where the line breaks. Both ends of a gap are points.
          items: { $ref: '#/components/schemas/TrackPoint' }
        stops: { type: array, description: In order of `startedAt`., items: { $ref: '#/components/schemas/TrackStop' } }
        gaps: { type: array, description: In time order., items: { $ref: '#/components/schemas/TrackGap' } }
        distanceM: { type: integer, description: Along the drawn line and without the gaps. }
        omittedPointCount: { type: integer, description: Points left out as jumps that no truck could make. }
        vehiclePlate: { type: string, description: 'Only from `GET /tracks`, which also serves a retired vehicle.' }
        offDutyPeriods:
          type: array
          x-go-type-skip-optional-pointer: true
          description: Only from `GET /tracks`. The parts of `gaps` in which the vehicle had no work to record, in time order.
          items: { $ref: '#/components/schemas/Period' }
    Period:
      type: object
      required: [startedAt, endedAt]
      properties:
        startedAt: { $ref: '#/components/schemas/Time' }
        endedAt: { $ref: '#/components/schemas/Time' }
    TrackPoint:
      type: object
      required: [ts, lat, lng, speedKmh]
      properties:
        ts: { $ref: '#/components/schemas/Time' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        speedKmh: { type: integer }
    TrackStop:
      type: object
      description: |
        `case`: the vehicle was at the site of `cases`, however briefly. `plant`: it stood at a plant or delivered a load.
        `other`: it stood anywhere else for 10 minutes or more.
      required: [startedAt, endedAt, lat, lng, kind, cases]
      properties:
        startedAt: { $ref: '#/components/schemas/Time' }
        endedAt: { $ref: '#/components/schemas/Time' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        kind: { $ref: '#/components/schemas/StopKind' }
        cases: { type: array, description: Empty unless `kind` is `case`., items: { $ref: '#/components/schemas/StopCase' } }
    StopCase:
      type: object
      required: [id, caseNo, village]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseNo: { type: string }
        village: { $ref: '#/components/schemas/RegionName' }
    TrackGap:
      type: object
      description: Over 10 minutes between two points, or a move between them that no truck could make.
      required: [startedAt, endedAt, from, to]
      properties:
        startedAt: { $ref: '#/components/schemas/Time' }
        endedAt: { $ref: '#/components/schemas/Time' }
        from: { $ref: '#/components/schemas/Position' }
        to: { $ref: '#/components/schemas/Position' }

    # Trace
    TraceList:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Trace' } }
        hasMore: { type: boolean, description: 'More cases match, so the user should type more of the tag.' }
        refusedTags:
          type: array
          description: |
            The newest 100 refused attempts to enter the searched tag, or a tag of one of `items`, on a case in the
            user's scope. Absent when there is none.
          items: { $ref: '#/components/schemas/RefusedTag' }
          x-go-type-skip-optional-pointer: true
    RefusedTag:
      type: object
      description: The case is the one on which the tag was refused.
      required: [tagNo, loggedAt, caseId, caseNo, village]
      properties:
        tagNo: { type: string }
        loggedAt: { $ref: '#/components/schemas/Time' }
        caseId: { $ref: '#/components/schemas/Id' }
        caseNo: { type: string }
        village: { $ref: '#/components/schemas/RegionName' }
    Trace:
      type: object
      description: Has a `track` once the case is collected.
      required: [case]
      properties:
        case: { $ref: '#/components/schemas/Case' }
        track: { $ref: '#/components/schemas/TripTrack' }
    TripTrack:
      description: |
        From the site to the plant, by the track or else by Collect and Deliver. It runs until now while the load is on its way, and for at most 7 days.
        After a vehicle change it joins each vehicle's part, and `vehicleId` is the last one.
      allOf:
        - { $ref: '#/components/schemas/Track' }
        - type: object
          required: [vehicleId, from, to, legs]
          properties:
            vehicleId: { type: string }
            from: { $ref: '#/components/schemas/Time' }
            to: { $ref: '#/components/schemas/Time' }
            legs: { type: array, description: In time order., items: { $ref: '#/components/schemas/TripLeg' } }
    TripLeg:
      type: object
      description: The part of a trip on one vehicle.
      required: [vehicleId, vehiclePlate, from, to]
      properties:
        vehicleId: { type: string }
        vehiclePlate: { type: string }
        from: { $ref: '#/components/schemas/Time' }
        to: { $ref: '#/components/schemas/Time' }

    # Reports
    Report:
      type: object
      required:
        [scope, totals, byStatus, bySpecies, byRegion, byPlant, trendBucket, trend, openAnomalyCount, epidemicCaseCount,
         exportRowLimit]
      properties:
        scope: { $ref: '#/components/schemas/Region' }
        totals: { $ref: '#/components/schemas/ReportFigures' }
        byStatus: { type: array, description: Every status in lifecycle order., items: { $ref: '#/components/schemas/StatusRow' } }
        bySpecies: { type: array, description: Every species., items: { $ref: '#/components/schemas/SpeciesRow' } }
        bySizeClass:
          type: array
          description: The classes that have an inspected animal, by species and weight. Absent when there is none.
          items: { $ref: '#/components/schemas/SizeClassRow' }
          x-go-type-skip-optional-pointer: true
        byPlant:
          type: array
          description: The disposed cases of each plant that has one, ordered by name.
          items: { $ref: '#/components/schemas/PlantRow' }
        byRegion:
          type: array
          description: Every direct child of the scope, ordered by code. Empty for a village.
          items: { $ref: '#/components/schemas/RegionRow' }
        trendBucket: { $ref: '#/components/schemas/TrendBucket' }
        trend: { type: array, description: Every bucket of the range in order., items: { $ref: '#/components/schemas/TrendRow' } }
        averageCollectionMinutes: { type: integer, description: From the call to Collect. Absent when no case was collected. }
        openAnomalyCount: { type: integer, description: 'What `GET /anomalies?state=open&severity=alarm` lists for the same scope and range.' }
        epidemicCaseCount: { type: integer, description: What `GET /cases?isEpidemicSuspected=true` lists for the same scope and range. }
        exportRowLimit: { type: integer, description: The highest `totals.caseCount` that can be exported. }
    ReportFigures:
      type: object
      description: |
        A cancelled case adds to `caseCount` and to no quantity. The verified, review and rejected quantities split the
        received ones by each case's `Verification`. A pending case counts with the review ones.
      required:
        [caseCount, reportedHead, reportedWeightKg, inspectedHead, inspectedWeightKg, receivedHead, receivedWeightKg,
         verifiedHead, verifiedWeightKg, reviewHead, reviewWeightKg, rejectedHead, rejectedWeightKg]
      properties:
        caseCount: { type: integer }
        reportedHead: { type: integer }
        reportedWeightKg: { type: number, format: double }
        inspectedHead: { type: integer }
        inspectedWeightKg: { type: number, format: double }
        receivedHead: { type: integer }
        receivedWeightKg: { type: number, format: double }
        verifiedHead: { type: integer }
        verifiedWeightKg: { type: number, format: double }
        reviewHead: { type: integer }
        reviewWeightKg: { type: number, format: double }
        rejectedHead: { type: integer }
        rejectedWeightKg: { type: number, format: double }
    StatusRow:
      allOf:
        - { $ref: '#/components/schemas/ReportFigures' }
        - { type: object, required: [status], properties: { status: { $ref: '#/components/schemas/CaseStatus' } } }
    SpeciesRow:
      allOf:
        - { $ref: '#/components/schemas/ReportFigures' }
        - { type: object, required: [species], properties: { species: { $ref: '#/components/schemas/Species' } } }
    RegionRow:
      allOf:
        - { $ref: '#/components/schemas/ReportFigures' }
        - { type: object, required: [region], properties: { region: { $ref: '#/components/schemas/Region' } } }
    PlantName:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }
    SizeClassRow:
      type: object
      description: Inspected quantities, since a plant does not weigh by class. The verified ones are those of Verified cases.
      required: [sizeClass, inspectedHead, inspectedWeightKg, verifiedHead, verifiedWeightKg]
      properties:
        sizeClass: { $ref: '#/components/schemas/SizeClass' }
        inspectedHead: { type: integer }
        inspectedWeightKg: { type: number, format: double }
        verifiedHead: { type: integer }
        verifiedWeightKg: { type: number, format: double }
    PlantRow:
      allOf:
        - { $ref: '#/components/schemas/ReportFigures' }
        - { type: object, required: [plant], properties: { plant: { $ref: '#/components/schemas/PlantName' } } }
    TrendRow:
      description: The bucket's first and last business day, cut to the report's range.
      allOf:
        - { $ref: '#/components/schemas/ReportFigures' }
        - type: object
          required: [from, to]
          properties:
            from: { type: string, format: date }
            to: { type: string, format: date }

    # Anomalies
    AnomalyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ListedAnomaly' } }
        nextCursor: { type: string }
    ListedAnomaly:
      allOf:
        - { $ref: '#/components/schemas/Anomaly' }
        - type: object
          required: [caseNo, village, county]
          properties:
            caseNo: { type: string }
            village: { $ref: '#/components/schemas/RegionName' }
            county: { $ref: '#/components/schemas/RegionName' }
    AnomalyQueue:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QueuedCause' } }
        totalCount: { type: integer, description: 'All the causes that wait, also those beyond `items`.' }
    QueuedCause:
      type: object
      description: "`anomaly` is the first open one of the cause."
      required: [anomaly, types, head, urgency]
      properties:
        anomaly: { $ref: '#/components/schemas/ListedAnomaly' }
        types: { type: array, description: Each type among the cause's open anomalies., items: { $ref: '#/components/schemas/AnomalyType' } }
        head: { type: integer, description: 'Of all its cases: the inspected head, or the reported one until there is an inspection.' }
        urgency: { $ref: '#/components/schemas/Urgency' }
    NewFlag:
      type: object
      additionalProperties: false
      required: [id, caseId, note]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        caseId: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [manual_flag], description: The only type that a user can raise. }
        note: { $ref: '#/components/schemas/Reason' }
    NewResolution:
      type: object
      additionalProperties: false
      required: [outcome, note]
      properties:
        outcome: { $ref: '#/components/schemas/Outcome' }
        note: { $ref: '#/components/schemas/Reason' }
        approvesPlace:
          type: boolean
          description: |
            With a cleared `unexplained_stop` only. The vehicle may then stand at that place with a load, until the
            resolution is overturned by a rejection.
          x-go-type-skip-optional-pointer: true
        isOnlyThisAnomaly:
          type: boolean
          description: Leaves the other anomalies of the cause as they are. The app sets it on a resolution that an earlier release queued.
          x-go-type-skip-optional-pointer: true
        seenResolutionCount:
          type: integer
          minimum: 0
          description: The resolutions that the user saw. Any other number is 422 `already_resolved`, so nobody overturns one unawares.
