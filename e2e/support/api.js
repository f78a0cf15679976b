// Prepares and inspects test data through the public API.

import { randomInt, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { API_URL } from './environment';

export const SITE_PIN = { lat: 26.4499, lng: 80.3319 };

const METRES_PER_LATITUDE_DEGREE = 111_195.08;
const PHOTO = new Blob([readFileSync('dev/camera.mjpeg')], { type: 'image/jpeg' });

const PROFILES_BY_ROLE = {
  mistri: { name: 'Suresh Yadav' },
  architect: { name: 'Neha Saxena' },
  dealer: { name: 'Vinod Agarwal', businessName: 'Agarwal Iron Mart' },
};

export async function callApi(user, method, path, body) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(API_URL + path, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      'Idempotency-Key': randomUUID(),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(user && { Authorization: `Bearer ${user.token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/** Returns a Playwright geolocation `distanceM` north of SITE_PIN. */
export function createPosition(distanceM, accuracy = 30) {
  return {
    latitude: SITE_PIN.lat + distanceM / METRES_PER_LATITUDE_DEGREE,
    longitude: SITE_PIN.lng,
    accuracy,
  };
}

export function createPhone() {
  return String(randomInt(7_000_000_000, 9_000_000_000));
}

export async function getSignInCode(phone) {
  const { code } = await callApi(null, 'GET', `/dev/sign-in-codes/+91${phone}`);
  return code;
}

export async function createSession(phone) {
  await callApi(null, 'POST', '/auth/code', { phone });
  const { token } = await callApi(null, 'POST', '/auth/verify', {
    phone,
    code: await getSignInCode(phone),
  });
  return { token };
}

/** The default PIN code is random, so that a test's dealer comes first in its dealer list. */
export async function createUser(role, profile) {
  const phone = createPhone();
  const session = await createSession(phone);
  const defaults = {
    role,
    city: 'Kanpur',
    pinCode: String(randomInt(910_000, 999_999)),
    language: 'en',
  };
  const user = await callApi(session, 'POST', '/me', {
    ...defaults,
    ...PROFILES_BY_ROLE[role],
    ...profile,
  });
  return { ...user, ...session, phone };
}

async function submitPod(dealer, order, pod) {
  const formData = new FormData();
  formData.append('photos', PHOTO, 'photo.jpg');
  const { photoKeys } = await callApi(dealer, 'POST', `/pods/${order.id}/photos`, formData);
  const defaults = {
    capturedPin: SITE_PIN,
    accuracyM: 12,
    isMockLocation: false,
    capturedAt: new Date().toISOString(),
  };
  return callApi(dealer, 'POST', `/pods/${order.id}`, { photoKeys, ...defaults, ...pod });
}

/**
 * Creates an order of rebar and advances it to `status`: requested, accepted, dispatched,
 * delivered or completed. `pod` and any other options override fields of the request bodies.
 */
export async function createOrder({
  requester,
  dealer,
  status = 'requested',
  quantityKg = 2000,
  pod,
  ...fields
}) {
  const [rebar] = await callApi(requester, 'GET', '/products');
  let order = await callApi(requester, 'POST', '/orders', {
    dealerId: dealer.id,
    lines: [{ productId: rebar.id, spec: '12 mm', quantityKg }],
    address: 'Plot 14, K Block, Kidwai Nagar',
    pinCode: dealer.pinCode,
    sitePin: SITE_PIN,
    preferredDate: new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10),
    ...fields,
  });

  const transitionsByTargetStatus = {
    requested: () => order,
    accepted: () => callApi(dealer, 'POST', `/orders/${order.id}/accept`),
    dispatched: () =>
      callApi(dealer, 'POST', `/orders/${order.id}/dispatch`, { vehicleNumber: 'UP78 AB 4521' }),
    delivered: () => submitPod(dealer, order, pod),
    completed: () => callApi(requester, 'POST', `/orders/${order.id}/confirm`),
  };
  for (const [targetStatus, applyTransition] of Object.entries(transitionsByTargetStatus)) {
    order = await applyTransition();
    if (targetStatus === status) break;
  }
  return order;
}

/** Gives both Bronze parties `points` through a completed order. */
export function earnPoints({ requester, dealer, points }) {
  return createOrder({ requester, dealer, status: 'completed', quantityKg: points * 20 });
}

export function redeemForRecharge(user, points) {
  const details = { mobileOperator: 'Jio', phone: user.phone };
  return callApi(user, 'POST', '/redemptions', { kind: 'recharge', points, details });
}

export async function listOrders(user) {
  const { items } = await callApi(user, 'GET', '/orders');
  return items;
}

export function getOrder(user, order) {
  return callApi(user, 'GET', `/orders/${order.id}`);
}

export async function getBalance(user) {
  const { balance } = await callApi(user, 'GET', '/wallet');
  return balance;
}
