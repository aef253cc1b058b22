const {deleteApp, getApps} = require('firebase-admin/app');

afterAll(() => Promise.all(getApps().map(deleteApp)));

// Many tests provoke the errors that the server logs.
jest.mock('firebase-functions/logger');
