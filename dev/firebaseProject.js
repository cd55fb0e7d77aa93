export const PROJECT_ID = 'demo-headland';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-key', appId: 'demo-app' };
