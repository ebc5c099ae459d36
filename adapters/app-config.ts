import Constants from "expo-constants";
import { z } from "zod";

import type { AppConfig } from "@/model";

const expoConfigSchema = z.object({
  version: z.string(),
  android: z.object({ package: z.string() }),
  extra: z.object({
    freeShowLimit: z.int().positive(),
    subscriptionProductId: z.string().min(1),
    termsUrl: z.string().startsWith("https://"),
    privacyUrl: z.string().startsWith("https://").nullable().default(null),
  }),
});

const { version, android, extra } = expoConfigSchema.parse(
  Constants.expoConfig,
);

export const appConfig: AppConfig = {
  version,
  androidPackage: android.package,
  ...extra,
};
