export const TEST_PASSWORD = 'correct horse battery';

/** The fake device's default position. */
export const PLAYER_POSITION = { lat: 41.9088, lng: -87.6776 };

const HOUR_MS = 3_600_000;
const KM_PER_LATITUDE_DEGREE = 111.195;

/** Arranges test data through the HTTP API at `apiUrl`. An account is a user plus its `token`. */
export function createTestApi(apiUrl) {
  let accountCount = 0;

  /** Sends `route`, such as `POST /events`, as `account` (or `null`) and returns the JSON body. */
  async function sendRequest(account, route, body) {
    const [method, path] = route.split(' ');
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(account && { Authorization: `Bearer ${account.token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${route} returned status=${response.status} body=${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  async function createAccount(role, email) {
    accountCount += 1;
    const credentials = {
      email: email ?? `${role}${accountCount}@example.com`,
      password: TEST_PASSWORD,
    };
    const { token, user } = await sendRequest(null, 'POST /auth/accounts', {
      ...credentials,
      role,
    });
    return { ...user, ...credentials, token };
  }

  async function createPlayer({ email, displayName = 'NovaFinch', ...profile } = {}) {
    const account = await createAccount('player', email);
    return {
      ...account,
      ...(await sendRequest(account, 'PATCH /me', { displayName, ...profile })),
    };
  }

  const approveStore = storeId => sendRequest(null, `POST /e2e/stores/${storeId}/approval`);

  /** Creates an organizer whose store is `distanceKm` north of `PLAYER_POSITION`. */
  async function createOrganizer({ email, isApproved = true, distanceKm = 0.8, ...fields } = {}) {
    const account = await createAccount('organizer', email);
    const store = await sendRequest(account, 'POST /stores', {
      name: 'Sleeve & Shuffle',
      address: '1842 N Damen Ave, Chicago',
      lat: PLAYER_POSITION.lat + distanceKm / KM_PER_LATITUDE_DEGREE,
      lng: PLAYER_POSITION.lng,
      hours: 'Tue–Sun, 11:00–22:00',
      timeZone: 'America/Chicago',
      currency: 'USD',
      ...fields,
    });
    if (isApproved) {
      await approveStore(store.id);
    }
    return { ...account, storeId: store.id, store };
  }

  async function createEvent(organizer, { startsInHours = 48, isDraft = false, ...fields } = {}) {
    const startTime = Math.ceil((Date.now() + startsInHours * HOUR_MS) / 60_000) * 60_000;
    const draft = await sendRequest(organizer, 'POST /events', {
      gameId: 'magic-the-gathering',
      title: 'Modern Showdown',
      format: 'Modern, Swiss',
      description: 'Bring a 60-card deck. The top eight win store credit.',
      startsAt: new Date(startTime).toISOString(),
      endsAt: new Date(startTime + 5 * HOUR_MS).toISOString(),
      capacity: 32,
      feeCents: 1500,
      ...fields,
    });
    return isDraft ? draft : sendRequest(organizer, `POST /events/${draft.id}/publish`);
  }

  const registerPlayer = (player, event) =>
    sendRequest(player, `POST /events/${event.id}/registrations`);

  /** Registers one new player per name, in order. Each returned account has `registration`. */
  async function createRegisteredPlayers(event, displayNames) {
    const players = [];
    for (const displayName of displayNames) {
      const player = await createPlayer({ displayName });
      players.push({ ...player, registration: await registerPlayer(player, event) });
    }
    return players;
  }

  const checkInRegistration = (organizer, registration) =>
    sendRequest(organizer, 'POST /checkins', {
      eventId: registration.eventId,
      registrationId: registration.id,
      scannedAt: new Date().toISOString(),
    });

  /** Checks `registrations` in and starts `event`, which must begin within 2 hours. */
  async function startEvent(organizer, event, registrations = []) {
    for (const registration of registrations) {
      await checkInRegistration(organizer, registration);
    }
    return sendRequest(organizer, `POST /events/${event.id}/start`);
  }

  /** Starts and finalizes `event` with `registrations` in finishing order. */
  async function completeEvent(organizer, event, registrations) {
    await startEvent(organizer, event, registrations);
    await sendRequest(organizer, `PUT /events/${event.id}/results`, {
      results: registrations.map((registration, index) => ({
        registrationId: registration.id,
        placement: index + 1,
        wins: registrations.length - index - 1,
        losses: index,
        draws: 0,
      })),
    });
    return sendRequest(organizer, `POST /events/${event.id}/finalize`);
  }

  /** Loads the development seed and signs its test logins in. */
  async function seedDatabase() {
    const { player, organizer, password } = await sendRequest(null, 'POST /e2e/seed');
    const createSession = email => sendRequest(null, 'POST /auth/session', { email, password });
    return { player: await createSession(player), organizer: await createSession(organizer) };
  }

  return {
    approveStore,
    checkInRegistration,
    completeEvent,
    createAccount,
    createEvent,
    createOrganizer,
    createPlayer,
    createRegisteredPlayers,
    registerPlayer,
    seedDatabase,
    sendRequest,
    startEvent,
    /** Sends the outbox and returns the mail to `email`, oldest first. */
    getMail: email => sendRequest(null, 'POST /e2e/mail', { email }),
    resetDatabase: () => sendRequest(null, 'POST /e2e/reset'),
  };
}
