import { z } from "zod";

import appJson from "@/app.json";
import type { AppConfig } from "@/model";

const extraSchema = z.object({
  freeShowLimit: z.int().positive(),
  subscriptionProductId: z.string().min(1),
  termsUrl: z.string().startsWith("https://"),
  privacyUrl: z.string().startsWith("https://").nullable().default(null),
});

const { version, android, extra } = appJson.expo;

export const appConfig: AppConfig = {
  version,
  androidPackage: android.package,
  ...extraSchema.parse(extra),
};
