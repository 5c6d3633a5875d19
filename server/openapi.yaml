openapi: 3.0.3
info:
  title: Flipcrate API
  version: 1.0.0
paths:
  /auth/code:
    post:
      operationId: auth_code_create
      description: Email a one-time sign-in code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Exchange a refresh token, once, for a new pair of tokens.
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
                $ref: '#/components/schemas/Tokens'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: Revoke a refresh token.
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
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: Exchange a code for a session, creating the account on first use.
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
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /capabilities:
    get:
      operationId: capabilities_retrieve
      description: Report which optional backends this server has.
      tags:
      - capabilities
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Capabilities'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inboxes:
    post:
      operationId: inboxes_create
      description: Test an IMAP connection, link or reconnect its inbox, and start
        a scan.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inboxes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkImapInboxRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inbox'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inboxes/{inbox_id}:
    delete:
      operationId: inboxes_destroy
      description: Remove an inbox and its credential, keeping or deleting its orders.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: deleteOrders
        schema:
          type: boolean
          default: false
      - in: path
        name: inbox_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inboxes
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inboxes/{inbox_id}/pause:
    post:
      operationId: inboxes_pause_create
      description: Stop reading an inbox until it is resumed.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: inbox_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inboxes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inbox'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inboxes/{inbox_id}/resume:
    post:
      operationId: inboxes_resume_create
      description: Resume a paused inbox, reading the mail that arrived meanwhile.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: inbox_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inboxes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inbox'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inboxes/{inbox_id}/scan:
    post:
      operationId: inboxes_scan_create
      description: Scan an inbox now, and with `since` its older mail too.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: inbox_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inboxes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScanInboxRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inbox'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /inboxes/scan:
    post:
      operationId: inboxes_scan_all_create
      description: Scan every inbox that is neither paused nor revoked.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inboxes
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labels/{label_id}:
    delete:
      operationId: labels_destroy
      description: Remove a label with its PDF and its outbound package.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: label_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labels
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labels/{label_id}/pdf:
    get:
      operationId: labels_pdf_retrieve
      description: Download a label. A packer gets only one that is shared with packers.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: label_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labels
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labels/{label_id}/sharing:
    put:
      operationId: labels_sharing_update
      description: Set whether packers may open a label's PDF.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: label_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LabelSharingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Label'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labels/attach:
    post:
      operationId: labels_attach_create
      description: Attach a marketplace's prepaid label, a PDF of at most 10 MB.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labels
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AttachLabelRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Label'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labels/buy:
    post:
      operationId: labels_buy_create
      description: Buy a rate's label. Repeating the request returns the same label.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BuyLabelRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Label'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labels/rates:
    post:
      operationId: labels_rates_create
      description: List the rates for shipping a sale, cheapest first.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RateQueryRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Rate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      description: Return the signed-in user with their memberships.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      description: Change the user's display name.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRenameUserRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: me_destroy
      description: Delete the account, and the team that it owns.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/memberships/{member_id}:
    delete:
      operationId: me_memberships_destroy
      description: Leave a team, or decline its invitation.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/memberships/{member_id}/accept:
    post:
      operationId: me_memberships_accept_create
      description: Join the team that sent an invitation.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/team:
    post:
      operationId: me_team_create
      description: Give the user a team of their own, unless they have one.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTeamRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /oauth/inbox/complete:
    post:
      operationId: oauth_inbox_complete_create
      description: Redeem the consent, link or reconnect its inbox, and start a scan.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - oauth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompleteFlowRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inbox'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /oauth/inbox/start:
    post:
      operationId: oauth_inbox_start_create
      description: Start linking or reconnecting a Gmail or Outlook inbox.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - oauth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartInboxFlowRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StartedFlow'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /oauth/sign-in/complete:
    post:
      operationId: oauth_sign_in_complete_create
      description: Redeem a sign-in for a session, or for an identity that needs an
        emailed code.
      tags:
      - oauth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompleteSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /oauth/sign-in/start:
    post:
      operationId: oauth_sign_in_start_create
      description: Start signing in with Google or Microsoft.
      tags:
      - oauth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartFlowRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StartedFlow'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /oauth/sign-in/verify:
    post:
      operationId: oauth_sign_in_verify_create
      description: Exchange a pending identity and a code from /auth/code for a session.
      tags:
      - oauth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyIdentityRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plan/verify:
    post:
      operationId: plan_verify_create
      description: Give the team the plan that a store receipt pays for.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plan
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyReceiptRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    get:
      operationId: sync_retrieve
      description: Pull one page of the rows changed since a cursor.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: since
        schema:
          type: string
          default: ''
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: sync_create
      description: Push queued edits.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /team:
    patch:
      operationId: team_partial_update
      description: Change the team's name, time zone or currency. No amount is converted.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateTeamRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /team/members:
    post:
      operationId: team_members_create
      description: Reserve a seat and email an invitation.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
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
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /team/members/{member_id}:
    patch:
      operationId: team_members_partial_update
      description: Change the role of a member or an invitation.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChangeRoleRequest'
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
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: team_members_destroy
      description: Remove a member, or cancel an invitation.
      parameters:
      - in: header
        name: X-Team-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Alert:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        isRead:
          type: boolean
        kind:
          enum:
          - cancellation
          - delivery
          - exception
          - inbox_revoked
          type: string
          x-spec-enum-id: c2ba0acf307d4112
          readOnly: true
        orderId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        packageId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        inboxId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        groupTitle:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - createdAt
      - groupTitle
      - id
      - inboxId
      - isRead
      - kind
      - orderId
      - packageId
      - title
    AlertPreferences:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        mutedKinds:
          type: array
          items:
            enum:
            - cancellation
            - delivery
            - exception
            - inbox_revoked
            type: string
            x-spec-enum-id: c2ba0acf307d4112
            title: Muted kinds
        hasPickupReminders:
          type: boolean
        hasEmailCopy:
          type: boolean
        readUntil:
          type: string
          format: date-time
          nullable: true
      required:
      - id
    AttachLabelRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        isSharedWithPackers:
          type: boolean
        saleId:
          type: string
          format: uuid
        trackingNumber:
          type: string
          minLength: 1
          maxLength: 60
        pdf:
          type: string
          format: binary
      required:
      - isSharedWithPackers
      - pdf
      - saleId
      - trackingNumber
    BuyLabelRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        rateToken:
          type: string
          minLength: 1
          maxLength: 8000
      required:
      - rateToken
    Capabilities:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        hasGoogleClient:
          type: boolean
        hasMicrosoftClient:
          type: boolean
        hasTrackingBackend:
          type: boolean
        hasLabelBackend:
          type: boolean
        hasReceiptBackend:
          type: boolean
        termsUrl:
          type: string
        privacyUrl:
          type: string
      required:
      - hasGoogleClient
      - hasLabelBackend
      - hasMicrosoftClient
      - hasReceiptBackend
      - hasTrackingBackend
      - privacyUrl
      - termsUrl
    CompleteFlowRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        flowSecret:
          type: string
          minLength: 1
        returnCode:
          type: string
          minLength: 1
      required:
      - flowSecret
      - returnCode
    CompleteSignInRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        flowSecret:
          type: string
          minLength: 1
        returnCode:
          type: string
          minLength: 1
        timeZone:
          type: string
          minLength: 1
          default: UTC
      required:
      - flowSecret
      - returnCode
    CreateTeamRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        timeZone:
          type: string
          minLength: 1
      required:
      - timeZone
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
            type: string
      required:
      - code
      - fields
      - message
    Expense:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        category:
          type: string
          maxLength: 60
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        date:
          type: string
          format: date
        note:
          type: string
          maxLength: 200
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - amount
      - category
      - createdAt
      - date
      - id
    FeeRule:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        platform:
          type: string
          maxLength: 60
        basisPoints:
          type: integer
          maximum: 9999
          minimum: 0
        fixedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
      required:
      - basisPoints
      - fixedAmount
      - id
      - platform
    Inbox:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        provider:
          enum:
          - gmail
          - outlook
          - yahoo
          - imap
          type: string
          x-spec-enum-id: ebdcda0026efe6cc
          readOnly: true
        address:
          type: string
          readOnly: true
        imapHost:
          type: string
          readOnly: true
        imapPort:
          type: integer
          readOnly: true
          nullable: true
        status:
          enum:
          - connecting
          - active
          - paused
          - error
          - revoked
          type: string
          x-spec-enum-id: ac78aceda2b91436
          readOnly: true
        lastScanAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        lastError:
          type: string
          readOnly: true
        scannedSince:
          type: string
          format: date-time
          readOnly: true
        isScanning:
          type: boolean
          readOnly: true
        scanReadCount:
          type: integer
          readOnly: true
        scanTotalCount:
          type: integer
          readOnly: true
        isPausedByPlan:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - address
      - createdAt
      - id
      - imapHost
      - imapPort
      - isPausedByPlan
      - isScanning
      - lastError
      - lastScanAt
      - provider
      - scanReadCount
      - scanTotalCount
      - scannedSince
      - status
    InventoryAdjustment:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        inventoryItemId:
          type: string
          format: uuid
        kind:
          enum:
          - return
          - write_off
          type: string
          x-spec-enum-id: 2836f97ce2afa09d
        quantity:
          type: integer
          maximum: 99999
          minimum: 1
        adjustedOn:
          type: string
          format: date
        recoveredAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
      required:
      - adjustedOn
      - id
      - inventoryItemId
      - kind
      - quantity
      - recoveredAmount
    InventoryItem:
      type: object
      description: The base of each DerivedModel's serializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orderItemId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          maxLength: 300
        variant:
          type: string
          maxLength: 120
        barcode:
          type: string
          maxLength: 80
        purchasedQuantity:
          type: integer
          maximum: 99999
          minimum: 1
        purchasedOn:
          type: string
          format: date
        unitCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        status:
          enum:
          - incoming
          - in_stock
          type: string
          x-spec-enum-id: 5d4f777be467aff2
        editedFields:
          type: array
          items:
            type: string
          readOnly: true
        manuallyEdited:
          type: boolean
          readOnly: true
      required:
      - editedFields
      - id
      - manuallyEdited
      - purchasedOn
      - purchasedQuantity
      - title
    Invitation:
      type: object
      description: An invitation as its recipient sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          enum:
          - owner
          - helper
          - packer
          type: string
          x-spec-enum-id: abaffbfa42a32ebf
          readOnly: true
        teamId:
          type: string
          format: uuid
          readOnly: true
        teamName:
          type: string
          readOnly: true
        ownerName:
          type: string
          readOnly: true
        ownerEmail:
          type: string
          format: email
          readOnly: true
      required:
      - id
      - ownerEmail
      - ownerName
      - role
      - teamId
      - teamName
    InviteMemberRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        role:
          enum:
          - helper
          - packer
          type: string
          x-spec-enum-id: a0fcb248a28d8bdf
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - role
    Label:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        saleId:
          type: string
          format: uuid
          readOnly: true
        carrier:
          type: string
          readOnly: true
        trackingNumber:
          type: string
          readOnly: true
        isSharedWithPackers:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        packageId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        source:
          enum:
          - bought
          - attached
          type: string
          x-spec-enum-id: 2876cf77ccd32e6a
          readOnly: true
        service:
          type: string
          readOnly: true
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
      required:
      - carrier
      - cost
      - createdAt
      - id
      - isSharedWithPackers
      - packageId
      - saleId
      - service
      - source
      - trackingNumber
    LabelSharingRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        isSharedWithPackers:
          type: boolean
      required:
      - isSharedWithPackers
    LinkImapInboxRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        provider:
          enum:
          - gmail
          - yahoo
          - imap
          type: string
          x-spec-enum-id: c19c5850a85cef9c
        address:
          type: string
          minLength: 1
          pattern: '[\u0000-\u001f\u007f]'
          maxLength: 254
        imapHost:
          type: string
          minLength: 1
          maxLength: 253
        imapPort:
          type: integer
          maximum: 65535
          minimum: 1
          default: 993
        password:
          type: string
          minLength: 1
          pattern: '[\u0000-\u001f\u007f]'
          maxLength: 500
      required:
      - address
      - imapHost
      - password
      - provider
    LotQuantity:
      type: object
      description: An allocation or a restock.
      properties:
        inventoryItemId:
          type: string
          format: uuid
        quantity:
          type: integer
          maximum: 99999
          minimum: 1
      required:
      - inventoryItemId
      - quantity
    Member:
      type: object
      description: A member or an invitation as the team's owner sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        displayName:
          type: string
          readOnly: true
          default: ''
        invitedEmail:
          type: string
          format: email
          readOnly: true
        role:
          enum:
          - owner
          - helper
          - packer
          type: string
          x-spec-enum-id: abaffbfa42a32ebf
          readOnly: true
        status:
          enum:
          - invited
          - active
          - removed
          type: string
          x-spec-enum-id: c6276b47b99047c9
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        isOverSeatLimit:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - displayName
      - id
      - invitedEmail
      - isOverSeatLimit
      - role
      - status
      - userId
    Membership:
      type: object
      description: A member as their own user sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          enum:
          - owner
          - helper
          - packer
          type: string
          x-spec-enum-id: abaffbfa42a32ebf
          readOnly: true
        isOverSeatLimit:
          type: boolean
          readOnly: true
        team:
          allOf:
          - $ref: '#/components/schemas/Team'
          readOnly: true
      required:
      - id
      - isOverSeatLimit
      - role
      - team
    MutationRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        entity:
          type: string
          minLength: 1
          maxLength: 60
        entityId:
          type: string
          format: uuid
        action:
          enum:
          - create
          - update
          - delete
          type: string
          x-spec-enum-id: f85a2efb430ede3c
        changedFields:
          type: object
          additionalProperties: {}
      required:
      - action
      - entity
      - entityId
      - id
    MutationResult:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - applied
          - replayed
          - rejected
          type: string
          x-spec-enum-id: daaa51021cdadb2f
        error:
          allOf:
          - $ref: '#/components/schemas/Error'
          nullable: true
        row:
          nullable: true
      required:
      - error
      - id
      - row
      - status
    Order:
      type: object
      description: The base of each DerivedModel's serializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        retailer:
          type: string
          maxLength: 120
        orderNumber:
          type: string
          maxLength: 80
        accountEmail:
          type: string
          maxLength: 254
        status:
          enum:
          - confirmed
          - shipped
          - delivered
          - canceled
          type: string
          x-spec-enum-id: cc0f0aa3e129537e
        orderedAt:
          type: string
          format: date-time
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        currency:
          type: string
        tax:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        shipping:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        discount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        giftCard:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        shipToPlaceId:
          type: string
          format: uuid
          nullable: true
        shipToText:
          type: string
          maxLength: 300
        isPersonal:
          type: boolean
        hasNewCancellation:
          type: boolean
        needsReview:
          type: boolean
        reviewReason:
          type: string
          readOnly: true
        editedFields:
          type: array
          items:
            type: string
          readOnly: true
        manuallyEdited:
          type: boolean
          readOnly: true
        inboxId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        shippedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        deliveredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        canceledAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isStorePickup:
          type: boolean
          readOnly: true
      required:
      - canceledAt
      - deliveredAt
      - editedFields
      - id
      - inboxId
      - isStorePickup
      - manuallyEdited
      - orderedAt
      - retailer
      - reviewReason
      - shippedAt
    OrderItem:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orderId:
          type: string
          format: uuid
        lineIndex:
          type: integer
          maximum: 2147483647
          minimum: 0
        title:
          type: string
          maxLength: 300
        variant:
          type: string
          maxLength: 120
        sku:
          type: string
          maxLength: 80
        quantity:
          type: integer
          maximum: 99999
          minimum: 1
        canceledQuantity:
          type: integer
          maximum: 2147483647
          minimum: 0
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
      required:
      - id
      - orderId
      - quantity
      - title
    Package:
      type: object
      description: The base of each DerivedModel's serializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orderIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        orderItemIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        carrier:
          type: string
          maxLength: 40
        trackingNumber:
          type: string
          maxLength: 60
        status:
          enum:
          - pending
          - in_transit
          - out_for_delivery
          - delivered
          - exception
          type: string
          x-spec-enum-id: 1e35c2906fbac824
        eta:
          type: string
          format: date
          nullable: true
        placeId:
          type: string
          format: uuid
          nullable: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/TrackingEvent'
          readOnly: true
        editedFields:
          type: array
          items:
            type: string
          readOnly: true
        manuallyEdited:
          type: boolean
          readOnly: true
        saleId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        direction:
          enum:
          - inbound
          - outbound
          type: string
          x-spec-enum-id: d75ca10233d5f788
          readOnly: true
        destinationText:
          type: string
          readOnly: true
        isStorePickup:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastEventAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        deliveredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        lastPolledAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isTrackingUnreachable:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - deliveredAt
      - destinationText
      - direction
      - editedFields
      - events
      - id
      - isStorePickup
      - isTrackingUnreachable
      - lastEventAt
      - lastPolledAt
      - manuallyEdited
      - orderItemIds
      - saleId
      - trackingNumber
    PackerLabel:
      type: object
      description: 'An allowlist: enough to find a label''s sale and to open its PDF,
        with no amount.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        saleId:
          type: string
          format: uuid
          readOnly: true
        carrier:
          type: string
          readOnly: true
        trackingNumber:
          type: string
          readOnly: true
        isSharedWithPackers:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - carrier
      - createdAt
      - id
      - isSharedWithPackers
      - saleId
      - trackingNumber
    PackerPackage:
      type: object
      description: 'An allowlist: enough to identify a scanned box, with no order
        or address.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        saleId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        direction:
          enum:
          - inbound
          - outbound
          type: string
          x-spec-enum-id: d75ca10233d5f788
          readOnly: true
        carrier:
          type: string
          readOnly: true
        trackingNumber:
          type: string
          readOnly: true
        status:
          enum:
          - pending
          - in_transit
          - out_for_delivery
          - delivered
          - exception
          type: string
          x-spec-enum-id: 1e35c2906fbac824
          readOnly: true
        eta:
          type: string
          format: date
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastEventAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        deliveredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - carrier
      - createdAt
      - deliveredAt
      - direction
      - eta
      - id
      - lastEventAt
      - saleId
      - status
      - trackingNumber
    PackerSale:
      type: object
      description: 'An allowlist: what to pack and its destination city, with no amount.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        variant:
          type: string
          readOnly: true
        barcode:
          type: string
          readOnly: true
        shipState:
          enum:
          - to_pack
          - packed
          - shipped
          - refunded
          type: string
          x-spec-enum-id: eb49ab1cae5ab993
        quantity:
          type: integer
          readOnly: true
        platform:
          type: string
          readOnly: true
        soldAt:
          type: string
          format: date
          readOnly: true
        buyerCity:
          type: string
          readOnly: true
        buyerState:
          type: string
          readOnly: true
        shippedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - barcode
      - buyerCity
      - buyerState
      - createdAt
      - id
      - platform
      - quantity
      - shippedAt
      - soldAt
      - title
      - variant
    Page:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        changes:
          type: object
          properties:
            alertPreferences:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/AlertPreferences'
            alerts:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Alert'
            expenses:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Expense'
            feeRules:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/FeeRule'
            inboxes:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Inbox'
            inventoryAdjustments:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/InventoryAdjustment'
            inventoryItems:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/InventoryItem'
            labels:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Label'
                - $ref: '#/components/schemas/PackerLabel'
            members:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Member'
            orderItems:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/OrderItem'
            orders:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Order'
            packages:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Package'
                - $ref: '#/components/schemas/PackerPackage'
            places:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Place'
            productMerges:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/ProductMerge'
            refunds:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Refund'
            reminders:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Reminder'
            retailerRules:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/RetailerRule'
            sales:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/Sale'
                - $ref: '#/components/schemas/PackerSale'
            sourceEmails:
              type: array
              items:
                anyOf:
                - $ref: '#/components/schemas/SourceEmail'
        deletions:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              format: uuid
        cursor:
          type: string
        hasMore:
          type: boolean
        progress:
          type: number
          format: double
          description: The share of the change log read, from 0 to 1.
        requiresFullSync:
          type: boolean
          description: 'The cursor was unusable: discard all synced rows, then store
            this first page.'
        membership:
          $ref: '#/components/schemas/Membership'
      required:
      - changes
      - cursor
      - deletions
      - hasMore
      - membership
      - progress
      - requiresFullSync
    ParcelRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        weightPounds:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        lengthInches:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        widthInches:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
        heightInches:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,4})?$
      required:
      - heightInches
      - lengthInches
      - weightPounds
      - widthInches
    PatchedChangeRoleRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        role:
          enum:
          - helper
          - packer
          type: string
          x-spec-enum-id: a0fcb248a28d8bdf
    PatchedRenameUserRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
    PatchedUpdateTeamRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        timeZone:
          type: string
          minLength: 1
        name:
          type: string
          minLength: 1
          maxLength: 100
        currency:
          type: string
          minLength: 1
    PendingIdentity:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        identityToken:
          type: string
        email:
          type: string
      required:
      - email
      - identityToken
    Place:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          maxLength: 60
        addressText:
          type: string
          maxLength: 300
        postalCode:
          type: string
          maxLength: 12
      required:
      - addressText
      - id
      - label
      - postalCode
    ProductMerge:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sourceKey:
          type: string
          maxLength: 2000
        targetKey:
          type: string
          maxLength: 2000
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - sourceKey
      - targetKey
    PushRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        mutations:
          type: array
          items:
            $ref: '#/components/schemas/MutationRequest'
      required:
      - mutations
    PushResult:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MutationResult'
      required:
      - results
    Rate:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        token:
          type: string
          description: Buys this rate for this shipment, within an hour.
        carrier:
          type: string
        service:
          type: string
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        eta:
          type: string
          format: date
          nullable: true
      required:
      - carrier
      - cost
      - eta
      - service
      - token
    RateQueryRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        saleId:
          type: string
          format: uuid
        placeId:
          type: string
          format: uuid
        recipient:
          $ref: '#/components/schemas/RecipientRequest'
        parcel:
          $ref: '#/components/schemas/ParcelRequest'
      required:
      - parcel
      - placeId
      - recipient
      - saleId
    RecipientRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        street:
          type: string
          minLength: 1
          maxLength: 200
        city:
          type: string
          minLength: 1
          maxLength: 80
        state:
          type: string
          minLength: 1
          maxLength: 40
        postalCode:
          type: string
          minLength: 1
          maxLength: 12
      required:
      - city
      - name
      - postalCode
      - state
      - street
    RefreshTokenRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Refund:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        saleId:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        returnedFees:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        refundedOn:
          type: string
          format: date
        restocks:
          type: array
          items:
            $ref: '#/components/schemas/LotQuantity'
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - amount
      - createdAt
      - id
      - refundedOn
      - restocks
      - returnedFees
      - saleId
    RefundItem:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        title:
          type: string
        variant:
          type: string
        sku:
          type: string
        quantity:
          type: integer
          nullable: true
        unitPrice:
          type: string
          format: decimal
          nullable: true
        orderItemId:
          type: string
          format: uuid
          nullable: true
      required:
      - orderItemId
      - quantity
      - sku
      - title
      - unitPrice
      - variant
    Reminder:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        packageId:
          type: string
          format: uuid
        remindAt:
          type: string
          format: date-time
          nullable: true
        done:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - packageId
    RetailerRule:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        retailer:
          type: string
          maxLength: 120
      required:
      - id
      - retailer
    Sale:
      type: object
      description: 'An allowlist: what to pack and its destination city, with no amount.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        variant:
          type: string
          readOnly: true
        barcode:
          type: string
          readOnly: true
        shipState:
          enum:
          - to_pack
          - packed
          - shipped
          - refunded
          type: string
          x-spec-enum-id: eb49ab1cae5ab993
        quantity:
          type: integer
          maximum: 99999
          minimum: 1
        platform:
          type: string
          maxLength: 60
        soldAt:
          type: string
          format: date
        buyerCity:
          type: string
          maxLength: 80
        buyerState:
          type: string
          maxLength: 40
        shippedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        inventoryItemId:
          type: string
          format: uuid
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/LotQuantity'
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fees:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        shippingCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        buyerName:
          type: string
          maxLength: 120
        buyerStreet:
          type: string
          maxLength: 200
        buyerPostalCode:
          type: string
          maxLength: 12
      required:
      - allocations
      - barcode
      - createdAt
      - fees
      - id
      - inventoryItemId
      - platform
      - price
      - quantity
      - shippedAt
      - shippingCost
      - soldAt
      - title
      - variant
    ScanInboxRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        since:
          type: string
          format: date
    SendCodeRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Session:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        user:
          $ref: '#/components/schemas/User'
        tokens:
          $ref: '#/components/schemas/Tokens'
        isNewUser:
          type: boolean
      required:
      - isNewUser
      - tokens
      - user
    SignInResult:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        session:
          allOf:
          - $ref: '#/components/schemas/Session'
          nullable: true
        pendingIdentity:
          allOf:
          - $ref: '#/components/schemas/PendingIdentity'
          nullable: true
      required:
      - pendingIdentity
      - session
    SourceEmail:
      type: object
      description: Expects the `refund_links` that SourceEmailEntity prefetches.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orderIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        retailer:
          type: string
          readOnly: true
        orderNumber:
          type: string
          readOnly: true
        reviewState:
          enum:
          - accepted
          - held
          - dismissed
          type: string
          x-spec-enum-id: bf9726b685890d8f
        reviewReason:
          enum:
          - held
          - not_understood
          - refund
          - null
          type: string
          x-spec-enum-id: 3aff530fad61efdf
          nullable: true
          readOnly: true
        readError:
          type: string
          readOnly: true
        refundAmount:
          type: string
          nullable: true
          readOnly: true
        refundItems:
          type: array
          items:
            $ref: '#/components/schemas/RefundItem'
          readOnly: true
        inboxId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        sender:
          type: string
          readOnly: true
        recipient:
          type: string
          readOnly: true
        subject:
          type: string
          readOnly: true
        parsedKind:
          enum:
          - order
          - shipping
          - delivery
          - cancel
          - refund
          - unknown
          type: string
          x-spec-enum-id: a92e0e9276ace441
          readOnly: true
      required:
      - id
      - inboxId
      - orderNumber
      - parsedKind
      - readError
      - receivedAt
      - recipient
      - refundAmount
      - refundItems
      - retailer
      - reviewReason
      - sender
      - subject
    StartFlowRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        provider:
          enum:
          - google
          - microsoft
          type: string
          x-spec-enum-id: 92d2cad614c1a093
      required:
      - provider
    StartInboxFlowRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        provider:
          enum:
          - google
          - microsoft
          type: string
          x-spec-enum-id: 92d2cad614c1a093
        inboxId:
          type: string
          format: uuid
          description: The inbox to reconnect.
      required:
      - provider
    StartedFlow:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        authorizationUrl:
          type: string
        flowSecret:
          type: string
      required:
      - authorizationUrl
      - flowSecret
    Team:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        name:
          type: string
          readOnly: true
        plan:
          enum:
          - free
          - basic
          - pro
          - business
          type: string
          x-spec-enum-id: f76e1bf5eb4c25da
          readOnly: true
        planPeriod:
          enum:
          - month
          - year
          type: string
          x-spec-enum-id: 4a1e723512a11e3d
          readOnly: true
        planExpiresAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        currency:
          type: string
          readOnly: true
        timeZone:
          type: string
          readOnly: true
      required:
      - currency
      - id
      - name
      - ownerId
      - plan
      - planExpiresAt
      - planPeriod
      - timeZone
    Tokens:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        refreshToken:
          type: string
        accessToken:
          type: string
      required:
      - accessToken
      - refreshToken
    TrackingEvent:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        at:
          type: string
          format: date-time
          readOnly: true
        code:
          enum:
          - pending
          - in_transit
          - out_for_delivery
          - delivered
          - exception
          type: string
          x-spec-enum-id: 1e35c2906fbac824
          readOnly: true
        description:
          type: string
          readOnly: true
        location:
          type: string
          readOnly: true
        source:
          enum:
          - email
          - carrier
          - user
          type: string
          x-spec-enum-id: 48d3dd072a98e2f0
          readOnly: true
      required:
      - at
      - code
      - description
      - id
      - location
      - source
    User:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        displayName:
          type: string
          maxLength: 80
        createdAt:
          type: string
          format: date-time
          readOnly: true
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
      - createdAt
      - displayName
      - email
      - id
      - invitations
      - memberships
    VerifyCodeRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        timeZone:
          type: string
          minLength: 1
          default: UTC
      required:
      - code
      - email
    VerifyIdentityRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        timeZone:
          type: string
          minLength: 1
          default: UTC
        identityToken:
          type: string
          minLength: 1
      required:
      - code
      - email
      - identityToken
    VerifyReceiptRequest:
      type: object
      description: |-
        Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

        `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
        the exposed name, so use field validators or `validate` instead.
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - receipt
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
