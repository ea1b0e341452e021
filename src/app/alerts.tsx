export { AlertsSheet as default } from "@/alerts/components/AlertsSheet";
