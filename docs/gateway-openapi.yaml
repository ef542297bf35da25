openapi: 3.0.3
info:
  title: Trellis gateway API
  version: 1.0.0
  description: |
    The HTTP API that a gateway serves on the home network. It advertises itself over mDNS as
    `_trellis-gw._tcp`.

    - Every response carries `Cache-Control: no-store`. No response is a redirect.
    - Every write is idempotent: the client chooses ids and sends absolute times, and an identical
      replay succeeds, except that of an unpair, whose token is gone. A read that begins after a write has returned sees that write.
    - A response describes one gateway, so entities carry no `gatewayId`.
    - MAC addresses are 12 hex digits in any letter case, with or without separators.
    - Clients ignore unknown fields. The gateway stays within each `maxItems` by dropping the oldest
      events and the devices that have been offline longest.
    - The gateway enforces pauses, schedules, bonus time and guest expiry by itself. A blocked device
      loses the internet and keeps the home network.
servers:
  - url: http://{lanHost}/api/v1
    variables:
      lanHost: { default: 'trellis.local:80' }
security:
  - adminToken: []

paths:
  /identity:
    get:
      operationId: getIdentity
      summary: Identify the gateway
      security: []
      responses:
        '200':
          description: The identity.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GatewayIdentity' }

  /pairings/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: pairGateway
      summary: Exchange the admin code for an admin token
      description: >-
        Each phone chooses its own pairing id. A replay returns the same token. A wrong code gets
        403 `wrong_admin_code`. After 5 consecutive wrong codes every attempt gets 429
        `too_many_attempts` for 5 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PairingRequest' }
      responses:
        '200':
          description: The token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PairingResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '403': { $ref: '#/components/responses/Refused' }
        '429': { $ref: '#/components/responses/LockedOut' }
    delete:
      operationId: unpairGateway
      summary: Revoke a pairing's admin token
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /challenge:
    post:
      operationId: answerChallenge
      summary: Prove that the gateway holds an admin token
      description: >-
        The client calls this before it sends the token to an address. An unknown `pairingId` gets
        404 `pairing_not_found`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChallengeRequest' }
      responses:
        '200':
          description: The proof.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChallengeResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '404': { $ref: '#/components/responses/NotFound' }

  /info:
    get:
      operationId: getInfo
      summary: Get the status, clock and total traffic
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GatewayInfo' }
        '401': { $ref: '#/components/responses/Unauthorized' }

  /time-zone:
    put:
      operationId: setTimeZone
      summary: Set the time zone that schedules follow
      description: >-
        An unknown name gets 409 `unknown_time_zone`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeZoneRequest' }
      responses:
        '200':
          description: The new time zone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeTimeZone' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /nodes:
    get:
      operationId: getNodes
      summary: List the gateway and its extenders
      responses:
        '200':
          description: The nodes, oldest first.
          content:
            application/json:
              schema:
                { type: array, maxItems: 32, items: { $ref: '#/components/schemas/MeshNode' } }
        '401': { $ref: '#/components/responses/Unauthorized' }

  /nodes/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: renameNode
      summary: Set a node's room name
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NodeNameRequest' }
      responses:
        '200':
          description: The node.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeshNode' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Refused' }
    delete:
      operationId: deleteNode
      summary: Remove an extender
      description: >-
        Its clients and child extenders move to its parent. An unknown id succeeds. The gateway
        node gets 409 `gateway_not_removable`.
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /nodes/{id}/restart:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: restartNode
      summary: Restart a node
      description: >-
        The response is sent first. An extender is then `offline`, and a gateway unreachable,
        until it returns with a later `bootedAt`. A request during a restart has no effect. A
        disconnected extender gets 409 `extender_not_connected`.
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Refused' }

  /extender-setup:
    put:
      operationId: startExtenderSetup
      summary: Accept one new extender
      description: >-
        The unit that joins appears in `getNodes` as `installing`, with its real model, which can
        be unsupported. It stays `installing` until the setup ends; while it has no link,
        `signalDbm` and `uplinkMbps` are null. A request with another id replaces the open setup.
        An abandoned setup is cancelled after 30 minutes. At 32 nodes: 409 `node_limit`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExtenderSetupRequest' }
      responses:
        '204': { description: Done. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }
    delete:
      operationId: cancelExtenderSetup
      summary: End the setup and remove the installing node
      description: >-
        Succeeds when no setup is open.
      responses:
        '204': { description: Done. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /extender-setup/finish:
    post:
      operationId: finishExtenderSetup
      summary: Name the installing node and keep it
      description: >-
        409 `unsupported_model` for an unsupported unit, `extender_not_connected` while it has no
        link, `setup_not_open` after the setup was cancelled.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FinishExtenderSetupRequest' }
      responses:
        '200':
          description: The node, now online.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeshNode' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /devices:
    get:
      operationId: getDevices
      summary: List every known client device
      responses:
        '200':
          description: The devices.
          content:
            application/json:
              schema:
                {
                  type: array,
                  maxItems: 2500,
                  items: { $ref: '#/components/schemas/ClientDevice' },
                }
        '401': { $ref: '#/components/responses/Unauthorized' }

  /devices/{mac}:
    parameters: [{ $ref: '#/components/parameters/Mac' }]
    patch:
      operationId: updateDevice
      summary: Rename, pause or assign a device
      description: >-
        Only the fields that are present change. An unknown `profileId` gets 409
        `profile_not_found`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceUpdate' }
      responses:
        '200':
          description: The affected records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AffectedRecords' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Refused' }
    delete:
      operationId: deleteDevice
      summary: Forget an offline device
      description: >-
        The remaining priority ranks are compacted. Its usage still counts. An unknown address
        succeeds. An online device gets 409 `device_online`.
      responses:
        '200':
          description: The affected records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AffectedRecords' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /devices/{mac}/merge:
    parameters: [{ $ref: '#/components/parameters/Mac' }]
    post:
      operationId: mergeDevices
      summary: Continue an earlier record under a new address
      description: >-
        The device takes the name, profile, pause, priority rank, `firstSeen` and history of
        `previousMac`, which is then deleted. Where the earlier record has no name, profile, pause
        or rank, the device keeps its own. An unknown `previousMac` succeeds and changes nothing.
        An online one gets 409 `device_online`, and the device's own address gets 400.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MergeRequest' }
      responses:
        '200':
          description: The affected records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AffectedRecords' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Refused' }

  /devices/{mac}/events:
    parameters: [{ $ref: '#/components/parameters/Mac' }]
    get:
      operationId: getDeviceEvents
      summary: List a device's recent connection events
      responses:
        '200':
          description: The events, newest first.
          content:
            application/json:
              schema:
                { type: array, maxItems: 100, items: { $ref: '#/components/schemas/DeviceEvent' } }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }

  /priority:
    put:
      operationId: setPriority
      summary: Replace the ordered list of priority devices
      description: >-
        More than 3 addresses get 409 `priority_limit`; an unknown one gets 409
        `device_not_found`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriorityRequest' }
      responses:
        '200':
          description: The affected records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AffectedRecords' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /profiles:
    get:
      operationId: getProfiles
      summary: List the family profiles
      responses:
        '200':
          description: The profiles, oldest first.
          content:
            application/json:
              schema: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Profile' } }
        '401': { $ref: '#/components/responses/Unauthorized' }

  /profiles/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: saveProfile
      summary: Create or replace the settings of a profile
      description: >-
        Listed devices leave their other profile; unknown addresses are ignored. Pause and bonus
        time are untouched. A stale `revision` gets 409 `stale_revision`, unless the stored
        settings already equal the request. A `revision` above 0 for an unknown id gets 409
        `profile_deleted`. A 51st profile gets 409 `profile_limit`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileSettings' }
      responses:
        '200':
          description: The affected records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AffectedRecords' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }
    patch:
      operationId: updateProfileAccess
      summary: Pause a profile or set its bonus time
      description: >-
        Only the fields that are present change. `revision` stays the same.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileAccessUpdate' }
      responses:
        '200':
          description: The affected records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AffectedRecords' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Refused' }
    delete:
      operationId: deleteProfile
      summary: Delete a profile and unassign its devices
      description: >-
        An unknown id succeeds.
      responses:
        '200':
          description: The affected records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AffectedRecords' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /guest:
    get:
      operationId: getGuest
      summary: Get the guest network
      responses:
        '200':
          description: The guest network.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestNetwork' }
        '401': { $ref: '#/components/responses/Unauthorized' }
    put:
      operationId: setGuest
      summary: Replace the guest network
      description: >-
        The name of the main network gets 409 `ssid_in_use`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuestNetwork' }
      responses:
        '200':
          description: The guest network.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestNetwork' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /wifi:
    get:
      operationId: getWifi
      summary: Get the main network credentials
      responses:
        '200':
          description: The credentials.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WifiConfig' }
        '401': { $ref: '#/components/responses/Unauthorized' }
    put:
      operationId: setWifi
      summary: Change the main network credentials
      description: >-
        `getWifi` reports the new values at once. The radios restart within 30 seconds, so the
        response may be lost. A replay does not restart them again. The name of the guest network gets 409 `ssid_in_use`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WifiCredentials' }
      responses:
        '200':
          description: The credentials.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WifiConfig' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /speed-tests:
    get:
      operationId: getSpeedTests
      summary: List the speed tests
      responses:
        '200':
          description: The last 50 tests, newest first.
          content:
            application/json:
              schema:
                {
                  type: array,
                  maxItems: 50,
                  items: { $ref: '#/components/schemas/SpeedTestResult' },
                }
        '401': { $ref: '#/components/responses/Unauthorized' }

  /speed-tests/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: startSpeedTest
      summary: Start a test of the internet line
      description: >-
        While a test with another id runs: 409 `speed_test_running`. A test fails after 60
        seconds, or without internet.
      responses:
        '200':
          description: The test.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpeedTestResult' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

  /usage:
    get:
      operationId: getUsage
      summary: Get the data usage of a period
      parameters:
        - {
            name: period,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/UsagePeriod' },
          }
        - {
            name: mac,
            in: query,
            description: Limits the report to one device.,
            schema: { type: string },
          }
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UsageReport' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }

  /security/events:
    get:
      operationId: getSecurityEvents
      summary: List the threats blocked in the last 30 days
      responses:
        '200':
          description: The events, newest first.
          content:
            application/json:
              schema:
                {
                  type: array,
                  maxItems: 10000,
                  items: { $ref: '#/components/schemas/SecurityEvent' },
                }
        '401': { $ref: '#/components/responses/Unauthorized' }

  /security/protection:
    put:
      operationId: setProtection
      summary: Turn threat protection on or off
      description: >-
        A gateway without the feature answers 409 `protection_unsupported`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProtectionRequest' }
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Protection' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Refused' }
        '409': { $ref: '#/components/responses/Refused' }

