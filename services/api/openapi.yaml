openapi: 3.1.0
info:
  title: Slatebook API
  version: 1.0.0
paths:
  /appointments:
    get:
      operationId: appointmentsList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - in: query
        name: excludeBusy
        schema:
          type: boolean
          default: false
      - in: query
        name: excludeCancelled
        schema:
          type: boolean
          default: false
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: memberId
        schema:
          type: string
          format: uuid
      - in: query
        name: order
        schema:
          enum:
          - asc
          - desc
          type: string
          x-spec-enum-id: eadf035d1a023852
          default: asc
          minLength: 1
        description: |-
          * `asc` - asc
          * `desc` - desc
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: rangeEnd
        schema:
          type: string
          format: date-time
      - in: query
        name: rangeStart
        schema:
          type: string
          format: date-time
      - in: query
        name: resourceId
        schema:
          type: string
          format: uuid
      tags:
      - appointments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCalendarEntryList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: appointmentsCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppointmentCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClashError'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /appointments/{id}:
    get:
      operationId: appointmentsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: appointmentsPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAppointmentUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClashError'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /appointments/availability:
    post:
      operationId: appointmentsAvailabilityCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AvailabilityCheckRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Availability'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/code:
    post:
      operationId: authCodeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/passkey/register/options:
    post:
      operationId: authPasskeyRegisterOptionsCreate
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyRegistrationOptions'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/passkey/register/verify:
    post:
      operationId: authPasskeyRegisterVerifyCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyRegistrationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/passkey/sign-in/options:
    post:
      operationId: authPasskeySignInOptionsCreate
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeySignInOptions'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/passkey/sign-in/verify:
    post:
      operationId: authPasskeySignInVerifyCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeySignInRequest'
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
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/refresh:
    post:
      operationId: authRefreshCreate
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
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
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
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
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
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contact-imports:
    get:
      operationId: contactImportsList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - contact-imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContactImportList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: contactImportsCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: fileName
        schema:
          type: string
          maxLength: 255
      tags:
      - contact-imports
      requestBody:
        content:
          text/csv:
            schema:
              type: string
              format: binary
          text/vcard:
            schema:
              type: string
              format: binary
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactImport'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportFileError'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contact-imports/{id}:
    get:
      operationId: contactImportsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contact-imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactImport'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contact-imports/{id}/refused-rows:
    get:
      operationId: contactImportsRefusedRowsList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - contact-imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRefusedRowList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contact-imports/{id}/start:
    post:
      operationId: contactImportsStartCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contact-imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportStartRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactImport'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts:
    get:
      operationId: contactsList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: newLeadDays
        schema:
          enum:
          - 7
          - 30
          type: integer
          x-spec-enum-id: e3c9d683548d5c47
        description: |-
          * `7` - 7
          * `30` - 30
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: tag
        schema:
          type: string
          minLength: 1
          maxLength: 50
      - in: query
        name: type
        schema:
          enum:
          - lead
          - client
          type: string
          x-spec-enum-id: dd9b5eab9358d6f5
          minLength: 1
        description: |-
          * `lead` - Lead
          * `client` - Client
      tags:
      - contacts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContactList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: contactsCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactRequest'
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactDetail'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts/{id}:
    get:
      operationId: contactsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactDetail'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: contactsPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedContactRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactDetail'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: contactsDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts/{id}/activities:
    get:
      operationId: contactsActivitiesList
      description: The timeline of the contact in the path.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - contacts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedActivityList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts/{id}/calls:
    post:
      operationId: contactsCallsCreate
      description: The timeline of the contact in the path.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Activity'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts/{id}/deletion-summary:
    get:
      operationId: contactsDeletionSummaryRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionSummary'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts/{id}/notes:
    post:
      operationId: contactsNotesCreate
      description: The timeline of the contact in the path.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Activity'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts/{id}/restore:
    post:
      operationId: contactsRestoreCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactRestoration'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts/{id}/workflow-runs:
    get:
      operationId: contactsWorkflowRunsList
      description: The runs of the contact in the path, newest first.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: status
        schema:
          enum:
          - running
          - completed
          - failed
          - stopped
          type: string
          x-spec-enum-id: 2974e97f65aa4443
          minLength: 1
        description: |-
          * `running` - Running
          * `completed` - Completed
          * `failed` - Failed
          * `stopped` - Stopped
      tags:
      - contacts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkflowRunList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: contactsWorkflowRunsCreate
      description: The runs of the contact in the path, newest first.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartRunRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowRun'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts/duplicates:
    get:
      operationId: contactsDuplicatesRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: email
        schema:
          type: string
          default: ''
          maxLength: 254
      - in: query
        name: excludeId
        schema:
          type: string
          format: uuid
      - in: query
        name: phone
        schema:
          type: string
          default: ''
          maxLength: 40
      tags:
      - contacts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DuplicateContacts'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts/export:
    get:
      operationId: contactsExportRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /contacts/tags:
    get:
      operationId: contactsTagsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - contacts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagSuggestions'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /conversations:
    get:
      operationId: conversationsList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: awaitingReply
        schema:
          type: boolean
          default: false
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - in: query
        name: hideActivityOnly
        schema:
          type: boolean
          default: false
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: unread
        schema:
          type: boolean
          default: false
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConversationList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: conversationsCreate
      description: Return the contact's one conversation, created if needed.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenConversationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationDetail'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /conversations/{id}:
    get:
      operationId: conversationsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationDetail'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /conversations/{id}/chat-link:
    get:
      operationId: conversationsChatLinkRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatLink'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /conversations/{id}/chat-link/reset:
    post:
      operationId: conversationsChatLinkResetCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatLink'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /conversations/{id}/device-sms:
    post:
      operationId: conversationsDeviceSmsCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordDeviceSmsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceSms'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /conversations/{id}/mark-answered:
    post:
      operationId: conversationsMarkAnsweredCreate
      description: Take the conversation off the list of those that await a reply.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /conversations/{id}/messages:
    get:
      operationId: conversationsMessagesList
      description: List messages and activity entries, newest first.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: conversationsMessagesCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /conversations/{id}/read:
    post:
      operationId: conversationsReadCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /conversations/unread:
    get:
      operationId: conversationsUnreadRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadTotals'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /custom-fields:
    get:
      operationId: customFieldsList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - custom-fields
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCustomFieldList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: customFieldsCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - custom-fields
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomFieldRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomField'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /custom-fields/{id}:
    get:
      operationId: customFieldsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - custom-fields
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomField'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: customFieldsPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - custom-fields
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCustomFieldUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomField'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: customFieldsDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - custom-fields
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /custom-fields/{id}/usage:
    get:
      operationId: customFieldsUsageRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - custom-fields
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomFieldUsage'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /custom-fields/reorder:
    post:
      operationId: customFieldsReorderCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - custom-fields
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomFieldOrderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /dashboard:
    get:
      operationId: dashboardRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dashboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /funnels:
    get:
      operationId: funnelsList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - funnels
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFunnelList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: funnelsCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - funnels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FunnelCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Funnel'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /funnels/{id}:
    get:
      operationId: funnelsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - funnels
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Funnel'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: funnelsPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - funnels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFunnelUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Funnel'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: funnelsDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - funnels
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /funnels/{id}/board:
    get:
      operationId: funnelsBoardRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 50
          minimum: 1
      - in: query
        name: status
        schema:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
          default: open
          minLength: 1
        description: |-
          * `open` - Open
          * `won` - Won
          * `lost` - Lost
      tags:
      - funnels
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FunnelBoard'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /funnels/{id}/reorder-stages:
    post:
      operationId: funnelsReorderStagesCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - funnels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StageOrderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Funnel'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /health:
    get:
      operationId: healthRetrieve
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
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /invitations/{id}/accept:
    post:
      operationId: invitationsAcceptCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcceptInvitationRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /invitations/{id}/decline:
    post:
      operationId: invitationsDeclineCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /me/delete:
    post:
      operationId: meDeleteCreate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeleteAccountRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /me/deletion-preview:
    get:
      operationId: meDeletionPreviewRetrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountDeletionPreview'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /me/membership:
    patch:
      operationId: meMembershipPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberTimezoneRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /me/passkeys:
    get:
      operationId: mePasskeysList
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPasskeyList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /me/passkeys/{id}:
    delete:
      operationId: mePasskeysDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /media:
    post:
      operationId: mediaCreate
      description: Start an upload. PUT the file's bytes to `uploadUrl`, with no access
        token.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MediaCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaUpload'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /media/{id}:
    get:
      operationId: mediaRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaAsset'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /media/{id}/fail:
    post:
      operationId: mediaFailCreate
      description: Report a cancelled or failed upload. A ready or failed asset is
        returned unchanged.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MediaFailRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaAsset'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /members:
    get:
      operationId: membersList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: status
        schema:
          enum:
          - invited
          - active
          - removed
          type: string
          x-spec-enum-id: c6276b47b99047c9
          minLength: 1
        description: |-
          * `invited` - Invited
          * `active` - Active
          * `removed` - Removed
      tags:
      - members
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: membersCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteMemberRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /members/{id}:
    get:
      operationId: membersRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: membersPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberAccessRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /members/{id}/removal-preview:
    get:
      operationId: membersRemovalPreviewRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: successorId
        schema:
          type: string
          format: uuid
      tags:
      - members
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RemovalPreview'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /members/{id}/remove:
    post:
      operationId: membersRemoveCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RemoveMemberRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /members/{id}/resend:
    post:
      operationId: membersResendCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /members/{id}/revoke:
    post:
      operationId: membersRevokeCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /messages/{id}:
    get:
      operationId: messagesRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /messages/{id}/retry:
    post:
      operationId: messagesRetryCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /notes/{id}:
    patch:
      operationId: notesPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNoteRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Activity'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: notesDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /notification-preferences:
    get:
      operationId: notificationPreferencesRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notification-preferences
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: notificationPreferencesPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notification-preferences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationPreferencesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /notifications:
    get:
      operationId: notificationsList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /notifications/{id}:
    get:
      operationId: notificationsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /notifications/{id}/read:
    post:
      operationId: notificationsReadCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /notifications/read-all:
    post:
      operationId: notificationsReadAllCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /opportunities:
    get:
      operationId: opportunitiesList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - in: query
        name: funnelId
        schema:
          type: string
          format: uuid
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: stageId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
          minLength: 1
        description: |-
          * `open` - Open
          * `won` - Won
          * `lost` - Lost
      - in: query
        name: wonThisMonth
        schema:
          type: boolean
      tags:
      - opportunities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOpportunityList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: opportunitiesCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - opportunities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpportunityRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opportunity'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /opportunities/{id}:
    get:
      operationId: opportunitiesRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - opportunities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opportunity'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: opportunitiesPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - opportunities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOpportunityUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opportunity'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: opportunitiesDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - opportunities
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /opportunities/{id}/lose:
    post:
      operationId: opportunitiesLoseCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - opportunities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opportunity'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /opportunities/{id}/reopen:
    post:
      operationId: opportunitiesReopenCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - opportunities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opportunity'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /opportunities/{id}/win:
    post:
      operationId: opportunitiesWinCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - opportunities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opportunity'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /opportunities/totals:
    get:
      operationId: opportunitiesTotalsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - in: query
        name: funnelId
        schema:
          type: string
          format: uuid
      - in: query
        name: stageId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - open
          - won
          - lost
          type: string
          x-spec-enum-id: cff6b92b8ff4f9a6
          minLength: 1
        description: |-
          * `open` - Open
          * `won` - Won
          * `lost` - Lost
      - in: query
        name: wonThisMonth
        schema:
          type: boolean
      tags:
      - opportunities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpportunityTotals'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /projects:
    get:
      operationId: projectsList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: assigneeId
        schema:
          type: string
          format: uuid
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: openOnly
        schema:
          type: boolean
        description: Leave out delivered and archived projects.
      - in: query
        name: ordering
        schema:
          enum:
          - position
          - shootDate
          - dueDate
          type: string
          x-spec-enum-id: 4a15f97e053e12d8
          minLength: 1
        description: |-
          * `position` - position
          * `shootDate` - shootDate
          * `dueDate` - dueDate
      - in: query
        name: overdue
        schema:
          type: boolean
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: status
        schema:
          enum:
          - inquiry
          - booked
          - pre_production
          - shooting
          - editing
          - delivered
          - archived
          type: string
          x-spec-enum-id: 15cc35b4c053f572
          minLength: 1
        description: |-
          * `inquiry` - Inquiry
          * `booked` - Booked
          * `pre_production` - Pre Production
          * `shooting` - Shooting
          * `editing` - Editing
          * `delivered` - Delivered
          * `archived` - Archived
      - in: query
        name: type
        schema:
          enum:
          - wedding
          - corporate
          - event
          - commercial
          - other
          type: string
          x-spec-enum-id: 8505c89efe87c8d8
          minLength: 1
        description: |-
          * `wedding` - Wedding
          * `corporate` - Corporate
          * `event` - Event
          * `commercial` - Commercial
          * `other` - Other
      tags:
      - projects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProjectCardList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: projectsCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /projects/{id}:
    get:
      operationId: projectsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: projectsPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProjectUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: projectsDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /projects/{id}/deliverables:
    post:
      operationId: projectsDeliverablesCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeliverableAddRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /projects/{id}/deliverables/{deliverableId}:
    patch:
      operationId: projectsDeliverablesPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: deliverableId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDeliverableRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: projectsDeliverablesDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: deliverableId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /projects/{id}/deliverables/{deliverableId}/move:
    post:
      operationId: projectsDeliverablesMoveCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: deliverableId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeliverableMoveRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /projects/{id}/duplicate:
    post:
      operationId: projectsDuplicateCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /projects/{id}/move:
    post:
      operationId: projectsMoveCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectMoveRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /projects/board:
    get:
      operationId: projectsBoardRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: assigneeId
        schema:
          type: string
          format: uuid
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: query
        name: overdue
        schema:
          type: boolean
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: type
        schema:
          enum:
          - wedding
          - corporate
          - event
          - commercial
          - other
          type: string
          x-spec-enum-id: 8505c89efe87c8d8
          minLength: 1
        description: |-
          * `wedding` - Wedding
          * `corporate` - Corporate
          * `event` - Event
          * `commercial` - Commercial
          * `other` - Other
      tags:
      - projects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /regional-options:
    get:
      operationId: regionalOptionsRetrieve
      tags:
      - regional-options
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegionalOptions'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /resources:
    get:
      operationId: resourcesList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - in: query
        name: includeArchived
        schema:
          type: boolean
          default: false
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - resources
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedResourceList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: resourcesCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - resources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResourceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Resource'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /resources/{id}:
    get:
      operationId: resourcesRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - resources
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Resource'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: resourcesPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - resources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedResourceRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Resource'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: resourcesDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - resources
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /services:
    get:
      operationId: servicesList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - in: query
        name: includeArchived
        schema:
          type: boolean
          default: false
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - services
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedServiceList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: servicesCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ServiceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /services/{id}:
    get:
      operationId: servicesRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: servicesPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedServiceRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: servicesDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /stages:
    post:
      operationId: stagesCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StageCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stage'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /stages/{id}:
    patch:
      operationId: stagesPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - stages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStageRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stage'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: stagesDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: targetStageId
        schema:
          type: string
          format: uuid
      tags:
      - stages
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /templates:
    get:
      operationId: templatesList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: approval
        schema:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
          minLength: 1
        description: |-
          * `pending` - Pending
          * `approved` - Approved
          * `rejected` - Rejected
      - in: query
        name: channel
        schema:
          enum:
          - chat
          - sms
          - email
          type: string
          x-spec-enum-id: 0950d06ef5729dde
          minLength: 1
        description: |-
          * `chat` - Chat
          * `sms` - Sms
          * `email` - Email
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - templates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTemplateList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: templatesCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateWriteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /templates/{id}:
    get:
      operationId: templatesRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: templatesPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTemplateWriteRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: templatesDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /templates/{id}/approve:
    post:
      operationId: templatesApproveCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateApproveRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /templates/{id}/duplicate:
    post:
      operationId: templatesDuplicateCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /templates/{id}/preview:
    post:
      operationId: templatesPreviewCreate
      description: Fill in the template for a contact, with the sender's choices and
        typed values.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplatePreviewInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TemplatePreview'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /templates/{id}/reject:
    post:
      operationId: templatesRejectCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateRejectRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /templates/previews:
    get:
      operationId: templatesPreviewsList
      description: 'The picker''s list: templates filled in for a contact, approved
        ones first.'
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: appointmentId
        schema:
          type:
          - string
          - 'null'
          format: uuid
      - in: query
        name: approval
        schema:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
          minLength: 1
        description: |-
          * `pending` - Pending
          * `approved` - Approved
          * `rejected` - Rejected
      - in: query
        name: channel
        schema:
          enum:
          - chat
          - sms
          - email
          type: string
          x-spec-enum-id: 0950d06ef5729dde
          minLength: 1
        description: |-
          * `chat` - Chat
          * `sms` - Sms
          * `email` - Email
      - in: query
        name: contactId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: projectId
        schema:
          type:
          - string
          - 'null'
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - templates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTemplatePreviewList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /templates/variables:
    get:
      operationId: templatesVariablesRetrieve
      description: The variables with example values, and each channel's body limit,
        for the editor.
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TemplateOptions'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /workflow-runs/{id}/retry:
    post:
      operationId: workflowRunsRetryCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflow-runs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowRun'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /workflow-runs/{id}/stop:
    post:
      operationId: workflowRunsStopCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflow-runs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkflowRun'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /workflows:
    get:
      operationId: workflowsList
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
          maxLength: 2000
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - workflows
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkflowList'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    post:
      operationId: workflowsCreate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkflowRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workflow'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /workflows/{id}:
    get:
      operationId: workflowsRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workflow'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: workflowsPartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWorkflowRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workflow'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    delete:
      operationId: workflowsDestroy
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /workspace:
    get:
      operationId: workspaceRetrieve
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspace
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkspaceSettings'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: workspacePartialUpdate
      parameters:
      - in: header
        name: X-Workspace-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspace
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWorkspaceSettingsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkspaceSettings'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /workspaces:
    post:
      operationId: workspacesCreate
      tags:
      - workspaces
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkspaceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        default:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
components:
  schemas:
    AcceptInvitationRequest:
      type: object
      properties:
        timezone:
          type: string
          minLength: 1
          maxLength: 64
    AccountDeletionPreview:
      type: object
      properties:
        deletedWorkspaces:
          type: array
          items:
            $ref: '#/components/schemas/DeletedWorkspace'
        leftWorkspaces:
          type: array
          items:
            $ref: '#/components/schemas/LeftWorkspace'
      required:
      - deletedWorkspaces
      - leftWorkspaces
    Activity:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        contactId:
          type: string
          format: uuid
        kind:
          enum:
          - call
          - note
          - stage_change
          - booking
          - status_change
          - form_submission
          - device_sms
          type: string
          description: |-
            * `call` - Call
            * `note` - Note
            * `stage_change` - Stage Change
            * `booking` - Booking
            * `status_change` - Status Change
            * `form_submission` - Form Submission
            * `device_sms` - Device Sms
          x-spec-enum-id: 296149258538feea
        actorId:
          type:
          - string
          - 'null'
          format: uuid
        actorName:
          type:
          - string
          - 'null'
          readOnly: true
        body:
          type: string
        subject:
          enum:
          - contact
          - project
          - opportunity
          - appointment
          type: string
          description: |-
            * `contact` - Contact
            * `project` - Project
            * `opportunity` - Opportunity
            * `appointment` - Appointment
          x-spec-enum-id: 7b3d0a9314df7f5f
        subjectId:
          type:
          - string
          - 'null'
          format: uuid
        subjectName:
          type: string
          maxLength: 200
        fromValue:
          type: string
          maxLength: 100
        toValue:
          type: string
          maxLength: 100
        scheduledAt:
          type:
          - string
          - 'null'
          format: date-time
        outcome:
          enum:
          - connected
          - no_answer
          - voicemail
          - ''
          type: string
          description: |-
            * `connected` - Connected
            * `no_answer` - No Answer
            * `voicemail` - Voicemail
          x-spec-enum-id: df88905b03b270fa
        workflowId:
          type:
          - string
          - 'null'
          format: uuid
        workflowName:
          type: string
          maxLength: 100
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - actorId
      - actorName
      - body
      - contactId
      - createdAt
      - fromValue
      - id
      - kind
      - outcome
      - scheduledAt
      - subject
      - subjectId
      - subjectName
      - toValue
      - workflowId
      - workflowName
    AddTagStep:
      type: object
      properties:
        type:
          enum:
          - add_tag
          type: string
          description: '* `add_tag` - add_tag'
          x-spec-enum-id: 992a79ed82fffa3d
        tag:
          type: string
          maxLength: 50
      required:
      - tag
      - type
    AddTagStepRequest:
      type: object
      properties:
        type:
          enum:
          - add_tag
          type: string
          description: '* `add_tag` - add_tag'
          x-spec-enum-id: 992a79ed82fffa3d
        tag:
          type: string
          minLength: 1
          maxLength: 50
      required:
      - tag
      - type
    Appointment:
      type: object
      description: An appointment with the names that a calendar shows.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        visibility:
          enum:
          - full
          type: string
          description: '* `full` - full'
          x-spec-enum-id: b327f414174079ac
          default: full
        startUtc:
          type: string
          format: date-time
        endUtc:
          type: string
          format: date-time
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        resourceIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        workspaceId:
          type: string
          format: uuid
        serviceId:
          type: string
          format: uuid
        serviceName:
          type: string
        colorIndex:
          type: integer
        requiredMembers:
          type: integer
        contactId:
          type: string
          format: uuid
        contactName:
          type: string
        isContactVisible:
          type: boolean
          description: False when the member may see only the contact's name.
        projectId:
          type:
          - string
          - 'null'
          format: uuid
        projectTitle:
          type:
          - string
          - 'null'
        timezone:
          type: string
          maxLength: 64
        bufferMin:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        members:
          type: array
          items:
            $ref: '#/components/schemas/BookedMember'
        resources:
          type: array
          items:
            $ref: '#/components/schemas/BookedResource'
        status:
          enum:
          - scheduled
          - confirmed
          - cancelled
          - done
          - no_show
          type: string
          description: |-
            * `scheduled` - Scheduled
            * `confirmed` - Confirmed
            * `cancelled` - Cancelled
            * `done` - Done
            * `no_show` - No Show
          x-spec-enum-id: 1c7ea0125706e166
        address:
          type: string
          maxLength: 300
        notes:
          type: string
          maxLength: 10000
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - address
      - bufferMin
      - colorIndex
      - contactId
      - contactName
      - createdAt
      - endUtc
      - id
      - isContactVisible
      - memberIds
      - members
      - notes
      - projectId
      - projectTitle
      - requiredMembers
      - resourceIds
      - resources
      - serviceId
      - serviceName
      - startUtc
      - status
      - timezone
      - updatedAt
      - visibility
      - workspaceId
    AppointmentCreateRequest:
      type: object
      properties:
        serviceId:
          type: string
          format: uuid
        startUtc:
          type: string
          format: date-time
        endUtc:
          type: string
          format: date-time
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        resourceIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        contactId:
          type: string
          format: uuid
        projectId:
          type:
          - string
          - 'null'
          format: uuid
        address:
          type: string
          maxLength: 300
        notes:
          type: string
          maxLength: 10000
        notifyContact:
          type: boolean
          description: Defaults to true.
      required:
      - contactId
      - memberIds
      - serviceId
      - startUtc
    AssertionCredentialRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 16384
        rawId:
          type: string
          minLength: 1
          maxLength: 16384
        type:
          enum:
          - public-key
          type: string
          description: '* `public-key` - public-key'
          x-spec-enum-id: 027fd6adb4f51752
        response:
          $ref: '#/components/schemas/AssertionResponseRequest'
      required:
      - id
      - rawId
      - response
      - type
    AssertionResponseRequest:
      type: object
      properties:
        clientDataJSON:
          type: string
          minLength: 1
          maxLength: 16384
        authenticatorData:
          type: string
          minLength: 1
          maxLength: 16384
        signature:
          type: string
          minLength: 1
          maxLength: 16384
        userHandle:
          type:
          - string
          - 'null'
          maxLength: 16384
      required:
      - authenticatorData
      - clientDataJSON
      - signature
    AssignOwnerStep:
      type: object
      properties:
        type:
          enum:
          - assign_owner
          type: string
          description: '* `assign_owner` - assign_owner'
          x-spec-enum-id: b5d75a3de2302abd
        memberId:
          type: string
          format: uuid
        memberName:
          type:
          - string
          - 'null'
          readOnly: true
        problem:
          enum:
          - template_deleted
          - template_not_approved
          - member_removed
          - null
          type:
          - string
          - 'null'
          description: |-
            * `template_deleted` - template_deleted
            * `template_not_approved` - template_not_approved
            * `member_removed` - member_removed
          x-spec-enum-id: 15d4c9d71dbd14d0
          readOnly: true
      required:
      - memberId
      - memberName
      - problem
      - type
    AssignOwnerStepRequest:
      type: object
      properties:
        type:
          enum:
          - assign_owner
          type: string
          description: '* `assign_owner` - assign_owner'
          x-spec-enum-id: b5d75a3de2302abd
        memberId:
          type: string
          format: uuid
      required:
      - memberId
      - type
    AttestationCredentialRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 16384
        rawId:
          type: string
          minLength: 1
          maxLength: 16384
        type:
          enum:
          - public-key
          type: string
          description: '* `public-key` - public-key'
          x-spec-enum-id: 027fd6adb4f51752
        response:
          $ref: '#/components/schemas/AttestationResponseRequest'
      required:
      - id
      - rawId
      - response
      - type
    AttestationResponseRequest:
      type: object
      properties:
        clientDataJSON:
          type: string
          minLength: 1
          maxLength: 16384
        attestationObject:
          type: string
          minLength: 1
          maxLength: 16384
      required:
      - attestationObject
      - clientDataJSON
    AuthenticatorSelection:
      type: object
      properties:
        residentKey:
          enum:
          - required
          type: string
          description: '* `required` - required'
          x-spec-enum-id: 41fd367203623dbd
        requireResidentKey:
          type: boolean
        userVerification:
          enum:
          - required
          type: string
          description: '* `required` - required'
          x-spec-enum-id: 41fd367203623dbd
      required:
      - requireResidentKey
      - residentKey
      - userVerification
    Availability:
      type: object
      properties:
        startUtc:
          type: string
          format: date-time
        endUtc:
          type: string
          format: date-time
        isAvailable:
          type: boolean
        missingMemberCount:
          type: integer
        clashes:
          type: array
          items:
            $ref: '#/components/schemas/Clash'
        nextSlots:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
      required:
      - clashes
      - endUtc
      - isAvailable
      - missingMemberCount
      - nextSlots
      - startUtc
    AvailabilityCheckRequest:
      type: object
      properties:
        serviceId:
          type: string
          format: uuid
        startUtc:
          type: string
          format: date-time
        endUtc:
          type: string
          format: date-time
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        resourceIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        appointmentId:
          type: string
          format: uuid
          description: The appointment that is being edited.
      required:
      - memberIds
      - serviceId
      - startUtc
    Board:
      type: object
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/BoardColumn'
        count:
          type: integer
        totalValueMinor:
          type: integer
        overdueCount:
          type: integer
      required:
      - columns
      - count
      - overdueCount
      - totalValueMinor
    BoardColumn:
      type: object
      properties:
        status:
          enum:
          - inquiry
          - booked
          - pre_production
          - shooting
          - editing
          - delivered
          - archived
          type: string
          description: |-
            * `inquiry` - Inquiry
            * `booked` - Booked
            * `pre_production` - Pre Production
            * `shooting` - Shooting
            * `editing` - Editing
            * `delivered` - Delivered
            * `archived` - Archived
          x-spec-enum-id: 15cc35b4c053f572
        count:
          type: integer
        totalValueMinor:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProjectCard'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - count
      - nextCursor
      - results
      - status
      - totalValueMinor
    BookedMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        status:
          enum:
          - invited
          - active
          - removed
          type: string
          description: |-
            * `invited` - Invited
            * `active` - Active
            * `removed` - Removed
          x-spec-enum-id: c6276b47b99047c9
      required:
      - id
      - name
      - status
    BookedResource:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        kind:
          enum:
          - room
          - camera
          - drone
          - other
          type: string
          description: |-
            * `room` - Room
            * `camera` - Camera
            * `drone` - Drone
            * `other` - Other
          x-spec-enum-id: 637f9611fc2cff35
        isArchived:
          type: boolean
      required:
      - id
      - isArchived
      - kind
      - name
    BusyAppointment:
      type: object
      description: 'An appointment that the member may not see: only when, and whom
        and what it occupies.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        visibility:
          enum:
          - busy
          type: string
          description: '* `busy` - busy'
          x-spec-enum-id: 19fcfe640352299b
          default: busy
        startUtc:
          type: string
          format: date-time
        endUtc:
          type: string
          format: date-time
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        resourceIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
      required:
      - endUtc
      - id
      - memberIds
      - resourceIds
      - startUtc
      - visibility
    CalendarEntry:
      oneOf:
      - $ref: '#/components/schemas/Appointment'
      - $ref: '#/components/schemas/BusyAppointment'
      discriminator:
        propertyName: visibility
        mapping:
          full: '#/components/schemas/Appointment'
          busy: '#/components/schemas/BusyAppointment'
    CallRequest:
      type: object
      properties:
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 64
        outcome:
          enum:
          - connected
          - no_answer
          - voicemail
          type: string
          description: |-
            * `connected` - Connected
            * `no_answer` - No Answer
            * `voicemail` - Voicemail
          x-spec-enum-id: df88905b03b270fa
        body:
          type: string
          maxLength: 10000
        workflowId:
          type:
          - string
          - 'null'
          format: uuid
        occurredAt:
          type: string
          format: date-time
      required:
      - idempotencyKey
      - outcome
    ChatLink:
      type: object
      properties:
        url:
          type: string
          format: uri
        isMuted:
          type: boolean
          description: The contact has turned notices off.
        noticeChannel:
          enum:
          - email
          - sms
          - null
          type:
          - string
          - 'null'
          description: Null when no notice can reach the contact, so a member has
            to share the link.
          x-spec-enum-id: a718e613965537ee
          readOnly: true
      required:
      - isMuted
      - noticeChannel
      - url
    Clash:
      type: object
      description: A member or a resource that is taken. The nullable fields are null
        for a busy entry.
      properties:
        kind:
          enum:
          - member
          - resource
          type: string
          description: |-
            * `member` - member
            * `resource` - resource
          x-spec-enum-id: 2609dc7c1de58cc1
        id:
          type: string
          format: uuid
        name:
          type: string
        startUtc:
          type: string
          format: date-time
        endUtc:
          type: string
          format: date-time
        bufferMin:
          type: integer
          description: The gap that the two appointments need.
        appointmentId:
          type:
          - string
          - 'null'
          format: uuid
        serviceName:
          type:
          - string
          - 'null'
      required:
      - appointmentId
      - bufferMin
      - endUtc
      - id
      - kind
      - name
      - serviceName
      - startUtc
    ClashError:
      type: object
      properties:
        code:
          enum:
          - appointment_clash
          type: string
          description: '* `appointment_clash` - appointment_clash'
          x-spec-enum-id: 7039d25c0f84f66f
        message:
          type: string
        details:
          $ref: '#/components/schemas/Availability'
      required:
      - code
      - details
      - message
    ColumnMappingRequest:
      type: object
      properties:
        index:
          type: integer
          maximum: 199
          minimum: 0
        target:
          enum:
          - ignore
          - first_name
          - last_name
          - full_name
          - email
          - phone
          - company
          - type
          - tags
          - owner
          - custom_field
          type: string
          description: |-
            * `ignore` - Ignore
            * `first_name` - First Name
            * `last_name` - Last Name
            * `full_name` - Full Name
            * `email` - Email
            * `phone` - Phone
            * `company` - Company
            * `type` - Type
            * `tags` - Tags
            * `owner` - Owner
            * `custom_field` - Custom Field
          x-spec-enum-id: 03052f8b01e061d1
        customFieldId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - index
      - target
    Contact:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        workspaceId:
          type: string
          format: uuid
          readOnly: true
        firstName:
          type: string
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        fullName:
          type: string
          readOnly: true
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        company:
          type: string
          maxLength: 200
        type:
          enum:
          - lead
          - client
          type: string
          description: |-
            * `lead` - Lead
            * `client` - Client
          x-spec-enum-id: dd9b5eab9358d6f5
        source:
          enum:
          - manual
          - form
          - import
          - message
          type: string
          description: |-
            * `manual` - Manual
            * `form` - Form
            * `import` - Import
            * `message` - Message
          x-spec-enum-id: 889e4c03b9c32ab3
        tags:
          type: array
          items:
            type: string
            maxLength: 50
          maxItems: 30
        ownerId:
          type:
          - string
          - 'null'
          format: uuid
        customValues:
          type: object
          maxProperties: 50
          additionalProperties:
            type:
            - string
            - number
            - 'null'
            maxLength: 2000
            minimum: -1000000000000000
            maximum: 1000000000000000
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - company
      - createdAt
      - customValues
      - email
      - firstName
      - fullName
      - id
      - lastName
      - ownerId
      - phone
      - source
      - tags
      - type
      - updatedAt
      - workspaceId
    ContactDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        workspaceId:
          type: string
          format: uuid
          readOnly: true
        firstName:
          type: string
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        fullName:
          type: string
          readOnly: true
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        company:
          type: string
          maxLength: 200
        type:
          enum:
          - lead
          - client
          type: string
          description: |-
            * `lead` - Lead
            * `client` - Client
          x-spec-enum-id: dd9b5eab9358d6f5
        source:
          enum:
          - manual
          - form
          - import
          - message
          type: string
          description: |-
            * `manual` - Manual
            * `form` - Form
            * `import` - Import
            * `message` - Message
          x-spec-enum-id: 889e4c03b9c32ab3
        tags:
          type: array
          items:
            type: string
            maxLength: 50
          maxItems: 30
        ownerId:
          type:
          - string
          - 'null'
          format: uuid
        customValues:
          type: object
          maxProperties: 50
          additionalProperties:
            type:
            - string
            - number
            - 'null'
            maxLength: 2000
            minimum: -1000000000000000
            maximum: 1000000000000000
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        ownerName:
          type:
          - string
          - 'null'
          readOnly: true
        videos:
          type: array
          items:
            $ref: '#/components/schemas/ContactVideo'
          readOnly: true
      required:
      - company
      - createdAt
      - customValues
      - email
      - firstName
      - fullName
      - id
      - lastName
      - ownerId
      - ownerName
      - phone
      - source
      - tags
      - type
      - updatedAt
      - videos
      - workspaceId
    ContactImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        fileName:
          type: string
          maxLength: 255
        format:
          enum:
          - csv
          - vcard
          type: string
          description: |-
            * `csv` - Csv
            * `vcard` - Vcard
          x-spec-enum-id: 4e46be846879755a
        status:
          enum:
          - preview
          - running
          - completed
          - failed
          type: string
          description: |-
            * `preview` - Preview
            * `running` - Running
            * `completed` - Completed
            * `failed` - Failed
          x-spec-enum-id: e5462a6e95c410bf
        errorCode:
          enum:
          - access_lost
          - processing_failed
          - ''
          type: string
          description: |-
            * `access_lost` - Access Lost
            * `processing_failed` - Processing Failed
          x-spec-enum-id: 2b886ac9c4a3147e
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        defaultType:
          enum:
          - lead
          - client
          type: string
          description: |-
            * `lead` - Lead
            * `client` - Client
          x-spec-enum-id: dd9b5eab9358d6f5
        dateOrder:
          enum:
          - day_first
          - month_first
          - ''
          type: string
          description: |-
            * `day_first` - Day First
            * `month_first` - Month First
          x-spec-enum-id: 5924aed76ef7a43b
        decimalSeparator:
          enum:
          - point
          - comma
          - ''
          type: string
          description: |-
            * `point` - Point
            * `comma` - Comma
          x-spec-enum-id: 52205d63b1a6f734
        rowCount:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        processedCount:
          type: integer
        createdCount:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        matchedCount:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        refusedCount:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - columns
      - createdAt
      - createdCount
      - dateOrder
      - decimalSeparator
      - defaultType
      - errorCode
      - fileName
      - format
      - id
      - matchedCount
      - processedCount
      - refusedCount
      - rowCount
      - status
    ContactRequest:
      type: object
      properties:
        firstName:
          type: string
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        company:
          type: string
          maxLength: 200
        type:
          enum:
          - lead
          - client
          type: string
          description: |-
            * `lead` - Lead
            * `client` - Client
          x-spec-enum-id: dd9b5eab9358d6f5
        source:
          enum:
          - manual
          - form
          - import
          - message
          type: string
          description: |-
            * `manual` - Manual
            * `form` - Form
            * `import` - Import
            * `message` - Message
          x-spec-enum-id: 889e4c03b9c32ab3
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 50
          maxItems: 30
        ownerId:
          type:
          - string
          - 'null'
          format: uuid
        customValues:
          type: object
          maxProperties: 50
          additionalProperties:
            type:
            - string
            - number
            - 'null'
            maxLength: 2000
            minimum: -1000000000000000
            maximum: 1000000000000000
    ContactRestoration:
      type: object
      properties:
        contact:
          $ref: '#/components/schemas/ContactDetail'
        unrestoredAppointments:
          type: array
          items:
            $ref: '#/components/schemas/UnrestoredAppointment'
      required:
      - contact
      - unrestoredAppointments
    ContactVideo:
      type: object
      properties:
        fieldId:
          type: string
          format: uuid
        asset:
          $ref: '#/components/schemas/MediaAsset'
      required:
      - asset
      - fieldId
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        contactName:
          type: string
        hasMessages:
          type: boolean
        isAwaitingReply:
          type: boolean
        unreadCount:
          type: integer
        lastMessageAt:
          type: string
          format: date-time
        lastMessage:
          oneOf:
          - $ref: '#/components/schemas/MessagePreview'
          - type: 'null'
      required:
      - contactId
      - contactName
      - hasMessages
      - id
      - isAwaitingReply
      - lastMessage
      - lastMessageAt
      - unreadCount
      - workspaceId
    ConversationContact:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        firstName:
          type: string
          maxLength: 100
        fullName:
          type: string
          readOnly: true
        company:
          type: string
          maxLength: 200
        type:
          enum:
          - lead
          - client
          type: string
          description: |-
            * `lead` - Lead
            * `client` - Client
          x-spec-enum-id: dd9b5eab9358d6f5
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 20
      required:
      - company
      - email
      - firstName
      - fullName
      - id
      - phone
      - type
    ConversationDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        contactName:
          type: string
        hasMessages:
          type: boolean
        isAwaitingReply:
          type: boolean
        unreadCount:
          type: integer
        lastMessageAt:
          type: string
          format: date-time
        lastMessage:
          oneOf:
          - $ref: '#/components/schemas/MessagePreview'
          - type: 'null'
        contact:
          $ref: '#/components/schemas/ConversationContact'
        currentProject:
          oneOf:
          - $ref: '#/components/schemas/ConversationProject'
          - type: 'null'
          readOnly: true
        isChatWindowOpen:
          type: boolean
        chatWindowEndsAt:
          type:
          - string
          - 'null'
          format: date-time
        availableChannels:
          type: array
          items:
            enum:
            - sms
            - email
            - chat
            type: string
            description: |-
              * `sms` - Sms
              * `email` - Email
              * `chat` - Chat
            x-spec-enum-id: 0950d06ef5729dde
          readOnly: true
        defaultChannel:
          enum:
          - sms
          - email
          - chat
          type: string
          description: |-
            * `sms` - Sms
            * `email` - Email
            * `chat` - Chat
          x-spec-enum-id: 0950d06ef5729dde
          readOnly: true
        smsMode:
          enum:
          - gateway
          - device
          type: string
          description: |-
            * `gateway` - gateway
            * `device` - device
          x-spec-enum-id: '6757368720731329'
          readOnly: true
      required:
      - availableChannels
      - chatWindowEndsAt
      - contact
      - contactId
      - contactName
      - currentProject
      - defaultChannel
      - hasMessages
      - id
      - isAwaitingReply
      - isChatWindowOpen
      - lastMessage
      - lastMessageAt
      - smsMode
      - unreadCount
      - workspaceId
    ConversationProject:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 200
        status:
          enum:
          - inquiry
          - booked
          - pre_production
          - shooting
          - editing
          - delivered
          - archived
          type: string
          description: |-
            * `inquiry` - Inquiry
            * `booked` - Booked
            * `pre_production` - Pre Production
            * `shooting` - Shooting
            * `editing` - Editing
            * `delivered` - Delivered
            * `archived` - Archived
          x-spec-enum-id: 15cc35b4c053f572
        shootDate:
          type:
          - string
          - 'null'
          format: date
      required:
      - id
      - shootDate
      - status
      - title
    CredentialCreationOptions:
      type: object
      properties:
        rp:
          $ref: '#/components/schemas/RelyingParty'
        user:
          $ref: '#/components/schemas/PasskeyUser'
        challenge:
          type: string
        pubKeyCredParams:
          type: array
          items:
            $ref: '#/components/schemas/CredentialParameter'
        timeout:
          type: integer
        excludeCredentials:
          type: array
          items:
            $ref: '#/components/schemas/CredentialDescriptor'
        authenticatorSelection:
          $ref: '#/components/schemas/AuthenticatorSelection'
        attestation:
          enum:
          - none
          type: string
          description: '* `none` - none'
          x-spec-enum-id: d2e3280f820f9fdf
      required:
      - attestation
      - authenticatorSelection
      - challenge
      - excludeCredentials
      - pubKeyCredParams
      - rp
      - timeout
      - user
    CredentialDescriptor:
      type: object
      properties:
        type:
          enum:
          - public-key
          type: string
          description: '* `public-key` - public-key'
          x-spec-enum-id: 027fd6adb4f51752
        id:
          type: string
      required:
      - id
      - type
    CredentialParameter:
      type: object
      properties:
        type:
          enum:
          - public-key
          type: string
          description: '* `public-key` - public-key'
          x-spec-enum-id: 027fd6adb4f51752
        alg:
          type: integer
      required:
      - alg
      - type
    CredentialRequestOptions:
      type: object
      properties:
        rpId:
          type: string
        challenge:
          type: string
        timeout:
          type: integer
        userVerification:
          enum:
          - required
          type: string
          description: '* `required` - required'
          x-spec-enum-id: 41fd367203623dbd
      required:
      - challenge
      - rpId
      - timeout
      - userVerification
    Currency:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        digits:
          type: integer
      required:
      - code
      - digits
      - name
    CustomField:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        workspaceId:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          maxLength: 60
        kind:
          enum:
          - text
          - number
          - date
          - select
          - video
          type: string
          description: |-
            * `text` - Text
            * `number` - Number
            * `date` - Date
            * `select` - Select
            * `video` - Video
          x-spec-enum-id: c10a3d4e444c7f25
        options:
          type: array
          items:
            type: string
            maxLength: 100
          maxItems: 100
        required:
          type: boolean
        position:
          type: integer
          readOnly: true
      required:
      - id
      - kind
      - label
      - options
      - position
      - required
      - workspaceId
    CustomFieldOrderRequest:
      type: object
      properties:
        fieldIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
      required:
      - fieldIds
    CustomFieldRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        kind:
          enum:
          - text
          - number
          - date
          - select
          - video
          type: string
          description: |-
            * `text` - Text
            * `number` - Number
            * `date` - Date
            * `select` - Select
            * `video` - Video
          x-spec-enum-id: c10a3d4e444c7f25
        options:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 100
        required:
          type: boolean
      required:
      - kind
      - label
    CustomFieldUsage:
      type: object
      properties:
        contactCount:
          type: integer
        options:
          type: array
          items:
            $ref: '#/components/schemas/OptionUsage'
      required:
      - contactCount
      - options
    Dashboard:
      type: object
      description: A nullable figure is null, and its list empty, for a member who
        may not see it.
      properties:
        today:
          type: string
          format: date
          description: In the workspace timezone.
        todayStartUtc:
          type: string
          format: date-time
        todayEndUtc:
          type: string
          format: date-time
        hasContacts:
          type: boolean
        newLeadsWeek:
          type: integer
        newLeadsMonth:
          type: integer
        leadsPerWeek:
          type: array
          items:
            $ref: '#/components/schemas/WeeklyLeadCount'
        openCount:
          type:
          - integer
          - 'null'
        openValueMinor:
          type:
          - integer
          - 'null'
        wonThisMonthCount:
          type:
          - integer
          - 'null'
        wonThisMonthMinor:
          type:
          - integer
          - 'null'
        projectsByStatus:
          type: object
          additionalProperties:
            type: integer
        overdueProjectCount:
          type:
          - integer
          - 'null'
        overdueProjects:
          type: array
          items:
            $ref: '#/components/schemas/ProjectCard'
        appointmentsToday:
          type:
          - integer
          - 'null'
        nextAppointmentStartUtc:
          type:
          - string
          - 'null'
          format: date-time
        todayAppointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        awaitingReplyCount:
          type:
          - integer
          - 'null'
        awaitingReplyConversations:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
      required:
      - appointmentsToday
      - awaitingReplyConversations
      - awaitingReplyCount
      - hasContacts
      - leadsPerWeek
      - newLeadsMonth
      - newLeadsWeek
      - nextAppointmentStartUtc
      - openCount
      - openValueMinor
      - overdueProjectCount
      - overdueProjects
      - projectsByStatus
      - today
      - todayAppointments
      - todayEndUtc
      - todayStartUtc
      - wonThisMonthCount
      - wonThisMonthMinor
    DelayStep:
      type: object
      properties:
        type:
          enum:
          - delay
          type: string
          description: '* `delay` - delay'
          x-spec-enum-id: 74edc5139e66e7a0
        minutes:
          type: integer
          maximum: 1051200
          minimum: 1
      required:
      - minutes
      - type
    DelayStepRequest:
      type: object
      properties:
        type:
          enum:
          - delay
          type: string
          description: '* `delay` - delay'
          x-spec-enum-id: 74edc5139e66e7a0
        minutes:
          type: integer
          maximum: 1051200
          minimum: 1
      required:
      - minutes
      - type
    DeleteAccountRequest:
      type: object
      properties:
        confirmedWorkspaceIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
    DeletedWorkspace:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        otherMemberCount:
          type: integer
        contactCount:
          type: integer
        projectCount:
          type: integer
      required:
      - contactCount
      - id
      - name
      - otherMemberCount
      - projectCount
    DeletionSummary:
      type: object
      description: A value is null if the member lacks the permission for those records.
      properties:
        projectCount:
          type:
          - integer
          - 'null'
        opportunityCount:
          type:
          - integer
          - 'null'
        futureAppointmentCount:
          type:
          - integer
          - 'null'
        hasConversation:
          type:
          - boolean
          - 'null'
        runningWorkflowCount:
          type: integer
      required:
      - futureAppointmentCount
      - hasConversation
      - opportunityCount
      - projectCount
      - runningWorkflowCount
    Deliverable:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        text:
          type: string
          maxLength: 200
        done:
          type: boolean
      required:
      - done
      - id
      - text
    DeliverableAddRequest:
      type: object
      properties:
        texts:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          maxItems: 100
          minItems: 1
      required:
      - texts
    DeliverableMoveRequest:
      type: object
      properties:
        afterId:
          type:
          - string
          - 'null'
          format: uuid
    DeliverableRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 200
        done:
          type: boolean
      required:
      - text
    DeviceSms:
      type: object
      description: What the app fills into the phone's composer.
      properties:
        phone:
          type: string
        body:
          type: string
      required:
      - body
      - phone
    DuplicateContact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        matchedField:
          enum:
          - email
          - phone
          type: string
          description: |-
            * `email` - email
            * `phone` - phone
          x-spec-enum-id: 204486a925de9121
      required:
      - fullName
      - id
      - matchedField
    DuplicateContacts:
      type: object
      properties:
        duplicates:
          type: array
          items:
            $ref: '#/components/schemas/DuplicateContact'
      required:
      - duplicates
    Funnel:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        name:
          type: string
        stages:
          type: array
          items:
            $ref: '#/components/schemas/Stage'
        formSlug:
          type: string
        formUrl:
          type: string
          format: uri
        defaultOwnerId:
          type:
          - string
          - 'null'
          format: uuid
        defaultOwnerName:
          type:
          - string
          - 'null'
        openCount:
          type: integer
        openValueMinor:
          type: integer
        formLeadsThisMonth:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - defaultOwnerId
      - defaultOwnerName
      - formLeadsThisMonth
      - formSlug
      - formUrl
      - id
      - name
      - openCount
      - openValueMinor
      - stages
      - workspaceId
    FunnelBoard:
      type: object
      properties:
        funnel:
          $ref: '#/components/schemas/Funnel'
        statusTotals:
          $ref: '#/components/schemas/OpportunityStatusTotals'
        stages:
          type: array
          items:
            $ref: '#/components/schemas/FunnelBoardStage'
      required:
      - funnel
      - stages
      - statusTotals
    FunnelBoardStage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        order:
          type: integer
        count:
          type: integer
        totalMinor:
          type: integer
        opportunities:
          type: array
          items:
            $ref: '#/components/schemas/Opportunity'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - count
      - id
      - name
      - nextCursor
      - opportunities
      - order
      - totalMinor
    FunnelCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        defaultOwnerId:
          type:
          - string
          - 'null'
          format: uuid
        stageNames:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 20
          minItems: 1
      required:
      - name
      - stageNames
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          description: '* `ok` - ok'
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    ImportColumn:
      type: object
      properties:
        index:
          type: integer
        header:
          type: string
          description: Blank if the file has no header row.
        samples:
          type: array
          items:
            type: string
        target:
          enum:
          - ignore
          - first_name
          - last_name
          - full_name
          - email
          - phone
          - company
          - type
          - tags
          - owner
          - custom_field
          type: string
          description: |-
            * `ignore` - Ignore
            * `first_name` - First Name
            * `last_name` - Last Name
            * `full_name` - Full Name
            * `email` - Email
            * `phone` - Phone
            * `company` - Company
            * `type` - Type
            * `tags` - Tags
            * `owner` - Owner
            * `custom_field` - Custom Field
          x-spec-enum-id: 03052f8b01e061d1
        customFieldId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - customFieldId
      - header
      - index
      - samples
      - target
    ImportFileError:
      type: object
      properties:
        code:
          enum:
          - empty_file
          - unsupported_file
          - unreadable_file
          - too_many_columns
          type: string
          description: |-
            * `empty_file` - empty_file
            * `unsupported_file` - unsupported_file
            * `unreadable_file` - unreadable_file
            * `too_many_columns` - too_many_columns
          x-spec-enum-id: c22d0b3ef683fe26
        message:
          type: string
        details:
          $ref: '#/components/schemas/ImportFileErrorDetails'
      required:
      - code
      - details
      - message
    ImportFileErrorDetails:
      type: object
      properties:
        lineNumber:
          type:
          - integer
          - 'null'
      required:
      - lineNumber
    ImportStartRequest:
      type: object
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ColumnMappingRequest'
          maxItems: 200
        defaultType:
          enum:
          - lead
          - client
          type: string
          description: |-
            * `lead` - Lead
            * `client` - Client
          x-spec-enum-id: dd9b5eab9358d6f5
        dateOrder:
          enum:
          - day_first
          - month_first
          - ''
          type: string
          description: |-
            * `day_first` - Day First
            * `month_first` - Month First
          x-spec-enum-id: 5924aed76ef7a43b
        decimalSeparator:
          enum:
          - point
          - comma
          - ''
          type: string
          description: |-
            * `point` - Point
            * `comma` - Comma
          x-spec-enum-id: 52205d63b1a6f734
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        workspaceId:
          type: string
          format: uuid
        workspaceName:
          type: string
        inviterName:
          type: string
          maxLength: 254
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
        permissions:
          type: array
          items:
            enum:
            - contacts.all
            - contacts.assigned
            - projects
            - funnels
            - conversations
            - calendar
            - settings
            type: string
            description: |-
              * `contacts.all` - Contacts All
              * `contacts.assigned` - Contacts Assigned
              * `projects` - Projects
              * `funnels` - Funnels
              * `conversations` - Conversations
              * `calendar` - Calendar
              * `settings` - Settings
            x-spec-enum-id: cd8c4b439db9c0fe
          maxItems: 7
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - id
      - inviterName
      - permissions
      - role
      - workspaceId
      - workspaceName
    InvitationRequest:
      type: object
      properties:
        workspaceId:
          type: string
          format: uuid
        workspaceName:
          type: string
          minLength: 1
        inviterName:
          type: string
          maxLength: 254
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
        permissions:
          type: array
          items:
            enum:
            - contacts.all
            - contacts.assigned
            - projects
            - funnels
            - conversations
            - calendar
            - settings
            type: string
            description: |-
              * `contacts.all` - Contacts All
              * `contacts.assigned` - Contacts Assigned
              * `projects` - Projects
              * `funnels` - Funnels
              * `conversations` - Conversations
              * `calendar` - Calendar
              * `settings` - Settings
            x-spec-enum-id: cd8c4b439db9c0fe
          maxItems: 7
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - permissions
      - role
      - workspaceId
      - workspaceName
    InviteMemberRequest:
      type: object
      properties:
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
          default: member
        permissions:
          type: array
          items:
            enum:
            - contacts.all
            - contacts.assigned
            - projects
            - funnels
            - conversations
            - calendar
            - settings
            type: string
            description: |-
              * `contacts.all` - Contacts All
              * `contacts.assigned` - Contacts Assigned
              * `projects` - Projects
              * `funnels` - Funnels
              * `conversations` - Conversations
              * `calendar` - Calendar
              * `settings` - Settings
            x-spec-enum-id: cd8c4b439db9c0fe
          maxItems: 7
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    LeftWorkspace:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        successorName:
          type: string
      required:
      - id
      - name
      - successorName
    MarkReadRequest:
      type: object
      properties:
        messageId:
          type: string
          format: uuid
          description: The newest entry on screen. Later messages stay unread.
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        name:
          type: string
          maxLength: 100
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
          readOnly: true
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/Invitation'
          readOnly: true
      required:
      - email
      - id
      - invitations
      - memberships
      - name
    MediaAsset:
      type: object
      description: A video. `url` and `posterUrl` are null until it is ready, and
        expire after an hour.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        mime:
          enum:
          - video/mp4
          - video/quicktime
          type: string
          description: |-
            * `video/mp4` - Mp4
            * `video/quicktime` - Mov
          x-spec-enum-id: 73d04eb92a371b56
        status:
          enum:
          - uploading
          - ready
          - failed
          type: string
          description: |-
            * `uploading` - Uploading
            * `ready` - Ready
            * `failed` - Failed
          x-spec-enum-id: 6758394a791d6f3e
        isProcessing:
          type: boolean
          readOnly: true
        errorCode:
          enum:
          - cancelled
          - upload_failed
          - upload_incomplete
          - file_too_large
          - unsupported_type
          - unreadable_video
          - processing_failed
          - ''
          type: string
          description: |-
            * `cancelled` - Cancelled
            * `upload_failed` - Upload Failed
            * `upload_incomplete` - Upload Incomplete
            * `file_too_large` - File Too Large
            * `unsupported_type` - Unsupported Type
            * `unreadable_video` - Unreadable Video
            * `processing_failed` - Processing Failed
          x-spec-enum-id: ae6264c8f3305789
          readOnly: true
        sizeBytes:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
        durationSec:
          type:
          - number
          - 'null'
          format: double
        width:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: -2147483648
        height:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: -2147483648
        url:
          type:
          - string
          - 'null'
          readOnly: true
        posterUrl:
          type:
          - string
          - 'null'
          readOnly: true
      required:
      - durationSec
      - errorCode
      - height
      - id
      - isProcessing
      - mime
      - posterUrl
      - sizeBytes
      - status
      - url
      - width
    MediaCreateRequest:
      type: object
      properties:
        mime:
          enum:
          - video/mp4
          - video/quicktime
          type: string
          description: |-
            * `video/mp4` - Mp4
            * `video/quicktime` - Mov
          x-spec-enum-id: 73d04eb92a371b56
        sizeBytes:
          type: integer
          maximum: 524288000
          minimum: 1
      required:
      - mime
      - sizeBytes
    MediaFailRequest:
      type: object
      properties:
        errorCode:
          enum:
          - cancelled
          - upload_failed
          type: string
          description: |-
            * `cancelled` - cancelled
            * `upload_failed` - upload_failed
          x-spec-enum-id: 939c5f21a8af64d6
          default: upload_failed
    MediaUpload:
      type: object
      description: A video. `url` and `posterUrl` are null until it is ready, and
        expire after an hour.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        mime:
          enum:
          - video/mp4
          - video/quicktime
          type: string
          description: |-
            * `video/mp4` - Mp4
            * `video/quicktime` - Mov
          x-spec-enum-id: 73d04eb92a371b56
        status:
          enum:
          - uploading
          - ready
          - failed
          type: string
          description: |-
            * `uploading` - Uploading
            * `ready` - Ready
            * `failed` - Failed
          x-spec-enum-id: 6758394a791d6f3e
        isProcessing:
          type: boolean
          readOnly: true
        errorCode:
          enum:
          - cancelled
          - upload_failed
          - upload_incomplete
          - file_too_large
          - unsupported_type
          - unreadable_video
          - processing_failed
          - ''
          type: string
          description: |-
            * `cancelled` - Cancelled
            * `upload_failed` - Upload Failed
            * `upload_incomplete` - Upload Incomplete
            * `file_too_large` - File Too Large
            * `unsupported_type` - Unsupported Type
            * `unreadable_video` - Unreadable Video
            * `processing_failed` - Processing Failed
          x-spec-enum-id: ae6264c8f3305789
          readOnly: true
        sizeBytes:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
        durationSec:
          type:
          - number
          - 'null'
          format: double
        width:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: -2147483648
        height:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: -2147483648
        url:
          type:
          - string
          - 'null'
          readOnly: true
        posterUrl:
          type:
          - string
          - 'null'
          readOnly: true
        uploadUrl:
          type: string
          readOnly: true
      required:
      - durationSec
      - errorCode
      - height
      - id
      - isProcessing
      - mime
      - posterUrl
      - sizeBytes
      - status
      - uploadUrl
      - url
      - width
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        workspaceId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type:
          - string
          - 'null'
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        email:
          type: string
          format: email
          maxLength: 254
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
        permissions:
          type: array
          items:
            enum:
            - contacts.all
            - contacts.assigned
            - projects
            - funnels
            - conversations
            - calendar
            - settings
            type: string
            description: |-
              * `contacts.all` - Contacts All
              * `contacts.assigned` - Contacts Assigned
              * `projects` - Projects
              * `funnels` - Funnels
              * `conversations` - Conversations
              * `calendar` - Calendar
              * `settings` - Settings
            x-spec-enum-id: cd8c4b439db9c0fe
          maxItems: 7
        timezone:
          type: string
          maxLength: 64
        status:
          enum:
          - invited
          - active
          - removed
          type: string
          description: |-
            * `invited` - Invited
            * `active` - Active
            * `removed` - Removed
          x-spec-enum-id: c6276b47b99047c9
        invitationExpiresAt:
          type:
          - string
          - 'null'
          format: date-time
        isInvitationExpired:
          type: boolean
          readOnly: true
        invitationEmailStatus:
          enum:
          - queued
          - sent
          - failed
          - null
          type:
          - string
          - 'null'
          description: |-
            * `queued` - Queued
            * `sent` - Sent
            * `failed` - Failed
          x-spec-enum-id: fa21b7a8e05efd93
      required:
      - email
      - id
      - invitationEmailStatus
      - invitationExpiresAt
      - isInvitationExpired
      - name
      - permissions
      - role
      - status
      - timezone
      - userId
      - workspaceId
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        workspaceId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type:
          - string
          - 'null'
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        email:
          type: string
          format: email
          maxLength: 254
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
        permissions:
          type: array
          items:
            enum:
            - contacts.all
            - contacts.assigned
            - projects
            - funnels
            - conversations
            - calendar
            - settings
            type: string
            description: |-
              * `contacts.all` - Contacts All
              * `contacts.assigned` - Contacts Assigned
              * `projects` - Projects
              * `funnels` - Funnels
              * `conversations` - Conversations
              * `calendar` - Calendar
              * `settings` - Settings
            x-spec-enum-id: cd8c4b439db9c0fe
          maxItems: 7
        timezone:
          type: string
          maxLength: 64
        status:
          enum:
          - invited
          - active
          - removed
          type: string
          description: |-
            * `invited` - Invited
            * `active` - Active
            * `removed` - Removed
          x-spec-enum-id: c6276b47b99047c9
        invitationExpiresAt:
          type:
          - string
          - 'null'
          format: date-time
        isInvitationExpired:
          type: boolean
          readOnly: true
        invitationEmailStatus:
          enum:
          - queued
          - sent
          - failed
          - null
          type:
          - string
          - 'null'
          description: |-
            * `queued` - Queued
            * `sent` - Sent
            * `failed` - Failed
          x-spec-enum-id: fa21b7a8e05efd93
        workspace:
          $ref: '#/components/schemas/Workspace'
      required:
      - email
      - id
      - invitationEmailStatus
      - invitationExpiresAt
      - isInvitationExpired
      - name
      - permissions
      - role
      - status
      - timezone
      - userId
      - workspace
      - workspaceId
    MembershipRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
        permissions:
          type: array
          items:
            enum:
            - contacts.all
            - contacts.assigned
            - projects
            - funnels
            - conversations
            - calendar
            - settings
            type: string
            description: |-
              * `contacts.all` - Contacts All
              * `contacts.assigned` - Contacts Assigned
              * `projects` - Projects
              * `funnels` - Funnels
              * `conversations` - Conversations
              * `calendar` - Calendar
              * `settings` - Settings
            x-spec-enum-id: cd8c4b439db9c0fe
          maxItems: 7
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        status:
          enum:
          - invited
          - active
          - removed
          type: string
          description: |-
            * `invited` - Invited
            * `active` - Active
            * `removed` - Removed
          x-spec-enum-id: c6276b47b99047c9
        invitationExpiresAt:
          type:
          - string
          - 'null'
          format: date-time
        invitationEmailStatus:
          enum:
          - queued
          - sent
          - failed
          - null
          type:
          - string
          - 'null'
          description: |-
            * `queued` - Queued
            * `sent` - Sent
            * `failed` - Failed
          x-spec-enum-id: fa21b7a8e05efd93
        workspace:
          $ref: '#/components/schemas/WorkspaceRequest'
      required:
      - email
      - permissions
      - role
      - status
      - timezone
      - workspace
    Message:
      type: object
      description: A message, or an activity entry, which has `activity` and no channel,
        direction or status.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        conversationId:
          type: string
          format: uuid
        kind:
          enum:
          - message
          - activity
          type: string
          description: |-
            * `message` - Message
            * `activity` - Activity
          x-spec-enum-id: 2e8eec2a0f51ab47
        channel:
          enum:
          - sms
          - email
          - chat
          - null
          type:
          - string
          - 'null'
          description: |-
            * `sms` - Sms
            * `email` - Email
            * `chat` - Chat
          x-spec-enum-id: 0950d06ef5729dde
        direction:
          enum:
          - in
          - out
          - null
          type:
          - string
          - 'null'
          description: |-
            * `in` - In
            * `out` - Out
          x-spec-enum-id: 0f24e466029e9822
        status:
          enum:
          - queued
          - sent
          - delivered
          - read
          - failed
          - null
          type:
          - string
          - 'null'
          description: |-
            * `queued` - Queued
            * `sent` - Sent
            * `delivered` - Delivered
            * `read` - Read
            * `failed` - Failed
          x-spec-enum-id: 757aa567e472748d
        error:
          enum:
          - address_missing
          - contact_deleted
          - recipient_refused
          - sms_not_configured
          - status_timeout
          - transport_unavailable
          - undeliverable
          - null
          type:
          - string
          - 'null'
          description: |-
            * `address_missing` - Address Missing
            * `contact_deleted` - Contact Deleted
            * `recipient_refused` - Recipient Refused
            * `sms_not_configured` - Sms Not Configured
            * `status_timeout` - Status Timeout
            * `transport_unavailable` - Transport Unavailable
            * `undeliverable` - Undeliverable
          x-spec-enum-id: d4ef110965ece7d8
        subject:
          type: string
          maxLength: 200
        body:
          type: string
        senderId:
          type:
          - string
          - 'null'
          format: uuid
        senderName:
          type:
          - string
          - 'null'
        templateId:
          type:
          - string
          - 'null'
          format: uuid
        templateName:
          type: string
          maxLength: 100
        media:
          oneOf:
          - $ref: '#/components/schemas/MediaAsset'
          - type: 'null'
        mediaUrl:
          type:
          - string
          - 'null'
          readOnly: true
        activity:
          oneOf:
          - $ref: '#/components/schemas/Activity'
          - type: 'null'
        idempotencyKey:
          type:
          - string
          - 'null'
          maxLength: 128
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - activity
      - body
      - channel
      - conversationId
      - createdAt
      - direction
      - error
      - id
      - idempotencyKey
      - kind
      - media
      - mediaUrl
      - senderId
      - senderName
      - status
      - subject
      - templateId
      - templateName
    MessagePreview:
      type: object
      description: '`body` is shortened to one line.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - message
          - activity
          type: string
          description: |-
            * `message` - Message
            * `activity` - Activity
          x-spec-enum-id: 2e8eec2a0f51ab47
        channel:
          enum:
          - sms
          - email
          - chat
          - null
          type:
          - string
          - 'null'
          description: |-
            * `sms` - Sms
            * `email` - Email
            * `chat` - Chat
          x-spec-enum-id: 0950d06ef5729dde
        direction:
          enum:
          - in
          - out
          - null
          type:
          - string
          - 'null'
          description: |-
            * `in` - In
            * `out` - Out
          x-spec-enum-id: 0f24e466029e9822
        status:
          enum:
          - queued
          - sent
          - delivered
          - read
          - failed
          - null
          type:
          - string
          - 'null'
          description: |-
            * `queued` - Queued
            * `sent` - Sent
            * `delivered` - Delivered
            * `read` - Read
            * `failed` - Failed
          x-spec-enum-id: 757aa567e472748d
        subject:
          type: string
          maxLength: 200
        body:
          type: string
          readOnly: true
        hasMedia:
          type: boolean
          readOnly: true
        activity:
          oneOf:
          - $ref: '#/components/schemas/Activity'
          - type: 'null'
      required:
      - activity
      - body
      - channel
      - direction
      - hasMedia
      - id
      - kind
      - status
      - subject
    NoteRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 10000
      required:
      - body
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - new_lead
          - form_submission
          - new_message
          - booking
          - workflow
          type: string
          description: |-
            * `new_lead` - New Lead
            * `form_submission` - Form Submission
            * `new_message` - New Message
            * `booking` - Booking
            * `workflow` - Workflow
          x-spec-enum-id: 174424727c8efed4
        contactName:
          type: string
        subjectName:
          type: string
          maxLength: 100
        body:
          type: string
          maxLength: 500
        appointmentStartUtc:
          type:
          - string
          - 'null'
          format: date-time
        eventCount:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        recordType:
          enum:
          - contact
          - conversation
          - appointment
          type: string
          description: |-
            * `contact` - Contact
            * `conversation` - Conversation
            * `appointment` - Appointment
          x-spec-enum-id: 1830ed223ddabbc5
        recordId:
          type: string
          format: uuid
        readAt:
          type:
          - string
          - 'null'
          format: date-time
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - appointmentStartUtc
      - body
      - contactName
      - createdAt
      - eventCount
      - id
      - kind
      - readAt
      - recordId
      - recordType
      - subjectName
    NotificationPage:
      type: object
      properties:
        unreadCount:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
      - unreadCount
    NotificationPreferences:
      type: object
      properties:
        newLeadInApp:
          type: boolean
        newLeadEmail:
          type: boolean
        newMessageInApp:
          type: boolean
        newMessageEmail:
          type: boolean
        bookingInApp:
          type: boolean
        bookingEmail:
          type: boolean
      required:
      - bookingEmail
      - bookingInApp
      - newLeadEmail
      - newLeadInApp
      - newMessageEmail
      - newMessageInApp
    NotifyMemberStep:
      type: object
      properties:
        type:
          enum:
          - notify_member
          type: string
          description: '* `notify_member` - notify_member'
          x-spec-enum-id: 6af89b340be7d6c1
        memberId:
          type:
          - string
          - 'null'
          format: uuid
          description: Null is the contact's owner.
        note:
          type: string
          default: ''
          maxLength: 500
        memberName:
          type:
          - string
          - 'null'
          readOnly: true
        problem:
          enum:
          - template_deleted
          - template_not_approved
          - member_removed
          - null
          type:
          - string
          - 'null'
          description: |-
            * `template_deleted` - template_deleted
            * `template_not_approved` - template_not_approved
            * `member_removed` - member_removed
          x-spec-enum-id: 15d4c9d71dbd14d0
          readOnly: true
      required:
      - memberId
      - memberName
      - note
      - problem
      - type
    NotifyMemberStepRequest:
      type: object
      properties:
        type:
          enum:
          - notify_member
          type: string
          description: '* `notify_member` - notify_member'
          x-spec-enum-id: 6af89b340be7d6c1
        memberId:
          type:
          - string
          - 'null'
          format: uuid
          description: Null is the contact's owner.
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - type
    OpenConversationRequest:
      type: object
      properties:
        contactId:
          type: string
          format: uuid
      required:
      - contactId
    Opportunity:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        funnelId:
          type: string
          format: uuid
        funnelName:
          type: string
          readOnly: true
        stageId:
          type: string
          format: uuid
        stageName:
          type: string
          readOnly: true
        contactId:
          type: string
          format: uuid
        contactName:
          type: string
          readOnly: true
        contactCompany:
          type: string
          readOnly: true
        contactEmail:
          type: string
          readOnly: true
        contactPhone:
          type: string
          readOnly: true
        valueMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
        status:
          enum:
          - open
          - won
          - lost
          type: string
          description: |-
            * `open` - Open
            * `won` - Won
            * `lost` - Lost
          x-spec-enum-id: cff6b92b8ff4f9a6
          readOnly: true
        source:
          enum:
          - manual
          - form
          type: string
          description: |-
            * `manual` - Manual
            * `form` - Form
          x-spec-enum-id: 099b160b7858fd7f
          readOnly: true
        eventDate:
          type:
          - string
          - 'null'
          format: date
        notes:
          type: string
          maxLength: 5000
        stageEnteredAt:
          type: string
          format: date-time
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - contactCompany
      - contactEmail
      - contactId
      - contactName
      - contactPhone
      - createdAt
      - eventDate
      - funnelId
      - funnelName
      - id
      - notes
      - source
      - stageEnteredAt
      - stageId
      - stageName
      - status
      - updatedAt
      - valueMinor
    OpportunityRequest:
      type: object
      properties:
        funnelId:
          type: string
          format: uuid
        stageId:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        valueMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
        eventDate:
          type:
          - string
          - 'null'
          format: date
        notes:
          type: string
          maxLength: 5000
      required:
      - contactId
      - funnelId
    OpportunityStatusTotals:
      type: object
      properties:
        open:
          $ref: '#/components/schemas/OpportunityTotals'
        won:
          $ref: '#/components/schemas/OpportunityTotals'
        lost:
          $ref: '#/components/schemas/OpportunityTotals'
      required:
      - lost
      - open
      - won
    OpportunityTotals:
      type: object
      properties:
        count:
          type: integer
        totalMinor:
          type: integer
      required:
      - count
      - totalMinor
    OptionUsage:
      type: object
      properties:
        name:
          type: string
        contactCount:
          type: integer
      required:
      - contactCount
      - name
    PaginatedActivityList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Activity'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedCalendarEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CalendarEntry'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedContactImportList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ContactImport'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedContactList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        nextCursor:
          type:
          - string
          - 'null'
        total:
          type:
          - integer
          - 'null'
        isTotalCapped:
          type: boolean
      required:
      - isTotalCapped
      - nextCursor
      - results
      - total
    PaginatedConversationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedCustomFieldList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CustomField'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedFunnelList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Funnel'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedMemberList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedMessageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedOpportunityList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Opportunity'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedPasskeyList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Passkey'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedProjectCardList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProjectCard'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedRefusedRowList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RefusedRow'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedResourceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Resource'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedServiceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Service'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedTemplateList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedTemplatePreviewList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TemplatePreview'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedWorkflowList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Workflow'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedWorkflowRunList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowRun'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    Passkey:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastUsedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - createdAt
      - id
      - lastUsedAt
      - name
    PasskeyRegistrationOptions:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        publicKey:
          $ref: '#/components/schemas/CredentialCreationOptions'
      required:
      - challengeId
      - publicKey
    PasskeyRegistrationRequest:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        credential:
          $ref: '#/components/schemas/AttestationCredentialRequest'
        name:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - challengeId
      - credential
      - name
    PasskeySignInOptions:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        publicKey:
          $ref: '#/components/schemas/CredentialRequestOptions'
      required:
      - challengeId
      - publicKey
    PasskeySignInRequest:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        credential:
          $ref: '#/components/schemas/AssertionCredentialRequest'
      required:
      - challengeId
      - credential
    PasskeyUser:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        displayName:
          type: string
      required:
      - displayName
      - id
      - name
    PatchedAppointmentUpdateRequest:
      type: object
      properties:
        serviceId:
          type: string
          format: uuid
        startUtc:
          type: string
          format: date-time
        endUtc:
          type: string
          format: date-time
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        resourceIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        contactId:
          type: string
          format: uuid
        projectId:
          type:
          - string
          - 'null'
          format: uuid
        address:
          type: string
          maxLength: 300
        notes:
          type: string
          maxLength: 10000
        notifyContact:
          type: boolean
          description: Defaults to true.
        status:
          enum:
          - scheduled
          - confirmed
          - cancelled
          - done
          - no_show
          type: string
          description: |-
            * `scheduled` - Scheduled
            * `confirmed` - Confirmed
            * `cancelled` - Cancelled
            * `done` - Done
            * `no_show` - No Show
          x-spec-enum-id: 1c7ea0125706e166
    PatchedContactRequest:
      type: object
      properties:
        firstName:
          type: string
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        company:
          type: string
          maxLength: 200
        type:
          enum:
          - lead
          - client
          type: string
          description: |-
            * `lead` - Lead
            * `client` - Client
          x-spec-enum-id: dd9b5eab9358d6f5
        source:
          enum:
          - manual
          - form
          - import
          - message
          type: string
          description: |-
            * `manual` - Manual
            * `form` - Form
            * `import` - Import
            * `message` - Message
          x-spec-enum-id: 889e4c03b9c32ab3
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 50
          maxItems: 30
        ownerId:
          type:
          - string
          - 'null'
          format: uuid
        customValues:
          type: object
          maxProperties: 50
          additionalProperties:
            type:
            - string
            - number
            - 'null'
            maxLength: 2000
            minimum: -1000000000000000
            maximum: 1000000000000000
    PatchedCustomFieldUpdateRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        kind:
          enum:
          - text
          - number
          - date
          - select
          - video
          type: string
          description: |-
            * `text` - Text
            * `number` - Number
            * `date` - Date
            * `select` - Select
            * `video` - Video
          x-spec-enum-id: c10a3d4e444c7f25
        options:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 100
        required:
          type: boolean
        renamedOptions:
          type: array
          items:
            $ref: '#/components/schemas/RenamedOptionRequest'
          maxItems: 100
    PatchedDeliverableRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 200
        done:
          type: boolean
    PatchedFunnelUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        defaultOwnerId:
          type:
          - string
          - 'null'
          format: uuid
    PatchedMeRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
    PatchedMemberAccessRequest:
      type: object
      properties:
        role:
          enum:
          - owner
          - member
          type: string
          description: |-
            * `owner` - Owner
            * `member` - Member
          x-spec-enum-id: ab0accf6ca6082d0
          default: member
        permissions:
          type: array
          items:
            enum:
            - contacts.all
            - contacts.assigned
            - projects
            - funnels
            - conversations
            - calendar
            - settings
            type: string
            description: |-
              * `contacts.all` - Contacts All
              * `contacts.assigned` - Contacts Assigned
              * `projects` - Projects
              * `funnels` - Funnels
              * `conversations` - Conversations
              * `calendar` - Calendar
              * `settings` - Settings
            x-spec-enum-id: cd8c4b439db9c0fe
          maxItems: 7
    PatchedMemberTimezoneRequest:
      type: object
      properties:
        timezone:
          type: string
          minLength: 1
          maxLength: 64
    PatchedNoteRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 10000
    PatchedNotificationPreferencesRequest:
      type: object
      properties:
        newLeadInApp:
          type: boolean
        newLeadEmail:
          type: boolean
        newMessageInApp:
          type: boolean
        newMessageEmail:
          type: boolean
        bookingInApp:
          type: boolean
        bookingEmail:
          type: boolean
    PatchedOpportunityUpdateRequest:
      type: object
      properties:
        stageId:
          type: string
          format: uuid
        valueMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
        eventDate:
          type:
          - string
          - 'null'
          format: date
        notes:
          type: string
          maxLength: 5000
    PatchedProjectUpdateRequest:
      type: object
      properties:
        contactId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        type:
          enum:
          - wedding
          - corporate
          - event
          - commercial
          - other
          type: string
          description: |-
            * `wedding` - Wedding
            * `corporate` - Corporate
            * `event` - Event
            * `commercial` - Commercial
            * `other` - Other
          x-spec-enum-id: 8505c89efe87c8d8
        status:
          enum:
          - inquiry
          - booked
          - pre_production
          - shooting
          - editing
          - delivered
          - archived
          type: string
          description: |-
            * `inquiry` - Inquiry
            * `booked` - Booked
            * `pre_production` - Pre Production
            * `shooting` - Shooting
            * `editing` - Editing
            * `delivered` - Delivered
            * `archived` - Archived
          x-spec-enum-id: 15cc35b4c053f572
        shootDate:
          type:
          - string
          - 'null'
          format: date
        dueDate:
          type:
          - string
          - 'null'
          format: date
        valueMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        notes:
          type: string
          maxLength: 10000
    PatchedResourceRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        kind:
          enum:
          - room
          - camera
          - drone
          - other
          type: string
          description: |-
            * `room` - Room
            * `camera` - Camera
            * `drone` - Drone
            * `other` - Other
          x-spec-enum-id: 637f9611fc2cff35
        isArchived:
          type: boolean
    PatchedServiceRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        durationMin:
          type: integer
          maximum: 44640
          minimum: 1
        bufferMin:
          type: integer
          maximum: 1440
          minimum: 0
        requiredMembers:
          type: integer
          maximum: 50
          minimum: 1
        resourceIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        colorIndex:
          type: integer
          maximum: 5
          minimum: 0
        isArchived:
          type: boolean
    PatchedStageRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
    PatchedTemplateWriteRequest:
      type: object
      properties:
        channel:
          enum:
          - chat
          - sms
          - email
          type: string
          description: |-
            * `chat` - Chat
            * `sms` - Sms
            * `email` - Email
          x-spec-enum-id: 0950d06ef5729dde
        name:
          type: string
          minLength: 1
          maxLength: 100
        body:
          type: string
          minLength: 1
          maxLength: 10000
        mediaAssetId:
          type:
          - string
          - 'null'
          format: uuid
        approve:
          type: boolean
          description: Approve in the same step. Owners only.
    PatchedWorkflowRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        trigger:
          enum:
          - manual
          - call_logged
          - form_submitted
          - appointment_booked
          type: string
          description: |-
            * `manual` - Manual
            * `call_logged` - Call Logged
            * `form_submitted` - Form Submitted
            * `appointment_booked` - Appointment Booked
          x-spec-enum-id: 37c0ac45b647202c
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStepRequest'
          maxItems: 30
        stopOnReply:
          type: boolean
    PatchedWorkspaceSettingsRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        currency:
          type: string
          minLength: 1
          maxLength: 3
        phoneRegion:
          type: string
          minLength: 1
          maxLength: 2
    PhoneRegion:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    Project:
      type: object
      description: A project as its details screen shows it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        contactId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        type:
          enum:
          - wedding
          - corporate
          - event
          - commercial
          - other
          type: string
          description: |-
            * `wedding` - Wedding
            * `corporate` - Corporate
            * `event` - Event
            * `commercial` - Commercial
            * `other` - Other
          x-spec-enum-id: 8505c89efe87c8d8
        status:
          enum:
          - inquiry
          - booked
          - pre_production
          - shooting
          - editing
          - delivered
          - archived
          type: string
          description: |-
            * `inquiry` - Inquiry
            * `booked` - Booked
            * `pre_production` - Pre Production
            * `shooting` - Shooting
            * `editing` - Editing
            * `delivered` - Delivered
            * `archived` - Archived
          x-spec-enum-id: 15cc35b4c053f572
        shootDate:
          type:
          - string
          - 'null'
          format: date
        dueDate:
          type:
          - string
          - 'null'
          format: date
        valueMinor:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        contactName:
          type: string
        assignees:
          type: array
          items:
            $ref: '#/components/schemas/ProjectAssignee'
        daysOverdue:
          type: integer
          readOnly: true
          description: 0 unless the project is overdue.
        deliverableCount:
          type: integer
          readOnly: true
        doneDeliverableCount:
          type: integer
          readOnly: true
        workspaceId:
          type: string
          format: uuid
        visibleContact:
          oneOf:
          - $ref: '#/components/schemas/ProjectClient'
          - type: 'null'
          readOnly: true
          description: Null when the member may see only the client's name.
        deliverables:
          type: array
          items:
            $ref: '#/components/schemas/Deliverable'
        notes:
          type: string
          maxLength: 10000
        statusHistory:
          type: array
          items:
            $ref: '#/components/schemas/ProjectStatusChange'
          readOnly: true
          description: Newest first.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - assigneeIds
      - assignees
      - contactId
      - contactName
      - createdAt
      - daysOverdue
      - deliverableCount
      - deliverables
      - doneDeliverableCount
      - dueDate
      - id
      - notes
      - shootDate
      - status
      - statusHistory
      - title
      - type
      - updatedAt
      - valueMinor
      - visibleContact
      - workspaceId
    ProjectAssignee:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    ProjectCard:
      type: object
      description: A project as the board and lists show it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        contactId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        type:
          enum:
          - wedding
          - corporate
          - event
          - commercial
          - other
          type: string
          description: |-
            * `wedding` - Wedding
            * `corporate` - Corporate
            * `event` - Event
            * `commercial` - Commercial
            * `other` - Other
          x-spec-enum-id: 8505c89efe87c8d8
        status:
          enum:
          - inquiry
          - booked
          - pre_production
          - shooting
          - editing
          - delivered
          - archived
          type: string
          description: |-
            * `inquiry` - Inquiry
            * `booked` - Booked
            * `pre_production` - Pre Production
            * `shooting` - Shooting
            * `editing` - Editing
            * `delivered` - Delivered
            * `archived` - Archived
          x-spec-enum-id: 15cc35b4c053f572
        shootDate:
          type:
          - string
          - 'null'
          format: date
        dueDate:
          type:
          - string
          - 'null'
          format: date
        valueMinor:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        contactName:
          type: string
        assignees:
          type: array
          items:
            $ref: '#/components/schemas/ProjectAssignee'
        daysOverdue:
          type: integer
          readOnly: true
          description: 0 unless the project is overdue.
        deliverableCount:
          type: integer
          readOnly: true
        doneDeliverableCount:
          type: integer
          readOnly: true
      required:
      - assigneeIds
      - assignees
      - contactId
      - contactName
      - daysOverdue
      - deliverableCount
      - doneDeliverableCount
      - dueDate
      - id
      - shootDate
      - status
      - title
      - type
      - valueMinor
    ProjectClient:
      type: object
      properties:
        phone:
          type: string
        email:
          type: string
        company:
          type: string
      required:
      - company
      - email
      - phone
    ProjectCreateRequest:
      type: object
      properties:
        contactId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        type:
          enum:
          - wedding
          - corporate
          - event
          - commercial
          - other
          type: string
          description: |-
            * `wedding` - Wedding
            * `corporate` - Corporate
            * `event` - Event
            * `commercial` - Commercial
            * `other` - Other
          x-spec-enum-id: 8505c89efe87c8d8
        status:
          enum:
          - inquiry
          - booked
          - pre_production
          - shooting
          - editing
          - delivered
          - archived
          type: string
          description: |-
            * `inquiry` - Inquiry
            * `booked` - Booked
            * `pre_production` - Pre Production
            * `shooting` - Shooting
            * `editing` - Editing
            * `delivered` - Delivered
            * `archived` - Archived
          x-spec-enum-id: 15cc35b4c053f572
        shootDate:
          type:
          - string
          - 'null'
          format: date
        dueDate:
          type:
          - string
          - 'null'
          format: date
        valueMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        notes:
          type: string
          maxLength: 10000
        deliverables:
          type: array
          items:
            $ref: '#/components/schemas/DeliverableRequest'
          maxItems: 100
      required:
      - contactId
      - title
    ProjectMoveRequest:
      type: object
      properties:
        status:
          enum:
          - inquiry
          - booked
          - pre_production
          - shooting
          - editing
          - delivered
          - archived
          type: string
          description: |-
            * `inquiry` - Inquiry
            * `booked` - Booked
            * `pre_production` - Pre Production
            * `shooting` - Shooting
            * `editing` - Editing
            * `delivered` - Delivered
            * `archived` - Archived
          x-spec-enum-id: 15cc35b4c053f572
        afterId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - status
    ProjectStatusChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fromStatus:
          enum:
          - inquiry
          - booked
          - pre_production
          - shooting
          - editing
          - delivered
          - archived
          type: string
          description: |-
            * `inquiry` - Inquiry
            * `booked` - Booked
            * `pre_production` - Pre Production
            * `shooting` - Shooting
            * `editing` - Editing
            * `delivered` - Delivered
            * `archived` - Archived
          x-spec-enum-id: 15cc35b4c053f572
        toStatus:
          enum:
          - inquiry
          - booked
          - pre_production
          - shooting
          - editing
          - delivered
          - archived
          type: string
          description: |-
            * `inquiry` - Inquiry
            * `booked` - Booked
            * `pre_production` - Pre Production
            * `shooting` - Shooting
            * `editing` - Editing
            * `delivered` - Delivered
            * `archived` - Archived
          x-spec-enum-id: 15cc35b4c053f572
        actorName:
          type:
          - string
          - 'null'
        createdAt:
          type: string
          format: date-time
      required:
      - actorName
      - createdAt
      - fromStatus
      - id
      - toStatus
    ReassignmentClash:
      type: object
      description: An appointment that the successor cannot take over.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        serviceName:
          type: string
        contactName:
          type: string
        startUtc:
          type: string
          format: date-time
        endUtc:
          type: string
          format: date-time
      required:
      - contactName
      - endUtc
      - id
      - serviceName
      - startUtc
    RecordDeviceSmsRequest:
      type: object
      description: Either `body`, or the `templateId` of an SMS template.
      properties:
        projectId:
          type:
          - string
          - 'null'
          format: uuid
        appointmentId:
          type:
          - string
          - 'null'
          format: uuid
        variables:
          type: object
          maxProperties: 10
          additionalProperties:
            type: string
            maxLength: 200
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 64
        body:
          type: string
          minLength: 1
          maxLength: 20000
        templateId:
          type: string
          format: uuid
      required:
      - idempotencyKey
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - refreshToken
    RefusedRow:
      type: object
      properties:
        rowNumber:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        name:
          type: string
          maxLength: 100
        reason:
          enum:
          - name_required
          - address_required
          - invalid_email
          - invalid_phone
          - invalid_type
          - invalid_number
          - ambiguous_number
          - invalid_date
          - ambiguous_date
          - unknown_option
          - too_long
          - too_many_tags
          - extra_cells
          type: string
          description: |-
            * `name_required` - Name Required
            * `address_required` - Address Required
            * `invalid_email` - Invalid Email
            * `invalid_phone` - Invalid Phone
            * `invalid_type` - Invalid Type
            * `invalid_number` - Invalid Number
            * `ambiguous_number` - Ambiguous Number
            * `invalid_date` - Invalid Date
            * `ambiguous_date` - Ambiguous Date
            * `unknown_option` - Unknown Option
            * `too_long` - Too Long
            * `too_many_tags` - Too Many Tags
            * `extra_cells` - Extra Cells
          x-spec-enum-id: 184dd2884d04b86c
        header:
          type: string
          maxLength: 100
        value:
          type: string
          maxLength: 100
      required:
      - header
      - name
      - reason
      - rowNumber
      - value
    RegionalOptions:
      type: object
      properties:
        timezones:
          type: array
          items:
            type: string
        currencies:
          type: array
          items:
            $ref: '#/components/schemas/Currency'
        phoneRegions:
          type: array
          items:
            $ref: '#/components/schemas/PhoneRegion'
      required:
      - currencies
      - phoneRegions
      - timezones
    RelyingParty:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    RemovalPreview:
      type: object
      properties:
        contactCount:
          type: integer
        projectCount:
          type: integer
        appointmentCount:
          type: integer
        clashes:
          type: array
          items:
            $ref: '#/components/schemas/ReassignmentClash'
      required:
      - appointmentCount
      - clashes
      - contactCount
      - projectCount
    RemoveMemberRequest:
      type: object
      properties:
        successorId:
          type: string
          format: uuid
      required:
      - successorId
    RenamedOptionRequest:
      type: object
      properties:
        oldName:
          type: string
          minLength: 1
          maxLength: 100
        newName:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - newName
      - oldName
    Resource:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        kind:
          enum:
          - room
          - camera
          - drone
          - other
          type: string
          description: |-
            * `room` - Room
            * `camera` - Camera
            * `drone` - Drone
            * `other` - Other
          x-spec-enum-id: 637f9611fc2cff35
        isArchived:
          type: boolean
        isInUse:
          type: boolean
          readOnly: true
      required:
      - id
      - isArchived
      - isInUse
      - kind
      - name
    ResourceRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        kind:
          enum:
          - room
          - camera
          - drone
          - other
          type: string
          description: |-
            * `room` - Room
            * `camera` - Camera
            * `drone` - Drone
            * `other` - Other
          x-spec-enum-id: 637f9611fc2cff35
        isArchived:
          type: boolean
      required:
      - name
    SendMessageRequest:
      type: object
      description: Either `channel` and `body`, or `templateId`. `subject` applies
        to e-mail.
      properties:
        projectId:
          type:
          - string
          - 'null'
          format: uuid
        appointmentId:
          type:
          - string
          - 'null'
          format: uuid
        variables:
          type: object
          maxProperties: 10
          additionalProperties:
            type: string
            maxLength: 200
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 64
        body:
          type: string
          minLength: 1
          maxLength: 20000
        templateId:
          type: string
          format: uuid
        channel:
          enum:
          - sms
          - email
          - chat
          type: string
          description: |-
            * `sms` - Sms
            * `email` - Email
            * `chat` - Chat
          x-spec-enum-id: 0950d06ef5729dde
        subject:
          type: string
          maxLength: 200
      required:
      - idempotencyKey
    SendTemplateStep:
      type: object
      properties:
        type:
          enum:
          - send_template
          type: string
          description: '* `send_template` - send_template'
          x-spec-enum-id: 3b368ca46e0f0bd3
        templateId:
          type: string
          format: uuid
        templateName:
          type:
          - string
          - 'null'
          readOnly: true
        problem:
          enum:
          - template_deleted
          - template_not_approved
          - member_removed
          - null
          type:
          - string
          - 'null'
          description: |-
            * `template_deleted` - template_deleted
            * `template_not_approved` - template_not_approved
            * `member_removed` - member_removed
          x-spec-enum-id: 15d4c9d71dbd14d0
          readOnly: true
      required:
      - problem
      - templateId
      - templateName
      - type
    SendTemplateStepRequest:
      type: object
      properties:
        type:
          enum:
          - send_template
          type: string
          description: '* `send_template` - send_template'
          x-spec-enum-id: 3b368ca46e0f0bd3
        templateId:
          type: string
          format: uuid
      required:
      - templateId
      - type
    Service:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        durationMin:
          type: integer
          maximum: 44640
          minimum: 1
        bufferMin:
          type: integer
          maximum: 1440
          minimum: 0
        requiredMembers:
          type: integer
          maximum: 50
          minimum: 1
        resourceIds:
          type: array
          items:
            type: string
            format: uuid
        colorIndex:
          type: integer
          maximum: 5
          minimum: 0
        isArchived:
          type: boolean
        isInUse:
          type: boolean
          readOnly: true
      required:
      - bufferMin
      - colorIndex
      - durationMin
      - id
      - isArchived
      - isInUse
      - name
      - requiredMembers
      - resourceIds
    ServiceRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        durationMin:
          type: integer
          maximum: 44640
          minimum: 1
        bufferMin:
          type: integer
          maximum: 1440
          minimum: 0
        requiredMembers:
          type: integer
          maximum: 50
          minimum: 1
        resourceIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        colorIndex:
          type: integer
          maximum: 5
          minimum: 0
        isArchived:
          type: boolean
      required:
      - durationMin
      - name
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Slot:
      type: object
      properties:
        startUtc:
          type: string
          format: date-time
        endUtc:
          type: string
          format: date-time
      required:
      - endUtc
      - startUtc
    Stage:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        order:
          type: integer
          readOnly: true
      required:
      - id
      - name
      - order
    StageCreateRequest:
      type: object
      properties:
        funnelId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - funnelId
      - name
    StageOrderRequest:
      type: object
      properties:
        stageIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
      required:
      - stageIds
    StartRunRequest:
      type: object
      properties:
        workflowId:
          type: string
          format: uuid
      required:
      - workflowId
    TagSuggestions:
      type: object
      properties:
        tags:
          type: array
          items:
            type: string
      required:
      - tags
    Template:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        workspaceId:
          type: string
          format: uuid
          readOnly: true
        channel:
          enum:
          - chat
          - sms
          - email
          type: string
          description: |-
            * `chat` - Chat
            * `sms` - Sms
            * `email` - Email
          x-spec-enum-id: 0950d06ef5729dde
        name:
          type: string
          maxLength: 100
        body:
          type: string
          maxLength: 10000
        mediaAssetId:
          type:
          - string
          - 'null'
          format: uuid
        media:
          oneOf:
          - $ref: '#/components/schemas/MediaAsset'
          - type: 'null'
          readOnly: true
        approval:
          enum:
          - pending
          - approved
          - rejected
          type: string
          description: |-
            * `pending` - Pending
            * `approved` - Approved
            * `rejected` - Rejected
          x-spec-enum-id: e9436f319d54eebe
          readOnly: true
        rejectionReason:
          type: string
          readOnly: true
        providerTemplateId:
          type:
          - string
          - 'null'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - approval
      - body
      - channel
      - createdAt
      - id
      - media
      - mediaAssetId
      - name
      - providerTemplateId
      - rejectionReason
      - updatedAt
      - workspaceId
    TemplateAppointmentChoice:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        serviceName:
          type: string
        startUtc:
          type: string
          format: date-time
        timezone:
          type: string
          maxLength: 64
      required:
      - id
      - serviceName
      - startUtc
      - timezone
    TemplateApproveRequest:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
          description: The `updatedAt` of the version that the owner read.
    TemplateBodyLimits:
      type: object
      properties:
        chat:
          type: integer
        sms:
          type: integer
        email:
          type: integer
      required:
      - chat
      - email
      - sms
    TemplateOptions:
      type: object
      properties:
        variables:
          type: array
          items:
            $ref: '#/components/schemas/TemplateVariable'
        maxBodyLengths:
          $ref: '#/components/schemas/TemplateBodyLimits'
      required:
      - maxBodyLengths
      - variables
    TemplatePreview:
      type: object
      description: A template as one contact would receive it. Send with its `projectId`
        and `appointmentId`.
      properties:
        missingVariables:
          type: array
          items:
            enum:
            - first_name
            - last_name
            - full_name
            - company
            - business_name
            - sender_name
            - project_title
            - shoot_date
            - due_date
            - appointment_time
            type: string
            description: |-
              * `first_name` - First Name
              * `last_name` - Last Name
              * `full_name` - Full Name
              * `company` - Company
              * `business_name` - Business Name
              * `sender_name` - Sender Name
              * `project_title` - Project Title
              * `shoot_date` - Shoot Date
              * `due_date` - Due Date
              * `appointment_time` - Appointment Time
            x-spec-enum-id: acfac2f0a445edf9
        template:
          $ref: '#/components/schemas/Template'
        text:
          type: string
        segments:
          type: array
          items:
            $ref: '#/components/schemas/TemplateSegment'
        projectId:
          type:
          - string
          - 'null'
          format: uuid
        appointmentId:
          type:
          - string
          - 'null'
          format: uuid
        projectChoices:
          type: array
          items:
            $ref: '#/components/schemas/TemplateProjectChoice'
        appointmentChoices:
          type: array
          items:
            $ref: '#/components/schemas/TemplateAppointmentChoice'
      required:
      - appointmentChoices
      - appointmentId
      - missingVariables
      - projectChoices
      - projectId
      - segments
      - template
      - text
    TemplatePreviewInputRequest:
      type: object
      description: The fields that a preview and a send share.
      properties:
        projectId:
          type:
          - string
          - 'null'
          format: uuid
        appointmentId:
          type:
          - string
          - 'null'
          format: uuid
        variables:
          type: object
          maxProperties: 10
          additionalProperties:
            type: string
            maxLength: 200
        contactId:
          type: string
          format: uuid
      required:
      - contactId
    TemplateProjectChoice:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 200
        shootDate:
          type:
          - string
          - 'null'
          format: date
      required:
      - id
      - shootDate
      - title
    TemplateRejectRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    TemplateSegment:
      type: object
      properties:
        text:
          type: string
        variable:
          enum:
          - first_name
          - last_name
          - full_name
          - company
          - business_name
          - sender_name
          - project_title
          - shoot_date
          - due_date
          - appointment_time
          - null
          type:
          - string
          - 'null'
          description: |-
            * `first_name` - First Name
            * `last_name` - Last Name
            * `full_name` - Full Name
            * `company` - Company
            * `business_name` - Business Name
            * `sender_name` - Sender Name
            * `project_title` - Project Title
            * `shoot_date` - Shoot Date
            * `due_date` - Due Date
            * `appointment_time` - Appointment Time
          x-spec-enum-id: acfac2f0a445edf9
        isMissing:
          type: boolean
      required:
      - isMissing
      - text
      - variable
    TemplateVariable:
      type: object
      properties:
        name:
          enum:
          - first_name
          - last_name
          - full_name
          - company
          - business_name
          - sender_name
          - project_title
          - shoot_date
          - due_date
          - appointment_time
          type: string
          description: |-
            * `first_name` - First Name
            * `last_name` - Last Name
            * `full_name` - Full Name
            * `company` - Company
            * `business_name` - Business Name
            * `sender_name` - Sender Name
            * `project_title` - Project Title
            * `shoot_date` - Shoot Date
            * `due_date` - Due Date
            * `appointment_time` - Appointment Time
          x-spec-enum-id: acfac2f0a445edf9
        example:
          type: string
      required:
      - example
      - name
    TemplateWriteRequest:
      type: object
      properties:
        channel:
          enum:
          - chat
          - sms
          - email
          type: string
          description: |-
            * `chat` - Chat
            * `sms` - Sms
            * `email` - Email
          x-spec-enum-id: 0950d06ef5729dde
        name:
          type: string
          minLength: 1
          maxLength: 100
        body:
          type: string
          minLength: 1
          maxLength: 10000
        mediaAssetId:
          type:
          - string
          - 'null'
          format: uuid
        approve:
          type: boolean
          description: Approve in the same step. Owners only.
      required:
      - body
      - channel
      - name
    TokenPair:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 200
        accessToken:
          type: string
      required:
      - accessToken
      - refreshToken
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    UnreadTotals:
      type: object
      properties:
        unreadCount:
          type: integer
        conversationCount:
          type: integer
      required:
      - conversationCount
      - unreadCount
    UnrestoredAppointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        serviceName:
          type: string
        startUtc:
          type: string
          format: date-time
      required:
      - id
      - serviceName
      - startUtc
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 6
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    WeeklyLeadCount:
      type: object
      properties:
        weekStart:
          type: string
          format: date
        count:
          type: integer
      required:
      - count
      - weekStart
    Workflow:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        trigger:
          enum:
          - manual
          - call_logged
          - form_submitted
          - appointment_booked
          type: string
          description: |-
            * `manual` - Manual
            * `call_logged` - Call Logged
            * `form_submitted` - Form Submitted
            * `appointment_booked` - Appointment Booked
          x-spec-enum-id: 37c0ac45b647202c
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStep'
          maxItems: 30
        stopOnReply:
          type: boolean
        runningCount:
          type: integer
          readOnly: true
          description: Running runs on contacts that the member may see.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - name
      - runningCount
      - steps
      - stopOnReply
      - trigger
      - updatedAt
    WorkflowRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        trigger:
          enum:
          - manual
          - call_logged
          - form_submitted
          - appointment_booked
          type: string
          description: |-
            * `manual` - Manual
            * `call_logged` - Call Logged
            * `form_submitted` - Form Submitted
            * `appointment_booked` - Appointment Booked
          x-spec-enum-id: 37c0ac45b647202c
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStepRequest'
          maxItems: 30
        stopOnReply:
          type: boolean
      required:
      - name
    WorkflowRun:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        workflowId:
          type:
          - string
          - 'null'
          format: uuid
        workflowName:
          type: string
          maxLength: 100
        trigger:
          enum:
          - manual
          - call_logged
          - form_submitted
          - appointment_booked
          type: string
          description: |-
            * `manual` - Manual
            * `call_logged` - Call Logged
            * `form_submitted` - Form Submitted
            * `appointment_booked` - Appointment Booked
          x-spec-enum-id: 37c0ac45b647202c
        contactId:
          type: string
          format: uuid
        startedByName:
          type:
          - string
          - 'null'
        status:
          enum:
          - running
          - completed
          - failed
          - stopped
          type: string
          description: |-
            * `running` - Running
            * `completed` - Completed
            * `failed` - Failed
            * `stopped` - Stopped
          x-spec-enum-id: 2974e97f65aa4443
        steps:
          type: array
          items:
            $ref: '#/components/schemas/WorkflowStep'
        currentStepIndex:
          type: integer
          maximum: 65535
          minimum: 0
        dueAt:
          type:
          - string
          - 'null'
          format: date-time
        stopOnReply:
          type: boolean
        stopReason:
          enum:
          - stopped_by_member
          - contact_replied
          - contact_deleted
          - workflow_deleted
          - appointment_cancelled
          - ''
          type: string
          description: |-
            * `stopped_by_member` - Stopped By Member
            * `contact_replied` - Contact Replied
            * `contact_deleted` - Contact Deleted
            * `workflow_deleted` - Workflow Deleted
            * `appointment_cancelled` - Appointment Cancelled
          x-spec-enum-id: e9e6bd04da60a2db
        errorCode:
          enum:
          - template_deleted
          - template_not_approved
          - template_variable_missing
          - channel_unavailable
          - sms_not_configured
          - member_removed
          - member_lacks_access
          - tag_limit_reached
          - internal_error
          - ''
          type: string
          description: |-
            * `template_deleted` - Template Deleted
            * `template_not_approved` - Template Not Approved
            * `template_variable_missing` - Template Variable Missing
            * `channel_unavailable` - Channel Unavailable
            * `sms_not_configured` - Sms Not Configured
            * `member_removed` - Member Removed
            * `member_lacks_access` - Member Lacks Access
            * `tag_limit_reached` - Tag Limit Reached
            * `internal_error` - Internal Error
          x-spec-enum-id: 21970e99ec9f5816
        missingVariables:
          type: array
          items:
            type: string
        canRetry:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
        finishedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - canRetry
      - contactId
      - createdAt
      - currentStepIndex
      - dueAt
      - errorCode
      - finishedAt
      - id
      - missingVariables
      - startedByName
      - status
      - steps
      - stopOnReply
      - stopReason
      - trigger
      - workflowId
      - workflowName
    WorkflowStep:
      oneOf:
      - $ref: '#/components/schemas/DelayStep'
      - $ref: '#/components/schemas/SendTemplateStep'
      - $ref: '#/components/schemas/AddTagStep'
      - $ref: '#/components/schemas/AssignOwnerStep'
      - $ref: '#/components/schemas/NotifyMemberStep'
      discriminator:
        propertyName: type
        mapping:
          delay: '#/components/schemas/DelayStep'
          send_template: '#/components/schemas/SendTemplateStep'
          add_tag: '#/components/schemas/AddTagStep'
          assign_owner: '#/components/schemas/AssignOwnerStep'
          notify_member: '#/components/schemas/NotifyMemberStep'
    WorkflowStepRequest:
      oneOf:
      - $ref: '#/components/schemas/DelayStepRequest'
      - $ref: '#/components/schemas/SendTemplateStepRequest'
      - $ref: '#/components/schemas/AddTagStepRequest'
      - $ref: '#/components/schemas/AssignOwnerStepRequest'
      - $ref: '#/components/schemas/NotifyMemberStepRequest'
      discriminator:
        propertyName: type
        mapping:
          delay: '#/components/schemas/DelayStepRequest'
          send_template: '#/components/schemas/SendTemplateStepRequest'
          add_tag: '#/components/schemas/AddTagStepRequest'
          assign_owner: '#/components/schemas/AssignOwnerStepRequest'
          notify_member: '#/components/schemas/NotifyMemberStepRequest'
    Workspace:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        timezone:
          type: string
          maxLength: 64
        currency:
          type: string
          maxLength: 3
        currencyDigits:
          type: integer
          readOnly: true
        phoneRegion:
          type: string
          maxLength: 2
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - currency
      - currencyDigits
      - id
      - name
      - phoneRegion
      - timezone
    WorkspaceRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        currency:
          type: string
          minLength: 1
          maxLength: 3
        phoneRegion:
          type: string
          minLength: 1
          maxLength: 2
      required:
      - currency
      - name
      - timezone
    WorkspaceSettings:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        timezone:
          type: string
          maxLength: 64
        currency:
          type: string
          maxLength: 3
        currencyDigits:
          type: integer
          readOnly: true
        phoneRegion:
          type: string
          maxLength: 2
        createdAt:
          type: string
          format: date-time
          readOnly: true
        isCurrencyLocked:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - currency
      - currencyDigits
      - id
      - isCurrencyLocked
      - name
      - phoneRegion
      - timezone
    ErrorEnvelope:
      type: object
      required:
      - code
      - message
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: object
            required:
            - code
            - message
            properties:
              code:
                type: string
              message:
                type: string
        details:
          type: object
          additionalProperties: true
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
