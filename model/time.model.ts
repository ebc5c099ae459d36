/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;

/** A wall-clock time as 24-hour `HH:mm`. */
export type WallTime = string;

export type Clock = {
  getNow(): Timestamp;
  /** The device's IANA zone. It can change while the app runs. */
  getTimeZone(): string;
};

/** Everything that a formatted time depends on. */
export type TimeContext = {
  now: Timestamp;
  timeZone: string;
  uses12HourClock: boolean;
};