components:
  securitySchemes:
    adminToken: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, maxLength: 64 } }
    Mac: { name: mac, in: path, required: true, schema: { type: string } }

  responses:
    InvalidRequest:
      description: The request breaks a rule of this document (`invalid_request`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    Unauthorized:
      description: The admin token is missing or revoked (`unauthorized`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    Refused:
      description: The gateway refuses the write; `message` says why.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    NotFound:
      description: The record does not exist.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    LockedOut:
      description: Too many wrong admin codes.
      headers:
        Retry-After: { description: Seconds., schema: { type: integer } }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }

  schemas:
    ErrorResponse:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message:
          type: string
          description: On 403 and 409, a sentence that the app shows to the owner.

    GatewayIdentity:
      type: object
      required: [model, serial, firmware]
      properties:
        model: { type: string, minLength: 1, maxLength: 64 }
        serial: { type: string, minLength: 1, maxLength: 64 }
        firmware: { type: string, minLength: 1, maxLength: 64 }

    PairingRequest:
      type: object
      required: [adminCode]
      properties:
        adminCode:
          type: string
          description: 8 letters and digits. Letter case, spaces and dashes are ignored.

    PairingResponse:
      type: object
      required: [adminToken]
      properties:
        adminToken: { type: string, pattern: '^[A-Za-z0-9_-]{32,256}$' }

    ChallengeRequest:
      type: object
      required: [pairingId, nonce]
      properties:
        pairingId: { type: string, minLength: 1, maxLength: 64 }
        nonce: { type: string, minLength: 32, maxLength: 128 }

    ChallengeResponse:
      type: object
      required: [nonceHmac]
      properties:
        nonceHmac:
          type: string
          description: HMAC-SHA256 of the UTF-8 nonce, keyed by the UTF-8 token, in lower-case hex.

    OffsetTransition:
      type: object
      required: [startsAt, utcOffsetMinutes]
      properties:
        startsAt: { type: string, format: date-time }
        utcOffsetMinutes: { type: integer }

    HomeTimeZone:
      type: object
      required: [name, utcOffsetMinutes, nextTransition]
      properties:
        name:
          type: string
          description: An IANA name, for display only.
        utcOffsetMinutes:
          type: integer
          description: Minutes east of UTC at `currentTime`.
        nextTransition:
          { nullable: true, allOf: [{ $ref: '#/components/schemas/OffsetTransition' }] }

    TimeZoneRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 64 }

    Protection:
      type: object
      required: [isSupported, isEnabled]
      properties:
        isSupported: { type: boolean }
        isEnabled:
          type: boolean
          description: True from the factory where it is supported.

    ProtectionRequest:
      type: object
      required: [isEnabled]
      properties:
        isEnabled: { type: boolean }

    GatewayInfo:
      type: object
      required:
        [
          model,
          serial,
          firmware,
          ssid,
          isInternetOnline,
          downMbps,
          upMbps,
          requesterMac,
          protection,
          currentTime,
          timeZone,
        ]
      properties:
        model: { type: string, minLength: 1, maxLength: 64 }
        serial: { type: string, minLength: 1, maxLength: 64 }
        firmware: { type: string, minLength: 1, maxLength: 64 }
        ssid: { type: string }
        isInternetOnline: { type: boolean }
        downMbps: { type: number, minimum: 0 }
        upMbps: { type: number, minimum: 0 }
        requesterMac:
          type: string
          nullable: true
          description: The device that sent this request.
        protection: { $ref: '#/components/schemas/Protection' }
        currentTime: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/HomeTimeZone' }

    LinkType:
      type: string
      enum: [wired, wireless]

    MeshNode:
      type: object
      required:
        [
          id,
          name,
          role,
          model,
          parentId,
          backhaul,
          signalDbm,
          uplinkMbps,
          state,
          firmware,
          bootedAt,
        ]
      properties:
        id: { type: string, minLength: 1, maxLength: 64 }
        name:
          type: string
          description: The room.
        role: { type: string, enum: [gateway, extender] }
        model: { type: string, minLength: 1, maxLength: 64 }
        parentId: { type: string, nullable: true }
        backhaul: { $ref: '#/components/schemas/LinkType' }
        signalDbm:
          type: integer
          nullable: true
          description: Null, zero and positive values mean that there is no measurement.
        uplinkMbps: { type: number, minimum: 0, nullable: true }
        state: { type: string, enum: [installing, online, offline] }
        firmware: { type: string, minLength: 1, maxLength: 64 }
        bootedAt:
          type: string
          format: date-time
          description: The end of the last start-up.

    NodeNameRequest:
      type: object
      required: [name]
      properties:
        name:
          type: string
          minLength: 1
          description: Trimmed, 1 to 32 Unicode code points.

    ExtenderSetupRequest:
      type: object
      required: [id, model]
      properties:
        id: { type: string, minLength: 1, maxLength: 64 }
        model: { type: string, minLength: 1, maxLength: 64 }

    FinishExtenderSetupRequest:
      type: object
      required: [nodeId, name]
      properties:
        nodeId: { type: string, minLength: 1, maxLength: 64 }
        name:
          type: string
          minLength: 1
          description: Trimmed, 1 to 32 Unicode code points.

    DeviceCategory:
      type: string
      enum:
        [
          phone,
          tablet,
          laptop,
          desktop,
          tv,
          console,
          speaker,
          watch,
          camera,
          printer,
          light,
          thermostat,
          plug,
          unknown,
        ]

    ClientDevice:
      type: object
      required:
        [
          mac,
          customName,
          vendor,
          model,
          category,
          ip,
          nodeId,
          linkType,
          band,
          signalDbm,
          rateMbps,
          downMbps,
          upMbps,
          online,
          paused,
          pausedUntil,
          profileId,
          priorityRank,
          isGuest,
          firstSeen,
          lastSeen,
        ]
      properties:
        mac: { type: string }
        customName: { type: string, nullable: true }
        vendor: { type: string, nullable: true }
        model: { type: string, nullable: true }
        category: { $ref: '#/components/schemas/DeviceCategory' }
        ip: { type: string, nullable: true }
        nodeId:
          type: string
          nullable: true
          description: Null while offline.
        linkType: { $ref: '#/components/schemas/LinkType' }
        band:
          type: string
          nullable: true
          enum: ['2.4', '5', '6']
          description: GHz. Null for wired and offline devices.
        signalDbm:
          type: integer
          nullable: true
          description: Null, zero and positive values mean that there is no measurement.
        rateMbps:
          type: number
          minimum: 0
          nullable: true
          description: Current traffic, down plus up. Null while offline.
        downMbps: { type: number, minimum: 0, nullable: true }
        upMbps: { type: number, minimum: 0, nullable: true }
        online: { type: boolean }
        paused: { type: boolean }
        pausedUntil:
          type: string
          format: date-time
          nullable: true
          description: The instant at which the pause ends. Null pauses until resumed.
        profileId: { type: string, nullable: true }
        priorityRank: { type: integer, nullable: true, minimum: 1, maximum: 3 }
        isGuest: { type: boolean }
        firstSeen: { type: string, format: date-time }
        lastSeen: { type: string, format: date-time }

    DeviceUpdate:
      type: object
      properties:
        customName:
          type: string
          minLength: 1
          nullable: true
          description: Trimmed, 1 to 32 Unicode code points.
        paused: { type: boolean }
        pausedUntil:
          type: string
          format: date-time
          nullable: true
          description: The instant at which the pause ends. Null pauses until resumed.
        profileId: { type: string, nullable: true }

    MergeRequest:
      type: object
      required: [previousMac]
      properties:
        previousMac: { type: string }

    DeviceEvent:
      type: object
      required: [id, at, kind, nodeId, previousNodeId, band]
      properties:
        id: { type: string, minLength: 1, maxLength: 64 }
        at: { type: string, format: date-time }
        kind: { type: string, enum: [connected, disconnected, roamed] }
        nodeId: { type: string }
        previousNodeId:
          type: string
          nullable: true
          description: Set for `roamed`.
        band: { type: string, nullable: true, enum: ['2.4', '5', '6'] }

    PriorityRequest:
      type: object
      required: [macs]
      properties:
        macs:
          type: array
          items: { type: string }
          description: Distinct addresses, rank 1 first.

    FilterLevel:
      type: string
      description: >-
        `teen` blocks adult content, gambling and violence. `child` also blocks social media and
        chat.
      enum: [none, child, teen]

    Schedule:
      type: object
      description: >-
        A weekly window on the home's wall clock that includes `start` and excludes `end`. The two
        differ; an earlier `end` is on the next day.
      required: [id, name, days, start, end, action]
      properties:
        id: { type: string, minLength: 1, maxLength: 64 }
        name:
          type: string
          minLength: 1
          description: Trimmed, 1 to 32 Unicode code points.
        days:
          type: array
          minItems: 1
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 6 }
          description: The days on which the window starts. 0 is Sunday.
        start: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        end: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        action: { type: string, enum: [block] }

    ProfileSettings:
      type: object
      required: [name, filterLevel, deviceMacs, schedules, isDefault, revision]
      properties:
        name:
          type: string
          minLength: 1
          description: Trimmed, 1 to 32 Unicode code points.
        filterLevel: { $ref: '#/components/schemas/FilterLevel' }
        deviceMacs: { type: array, items: { type: string } }
        schedules: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/Schedule' } }
        isDefault:
          type: boolean
          description: New devices, guests excepted, join this profile. At most one has it.
        revision:
          type: integer
          minimum: 0
          description: The revision that was edited; 0 for a new profile.

    Profile:
      type: object
      required:
        [
          id,
          name,
          filterLevel,
          deviceMacs,
          schedules,
          isDefault,
          revision,
          paused,
          pausedUntil,
          bonusUntil,
        ]
      properties:
        id: { type: string, minLength: 1, maxLength: 64 }
        name:
          type: string
          minLength: 1
          description: Trimmed, 1 to 32 Unicode code points.
        filterLevel: { $ref: '#/components/schemas/FilterLevel' }
        deviceMacs: { type: array, items: { type: string } }
        schedules: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/Schedule' } }
        isDefault:
          type: boolean
          description: New devices, guests excepted, join this profile. At most one has it.
        revision:
          type: integer
          minimum: 0
          description: Incremented when any operation changes a field of `ProfileSettings`.
        paused: { type: boolean }
        pausedUntil:
          type: string
          format: date-time
          nullable: true
          description: The instant at which the pause ends. Null pauses until resumed.
        bonusUntil:
          type: string
          format: date-time
          nullable: true
          description: Schedules do not block before this instant. Pauses still do.

    ProfileAccessUpdate:
      type: object
      properties:
        paused: { type: boolean }
        pausedUntil:
          type: string
          format: date-time
          nullable: true
          description: The instant at which the pause ends. Null pauses until resumed.
        bonusUntil: { type: string, format: date-time, nullable: true }

    AffectedRecords:
      type: object
      description: >-
        The current state of every device and profile that a write named or changed, deleted ones
        excepted.
      required: [devices, profiles]
      properties:
        devices:
          { type: array, maxItems: 2500, items: { $ref: '#/components/schemas/ClientDevice' } }
        profiles: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Profile' } }

    GuestNetwork:
      type: object
      required: [enabled, ssid, password, durationMinutes, expiresAt]
      properties:
        enabled: { type: boolean }
        ssid:
          type: string
          minLength: 1
          description: 1 to 32 UTF-8 bytes.
        password: { type: string, pattern: '^[ -~]{8,63}$' }
        durationMinutes:
          type: integer
          nullable: true
          minimum: 1
          description: The duration that the owner chose. Null is no limit.
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: At this instant the gateway sets `enabled` to false and this field to null.

    WifiCredentials:
      type: object
      required: [ssid, password]
      properties:
        ssid:
          type: string
          minLength: 1
          description: 1 to 32 UTF-8 bytes.
        password: { type: string, pattern: '^[ -~]{8,63}$' }

    WifiConfig:
      type: object
      required: [ssid, password, updatedAt]
      properties:
        ssid:
          type: string
          minLength: 1
          description: 1 to 32 UTF-8 bytes.
        password: { type: string, pattern: '^[ -~]{8,63}$' }
        updatedAt: { type: string, format: date-time }

    SpeedTestResult:
      type: object
      description: >-
        A value is 0 until its phase starts, live during the phase, and final after it.
      required: [id, startedAt, status, phase, downMbps, upMbps, latencyMs]
      properties:
        id: { type: string, minLength: 1, maxLength: 64 }
        startedAt: { type: string, format: date-time }
        status: { type: string, enum: [running, done, failed] }
        phase:
          type: string
          nullable: true
          enum: [latency, download, upload]
          description: Null unless running.
        downMbps: { type: number, minimum: 0 }
        upMbps: { type: number, minimum: 0 }
        latencyMs: { type: number, minimum: 0 }

    UsagePeriod:
      type: string
      description: Today by hour, the last 7 days or the last 30 days, in home time.
      enum: [day, week, month]

    UsageSample:
      type: object
      required: [periodStart, localDate, localHour, bytesDown, bytesUp]
      properties:
        periodStart: { type: string, format: date-time }
        localDate: { type: string, format: date }
        localHour:
          type: integer
          nullable: true
          minimum: 0
          maximum: 23
          description: Null in a sample of a whole day.
        bytesDown: { type: integer, minimum: 0 }
        bytesUp: { type: integer, minimum: 0 }

    DeviceUsageSample:
      type: object
      required: [mac, periodStart, bytesDown, bytesUp]
      properties:
        mac: { type: string }
        periodStart: { type: string, format: date-time }
        bytesDown: { type: integer, minimum: 0 }
        bytesUp: { type: integer, minimum: 0 }

    UsageReport:
      type: object
      description: >-
        Two breakdowns of the same bytes. `samples` has one entry for each hour or day up to now,
        oldest first; `deviceSamples` has one for each device with traffic, deleted devices
        included.
      required: [period, samples, deviceSamples]
      properties:
        period: { $ref: '#/components/schemas/UsagePeriod' }
        samples: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/UsageSample' } }
        deviceSamples: { type: array, items: { $ref: '#/components/schemas/DeviceUsageSample' } }

    SecurityEvent:
      type: object
      required: [id, at, mac, kind, target]
      properties:
        id: { type: string, minLength: 1, maxLength: 64 }
        at: { type: string, format: date-time }
        mac: { type: string }
        kind: { type: string, enum: [site_blocked, intrusion_blocked] }
        target:
          type: string
          maxLength: 253
          description: The blocked host name, or the address that an intrusion came from.
