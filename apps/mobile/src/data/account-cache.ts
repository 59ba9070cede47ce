import type { Account, Exercise, Session, SessionChanges } from '@formcoach/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Store } from 'tinybase/store';
import { deleteDocuments } from './document-cache';
import { Observable } from './observable';
import { readJsonRow, writeJsonRow } from './persisted-store';

const SESSIONS_TABLE = 'sessions';
const SINGLETONS_TABLE = 'singletons';

export interface CachedAccount {
  account: Account;
  fetchedAtMs: number;
}

function observeSingleton<T>(store: Store, rowId: string): Observable<T | undefined> {
  const observable = new Observable(readJsonRow<T>(store, SINGLETONS_TABLE, rowId));
  store.addRowListener(SINGLETONS_TABLE, rowId, () => {
    observable.set(replaceEqualDeep(observable.get(), readJsonRow<T>(store, SINGLETONS_TABLE, rowId)));
  });
  return observable;
}

/** Parses only changed rows, so unchanged sessions keep their identity. Notifies once per transaction. */
function observeSessions(store: Store): Observable<ReadonlyMap<string, Session>> {
  const sessionsById = new Map<string, Session>();
  function parseRow(sessionId: string): void {
    const session = readJsonRow<Session>(store, SESSIONS_TABLE, sessionId);
    if (session) sessionsById.set(sessionId, session);
    else sessionsById.delete(sessionId);
  }

  store.getRowIds(SESSIONS_TABLE).forEach(parseRow);
  const observable = new Observable<ReadonlyMap<string, Session>>(new Map(sessionsById));
  store.addRowListener(SESSIONS_TABLE, null, (_store, _tableId, sessionId) => parseRow(sessionId));
  // TinyBase calls table listeners after row listeners.
  store.addTableListener(SESSIONS_TABLE, () => observable.set(new Map(sessionsById)));
  return observable;
}

/** Typed access to one account's cached server data. */
export class AccountCache {
  readonly account: Observable<CachedAccount | undefined>;
  readonly catalog: Observable<Exercise[] | undefined>;
  readonly sessions: Observable<ReadonlyMap<string, Session>>;
  /** Prevents a response that was in flight during a deletion from restoring the session. */
  private readonly deletedSessionIds = new Set<string>();

  constructor(
    private readonly userId: string,
    private readonly store: Store,
  ) {
    this.account = observeSingleton(store, 'account');
    this.catalog = observeSingleton(store, 'catalog');
    this.sessions = observeSessions(store);
  }

  saveAccount(account: Account): void {
    const cachedAccount: CachedAccount = { account, fetchedAtMs: Date.now() };
    writeJsonRow(this.store, SINGLETONS_TABLE, 'account', cachedAccount);
  }

  saveCatalog(exercises: Exercise[]): void {
    writeJsonRow(this.store, SINGLETONS_TABLE, 'catalog', exercises);
  }

  /** Ignores a revision that is already cached, so progress updates cause no write. */
  saveSession(session: Session): void {
    const cachedSession = readJsonRow<Session>(this.store, SESSIONS_TABLE, session.id);
    const isNewer = !cachedSession || session.revision > cachedSession.revision;
    if (isNewer && !this.deletedSessionIds.has(session.id)) {
      writeJsonRow(this.store, SESSIONS_TABLE, session.id, session);
    }
  }

  deleteSession(sessionId: string): void {
    this.deletedSessionIds.add(sessionId);
    if (!this.store.hasRow(SESSIONS_TABLE, sessionId)) return;
    this.store.delRow(SESSIONS_TABLE, sessionId);
    void deleteDocuments(this.userId, sessionId);
  }

  isSessionDeleted(sessionId: string): boolean {
    return this.deletedSessionIds.has(sessionId);
  }

  /** Undefined until the first synchronization. */
  getSyncRevision(): number | undefined {
    return readJsonRow<number>(this.store, SINGLETONS_TABLE, 'syncRevision');
  }

  applySessionChanges({ sessions, deletedSessionIds, revision }: SessionChanges): void {
    this.store.transaction(() => {
      sessions.forEach((session) => this.saveSession(session));
      deletedSessionIds.forEach((sessionId) => this.deleteSession(sessionId));
      writeJsonRow(this.store, SINGLETONS_TABLE, 'syncRevision', revision);
    });
  }
}
