export { BoatScreen as default } from "@/settings/components/BoatScreen";
