export { buildPreview as default } from "@/test/support/preview";
