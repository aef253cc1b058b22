const {deleteApp, getApps} = require('firebase-admin/app');

afterAll(() => Promise.all(getApps().map(deleteApp)));

// Many tests provoke warnings. Errors stay visible, because they explain an `internal` failure.
jest.mock('firebase-functions/logger', () => ({...jest.requireActual('firebase-functions/logger'), warn: jest.fn()}));
