const {deleteApp, getApps} = require('firebase-admin/app');

afterAll(() => Promise.all(getApps().map(deleteApp)));
