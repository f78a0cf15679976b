// API records with the shapes of server/openapi.json.

const SITE_PIN = { lat: 26.4499, lng: 80.3319 };

const METRES_PER_DEGREE_OF_LATITUDE = 111_195.08;

export const MISTRI = {
  id: 'mistri-1',
  phone: '+919123456789',
  role: 'mistri',
  name: 'Ramesh Kumar',
  businessName: null,
  city: 'Kanpur',
  pinCode: '208001',
  language: 'en',
  isVerified: false,
  createdAt: '2027-01-05T06:00:00Z',
};

export const ARCHITECT = {
  ...MISTRI,
  id: 'architect-1',
  phone: '+919123456780',
  role: 'architect',
  name: 'Anita Rao',
};

export const DEALER = {
  ...MISTRI,
  id: 'dealer-1',
  phone: '+919876543210',
  role: 'dealer',
  name: 'Sunil Gupta',
  businessName: 'Gupta Steel',
};

export const LISTED_DEALER = {
  id: 'dealer-1',
  businessName: 'Gupta Steel',
  city: 'Kanpur',
  pinCode: '208001',
  isVerified: true,
};

export const PRODUCTS = [
  {
    id: 'product-rebar',
    line: 'rebar',
    displayName: { en: 'Rebar', hi: 'सरिया' },
    pointsPerTonne: 50,
    active: true,
  },
  {
    id: 'product-wires',
    line: 'wires',
    displayName: { en: 'Wires', hi: 'तार' },
    pointsPerTonne: 40,
    active: true,
  },
];

export const PROGRAM_RULES = {
  tiers: [
    { tier: 'bronze', minLifetimePoints: 0, multiplier: 1 },
    { tier: 'silver', minLifetimePoints: 5000, multiplier: 1.1 },
    { tier: 'gold', minLifetimePoints: 20_000, multiplier: 1.25 },
    { tier: 'platinum', minLifetimePoints: 50_000, multiplier: 1.5 },
  ],
  rupeesPerPoint: 0.25,
  helplinePhone: '1800 123 4567',
  verification: { maxDistanceM: 300, maxAccuracyM: 100 },
  orders: {
    maxLineCount: 8,
    maxQuantityKg: 100_000,
    maxPreferredDateDays: 60,
    autoCompleteHours: 48,
  },
  textLimits: { name: 100, spec: 50, address: 300, note: 500, vehicleNumber: 20 },
  redemption: {
    kinds: ['recharge', 'voucher', 'bank_transfer'],
    minPoints: 400,
    dailyLimit: 3,
    presetPoints: [400, 800, 2000],
    mobileOperators: ['Jio', 'Airtel'],
    voucherBrands: ['Amazon', 'Flipkart'],
  },
};

export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

/** Returns a requested OrderDetail as its requester reads it. */
export function createOrder(overrides) {
  return {
    id: 'order-1',
    orderNumber: 1001,
    status: 'requested',
    requesterId: 'mistri-1',
    dealerId: 'dealer-1',
    lines: [
      {
        productId: 'product-rebar',
        productLine: 'rebar',
        spec: '12 mm',
        quantityKg: 2000,
        pointsPerTonne: 50,
      },
    ],
    address: 'Plot 14, Kidwai Nagar',
    pinCode: '208001',
    sitePin: SITE_PIN,
    preferredDate: '2027-03-11',
    projectName: null,
    note: null,
    counterparty: { id: 'dealer-1', role: 'dealer', displayName: 'Gupta Steel' },
    allowedActions: ['cancel'],
    createdAt: '2027-03-09T06:00:00Z',
    updatedAt: '2027-03-09T06:00:00Z',
    declineReason: null,
    vehicleNumber: null,
    counterpartyPhone: null,
    flagReasons: [],
    autoCompleteAt: null,
    events: [
      { status: 'requested', actor: 'requester', reason: null, createdAt: '2027-03-09T06:00:00Z' },
    ],
    pod: null,
    points: {
      lines: [{ productLine: 'rebar', quantityKg: 2000, pointsPerTonne: 50, points: 100 }],
      basePoints: 100,
      tier: 'bronze',
      multiplier: 1,
      totalPoints: 100,
      isAwarded: false,
    },
    ...overrides,
  };
}

/** Returns a requested OrderDetail as its dealer reads it. */
export function createIncomingOrder(overrides) {
  return createOrder({
    counterparty: { id: 'mistri-1', role: 'mistri', displayName: 'Ramesh Kumar' },
    allowedActions: ['accept', 'decline'],
    ...overrides,
  });
}

export function createDispatchedOrder(overrides) {
  return createIncomingOrder({
    status: 'dispatched',
    allowedActions: ['submit_pod'],
    ...overrides,
  });
}

/** Returns a dashboard with the fields of every role. */
export function createDashboard({ wallet, statusCounts, ...overrides } = {}) {
  return {
    wallet: { balance: 0, lifetimePoints: 0, tier: 'bronze', ...wallet },
    statusCounts: {
      requested: 0,
      accepted: 0,
      dispatched: 0,
      delivered: 0,
      flagged: 0,
      ...statusCounts,
    },
    unreadNotificationCount: 0,
    hasOrders: true,
    awaitingConfirmation: [],
    recentTransactions: [],
    projects: [],
    projectCount: 0,
    dispatchedTodayCount: 0,
    awaitingProof: [],
    toDispatch: [],
    ...overrides,
  };
}

export function createRedemption(overrides) {
  return {
    id: 'redemption-1',
    kind: 'bank_transfer',
    points: 800,
    rupees: 200,
    details: { accountHolder: 'Ramesh Kumar', accountNumber: '•••• 4821', ifsc: 'BARB0OBRIXX' },
    status: 'pending',
    requiresReview: false,
    providerRef: null,
    voucherCode: null,
    failureReason: null,
    createdAt: '2027-03-10T04:30:00Z',
    updatedAt: '2027-03-10T04:30:00Z',
    ...overrides,
  };
}

export function createError(code, details) {
  return { code, message: code, ...details };
}

export function createFieldError(field, code, limit) {
  return createError('validation_failed', { fields: [{ field, code, message: code, limit }] });
}

/** Returns a current LocationFix that is `distanceM` north of SITE_PIN. */
export function createFix({ distanceM = 0, ...overrides } = {}) {
  return {
    pin: { ...SITE_PIN, lat: SITE_PIN.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE },
    accuracyM: 10,
    isMockLocation: false,
    timestamp: Date.now(),
    ...overrides,
  };
}
