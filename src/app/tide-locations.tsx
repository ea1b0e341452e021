export { TideLocationsSheet as default } from "@/tides/components/TideLocationsSheet";
