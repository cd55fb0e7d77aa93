import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

/** Registers hooks that give each test an empty database with the project's rules. */
export function setUpRulesEnvironment() {
  let environment;

  beforeAll(async () => {
    // The SDK logs every refused write, which these tests cause on purpose.
    setLogLevel('silent');
    // A project of its own, so that no Cloud Function reacts to these writes.
    environment = await initializeTestEnvironment({
      projectId: 'demo-headland-rules',
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    getUserDatabase: (userId) => environment.authenticatedContext(userId).firestore(),
    getGuestDatabase: () => environment.unauthenticatedContext().firestore(),
    /** Writes a document as the server would, without the rules. */
    seedDocument: (path, data) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), path), data),
      ),
  };
}
