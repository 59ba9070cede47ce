import { router } from 'expo-router';

export function openSession(sessionId: string): void {
  router.navigate(`/sets/${sessionId}`);
}
