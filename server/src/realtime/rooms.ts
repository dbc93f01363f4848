export function getRaceRoom(raceId: string): string {
  return `race:${raceId}`;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** Holds the sockets that one token opened, so that sign-out can disconnect them. */
export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
