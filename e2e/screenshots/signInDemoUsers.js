import demoPhones from '../../dev/demoPhones.json';
import { createSession } from '../support/api';

/** Signs in once for all workers, because a number gets only a few codes an hour. */
export default async function signInDemoUsers() {
  const sessionsByRole = {};
  for (const [role, phone] of Object.entries(demoPhones)) {
    sessionsByRole[role] = await createSession(phone);
  }
  process.env.DEMO_SESSIONS = JSON.stringify(sessionsByRole);
}
