// These records are on users' phones. Never edit them: add the next format version beside them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { api, listIdempotencyKeys, listRequestBodies } from '../../jest/api';
import { launchSignedIn } from '../../jest/app';
import { createIncomingOrder, createOrder, DEALER } from '../../jest/factories';
import { listUploadedFiles } from '../../jest/files';
import { pressButton } from '../../jest/interactions';

const VERSION_1_REQUEST_DRAFT = {
  formatVersion: 1,
  id: '5f0c1c0e-7a55-4b6b-9d3e-2f1f4c8a9b10',
  kind: 'request',
  dealerName: 'Gupta Steel Traders',
  createdAt: '2027-03-09T11:00:00.000Z',
  refusal: null,
  request: {
    dealerId: 'dealer-1',
    lines: [{ productId: 'product-rebar', spec: '12 mm', quantityKg: 850.5 }],
    address: 'प्लॉट 14, किदवई नगर',
    pinCode: '208001',
    sitePin: { lat: 26.4499, lng: 80.3319 },
    preferredDate: '2027-03-12',
    projectName: 'Verma House',
    note: 'Call at the gate',
  },
};

const VERSION_1_POD_DRAFT = {
  formatVersion: 1,
  id: 'order-1',
  kind: 'pod',
  createdAt: '2027-03-09T11:02:00.000Z',
  refusal: null,
  note: 'Road closed',
  photos: [
    { fileName: 'first.jpg', takenAt: 1804590000000, fix: null, key: 'first-key' },
    {
      fileName: 'second.jpg',
      takenAt: 1804590060000,
      fix: {
        pin: { lat: 26.4571, lng: 80.3319 },
        accuracyM: 12.5,
        isMockLocation: false,
        timestamp: 1804590059000,
      },
    },
  ],
  order: {
    id: 'order-1',
    orderNumber: 1001,
    status: 'dispatched',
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
    sitePin: { lat: 26.4499, lng: 80.3319 },
    preferredDate: '2027-03-09',
    projectName: null,
    note: null,
    counterparty: { id: 'mistri-1', role: 'mistri', displayName: 'Ramesh Kumar' },
    allowedActions: ['submit_pod'],
    createdAt: '2027-03-08T06:00:00Z',
    updatedAt: '2027-03-09T06:00:00Z',
  },
};

const VERSION_1_REFUSAL = {
  code: 'validation_failed',
  fields: [{ field: 'note', code: 'too_long', message: 'note is too long', limit: 10 }],
};

describe('a request draft of format version 1', () => {
  async function launchWithDraft(changes) {
    api.onPost('/orders').reply(200, createOrder());
    await AsyncStorage.setItem(
      'drafts/mistri-1/5f0c1c0e-7a55-4b6b-9d3e-2f1f4c8a9b10',
      JSON.stringify({ ...VERSION_1_REQUEST_DRAFT, ...changes }),
    );
    await launchSignedIn();
  }

  test('is sent whole, with its idempotency key', async () => {
    await launchWithDraft();

    expect(listRequestBodies('post', '/orders')).toEqual([VERSION_1_REQUEST_DRAFT.request]);
    expect(listIdempotencyKeys('/orders')).toEqual(['5f0c1c0e-7a55-4b6b-9d3e-2f1f4c8a9b10']);
  });

  test('shows its stored refusal', async () => {
    await launchWithDraft({ refusal: VERSION_1_REFUSAL });

    expect(screen.getByText('Use at most 10 characters.')).toBeOnTheScreen();
  });

  test('opens whole in New Request', async () => {
    await launchWithDraft({ refusal: VERSION_1_REFUSAL });

    await pressButton('Edit');

    expect(screen.getByText('850.5 kg')).toBeOnTheScreen();
    expect(screen.getByText('प्लॉट 14, किदवई नगर')).toBeOnTheScreen();
    expect(screen.getByText('12 Mar')).toBeOnTheScreen();
    expect(screen.getByText('Verma House')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Call at the gate')).toBeOnTheScreen();
  });
});

describe('a POD draft of format version 1', () => {
  async function launchWithDraft(changes) {
    api.onPost('/pods/order-1/photos').reply(200, { photoKeys: ['second-key'] });
    api.onPost('/pods/order-1').reply(200, createIncomingOrder({ status: 'flagged' }));
    await AsyncStorage.setItem(
      'drafts/dealer-1/order-1',
      JSON.stringify({ ...VERSION_1_POD_DRAFT, ...changes }),
    );
    await launchSignedIn({ user: DEALER });
  }

  test('uploads its remaining photo from the directory where it was saved', async () => {
    await launchWithDraft();

    expect(listUploadedFiles().map((file) => file.uri)).toEqual([
      'file:///mock/document/draft-photos/second.jpg',
    ]);
  });

  test('is sent whole', async () => {
    await launchWithDraft();

    expect(listRequestBodies('post', '/pods/order-1')).toEqual([
      {
        photoKeys: ['first-key', 'second-key'],
        capturedPin: { lat: 26.4571, lng: 80.3319 },
        accuracyM: 12.5,
        isMockLocation: false,
        note: 'Road closed',
        capturedAt: '2027-03-09T11:01:00.000Z',
      },
    ]);
  });

  test('opens whole in Capture POD', async () => {
    await launchWithDraft({ refusal: VERSION_1_REFUSAL });

    await pressButton('Edit');

    expect(screen.getByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
    expect(screen.getByText('801 m')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Road closed')).toBeOnTheScreen();
  });
});
