export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type Connectivity = {
  isOnline(): Promise<boolean>;
  subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe;
};

/** A route that an alert or an icon shortcut opens. */
export type EntryRoute = "/search" | `/episode/${number}`;

/** Reports taps made outside the app, including the one that launched it. */
export type EntryRouteSource = (
  listener: (route: EntryRoute) => void,
) => Unsubscribe;

export type Shortcut = {
  /** A show's name, which an adapter may shorten, or "Search shows". */
  name: string;
  /** Such as "S1E2 Tue 21:00". */
  detail: string | null;
  route: EntryRoute;
};

export type ShortcutMenu = {
  setShortcuts(shortcuts: Shortcut[]): Promise<void>;
};
