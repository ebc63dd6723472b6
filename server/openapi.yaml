openapi: 3.0.3
info:
  title: Kailiao API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Ends every session at once. The account's rows and recordings go
        within 30 days.
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/apple:
    post:
      operationId: signIn
      description: Exchanges the one-time code for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/apple/callback:
    post:
      operationId: receiveAppleCallback
      description: Receives Apple's form post and redirects to the app.
      tags:
      - auth
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              $ref: '#/components/schemas/AppleCallbackRequest'
        required: true
      responses:
        '303':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/apple/start:
    post:
      operationId: startSignIn
      description: |-
        Returns the URL to open in the browser.

        The browser then returns to `redirectUri` with `state` and either `code` or `error`
        (`sign_in_cancelled`, `sign_in_failed` or `apple_unavailable`).
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInStartRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Authorization'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Replaces both tokens. Safe to repeat. Only `session_expired` (401)
        ends the session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes this device's session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /billing/app-store-notifications:
    post:
      operationId: receiveAppStoreNotification
      description: Receives App Store Server Notifications, version 2. Apple calls
        this route.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignedNotificationRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /billing/transactions:
    post:
      operationId: submitTransaction
      description: |-
        Verifies and records a store transaction, and returns the resulting entitlement.

        An expired or refunded transaction succeeds and grants nothing. The app finishes a
        transaction only after a 200.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignedTransactionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Succeeds while the process runs.
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getProfile
      description: Returns the learner's account, level and entitlement.
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateProfile
      description: Changes the learner's languages.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/audio/{key}:
    get:
      operationId: getContentAudio
      description: Serves AAC in M4A. `key` is `word-<word id>` or `example-<example
        id>`.
      parameters:
      - in: path
        name: key
        schema:
          type: string
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            audio/*:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            audio/*:
              schema:
                type: string
                format: binary
          description: ''
        '416':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/strokes/{key}:
    get:
      operationId: getStrokes
      description: Serves a character's strokes. `key` is its code point in lowercase
        hexadecimal.
      parameters:
      - in: path
        name: key
        schema:
          type: string
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CharacterStrokes'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /phrase-audio/{token}:
    get:
      operationId: getPhraseAudio
      description: Serves the tutor saying a phrase. The first fetch synthesizes it.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - phrase-audio
      responses:
        '200':
          content:
            audio/*:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            audio/*:
              schema:
                type: string
                format: binary
          description: ''
        '416':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ready:
    get:
      operationId: getReadiness
      description: Succeeds while PostgreSQL and Redis answer.
      tags:
      - ready
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recordings/{token}:
    get:
      operationId: getRecording
      description: Serves a learner's recording or a tutor's reply. URLs come from
        the talk routes.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - recordings
      responses:
        '200':
          content:
            audio/*:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            audio/*:
              schema:
                type: string
                format: binary
          description: ''
        '416':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spoken-words:
    get:
      operationId: listSpokenWords
      description: Lists every word that the learner has said in a talk, oldest first.
      tags:
      - spoken-words
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpokenWords'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync/cards:
    get:
      operationId: pullCards
      description: Returns the next cards that changed after `cursor`, tombstones
        included.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          minimum: 0
          default: 0
        description: From the previous page.
      - in: query
        name: resetEpoch
        schema:
          type: integer
          minimum: 0
          default: 0
      tags:
      - sync
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: uploadCards
      description: |-
        Stores each card that wins against the account's copy, and `logs`. Safe to repeat.

        In `rejections`, the indexes of `logs` follow those of `cards`.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardReceipt'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync/lessons:
    get:
      operationId: pullLessonCompletions
      description: Returns the next lesson completions that were stored after `cursor`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          minimum: 0
          default: 0
        description: From the previous page.
      - in: query
        name: resetEpoch
        schema:
          type: integer
          minimum: 0
          default: 0
      tags:
      - sync
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LessonCompletionPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: uploadLessonCompletions
      description: Appends lesson completions, deduplicated by `id`. Safe to repeat.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LessonCompletionUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchReceipt'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync/logs:
    get:
      operationId: pullLogs
      description: Returns the next review logs that were stored after `cursor`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          minimum: 0
          default: 0
        description: From the previous page.
      - in: query
        name: resetEpoch
        schema:
          type: integer
          minimum: 0
          default: 0
      tags:
      - sync
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LogPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: uploadLogs
      description: Appends review logs, deduplicated by `id`. Safe to repeat.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LogUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchReceipt'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync/reset:
    post:
      operationId: resetProgress
      description: Deletes the progress of `resetEpoch` and starts the next epoch.
        Safe to repeat.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetEpochRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncState'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync/state:
    get:
      operationId: getSyncState
      description: Starts a sync. The other routes answer 409 `progress_reset` to
        any other `resetEpoch`.
      tags:
      - sync
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncState'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync/test-attempts:
    get:
      operationId: pullTestAttempts
      description: Returns the next practice test attempts that were stored after
        `cursor`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          minimum: 0
          default: 0
        description: From the previous page.
      - in: query
        name: resetEpoch
        schema:
          type: integer
          minimum: 0
          default: 0
      tags:
      - sync
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TestAttemptPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: uploadTestAttempts
      description: 'Appends attempts, deduplicated by `id`, for any tier: a queued
        one can outlive a plan.'
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TestAttemptUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchReceipt'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /talks:
    get:
      operationId: listTalks
      description: Lists finished talks, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: date-time
        description: The previous page's `nextCursor`.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - talks
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TalkHistory'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: startTalk
      description: |-
        Starts a talk and returns it with the tutor's opening turn.

        Errors: `subscription_required` and `allowance_exhausted` (402), `talk_already_active`
        (409), `tutor_unavailable` (503). None of them spends the trial or any seconds.
      tags:
      - talks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TalkStartRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TalkDetail'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /talks/{id}:
    get:
      operationId: getTalk
      description: Returns the talk with its turns and recap. Its audio URLs last
        one hour.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - talks
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TalkDetail'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteTalk
      description: Deletes the talk with its transcripts and recordings.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - talks
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /talks/{id}/end:
    post:
      operationId: endTalk
      description: Ends the talk. If its time has run out, the last turn is a `goodbye`.
        Safe to repeat.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - talks
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TalkDetail'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /talks/{id}/heartbeat:
    post:
      operationId: sendHeartbeat
      description: Send every 5 s. After 20 s without one the talk fails; `status`
        then says so.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - talks
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Talk'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /talks/{id}/socket-ticket:
    post:
      operationId: createSocketTicket
      description: Returns a WebSocket URL, valid once within 30 s, whose messages
        are `TalkEvent`s.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - talks
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SocketTicket'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /talks/{id}/turns:
    post:
      operationId: submitTurn
      description: |-
        Uploads an answer and returns the finished turn.

        Errors: `body_too_large` (413), `clip_too_long` and `clip_undecodable` (422),
        `talk_not_active` and `turn_in_progress` (409), and `tutor_unavailable` (503), which
        refunds the turn; the same `turnId` and clip can then be sent again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - talks
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/TurnUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TurnResult'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /talks/{id}/turns/{turnId}/report:
    post:
      operationId: reportReply
      description: Reports the tutor's reply in a turn.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: turnId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - talks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyReportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tone-assessments:
    post:
      operationId: assessTones
      description: |-
        Measures the pitch and tones of one word. It stores nothing and charges no minutes.

        Errors: `body_too_large` (413), `clip_too_long` and `clip_undecodable` (422).
      tags:
      - tone-assessments
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ToneUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ToneAssessment'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Answer:
      type: object
      properties:
        turnId:
          type: string
          format: uuid
        tokens:
          type: array
          items:
            $ref: '#/components/schemas/Token'
        isMandarin:
          type: boolean
        isAssessed:
          type: boolean
          description: If false, a missing correction does not mean correct.
        translation:
          type: string
        recordingUrl:
          type: string
          format: uri
          description: The learner's own voice.
        audioUrl:
          type: string
          format: uri
          nullable: true
          description: The tutor saying the correct form.
        correction:
          allOf:
          - $ref: '#/components/schemas/Correction'
          nullable: true
        level:
          allOf:
          - $ref: '#/components/schemas/AnswerLevel'
          nullable: true
      required:
      - audioUrl
      - correction
      - isAssessed
      - isMandarin
      - level
      - recordingUrl
      - tokens
      - translation
      - turnId
    AnswerLevel:
      type: object
      description: The level after an answer, and the evidence in that answer, highest
        level first.
      properties:
        value:
          type: number
        change:
          type: number
          format: double
          nullable: true
          description: Null for the first level.
        words:
          type: array
          items:
            $ref: '#/components/schemas/EvidenceWord'
        grammarPatterns:
          type: array
          items:
            $ref: '#/components/schemas/EvidencePattern'
      required:
      - change
      - grammarPatterns
      - value
      - words
    AppleCallbackRequest:
      type: object
      properties:
        state:
          type: string
          minLength: 1
        id_token:
          type: string
          minLength: 1
          default: ''
        code:
          type: string
          minLength: 1
          default: ''
        error:
          type: string
          minLength: 1
          default: ''
      required:
      - state
    Authorization:
      type: object
      properties:
        authorizationUrl:
          type: string
          format: uri
        state:
          type: string
      required:
      - authorizationUrl
      - state
    BatchReceipt:
      type: object
      properties:
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/RowRejection'
          description: Every other row is acknowledged.
        previousRevision:
          type: integer
        revision:
          type: integer
          description: The revisions after `previousRevision`, up to this one, hold
            only this batch.
      required:
      - previousRevision
      - rejections
      - revision
    BillingPeriod:
      enum:
      - monthly
      - yearly
      type: string
    Card:
      properties:
        wordId:
          maxLength: 128
          pattern: ^[-a-zA-Z0-9_]+$
          type: string
        state:
          $ref: '#/components/schemas/CardState'
        easeFactor:
          maximum: 3
          minimum: 1.3
          type: number
        intervalDays:
          maximum: 36500
          minimum: 0
          type: number
        reps:
          maximum: 2147483647
          minimum: 0
          type: integer
        lapses:
          maximum: 2147483647
          minimum: 0
          type: integer
        dueAt:
          description: Epoch milliseconds.
          maximum: 8640000000000000
          minimum: 0
          type: integer
        updatedAt:
          description: Epoch milliseconds.
          maximum: 8640000000000000
          minimum: 0
          type: integer
        addedAt:
          description: Epoch milliseconds.
          maximum: 8640000000000000
          minimum: 0
          type: integer
        firstReviewedAt:
          description: Epoch milliseconds.
          maximum: 8640000000000000
          minimum: 0
          nullable: true
          type: integer
        isRemoved:
          type: boolean
      required:
      - wordId
      - state
      - easeFactor
      - intervalDays
      - reps
      - lapses
      - dueAt
      - updatedAt
      - addedAt
      - firstReviewedAt
      - isRemoved
      title: CardRow
      type: object
    CardPage:
      type: object
      description: Subclasses add their rows with `source="rows"`.
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        cards:
          type: array
          items:
            $ref: '#/components/schemas/Card'
      required:
      - cards
      - cursor
      - hasMore
    CardReceipt:
      type: object
      properties:
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/RowRejection'
          description: Every other row is acknowledged.
        previousRevision:
          type: integer
        revision:
          type: integer
          description: The revisions after `previousRevision`, up to this one, hold
            only this batch.
        cards:
          type: array
          items:
            $ref: '#/components/schemas/Card'
          description: The stored cards that differ from the upload.
      required:
      - cards
      - previousRevision
      - rejections
      - revision
    CardState:
      enum:
      - new
      - learning
      - review
      - relearning
      title: CardState
      type: string
    CardUploadRequest:
      type: object
      properties:
        resetEpoch:
          type: integer
          maximum: 2147483647
          minimum: 0
        cards:
          type: array
          items:
            $ref: '#/components/schemas/UploadedCard'
          description: At most 2000 rows.
        logs:
          type: array
          items:
            $ref: '#/components/schemas/ReviewLog'
          description: At most 2000 rows.
      required:
      - cards
      - resetEpoch
    CharacterRange:
      type: object
      description: Code point offsets into the tokens' joined text; `end` is exclusive.
      properties:
        start:
          type: integer
        end:
          type: integer
      required:
      - end
      - start
    CharacterStrokes:
      type: object
      properties:
        character:
          type: string
        strokes:
          type: array
          items:
            $ref: '#/components/schemas/Stroke'
      required:
      - character
      - strokes
    Correction:
      type: object
      description: The corrected answer or, for one with no Mandarin, how to say it
        in Chinese.
      properties:
        tokens:
          type: array
          items:
            $ref: '#/components/schemas/Token'
        explanation:
          type: string
        changedRanges:
          type: array
          items:
            $ref: '#/components/schemas/CharacterRange'
          description: In the correction's `tokens`.
        mistakeRanges:
          type: array
          items:
            $ref: '#/components/schemas/CharacterRange'
          description: In the answer's `tokens`.
      required:
      - changedRanges
      - explanation
      - mistakeRanges
      - tokens
    EndReason:
      enum:
      - learner
      - time_limit
      - connection_lost
      type: string
    Entitlement:
      type: object
      properties:
        tier:
          $ref: '#/components/schemas/Tier'
        period:
          allOf:
          - $ref: '#/components/schemas/BillingPeriod'
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
        renewsAs:
          allOf:
          - $ref: '#/components/schemas/Plan'
          nullable: true
          description: Null if the plan ends at `expiresAt`.
        resetsAt:
          type: string
          format: date-time
          nullable: true
        secondsAllowance:
          type: integer
        secondsRemaining:
          type: integer
          description: Excludes the trial. A talk is charged when it ends.
      required:
      - expiresAt
      - period
      - renewsAs
      - resetsAt
      - secondsAllowance
      - secondsRemaining
      - tier
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English; the app translates `code`.
        fieldErrors:
          type: object
          additionalProperties: {}
          description: With `invalid_request`.
        activeTalkId:
          type: string
          format: uuid
          description: With `talk_already_active`.
        resetsAt:
          type: string
          format: date-time
          description: With `allowance_exhausted`.
        secondsRemaining:
          type: integer
          description: With a failed turn.
        failedTurnCount:
          type: integer
          description: With a failed turn.
      required:
      - code
      - message
    ErrorCode:
      enum:
      - invalid_request
      - not_authenticated
      - forbidden
      - not_found
      - body_too_large
      - throttled
      - server_error
      - service_unavailable
      - sign_in_failed
      - sign_in_cancelled
      - apple_unavailable
      - session_expired
      - subscription_required
      - allowance_exhausted
      - transaction_invalid
      - transaction_other_account
      - progress_reset
      - talk_already_active
      - talk_not_active
      - turn_in_progress
      - tutor_unavailable
      - clip_too_long
      - clip_undecodable
      type: string
    EvidencePattern:
      type: object
      properties:
        pattern:
          type: string
        level:
          type: integer
      required:
      - level
      - pattern
    EvidenceWord:
      type: object
      properties:
        wordId:
          type: string
        text:
          type: string
        pinyin:
          type: string
        level:
          type: integer
          description: 1 to 6, or 7 for the band 7-9.
      required:
      - level
      - pinyin
      - text
      - wordId
    HeardTone:
      enum:
      - 1
      - 2
      - 3
      - 4
      type: integer
    Language:
      enum:
      - en
      - es
      - vi
      - th
      - id
      type: string
    LessonCompletion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lessonId:
          type: string
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        correctCount:
          type: integer
          minimum: 0
          description: The words that were never missed.
        wordCount:
          type: integer
          maximum: 100
          minimum: 1
        completedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Epoch milliseconds.
      required:
      - completedAt
      - correctCount
      - id
      - lessonId
      - wordCount
    LessonCompletionPage:
      type: object
      description: Subclasses add their rows with `source="rows"`.
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        completions:
          type: array
          items:
            $ref: '#/components/schemas/LessonCompletion'
      required:
      - completions
      - cursor
      - hasMore
    LessonCompletionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lessonId:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        correctCount:
          type: integer
          minimum: 0
          description: The words that were never missed.
        wordCount:
          type: integer
          maximum: 100
          minimum: 1
        completedAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Epoch milliseconds.
      required:
      - completedAt
      - correctCount
      - id
      - lessonId
      - wordCount
    LessonCompletionUploadRequest:
      type: object
      properties:
        resetEpoch:
          type: integer
          maximum: 2147483647
          minimum: 0
        completions:
          type: array
          items:
            $ref: '#/components/schemas/LessonCompletionRequest'
          description: At most 2000 rows.
      required:
      - completions
      - resetEpoch
    LogPage:
      type: object
      description: Subclasses add their rows with `source="rows"`.
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        logs:
          type: array
          items:
            $ref: '#/components/schemas/ReviewLog'
      required:
      - cursor
      - hasMore
      - logs
    LogUploadRequest:
      type: object
      properties:
        resetEpoch:
          type: integer
          maximum: 2147483647
          minimum: 0
        logs:
          type: array
          items:
            $ref: '#/components/schemas/ReviewLog'
          description: At most 2000 rows.
      required:
      - logs
      - resetEpoch
    PatchedProfileUpdateRequest:
      type: object
      properties:
        interfaceLanguage:
          $ref: '#/components/schemas/Language'
        meaningLanguage:
          $ref: '#/components/schemas/Language'
    Plan:
      type: object
      properties:
        tier:
          $ref: '#/components/schemas/Tier'
        period:
          $ref: '#/components/schemas/BillingPeriod'
      required:
      - period
      - tier
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          nullable: true
        interfaceLanguage:
          $ref: '#/components/schemas/Language'
        meaningLanguage:
          $ref: '#/components/schemas/Language'
        spokenLevel:
          type: number
          nullable: true
        weeklyLevelChange:
          type: number
          format: double
          nullable: true
          description: Over the last seven days.
        trialUsed:
          type: boolean
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        nextTalk:
          allOf:
          - $ref: '#/components/schemas/TalkLimit'
          nullable: true
          description: Null if no seconds and no trial remain.
        activeTalkId:
          type: string
          format: uuid
          nullable: true
      required:
      - activeTalkId
      - email
      - entitlement
      - id
      - interfaceLanguage
      - meaningLanguage
      - nextTalk
      - spokenLevel
      - trialUsed
      - weeklyLevelChange
    QuizDirection:
      enum:
      - hanzi-to-meaning
      - meaning-to-hanzi
      - audio-to-hanzi
      type: string
    Recap:
      type: object
      properties:
        phrases:
          type: array
          items:
            $ref: '#/components/schemas/Answer'
          description: The answers that contain Mandarin.
        wordIds:
          type: array
          items:
            type: string
          description: The phrases' correct forms.
        spokenTargetWordIds:
          type: array
          items:
            type: string
        levels:
          type: array
          items:
            type: number
          description: The level before the first answer, then after each.
      required:
      - levels
      - phrases
      - spokenTargetWordIds
      - wordIds
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Reply:
      type: object
      description: The part of a reply that is ready as soon as its audio is.
      properties:
        tokens:
          type: array
          items:
            $ref: '#/components/schemas/Token'
        englishText:
          type: string
          description: Spoken after the Chinese; empty without English help.
        audioUrl:
          type: string
          format: uri
        translation:
          type: string
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
        isReported:
          type: boolean
      required:
      - audioUrl
      - englishText
      - isReported
      - suggestions
      - tokens
      - translation
    ReplyEvent:
      type: object
      description: The reply can be played; the HTTP response follows with the assessment.
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/ReplyEventType'
          readOnly: true
        turnId:
          type: string
          format: uuid
        reply:
          $ref: '#/components/schemas/SpokenReply'
      required:
      - reply
      - turnId
      - type
    ReplyEventType:
      enum:
      - reply
      type: string
    ReplyReportRequest:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/ReportReason'
      required:
      - reason
    ReportReason:
      enum:
      - wrong
      - inappropriate
      type: string
    ResetEpochRequest:
      type: object
      properties:
        resetEpoch:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - resetEpoch
    ReviewLog:
      properties:
        id:
          format: uuid
          type: string
        wordId:
          maxLength: 128
          pattern: ^[-a-zA-Z0-9_]+$
          type: string
        grade:
          maximum: 4
          minimum: 1
          type: integer
        mode:
          $ref: '#/components/schemas/ReviewMode'
        reviewedAt:
          description: Epoch milliseconds.
          maximum: 8640000000000000
          minimum: 0
          type: integer
      required:
      - id
      - wordId
      - grade
      - mode
      - reviewedAt
      title: ReviewLogRow
      type: object
    ReviewMode:
      enum:
      - flashcard
      - quiz
      title: ReviewMode
      type: string
    RowRejection:
      type: object
      properties:
        index:
          type: integer
          description: The row's position in the batch.
        fieldErrors:
          type: object
          additionalProperties: {}
      required:
      - fieldErrors
      - index
    SessionTokens:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        accessToken:
          type: string
        expiresInSeconds:
          type: integer
          description: The access token's lifetime.
        refreshToken:
          type: string
      required:
      - accessToken
      - expiresInSeconds
      - refreshToken
      - userId
    SignInRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 128
        codeVerifier:
          type: string
          minLength: 43
          maxLength: 128
      required:
      - code
      - codeVerifier
    SignInStartRequest:
      type: object
      properties:
        redirectUri:
          type: string
          minLength: 1
          maxLength: 255
        codeChallenge:
          type: string
          minLength: 1
          description: The unpadded base64url SHA-256 of `codeVerifier` (PKCE S256).
          pattern: ^[A-Za-z0-9_-]{43}$
      required:
      - codeChallenge
      - redirectUri
    SignedNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
      required:
      - signedPayload
    SignedTransactionRequest:
      type: object
      properties:
        signedTransaction:
          type: string
          minLength: 1
          description: StoreKit's `jwsRepresentation`.
      required:
      - signedTransaction
    SocketTicket:
      type: object
      properties:
        url:
          type: string
          description: A ws:// or wss:// URL that can be opened once.
      required:
      - url
    SpokenReply:
      type: object
      description: The part of a reply that is ready as soon as its audio is.
      properties:
        tokens:
          type: array
          items:
            $ref: '#/components/schemas/Token'
        englishText:
          type: string
          description: Spoken after the Chinese; empty without English help.
        audioUrl:
          type: string
          format: uri
      required:
      - audioUrl
      - englishText
      - tokens
    SpokenWords:
      type: object
      properties:
        wordIds:
          type: array
          items:
            type: string
      required:
      - wordIds
    Stroke:
      type: object
      properties:
        outline:
          type: string
          description: An SVG path in a 1024 square, origin at top left.
        median:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 2
            minItems: 2
          description: The points of the center line, in the direction of writing.
      required:
      - median
      - outline
    Suggestion:
      type: object
      properties:
        tokens:
          type: array
          items:
            $ref: '#/components/schemas/Token'
        translation:
          type: string
        audioUrl:
          type: string
          format: uri
      required:
      - audioUrl
      - tokens
      - translation
    SyllableAssessment:
      type: object
      properties:
        heardTone:
          allOf:
          - $ref: '#/components/schemas/HeardTone'
          nullable: true
          description: Null unless confident.
        semitones:
          type: array
          items:
            type: number
            format: double
          description: Evenly spaced, relative to the word's mean pitch. Empty if
            untracked.
      required:
      - heardTone
      - semitones
    SyncState:
      type: object
      properties:
        resetEpoch:
          type: integer
          maximum: 2147483647
          minimum: 0
        revision:
          type: integer
          description: No row has a higher revision.
        serverTime:
          type: integer
          readOnly: true
          description: Epoch milliseconds.
      required:
      - resetEpoch
      - revision
      - serverTime
    Talk:
      type: object
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
        targetWordIds:
          type: array
          items:
            type: string
        englishHelp:
          type: boolean
        status:
          $ref: '#/components/schemas/TalkStatus'
        endReason:
          allOf:
          - $ref: '#/components/schemas/EndReason'
          nullable: true
          readOnly: true
        isTrial:
          type: boolean
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        maxSeconds:
          type: integer
        secondsUsed:
          type: integer
          readOnly: true
        secondsRemaining:
          type: integer
        failedTurnCount:
          type: integer
          description: Failed turns since the last answered one.
        levelStart:
          type: number
          nullable: true
        levelEnd:
          type: number
          nullable: true
          description: The current level while the talk is active.
      required:
      - endReason
      - endedAt
      - englishHelp
      - failedTurnCount
      - id
      - isTrial
      - levelEnd
      - levelStart
      - maxSeconds
      - scenarioId
      - secondsRemaining
      - secondsUsed
      - startedAt
      - status
      - targetWordIds
    TalkDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
        targetWordIds:
          type: array
          items:
            type: string
        englishHelp:
          type: boolean
        status:
          $ref: '#/components/schemas/TalkStatus'
        endReason:
          allOf:
          - $ref: '#/components/schemas/EndReason'
          nullable: true
          readOnly: true
        isTrial:
          type: boolean
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        maxSeconds:
          type: integer
        secondsUsed:
          type: integer
          readOnly: true
        secondsRemaining:
          type: integer
        failedTurnCount:
          type: integer
          description: Failed turns since the last answered one.
        levelStart:
          type: number
          nullable: true
        levelEnd:
          type: number
          nullable: true
          description: The current level while the talk is active.
        turns:
          type: array
          items:
            $ref: '#/components/schemas/Turn'
        recap:
          $ref: '#/components/schemas/Recap'
      required:
      - endReason
      - endedAt
      - englishHelp
      - failedTurnCount
      - id
      - isTrial
      - levelEnd
      - levelStart
      - maxSeconds
      - recap
      - scenarioId
      - secondsRemaining
      - secondsUsed
      - startedAt
      - status
      - targetWordIds
      - turns
    TalkEvent:
      oneOf:
      - $ref: '#/components/schemas/TranscriptEvent'
      - $ref: '#/components/schemas/ReplyEvent'
      discriminator:
        propertyName: type
        mapping:
          transcript: '#/components/schemas/TranscriptEvent'
          reply: '#/components/schemas/ReplyEvent'
    TalkHistory:
      type: object
      properties:
        talks:
          type: array
          items:
            $ref: '#/components/schemas/TalkHistoryItem'
        nextCursor:
          type: string
          format: date-time
          nullable: true
        totalCount:
          type: integer
      required:
      - nextCursor
      - talks
      - totalCount
    TalkHistoryItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
        targetWordIds:
          type: array
          items:
            type: string
        englishHelp:
          type: boolean
        status:
          $ref: '#/components/schemas/TalkStatus'
        endReason:
          allOf:
          - $ref: '#/components/schemas/EndReason'
          nullable: true
          readOnly: true
        isTrial:
          type: boolean
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        maxSeconds:
          type: integer
        secondsUsed:
          type: integer
          readOnly: true
        secondsRemaining:
          type: integer
        failedTurnCount:
          type: integer
          description: Failed turns since the last answered one.
        levelStart:
          type: number
          nullable: true
        levelEnd:
          type: number
          nullable: true
          description: The current level while the talk is active.
        phraseCount:
          type: integer
      required:
      - endReason
      - endedAt
      - englishHelp
      - failedTurnCount
      - id
      - isTrial
      - levelEnd
      - levelStart
      - maxSeconds
      - phraseCount
      - scenarioId
      - secondsRemaining
      - secondsUsed
      - startedAt
      - status
      - targetWordIds
    TalkLimit:
      type: object
      properties:
        maxSeconds:
          type: integer
        isTrial:
          type: boolean
      required:
      - isTrial
      - maxSeconds
    TalkStartRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: Generated by the app; repeating it returns the same talk.
        scenarioId:
          type: string
          minLength: 1
        targetWordIds:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 5
        englishHelp:
          type: boolean
        meaningLanguage:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: 'Default: the profile''s.'
      required:
      - clientId
      - scenarioId
    TalkStatus:
      enum:
      - active
      - ended
      - failed
      type: string
    TestAnswer:
      type: object
      properties:
        wordId:
          type: string
          maxLength: 128
          pattern: ^[-a-zA-Z0-9_]+$
        direction:
          $ref: '#/components/schemas/QuizDirection'
        selectedWordId:
          type: string
          nullable: true
          description: Null for an unanswered question.
          maxLength: 128
          pattern: ^[-a-zA-Z0-9_]+$
      required:
      - direction
      - selectedWordId
      - wordId
    TestAnswerRequest:
      type: object
      properties:
        wordId:
          type: string
          minLength: 1
          maxLength: 128
          pattern: ^[-a-zA-Z0-9_]+$
        direction:
          $ref: '#/components/schemas/QuizDirection'
        selectedWordId:
          type: string
          nullable: true
          minLength: 1
          description: Null for an unanswered question.
          maxLength: 128
          pattern: ^[-a-zA-Z0-9_]+$
      required:
      - direction
      - selectedWordId
      - wordId
    TestAttempt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        level:
          type: string
          pattern: ^hsk(2-[1-6]|3-([1-6]|7-9))$
        score:
          type: integer
          description: The number of correct `answers`.
        total:
          type: integer
          description: The number of `answers`.
        answers:
          type: array
          items:
            $ref: '#/components/schemas/TestAnswer'
          maxItems: 100
          minItems: 1
        durationSeconds:
          type: integer
          maximum: 10800
          minimum: 0
        takenAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Epoch milliseconds.
      required:
      - answers
      - durationSeconds
      - id
      - level
      - score
      - takenAt
      - total
    TestAttemptPage:
      type: object
      description: Subclasses add their rows with `source="rows"`.
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        attempts:
          type: array
          items:
            $ref: '#/components/schemas/TestAttempt'
      required:
      - attempts
      - cursor
      - hasMore
    TestAttemptRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        level:
          type: string
          minLength: 1
          pattern: ^hsk(2-[1-6]|3-([1-6]|7-9))$
        score:
          type: integer
          description: The number of correct `answers`.
        total:
          type: integer
          description: The number of `answers`.
        answers:
          type: array
          items:
            $ref: '#/components/schemas/TestAnswerRequest'
          maxItems: 100
          minItems: 1
        durationSeconds:
          type: integer
          maximum: 10800
          minimum: 0
        takenAt:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
          description: Epoch milliseconds.
      required:
      - answers
      - durationSeconds
      - id
      - level
      - score
      - takenAt
      - total
    TestAttemptUploadRequest:
      type: object
      properties:
        resetEpoch:
          type: integer
          maximum: 2147483647
          minimum: 0
        attempts:
          type: array
          items:
            $ref: '#/components/schemas/TestAttemptRequest'
          description: At most 2000 rows.
      required:
      - attempts
      - resetEpoch
    Tier:
      enum:
      - free
      - plus
      - ultimate
      type: string
    Token:
      type: object
      description: A word, or other text with an empty `pinyin`.
      properties:
        text:
          type: string
        pinyin:
          type: string
        wordId:
          type: string
          nullable: true
      required:
      - pinyin
      - text
      - wordId
    ToneAssessment:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/ToneOutcome'
        syllables:
          type: array
          items:
            $ref: '#/components/schemas/SyllableAssessment'
          description: Empty unless `assessed`.
      required:
      - outcome
      - syllables
    ToneOutcome:
      enum:
      - assessed
      - no_speech
      - not_one_word
      type: string
    ToneUploadRequest:
      type: object
      properties:
        syllableCount:
          type: integer
          maximum: 2
          minimum: 1
          description: Spoken syllables; erhua adds none.
        clip:
          type: string
          format: binary
          description: At most 6 s and 512 KB.
      required:
      - clip
      - syllableCount
    TranscriptEvent:
      type: object
      description: The answer was recognized; the tutor is preparing its reply.
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/TranscriptEventType'
          readOnly: true
        turnId:
          type: string
          format: uuid
        tokens:
          type: array
          items:
            $ref: '#/components/schemas/Token'
      required:
      - tokens
      - turnId
      - type
    TranscriptEventType:
      enum:
      - transcript
      type: string
    Turn:
      type: object
      description: The learner's answer and the tutor's reply. An opening has no answer;
        a goodbye may.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/TurnKind'
        createdAt:
          type: string
          format: date-time
        answer:
          allOf:
          - $ref: '#/components/schemas/Answer'
          nullable: true
        reply:
          $ref: '#/components/schemas/Reply'
      required:
      - answer
      - createdAt
      - id
      - kind
      - reply
    TurnKind:
      enum:
      - opening
      - answer
      - goodbye
      type: string
    TurnOutcome:
      enum:
      - answered
      - silent
      - not_understood
      type: string
    TurnResult:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/TurnOutcome'
        turn:
          allOf:
          - $ref: '#/components/schemas/Turn'
          nullable: true
          description: Null unless `outcome` is `answered`.
        talk:
          $ref: '#/components/schemas/Talk'
      required:
      - outcome
      - talk
      - turn
    TurnUploadRequest:
      type: object
      properties:
        turnId:
          type: string
          format: uuid
          description: Generated by the app; repeating it returns the same turn.
        clip:
          type: string
          format: binary
          description: At most 60 s and 2 MB.
        englishHelp:
          type: boolean
          nullable: true
          description: 'Default: unchanged.'
      required:
      - clip
      - turnId
    UploadedCard:
      description: 'A guest''s card has a `mergeId`: the time of the sign-in, which
        identifies the merge.'
      properties:
        wordId:
          maxLength: 128
          pattern: ^[-a-zA-Z0-9_]+$
          type: string
        state:
          $ref: '#/components/schemas/CardState'
        easeFactor:
          maximum: 3
          minimum: 1.3
          type: number
        intervalDays:
          maximum: 36500
          minimum: 0
          type: number
        reps:
          maximum: 2147483647
          minimum: 0
          type: integer
        lapses:
          maximum: 2147483647
          minimum: 0
          type: integer
        dueAt:
          description: Epoch milliseconds.
          maximum: 8640000000000000
          minimum: 0
          type: integer
        updatedAt:
          description: Epoch milliseconds.
          maximum: 8640000000000000
          minimum: 0
          type: integer
        addedAt:
          description: Epoch milliseconds.
          maximum: 8640000000000000
          minimum: 0
          type: integer
        firstReviewedAt:
          description: Epoch milliseconds.
          maximum: 8640000000000000
          minimum: 0
          nullable: true
          type: integer
        isRemoved:
          type: boolean
        mergeId:
          description: Epoch milliseconds.
          maximum: 8640000000000000
          minimum: 0
          nullable: true
          type: integer
      required:
      - wordId
      - state
      - easeFactor
      - intervalDays
      - reps
      - lapses
      - dueAt
      - updatedAt
      - addedAt
      - firstReviewedAt
      - isRemoved
      title: UploadedCardRow
      type: object
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
