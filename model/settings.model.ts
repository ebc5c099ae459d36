import { z } from "zod";

export const LEAD_MINUTES = [0, 15, 30, 60] as const;

export const wallTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** The settings that the user chooses. A backup carries exactly these. */
export const preferencesSchema = z.object({
  notificationsOn: z.boolean().default(true),
  leadMinutes: z.literal(LEAD_MINUTES).default(15),
  quietStart: wallTimeSchema.default("23:00"),
  quietEnd: wallTimeSchema.default("07:00"),
  hidesSpoilers: z.boolean().default(false),
  hidesSpecials: z.boolean().default(false),
  uses12HourClock: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const settingsSchema = preferencesSchema.extend({
  lastRefreshAt: z.number().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
